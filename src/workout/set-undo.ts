import type { StoreApi } from 'zustand/vanilla';

import type { WorkoutSet } from '../domain/schemas';
import type { Clock } from '../services/clock';
import type { WorkoutState } from './workout-controller';

const UNDO_TIMEOUT_MS = 8000;

/** Owns `deletedSet` in the store. */
export interface SetUndo {
  offerUndo(deletedSet: WorkoutSet): void;
  /** Does nothing if the deleted set belongs to another workout. */
  clearUndo(workoutId: string): void;
  dispose(): void;
}

export function createSetUndo(clock: Clock, store: StoreApi<WorkoutState>): SetUndo {
  let cancelTimeout: (() => void) | undefined;

  function offerUndo(deletedSet: WorkoutSet): void {
    cancelTimeout?.();
    cancelTimeout = clock.setTimeout(() => clearUndo(deletedSet.workoutId), UNDO_TIMEOUT_MS);
    store.setState({ deletedSet });
  }

  function clearUndo(workoutId: string): void {
    if (store.getState().deletedSet?.workoutId !== workoutId) return;
    cancelTimeout?.();
    store.setState({ deletedSet: null });
  }

  return { offerUndo, clearUndo, dispose: () => cancelTimeout?.() };
}
