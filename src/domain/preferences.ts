import { type ExerciseId, getExercise } from './exercises';
import type { ExercisePreference, ExercisePreferences, Settings, WeightUnit, WorkoutSet } from './schemas';
import { getWeightKg, type Load } from './weights';
import { getExerciseSets } from './workout-queries';

const DEFAULT_REST_SECONDS = 90;

export const DEFAULT_SETTINGS: Settings = { unit: 'kg', haptics: true, sound: true, sensitivity: 'normal' };

/** Returns the stored preference or the default. A tap-only exercise always gets `countMode: 'tap'`. */
export function getPreference(
  preferences: ExercisePreferences,
  exerciseId: ExerciseId,
  defaultUnit: WeightUnit,
): ExercisePreference {
  const { countMode } = getExercise(exerciseId);
  const preference = preferences[exerciseId] ?? {
    exerciseId,
    restSeconds: DEFAULT_REST_SECONDS,
    lastWeight: null,
    unit: defaultUnit,
    countMode,
  };
  return countMode === 'tap' ? { ...preference, countMode } : preference;
}

/**
 * Gives the next set the corrected `load` too, if `setId` is its exercise's latest among `sets` (before the
 * correction) and the next set was going to repeat its load. Otherwise returns `preferences` itself.
 */
export function propagateLoadCorrection(
  preferences: ExercisePreferences,
  sets: WorkoutSet[],
  { setId, load }: { setId: string; load: Load },
): ExercisePreferences {
  const set = sets.find(({ id }) => id === setId);
  if (!set?.endedAt || set !== getExerciseSets(sets, set.exerciseId).at(-1)) return preferences;

  const preference = getPreference(preferences, set.exerciseId, set.unit);
  const nextLoad = { weight: preference.lastWeight, unit: preference.unit };
  if (getWeightKg(nextLoad) !== getWeightKg(set)) return preferences;
  return { ...preferences, [set.exerciseId]: { ...preference, lastWeight: load.weight, unit: load.unit } };
}
