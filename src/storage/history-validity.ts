import { COUNT_MODES, EXERCISE_IDS } from '../domain/exercises';
import {
  MAX_NOTE_LENGTH,
  MAX_REPS,
  MAX_REST_SECONDS,
  MAX_UTC_OFFSET_MINUTES,
  MAX_WEIGHT,
  MIN_REST_SECONDS,
  WEIGHT_RESOLUTION,
  WEIGHT_UNITS,
  WorkoutHeaderSchema,
} from '../domain/schemas';

// The valibot schemas as SQL predicates. The STRICT tables already guarantee each column's type.
// A unary plus keeps the query planner from choosing an index for the sake of a validity term.

function isOneOf(column: string, values: readonly string[]): string {
  return `+${column} IN (${values.map((value) => `'${value}'`).join(', ')})`;
}

function isInRange(column: string, minimum: number, maximum: number): string {
  return `+${column} BETWEEN ${minimum} AND ${maximum}`;
}

function hasNoNul(column: string): string {
  return `instr(${column}, char(0)) = 0`;
}

function isId(column: string): string {
  return `${column} <> '' AND ${hasNoNul(column)}`;
}

/** `julianday` normalises a time such as 24:00, and `datetime` formats it faster than `strftime`. */
function isTimestamp(column: string): string {
  const normalizedText = `replace(datetime(julianday(${column}), 'subsec'), ' ', 'T') || 'Z'`;
  return `length(${column}) = 24 AND ${normalizedText} IS ${column}`;
}

function isNullOrTimestamp(column: string): string {
  return `${column} IS NULL OR (${isTimestamp(column)})`;
}

function joinConditions(conditions: string[]): string {
  return `(${conditions.map((condition) => `(${condition})`).join(' AND ')})`;
}

export const IS_VALID_WORKOUT = joinConditions([
  isId('workouts.id'),
  isOneOf('workouts.status', WorkoutHeaderSchema.entries.status.options),
  isTimestamp('workouts.startedAt'),
  isInRange('workouts.utcOffsetMinutes', -MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES),
  isNullOrTimestamp('workouts.endedAt'),
  `workouts.note IS NULL OR (length(workouts.note) <= ${MAX_NOTE_LENGTH} AND ${hasNoNul('workouts.note')})`,
  isNullOrTimestamp('workouts.restStartedAt'),
  isNullOrTimestamp('workouts.restEndsAt'),
]);

export const IS_VALID_SET = joinConditions([
  isId('sets.id'),
  isId('sets.workoutId'),
  isOneOf('sets.exerciseId', EXERCISE_IDS),
  isInRange('sets."order"', 0, Number.MAX_SAFE_INTEGER),
  isInRange('sets.reps', 0, MAX_REPS),
  `sets.weight IS NULL OR ${isInRange('sets.weight', 0, MAX_WEIGHT)}`,
  `sets.weight IS round(sets.weight / ${WEIGHT_RESOLUTION}) * ${WEIGHT_RESOLUTION}`,
  isOneOf('sets.unit', WEIGHT_UNITS),
  isTimestamp('sets.startedAt'),
  isNullOrTimestamp('sets.endedAt'),
  isNullOrTimestamp('sets.lastRepAt'),
  isInRange('sets.restSeconds', MIN_REST_SECONDS, MAX_REST_SECONDS),
  isOneOf('sets.countMode', COUNT_MODES),
  isInRange('sets.edited', 0, 1),
  isInRange('sets.hasSampleGap', 0, 1),
]);

/**
 * Follows `FROM sets`, and keeps the sets that count as performed: valid, in a valid workout, and with
 * at least one rep. CROSS JOIN makes `sets` the outer loop.
 */
export const JOIN_PERFORMED_SETS = `CROSS JOIN workouts
  ON workouts.id = sets.workoutId AND +sets.reps > 0 AND ${IS_VALID_SET} AND ${IS_VALID_WORKOUT}`;
