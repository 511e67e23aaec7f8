import { createStore } from 'zustand/vanilla';

import { getRemainingRestMs } from '../domain/rest';
import type { Services } from '../services/services';
import type { CurrentState, CurrentStateStore } from '../storage/current-state-store';
import type { DatabaseError } from '../storage/database-error';
import type { HistoryStore } from '../storage/history-store';
import { createAlertScheduler } from './alert-scheduler';
import { createEditActions } from './edit-actions';
import { createPersistence } from './persistence';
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
  const alertScheduler = createAlertScheduler(context, () => dispatcher.correctClockChange());
  const dispatcher = createWorkoutDispatcher(context, alertScheduler);
  const { actions: setActions, stopCounting } = createSetActions(context, dispatcher);

  const controller: WorkoutController = {
    store,
    ...setActions,
    ...createSaveActions(context, dispatcher, stopCounting),
    ...createEditActions(context, dispatcher),
    ...createSettingsActions(context, alertScheduler),
    retryWrite: () => persistence.writeState('action'),
  };

  // The previous process's alert may have been lost, or may no longer match the stored rest.
  const isResting = getRemainingRestMs(initialState.activeWorkout, services.clock.getNowMs()) > 0;
  if (isResting) alertScheduler.updateAlert();
  else alertScheduler.cancelAlert();

  const unsubscribeAppState = services.appState.subscribe((status) => {
    void persistence.flushUnwrittenChanges();
    if (status === 'background') return;
    dispatcher.correctClockChange();
    alertScheduler.recheckPermission();
  });

  async function disposeController(): Promise<void> {
    unsubscribeAppState();
    stopCounting();
    alertScheduler.dispose();
    setUndo.dispose();
    await persistence.waitForStateWrites();
  }

  return { controller, disposeController };
}
