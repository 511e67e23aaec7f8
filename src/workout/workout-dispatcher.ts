import { alignWithClock } from '../domain/clock-alignment';
import type { Workout } from '../domain/schemas';
import { applyWorkoutEvent, type WorkoutEvent } from '../domain/workout-machine';
import type { AlertScheduler } from './alert-scheduler';
import type { ControllerContext } from './controller-context';
import type { WriteCause } from './write-failure-reporter';

/** Runs the workout state machine on the store, and applies the effects of each transition. */
export interface WorkoutDispatcher {
  /** Changes the store synchronously. Resolves to whether `event` applied and was written. */
  dispatchEvent(event: WorkoutEvent, cause: WriteCause): Promise<boolean>;
  /** Shifts the workout's times if the system clock was set back. */
  correctClockChange(): void;
  /** Null while the workout is locked. */
  getUnlockedWorkout(): Workout | null;
  /** Ignores the events of `workout` until `task` settles: a set added while Save is writing would be lost. */
  runLocked<Result>(workout: Workout, task: () => Promise<Result>): Promise<Result>;
}

export function createWorkoutDispatcher(
  { services: { clock }, store, persistence, setUndo }: ControllerContext,
  alertScheduler: AlertScheduler,
): WorkoutDispatcher {
  const lockedWorkoutIds = new Set<string>();

  function getUnlockedWorkout(): Workout | null {
    const workout = store.getState().activeWorkout;
    return workout && lockedWorkoutIds.has(workout.id) ? null : workout;
  }

  function correctClockChange(): void {
    const workout = getUnlockedWorkout();
    if (!workout) return;
    const activeWorkout = alignWithClock(workout, clock.getNowMs(), !alertScheduler.isAlertPending());
    if (activeWorkout === workout) return;
    store.setState({ activeWorkout });
    // The deleted set's times no longer fit those of the workout.
    setUndo.clearUndo(workout.id);
    void persistence.writeState('automatic');
  }

  async function dispatchEvent(event: WorkoutEvent, cause: WriteCause): Promise<boolean> {
    correctClockChange();
    const workout = getUnlockedWorkout();
    if (!workout) return false;
    // This also removes the notification of a rest that is already over, for which `event` changes nothing.
    const isRestDismissed = event.type === 'skipRest' || event.type === 'finish';
    if (isRestDismissed) alertScheduler.cancelAlert();

    const activeWorkout = applyWorkoutEvent(workout, event, clock.getNowMs());
    if (activeWorkout === workout) return false;
    store.setState({ activeWorkout });
    if (!isRestDismissed && activeWorkout.restEndsAt !== workout.restEndsAt) alertScheduler.updateAlert();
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

  return { dispatchEvent, correctClockChange, getUnlockedWorkout, runLocked };
}
