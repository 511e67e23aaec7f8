import { useLocalSearchParams } from 'expo-router';

import { getExercise } from '../../domain/exercises';
import { getExerciseSets } from '../../domain/workout-queries';
import { openRemovalConfirmation, goBack } from '../shared/navigation';
import { useController, useDisplayUnit } from '../shared/runtime';
import { useRetainedValue } from '../shared/use-retained-value';
import { useWorkout } from '../shared/use-workout';
import { createWeightControl } from '../weight/weight-control';

/** `model` is undefined unless the route's `workoutId` and `setId` parameters name a set. */
export function useEditSet() {
  const { setId } = useLocalSearchParams<{ setId?: string }>();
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

    onDelete() {
      if (isLastSavedSet) openRemovalConfirmation(workout.id);
      else void controller.deleteSet(set);
    },
  };
  return { isLoading, model };
}

export type EditSetModel = NonNullable<ReturnType<typeof useEditSet>['model']>;
