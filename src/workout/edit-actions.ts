import { propagateLoadCorrection } from '../domain/preferences';
import type { Workout, WorkoutSet } from '../domain/schemas';
import { validateWorkoutEdit, type WorkoutEdit } from '../domain/workout-edits';
import { getEndedSets } from '../domain/workout-queries';
import { createTaskQueue } from '../services/task-queue';
import type { ControllerContext } from './controller-context';
import type { WorkoutController } from './workout-controller';
import type { WorkoutDispatcher } from './workout-dispatcher';

/** The screens send these for each stepper step or typed character. */
const INPUT_EDIT_TYPES: WorkoutEdit['type'][] = ['changeReps', 'changeLoad', 'changeNote'];

/** Edits and deletions, in the active workout and in history. */
export function createEditActions(
  { services: { toast }, store, history, persistence, setUndo }: ControllerContext,
  dispatcher: WorkoutDispatcher,
): Pick<WorkoutController, 'editWorkout' | 'deleteSet' | 'undoDeleteSet' | 'deleteSavedWorkout'> {
  // A deletion from history reads before it writes, so each one waits for the previous one.
  const enqueueDeletion = createTaskQueue();

  function isActiveWorkout(workoutId: string): boolean {
    return store.getState().activeWorkout?.id === workoutId;
  }

  async function editWorkout(workoutId: string, edit: WorkoutEdit): Promise<boolean> {
    validateWorkoutEdit(edit);
    const cause = INPUT_EDIT_TYPES.includes(edit.type) ? 'input' : 'action';
    if (!isActiveWorkout(workoutId)) {
      return persistence.writeHistory(cause, () => history.editWorkout(workoutId, edit));
    }
    const workout = dispatcher.getUnlockedWorkout();
    if (workout && edit.type === 'changeLoad') {
      store.setState({
        preferences: propagateLoadCorrection(store.getState().preferences, workout.sets, edit),
      });
    }
    return dispatcher.dispatchEvent({ type: 'edit', edit }, cause);
  }

  async function deleteActiveSet({ id: setId, workoutId }: WorkoutSet): Promise<boolean> {
    const set = getEndedSets(dispatcher.getUnlockedWorkout()).find(({ id }) => id === setId);
    if (!set) return false;
    setUndo.offerUndo(set);
    return editWorkout(workoutId, { type: 'deleteSet', setId });
  }

  /** Resolves to the result of `deleteRows`, or to false if the workout is missing or the write fails. */
  function deleteFromHistory(
    workoutId: string,
    deleteRows: (workout: Workout) => Promise<boolean>,
  ): Promise<boolean> {
    return enqueueDeletion(async () => {
      let isDeleted = false;
      await persistence.writeHistory('action', async () => {
        const workout = await history.getWorkout(workoutId);
        isDeleted = workout !== null && (await deleteRows(workout));
      });
      return isDeleted;
    });
  }

  function deleteSavedSet({ id: setId, workoutId }: WorkoutSet): Promise<boolean> {
    return deleteFromHistory(workoutId, async ({ sets }) => {
      const set = sets.find(({ id }) => id === setId);
      if (!set || sets.length === 1) return false;
      await history.editWorkout(workoutId, { type: 'deleteSet', setId });
      setUndo.offerUndo(set);
      return true;
    });
  }

  function deleteSet(set: WorkoutSet): Promise<boolean> {
    return isActiveWorkout(set.workoutId) ? deleteActiveSet(set) : deleteSavedSet(set);
  }

  async function undoDeleteSet(): Promise<boolean> {
    const set = store.getState().deletedSet;
    if (!set) return false;
    setUndo.clearUndo(set.workoutId);
    const isWritten = await editWorkout(set.workoutId, { type: 'restoreSet', set });
    // After a failed write, only the active workout has the set back in memory.
    if (!isWritten && !isActiveWorkout(set.workoutId)) setUndo.offerUndo(set);
    return isWritten;
  }

  function deleteSavedWorkout(workoutId: string): Promise<boolean> {
    return deleteFromHistory(workoutId, async () => {
      await history.deleteWorkout(workoutId);
      setUndo.clearUndo(workoutId);
      toast.show('Workout deleted', 'success');
      return true;
    });
  }

  return { editWorkout, deleteSet, undoDeleteSet, deleteSavedWorkout };
}
