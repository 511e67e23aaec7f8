import type { Workout } from '../domain/schemas';
import { createSavedWorkout } from '../domain/workout-machine';
import type { ControllerContext } from './controller-context';
import type { SaveResult, WorkoutController } from './workout-controller';
import type { WorkoutDispatcher } from './workout-dispatcher';

/** The two ways in which an active workout ends. */
export function createSaveActions(
  { services: { clock, toast }, store, history, persistence, setUndo }: ControllerContext,
  dispatcher: WorkoutDispatcher,
  stopCounting: () => number | undefined,
): Pick<WorkoutController, 'saveWorkout' | 'discardWorkout'> {
  // The second press of a double press on Save gets the result of the first.
  let latestSave: Promise<SaveResult> | null = null;

  function finishActiveWorkout(): Workout | null {
    void dispatcher.dispatchEvent({ type: 'finish', repCount: stopCounting() }, 'automatic');
    return dispatcher.getUnlockedWorkout();
  }

  async function moveToHistory(workout: Workout): Promise<SaveResult> {
    const savedWorkout = createSavedWorkout(workout, clock.getNowMs());
    const isCommitted = await persistence.writeHistory('action', () =>
      history.insertWorkouts([savedWorkout]),
    );
    if (!isCommitted) return 'write-failed';

    // The commit completes Save. If the next write fails, launch drops the stale active workout by its id.
    store.setState({ activeWorkout: null });
    setUndo.clearUndo(workout.id);
    toast.show('Workout saved', 'success');
    await persistence.writeState('automatic');
    return 'saved';
  }

  async function saveWorkout(): Promise<SaveResult> {
    const workout = finishActiveWorkout();
    if (!workout) return latestSave ?? 'no-sets';
    if (workout.sets.length === 0) return 'no-sets';
    latestSave = dispatcher.runLocked(workout, () => moveToHistory(workout));
    return latestSave;
  }

  async function discardWorkout(): Promise<boolean> {
    const workout = finishActiveWorkout();
    if (!workout) return false;
    latestSave = null;
    const isDiscarded = await dispatcher.runLocked(workout, persistence.deleteActiveWorkout);
    if (!isDiscarded) return false;

    setUndo.clearUndo(workout.id);
    toast.show('Workout discarded', 'success');
    return true;
  }

  return { saveWorkout, discardWorkout };
}
