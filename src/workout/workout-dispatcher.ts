import { alignWithClock } from '../domain/clock-alignment';
import type { Workout } from '../domain/schemas';
import { applyWorkoutEvent, type WorkoutEvent } from '../domain/workout-machine';
import type { ControllerContext } from './controller-context';
import type { RestAlerts } from './rest-alerts';
import type { WriteCause } from './write-failure-reporter';

/** Runs the workout state machine on the store, and applies the effects of each transition. */
export interface WorkoutDispatcher {
  /** Changes the store synchronously. Resolves to whether `event` applied and was written. */
  dispatchEvent(event: WorkoutEvent, cause: WriteCause): Promise<boolean>;
  /** Corrects the workout's times if the system clock was set back. */
  checkClock(): void;
  /** Null while the workout is locked. */
  getUnlockedWorkout(): Workout | null;
  /** Ignores the events of `workout` until `task` settles: a set added while Save is writing would be lost. */
  runLocked<Result>(workout: Workout, task: () => Promise<Result>): Promise<Result>;
}

export function createWorkoutDispatcher(
  { services: { clock }, store, persistence, setUndo }: ControllerContext,
  restAlerts: RestAlerts,
): WorkoutDispatcher {
  const lockedWorkoutIds = new Set<string>();

  function getUnlockedWorkout(): Workout | null {
    const workout = store.getState().activeWorkout;
    return workout && lockedWorkoutIds.has(workout.id) ? null : workout;
  }

  function checkClock(): void {
    const workout = getUnlockedWorkout();
    if (!workout) return;
    const activeWorkout = alignWithClock(workout, clock.getNowMs(), !restAlerts.isAlertPending());
    if (activeWorkout === workout) return;
    store.setState({ activeWorkout });
    // The deleted set's times no longer fit those of the workout.
    setUndo.clearUndo(workout.id);
    void persistence.writeState('automatic');
  }

  async function dispatchEvent(event: WorkoutEvent, cause: WriteCause): Promise<boolean> {
    checkClock();
    const workout = getUnlockedWorkout();
    if (!workout) return false;
    // Also for a rest that is already over, whose notification is still showing.
    const isRestDismissed = event.type === 'skipRest' || event.type === 'finish';
    if (isRestDismissed) restAlerts.cancelAlert();

    const activeWorkout = applyWorkoutEvent(workout, event, clock.getNowMs());
    if (activeWorkout === workout) return false;
    store.setState({ activeWorkout });
    if (!isRestDismissed && activeWorkout.restEndsAt !== workout.restEndsAt) restAlerts.updateAlert();
    return persistence.writeState(cause);
  }

  async function runLocked<Result>(workout: Workout, task: () => Promise<Result>): Promise<Result> {
    lockedWorkoutIds.add(workout.id);
    try {
      return await task();
    } finally {
      lockedWorkoutIds.delete(workout.id);
    }
  }

  return { dispatchEvent, checkClock, getUnlockedWorkout, runLocked };
}
