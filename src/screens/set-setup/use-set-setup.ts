import type { Action } from '../../components/button';
import type { StepperControl } from '../../components/stepper';
import { type CountMode, type ExerciseId, getExercise } from '../../domain/exercises';
import { MAX_REST_SECONDS, MIN_REST_SECONDS, REST_STEP_SECONDS } from '../../domain/limits';
import type { WorkoutSet } from '../../domain/schemas';
import { getWeightKg } from '../../domain/weights';
import { getExerciseSets } from '../../domain/workout-queries';
import { useRestStatus } from '../rest/rest-status';
import { formatLoad, formatTimer } from '../common/format';
import { useLastPerformances } from '../common/history-queries';
import { useWorkoutFlow } from '../common/navigation';
import { useController, useEndedSets, usePreference } from '../common/runtime';
import { useNextWeightControl, type WeightControl } from '../weight/weight-control';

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

/** The remembered weight is the last one lifted, which is too heavy a start for a lifter who works up to it. */
function getFirstWeightAction(lastTimeSets: WorkoutSet[], control: WeightControl): Action | undefined {
  const [firstSet, lastSet] = [lastTimeSets[0], lastTimeSets.at(-1)];
  if (!firstSet || !lastSet || firstSet.weight === null) return undefined;
  if (getWeightKg(firstSet) >= Math.min(getWeightKg(lastSet), getWeightKg(control.load))) return undefined;
  return {
    label: `Start at ${formatLoad(firstSet, control.unit)} again`,
    icon: 'history',
    onPress: () => control.onChangeLoad(firstSet),
  };
}

export function useSetSetup(exerciseId: ExerciseId) {
  const controller = useController();
  const { startSet } = useWorkoutFlow();
  const lastTimeSets = useLastPerformances()?.[exerciseId]?.sets;
  const earlierSets = getExerciseSets(useEndedSets(), exerciseId);
  const weight = useNextWeightControl(exerciseId);
  return {
    exercise: getExercise(exerciseId),
    lastTimeSets,
    earlierSets,
    weight,
    firstWeightAction:
      earlierSets.length === 0 ? getFirstWeightAction(lastTimeSets ?? [], weight) : undefined,
    restTime: useRestTimeControl(exerciseId),
    restStatus: useRestStatus(),
    countMode: usePreference(exerciseId).countMode,
    onChangeCountMode: (countMode: CountMode) => controller.updatePreference(exerciseId, { countMode }),
    mainAction: { label: 'Start set', onPress: () => startSet(exerciseId) },
  };
}
