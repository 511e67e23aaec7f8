import { type Href, router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import * as v from 'valibot';

import type { ExerciseId } from '../../domain/exercises';
import { ExerciseIdSchema, type Workout, type WorkoutSet } from '../../domain/schemas';
import { getRunningSet } from '../../domain/workout-queries';
import { useController } from './runtime';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Leaves only Home and, above it, `href` on the stack, so that a long workout does not accumulate screens. */
export function resetStack(href: Href): void {
  router.dismissTo('/');
  if (href !== '/') router.push(href);
}

/** Renders nothing, and resets the stack to `href` when its screen is shown. */
export function StackRedirect({ href }: { href: Href }): null {
  useFocusEffect(useCallback(() => resetStack(href), [href]));
  return null;
}

export function getResumeHref(workout: Workout | null): Href {
  if (!workout) return '/';
  if (getRunningSet(workout)) return '/active-set';
  return workout.restEndsAt !== null && workout.sets.length > 0 ? '/rest' : '/exercises';
}

export function openSetEditor(set: WorkoutSet): void {
  router.navigate({ pathname: '/edit-set', params: { workoutId: set.workoutId, setId: set.id } });
}

export function openWorkoutDetail(workoutId: string): void {
  router.navigate({ pathname: '/history/[workoutId]', params: { workoutId } });
}

export function openNextWeight(exerciseId: ExerciseId): void {
  router.navigate({ pathname: '/next-weight', params: { exerciseId } });
}

export function openRemovalConfirmation(workoutId: string): void {
  router.navigate({ pathname: '/remove-workout', params: { workoutId } });
}

/** Controller actions that several screens offer, each with the navigation that follows it. */
export function useWorkoutFlow() {
  const controller = useController();
  return {
    startSet(exerciseId: ExerciseId) {
      void controller.startSet(exerciseId);
      resetStack('/active-set');
    },
    finishWorkout() {
      void controller.finishWorkout();
      router.navigate('/summary');
    },
  };
}

/** The route's `exerciseId` parameter, or undefined if the catalogue has no such exercise. */
export function useExerciseParameter(): ExerciseId | undefined {
  const { exerciseId } = useLocalSearchParams();
  return v.is(ExerciseIdSchema, exerciseId) ? exerciseId : undefined;
}
