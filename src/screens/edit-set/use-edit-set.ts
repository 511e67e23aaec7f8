import { useLocalSearchParams } from 'expo-router';

import { useTheme } from '../../components/theme';
import { getExercise } from '../../domain/exercises';
import { getExerciseSets } from '../../domain/workout-queries';
import { useServices } from '../../services/services-context';
import { openRemovalConfirmation, goBack } from '../common/navigation';
import { useController, useDisplayUnit } from '../common/runtime';
import { useRetainedValue } from '../common/use-retained-value';
import { useWorkout } from '../common/use-workout';
import { createWeightControl } from '../weight/weight-control';

/** `model` is undefined unless the route's `workoutId` and `setId` parameters name a set. */
export function useEditSet() {
  const { setId } = useLocalSearchParams<{ setId?: string }>();
  const { toast } = useServices();
  const { isWatch } = useTheme();
  const controller = useController();
  const unit = useDisplayUnit();
  const { workout, isLoading, editWorkout } = useWorkout();
  const storedSet = workout?.sets.find(({ id }) => id === setId);
  const set = useRetainedValue(storedSet);
  if (!workout || !set) return { isLoading, model: undefined };

  const isLastSavedSet = workout.status === 'saved' && workout.sets.length === 1;
  const model = {
    set,
    exercise: getExercise(set.exerciseId),
    setNumber:
      getExerciseSets(workout.sets, set.exerciseId).filter(({ order }) => order < set.order).length + 1,
    isDeleted: storedSet === undefined,
    weight: createWeightControl(set, unit, (load) =>
      editWorkout({ type: 'changeLoad', setId: set.id, load }),
    ),
    onEdit: editWorkout,

    /** Done also confirms the count of a set that was flagged for a sample gap. */
    onDone() {
      if (set.hasSampleGap) void editWorkout({ type: 'confirmSet', setId: set.id });
      goBack();
    },

    async onDelete() {
      if (isLastSavedSet) return openRemovalConfirmation(workout.id);
      const isWritten = await controller.deleteSet(set);
      // On a watch the toast would cover Undo, and the page has the same words.
      if (isWritten && !isWatch) toast.show('Set deleted', 'success');
    },
  };
  return { isLoading, model };
}

export type EditSetModel = NonNullable<ReturnType<typeof useEditSet>['model']>;
