import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/services';
import type { HistoryStore } from '../storage/history-store';
import type { Persistence } from './persistence';
import type { SetUndo } from './set-undo';
import type { WorkoutState } from './workout-controller';

/** What the parts of the controller share. */
export interface ControllerContext {
  services: Services;
  store: StoreApi<WorkoutState>;
  history: HistoryStore;
  persistence: Persistence;
  setUndo: SetUndo;
}
