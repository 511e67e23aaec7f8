import { HOUR_MS } from './durations';
import { type BodyArea, type ExerciseId, getExercise } from './exercises';
import type { Workout, WorkoutSet } from './schemas';
import { getWeightKg } from './weights';

const FORGOTTEN_AFTER_MS = 3 * HOUR_MS;

export function getRunningSet(workout: Workout | null): WorkoutSet | undefined {
  return workout?.sets.find((set) => set.endedAt === null);
}

export function getEndedSets(workout: Workout | null): WorkoutSet[] {
  return workout?.sets.filter((set) => set.endedAt !== null) ?? [];
}

export function getLastActivityMs({ sets, startedAt }: Workout): number {
  const lastSet = sets.at(-1);
  return Date.parse(lastSet?.endedAt ?? lastSet?.lastRepAt ?? lastSet?.startedAt ?? startedAt);
}

/** The time from which an active workout counts as forgotten. */
export function getForgottenAtMs(workout: Workout): number {
  return getLastActivityMs(workout) + FORGOTTEN_AFTER_MS;
}

/** Never negative, even if the system clock was set back during the workout. */
export function getDurationMs(workout: Workout): number {
  const endedAtMs = workout.endedAt === null ? getLastActivityMs(workout) : Date.parse(workout.endedAt);
  return Math.max(0, endedAtMs - Date.parse(workout.startedAt));
}

export function getTotalReps(sets: WorkoutSet[]): number {
  return sets.reduce((total, set) => total + set.reps, 0);
}

export function getVolumeKg(sets: WorkoutSet[]): number {
  return sets.reduce((total, set) => total + getWeightKg(set) * set.reps, 0);
}

/** Distinct exercises, in order of their first set. */
export function getExerciseIds(sets: WorkoutSet[]): ExerciseId[] {
  return [...new Set(sets.map((set) => set.exerciseId))];
}

export function getExerciseSets(sets: WorkoutSet[], exerciseId: ExerciseId): WorkoutSet[] {
  return sets.filter((set) => set.exerciseId === exerciseId);
}

export function getBodyAreaName(bodyArea: BodyArea): string {
  return bodyArea.charAt(0).toUpperCase() + bodyArea.slice(1);
}

/** Names a workout after its body areas: "Legs", "Chest and back", "Chest, back and arms", "Full body". */
export function getWorkoutName(sets: WorkoutSet[]): string {
  const [first, second, third, fourth] = new Set(sets.map((set) => getExercise(set.exerciseId).bodyArea));
  if (!first) return 'Workout';
  if (!second) return getBodyAreaName(first);
  if (!third) return `${getBodyAreaName(first)} and ${second}`;
  if (!fourth) return `${getBodyAreaName(first)}, ${second} and ${third}`;
  return 'Full body';
}
