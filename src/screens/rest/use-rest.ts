import { router } from 'expo-router';

import type { Action } from '../../components/button';
import { HOUR_MS } from '../../domain/durations';
import { getRestEndsAtMs } from '../../domain/rest';
import { REST_STEP_SECONDS } from '../../domain/limits';
import type { Workout, WorkoutSet } from '../../domain/schemas';
import { getExerciseSets } from '../../domain/workout-queries';
import { useServices } from '../../services/services-context';
import { useRecordSetIds } from '../common/history-queries';
import { useWorkoutFlow } from '../common/navigation';
import { useController, useWorkoutState } from '../common/runtime';
import { useHasPassed } from '../common/use-has-passed';
import { getSetMarker } from '../workout/set-marker';
import { useIsRestOver } from './rest-status';

export const ALERT_DENIED_MESSAGE = 'Notifications are off, so you may miss the alert';

/** After this much overtime the lifter has stopped rather than rested, and the timer stops too. */
const MAX_OVERTIME_MS = HOUR_MS;

function getOvertimeDeadlineMs(workout: Workout | null): number {
  return (getRestEndsAtMs(workout) ?? Infinity) + MAX_OVERTIME_MS;
}

/** `set` is the last set of `workout`. */
export function useRest(workout: Workout, set: WorkoutSet) {
  const { restAlert } = useServices();
  const controller = useController();
  const { startSet, finishWorkout } = useWorkoutFlow();
  const recordSetIds = useRecordSetIds(workout.sets, workout.startedAt);
  const isAlertDenied = useWorkoutState((state) => state.isAlertDenied);

  const actions = {
    shorten: { label: '−15 s', onPress: () => controller.adjustRest(-REST_STEP_SECONDS) },
    extend: { label: '+15 s', onPress: () => controller.adjustRest(REST_STEP_SECONDS) },
    skip: { label: 'Skip', tone: 'neutral', onPress: controller.skipRest },
    nextSet: { label: 'Next set', onPress: () => startSet(set.exerciseId) },
    changeExercise: { label: 'Change exercise', icon: 'swap', onPress: () => router.navigate('/exercises') },
    finish: { label: 'Finish workout', icon: 'finish', onPress: finishWorkout },
    openAlertSettings: { label: 'Open settings', onPress: () => restAlert.openSystemSettings() },
  } satisfies Record<string, Action>;

  return {
    // Rest is shown only for a workout that has both times.
    startedAtMs: Date.parse(workout.restStartedAt ?? workout.startedAt),
    endsAtMs: getRestEndsAtMs(workout) ?? 0,
    isOver: useIsRestOver(),
    isTimerStopped: useHasPassed(getOvertimeDeadlineMs),
    isAlertDenied,
    set,
    setNumber: getExerciseSets(workout.sets, set.exerciseId).length,
    marker: getSetMarker(set, recordSetIds.has(set.id)),
    actions,
  };
}

export type RestModel = ReturnType<typeof useRest>;
