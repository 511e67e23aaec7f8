import * as v from 'valibot';

import { getLocalStartTime } from '../domain/local-time';
import { type Workout, WorkoutHeaderSchema, WorkoutSetSchema } from '../domain/schemas';
import { SET_FIELDS } from './backup-format';
import { assertUniqueIds, parseRecord } from './backup-validation';

const LocalStartSchema = v.pick(WorkoutHeaderSchema, ['startedAt', 'utcOffsetMinutes']);

const SavedWorkoutSchema = v.object({
  ...WorkoutHeaderSchema.entries,
  status: v.literal('saved'),
  sets: v.array(v.unknown()),
});

const EndedSetSchema = v.object({
  ...WorkoutSetSchema.entries,
  endedAt: v.unwrap(WorkoutSetSchema.entries.endedAt),
});

/** "workout 4 (8 Jan 2027)", without the date if the entry has no valid one. */
export function describeWorkout(entry: unknown, workoutIndex: number): string {
  const name = `workout ${workoutIndex + 1}`;
  return v.is(LocalStartSchema, entry) ? `${name} (${getLocalStartTime(entry).format('D MMM YYYY')})` : name;
}

/** Returns null, which fails validation, if `row` does not have one value for each of `SET_FIELDS`. */
function convertSetRow(row: unknown, workoutId: string): Record<string, unknown> | null {
  if (!Array.isArray(row) || row.length !== SET_FIELDS.length) return null;
  const set: Record<string, unknown> = { workoutId };
  SET_FIELDS.forEach((field, index) => {
    set[field] = row[index];
  });
  return set;
}

/** Converts one element of a backup's `workouts`. Throws BackupError. */
export function parseWorkout(entry: unknown, workoutIndex: number): Workout {
  const describeSet = (setIndex: number) => `set ${setIndex + 1} of ${describeWorkout(entry, workoutIndex)}`;

  const workout = parseRecord(SavedWorkoutSchema, entry, () => describeWorkout(entry, workoutIndex));
  const sets = workout.sets.map((row, setIndex) =>
    parseRecord(EndedSetSchema, convertSetRow(row, workout.id), () => describeSet(setIndex)),
  );
  assertUniqueIds(sets, describeSet);
  return { ...workout, sets: sets.sort((first, second) => first.order - second.order) };
}
