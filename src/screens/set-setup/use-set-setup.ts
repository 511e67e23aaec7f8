import type { StepperControl } from '../../components/stepper';
import { type CountMode, type ExerciseId, getExercise } from '../../domain/exercises';
import { MAX_REST_SECONDS, MIN_REST_SECONDS, REST_STEP_SECONDS } from '../../domain/schemas';
import { getExerciseSets } from '../../domain/workout-queries';
import { useRestStatus } from '../rest/rest-status';
import { formatTimer } from '../shared/format';
import { useLastPerformances } from '../shared/history-queries';
import { useWorkoutFlow } from '../shared/navigation';
import { useController, useEndedSets, usePreference } from '../shared/runtime';
import { useNextWeightControl } from '../weight/weight-control';

export function useRestTimeControl(exerciseId: ExerciseId) {
  const controller = useController();
  const { restSeconds } = usePreference(exerciseId);
  const stepper: StepperControl = {
    name: 'rest',
    canDecrease: restSeconds > MIN_REST_SECONDS,
    canIncrease: restSeconds < MAX_REST_SECONDS,
    onStep: (direction) =>
      controller.updatePreference(exerciseId, { restSeconds: restSeconds + direction * REST_STEP_SECONDS }),
  };
  return { text: formatTimer(restSeconds), stepper };
}

export function useSetSetup(exerciseId: ExerciseId) {
  const controller = useController();
  const { startSet } = useWorkoutFlow();
  return {
    exercise: getExercise(exerciseId),
    lastTimeSets: useLastPerformances()?.[exerciseId]?.sets,
    earlierSets: getExerciseSets(useEndedSets(), exerciseId),
    weight: useNextWeightControl(exerciseId),
    restTime: useRestTimeControl(exerciseId),
    restStatus: useRestStatus(),
    countMode: usePreference(exerciseId).countMode,
    onChangeCountMode: (countMode: CountMode) => controller.updatePreference(exerciseId, { countMode }),
    mainAction: { label: 'Start set', onPress: () => startSet(exerciseId) },
  };
}
