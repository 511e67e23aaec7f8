import * as v from 'valibot';

import { getLocalStartTime } from '../domain/local-time';
import { type Workout, WorkoutHeaderSchema, WorkoutSetSchema } from '../domain/schemas';
import { SET_FIELDS } from './backup-format';
import { assertUniqueIds, parseRecord } from './backup-validation';

const StoredTimestampSchema = WorkoutHeaderSchema.entries.startedAt;

/** `Date` rolls a day such as 30 February over into the next month. */
function hasValidDate(timestamp: string): boolean {
  const date = timestamp.slice(0, 'YYYY-MM-DD'.length);
  return v.is(StoredTimestampSchema, `${date}T00:00:00.000Z`);
}

/** Some JSON tools rewrite timestamps: they drop trailing zeros, or replace the Z with an offset. */
const TimestampSchema = v.union([
  StoredTimestampSchema,
  v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check(hasValidDate),
    v.transform((timestamp) => new Date(timestamp).toJSON()),
    StoredTimestampSchema,
  ),
]);

const SavedWorkoutSchema = v.object({
  ...WorkoutHeaderSchema.entries,
  status: v.literal('saved'),
  startedAt: TimestampSchema,
  endedAt: v.nullable(TimestampSchema),
  sets: v.array(v.unknown()),
});

const EndedSetSchema = v.object({
  ...WorkoutSetSchema.entries,
  startedAt: TimestampSchema,
  endedAt: TimestampSchema,
  lastRepAt: v.nullable(TimestampSchema),
});

const LocalStartSchema = v.pick(SavedWorkoutSchema, ['startedAt', 'utcOffsetMinutes']);

/** "workout 4 (8 Jan 2027)", without the date if the entry has no valid one. */
export function describeWorkout(entry: unknown, workoutIndex: number): string {
  const name = `workout ${workoutIndex + 1}`;
  const localStart = v.safeParse(LocalStartSchema, entry);
  return localStart.success ? `${name} (${getLocalStartTime(localStart.output).format('D MMM YYYY')})` : name;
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
