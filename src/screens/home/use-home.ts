import { router } from 'expo-router';

import type { Action } from '../../components/button';
import type { Workout } from '../../domain/schemas';
import { getForgottenAtMs } from '../../domain/workout-queries';
import { useHistoryQuery } from '../common/history-queries';
import { openRemovalConfirmation, getResumeHref, useWorkoutFlow } from '../common/navigation';
import { useController, useEndedSets, useWorkoutState } from '../common/runtime';
import { useHasPassed } from '../common/use-has-passed';
import { useToday } from '../common/use-today';

function getForgottenDeadlineMs(workout: Workout | null): number {
  return workout ? getForgottenAtMs(workout) : Infinity;
}

function useWorkoutInProgress() {
  const controller = useController();
  const { finishWorkout } = useWorkoutFlow();
  const sets = useEndedSets();
  const isForgotten = useHasPassed(getForgottenDeadlineMs);
  // Home stays mounted under Active Set, so it selects nothing that a rep changes.
  const header = useWorkoutState(
    ({ activeWorkout }) =>
      activeWorkout && {
        id: activeWorkout.id,
        hasSets: activeWorkout.sets.length > 0,
        startedAt: activeWorkout.startedAt,
        utcOffsetMinutes: activeWorkout.utcOffsetMinutes,
      },
  );
  // An idle workout without sets has nothing to save, and starts again with its first set.
  if (!header || (isForgotten && !header.hasSets)) return null;
  return {
    ...header,
    sets,
    isForgotten,
    onFinish: finishWorkout,
    onSave: controller.saveWorkout,
    onDiscard: () => openRemovalConfirmation(header.id),
  };
}

export function useHome() {
  const controller = useController();
  const workoutInProgress = useWorkoutInProgress();
  const resumeHref = useWorkoutState((state) => getResumeHref(state.activeWorkout));
  const lastWorkout = useHistoryQuery(['last-workout'], async (history) => {
    const page = await history.listWorkouts({ cursor: null, limit: 1, order: 'newest-first' });
    return page.workouts[0] ?? null;
  });

  function startWorkout() {
    void controller.startWorkout();
    router.navigate('/exercises');
  }

  const mainAction: Action = workoutInProgress
    ? { label: 'Resume', icon: 'play', onPress: () => router.navigate(resumeHref) }
    : { label: 'Start workout', icon: 'play', onPress: startWorkout };

  return {
    today: useToday(),
    workoutInProgress,
    /** Undefined while loading, and null when History is empty. */
    lastWorkout,
    mainAction,
    onOpenHistory: () => router.navigate('/history'),
    onOpenProgress: () => router.navigate('/progress'),
    onOpenSettings: () => router.navigate('/settings'),
  };
}

export type HomeModel = ReturnType<typeof useHome>;
export type WorkoutInProgress = NonNullable<HomeModel['workoutInProgress']>;
