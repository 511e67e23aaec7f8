import { type ExerciseId, getExercise } from './exercises';
import type { ExercisePreference, ExercisePreferences, Settings, WeightUnit } from './schemas';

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
