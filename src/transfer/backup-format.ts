import type { WorkoutSet } from '../domain/schemas';

export const BACKUP_FORMAT = 'watch-workout-counter-backup';
export const BACKUP_VERSION = 1;

/**
 * A restore holds the file's text and its parsed values in memory, over four times the file's size, and a
 * phone kills an app that uses too much. The limit leaves room for over 20,000 workouts of 20 sets.
 */
export const MAX_BACKUP_SIZE_MB = 100;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1_000_000;

/**
 * A set is written as an array of these fields, which halves the file. It has no `workoutId`, because it
 * belongs to the workout that contains it. Changing this list requires a new `BACKUP_VERSION`.
 */
export const SET_FIELDS = [
  'id',
  'exerciseId',
  'order',
  'reps',
  'weight',
  'unit',
  'startedAt',
  'endedAt',
  'lastRepAt',
  'restSeconds',
  'countMode',
  'edited',
  'hasSampleGap',
] as const satisfies (keyof WorkoutSet)[];
