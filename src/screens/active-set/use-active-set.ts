import { router } from 'expo-router';

import type { Action } from '../../components/button';
import { getExercise } from '../../domain/exercises';
import type { Workout } from '../../domain/schemas';
import { getExerciseSets, getLastActivityMs, getRunningSet } from '../../domain/workout-queries';
import type { WorkoutState } from '../../workout/workout-controller';
import { getMatchingSet, useLastPerformances } from '../common/history-queries';
import { useController, useEndedSets, useWorkoutState } from '../common/runtime';
import { useHasPassed } from '../common/use-has-passed';
import { useRetainedValue } from '../common/use-retained-value';

export const NO_MOVEMENT_MESSAGE = 'No movement detected';
export const SENSOR_OFF_MESSAGE = 'Motion access off — use tap counting';

const NO_MOVEMENT_TIMEOUT_MS = 60_000;

function getNoMovementDeadlineMs(workout: Workout | null): number {
  const isAutoSet = workout && getRunningSet(workout)?.countMode === 'auto';
  return isAutoSet ? getLastActivityMs(workout) + NO_MOVEMENT_TIMEOUT_MS : Infinity;
}

/** Leaves out the fields that a rep changes, so that a rep re-renders only the count. */
function selectRunningSet({ activeWorkout }: WorkoutState) {
  const set = getRunningSet(activeWorkout);
  if (!set) return undefined;
  const { id, exerciseId, weight, unit, countMode, startedAt, hasSampleGap } = set;
  return { id, exerciseId, weight, unit, countMode, startedAt, hasSampleGap };
}

/** Reads the last set, so that the count stays on screen during the transition after End set. */
export function selectRepCount({ activeWorkout }: WorkoutState): number {
  return activeWorkout?.sets.at(-1)?.reps ?? 0;
}

/** Undefined when no set is running. */
export function useActiveSet() {
  const controller = useController();
  const set = useRetainedValue(useWorkoutState(selectRunningSet));
  const isSensorUnavailable = useWorkoutState((state) => state.isSensorUnavailable);
  const isMovementMissing = useHasPassed(getNoMovementDeadlineMs);
  const endedSets = useEndedSets();
  const lastPerformances = useLastPerformances();
  if (!set) return undefined;

  const earlierSets = getExerciseSets(endedSets, set.exerciseId).filter(({ id }) => id !== set.id);
  const lastTimeSets = lastPerformances?.[set.exerciseId]?.sets;

  function endSet() {
    void controller.endSet();
    router.replace('/rest');
  }

  return {
    set,
    exercise: getExercise(set.exerciseId),
    earlierSets,
    lastTimeSet: getMatchingSet(lastTimeSets, earlierSets.length),
    isSensorUnavailable,
    isMovementMissing,
    tapAction: { label: 'Rep area, double-tap to count', onPress: controller.tapRepArea } satisfies Action,
    switchToTapsAction: { label: 'Use taps', onPress: controller.switchToTapMode } satisfies Action,
    mainAction: { label: 'End set', tone: 'light', onPress: endSet } satisfies Action,
  };
}

export type ActiveSetModel = NonNullable<ReturnType<typeof useActiveSet>>;
