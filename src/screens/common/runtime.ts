import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ExerciseId } from '../../domain/exercises';
import { getPreference } from '../../domain/preferences';
import { getEndedSets } from '../../domain/workout-queries';
import type { AppRuntime } from '../../workout/launch-app';
import type { WorkoutState } from '../../workout/workout-controller';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime() was called before the databases were opened.');
  return runtime;
}

export function useController() {
  return useRuntime().controller;
}

/** Re-renders only when the selected value changes, compared one level deep. */
export function useWorkoutState<Selection>(select: (state: WorkoutState) => Selection): Selection {
  return useStore(useController().store, useShallow(select));
}

export function useDisplayUnit() {
  return useWorkoutState((state) => state.settings.unit);
}

/** The active workout's ended sets, which a counted rep does not change. */
export function useEndedSets() {
  return useWorkoutState((state) => getEndedSets(state.activeWorkout));
}

export function usePreference(exerciseId: ExerciseId) {
  return useWorkoutState((state) => getPreference(state.preferences, exerciseId, state.settings.unit));
}
