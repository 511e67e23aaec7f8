import { createStore } from 'zustand/vanilla';

import { getRemainingRestMs } from '../domain/rest';
import type { Services } from '../services/services';
import type { CurrentState, CurrentStateStore } from '../storage/current-state-store';
import type { DatabaseError } from '../storage/database-error';
import type { HistoryStore } from '../storage/history-store';
import { createEditActions } from './edit-actions';
import { createPersistence } from './persistence';
import { createRestAlerts } from './rest-alerts';
import { createSaveActions } from './save-actions';
import { createSetActions } from './set-actions';
import { createSetUndo } from './set-undo';
import { createSettingsActions } from './settings-actions';
import type { WorkoutController, WorkoutState } from './workout-controller';
import { createWorkoutDispatcher } from './workout-dispatcher';

interface ControllerOptions {
  services: Services;
  currentStateStore: CurrentStateStore;
  history: HistoryStore;
  /** Has no running set. */
  initialState: CurrentState;
  onDamage(error: DatabaseError): void;
}

export function createController(options: ControllerOptions) {
  const { services, currentStateStore, history, initialState, onDamage } = options;
  const store = createStore<WorkoutState>(() => ({
    ...initialState,
    isSensorUnavailable: false,
    isAlertDenied: false,
    hasUnwrittenChanges: false,
    deletedSet: null,
  }));
  const persistence = createPersistence(services, store, currentStateStore, onDamage);
  const setUndo = createSetUndo(services.clock, store);
  const context = { services, store, history, persistence, setUndo };
  const restAlerts = createRestAlerts(context, () => dispatcher.checkClock());
  const dispatcher = createWorkoutDispatcher(context, restAlerts);
  const { actions: setActions, stopCounting } = createSetActions(context, dispatcher);

  const controller: WorkoutController = {
    store,
    ...setActions,
    ...createSaveActions(context, dispatcher, stopCounting),
    ...createEditActions(context, dispatcher),
    ...createSettingsActions(context, restAlerts),
    retryWrite: () => persistence.writeState('action'),
  };

  // The previous process took its alert with it, or left one that no longer matches the stored rest.
  const isResting = getRemainingRestMs(initialState.activeWorkout, services.clock.getNowMs()) > 0;
  if (isResting) restAlerts.updateAlert();
  else restAlerts.cancelAlert();

  const unsubscribeAppState = services.appState.subscribe((status) => {
    void persistence.flushUnwrittenChanges();
    if (status === 'background') return;
    dispatcher.checkClock();
    restAlerts.recheckPermission();
  });

  async function disposeController(): Promise<void> {
    unsubscribeAppState();
    stopCounting();
    restAlerts.dispose();
    setUndo.dispose();
    await persistence.waitForStateWrites();
  }

  return { controller, disposeController };
}
