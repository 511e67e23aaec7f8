import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import type { Workout } from '../../domain/schemas';
import { applyWorkoutEdit, type WorkoutEdit } from '../../domain/workout-edits';
import { useHistoryQueryState } from './history-queries';
import { useController, useWorkoutState } from './runtime';
import { useRetainedValue } from './use-retained-value';

/** The active or saved workout that the route's `workoutId` parameter names. */
export function useWorkout() {
  const { workoutId = '' } = useLocalSearchParams<{ workoutId?: string }>();
  const controller = useController();
  const queryClient = useQueryClient();
  const queryKey = ['workout', workoutId];

  const activeWorkout = useWorkoutState((state) =>
    state.activeWorkout?.id === workoutId ? state.activeWorkout : null,
  );
  const savedQuery = useHistoryQueryState(queryKey, (history) => history.getWorkout(workoutId));
  const workout = useRetainedValue(activeWorkout ?? savedQuery.data);

  /** Shows an edit of a saved workout at once, so that a stepper keeps up, and reverts it if the write fails. */
  async function editWorkout(edit: WorkoutEdit) {
    void queryClient.cancelQueries({ queryKey }, { revert: false, silent: true });
    queryClient.setQueryData<Workout | null>(queryKey, (saved) => saved && applyWorkoutEdit(saved, edit));
    const isWritten = await controller.editWorkout(workoutId, edit);
    if (!isWritten) await queryClient.invalidateQueries({ queryKey });
  }

  return { workout, isLoading: savedQuery.data === undefined || savedQuery.isFetching, editWorkout };
}
