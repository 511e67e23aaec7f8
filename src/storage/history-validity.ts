import { COUNT_MODES, EXERCISE_IDS } from '../domain/exercises';
import {
  MAX_NOTE_LENGTH,
  MAX_REPS,
  MAX_REST_SECONDS,
  MAX_UTC_OFFSET_MINUTES,
  MAX_WEIGHT,
  MIN_REST_SECONDS,
  WEIGHT_RESOLUTION,
} from '../domain/limits';
import { WEIGHT_UNITS, WorkoutHeaderSchema } from '../domain/schemas';

// The valibot schemas as SQL predicates. The STRICT tables already guarantee each column's type.
// A unary plus keeps the query planner from choosing an index for the sake of a validity term.

function buildOneOfCondition(column: string, values: readonly string[]): string {
  return `+${column} IN (${values.map((value) => `'${value}'`).join(', ')})`;
}

function buildRangeCondition(column: string, minimum: number, maximum: number): string {
  return `+${column} BETWEEN ${minimum} AND ${maximum}`;
}

function buildNoNulCondition(column: string): string {
  return `instr(${column}, char(0)) = 0`;
}

function buildIdCondition(column: string): string {
  return `${column} <> '' AND ${buildNoNulCondition(column)}`;
}

/** `julianday` normalises a time such as 24:00, and `datetime` formats it faster than `strftime`. */
function buildTimestampCondition(column: string): string {
  const normalizedText = `replace(datetime(julianday(${column}), 'subsec'), ' ', 'T') || 'Z'`;
  return `length(${column}) = 24 AND ${normalizedText} IS ${column}`;
}

function buildNullableTimestampCondition(column: string): string {
  return `${column} IS NULL OR (${buildTimestampCondition(column)})`;
}

function joinConditions(conditions: string[]): string {
  return `(${conditions.map((condition) => `(${condition})`).join(' AND ')})`;
}

export const IS_VALID_WORKOUT = joinConditions([
  buildIdCondition('workouts.id'),
  buildOneOfCondition('workouts.status', WorkoutHeaderSchema.entries.status.options),
  buildTimestampCondition('workouts.startedAt'),
  buildRangeCondition('workouts.utcOffsetMinutes', -MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES),
  buildNullableTimestampCondition('workouts.endedAt'),
  `workouts.note IS NULL OR (length(workouts.note) <= ${MAX_NOTE_LENGTH} AND ${buildNoNulCondition('workouts.note')})`,
  buildNullableTimestampCondition('workouts.restStartedAt'),
  buildNullableTimestampCondition('workouts.restEndsAt'),
]);

export const IS_VALID_SET = joinConditions([
  buildIdCondition('sets.id'),
  buildIdCondition('sets.workoutId'),
  buildOneOfCondition('sets.exerciseId', EXERCISE_IDS),
  buildRangeCondition('sets."order"', 0, Number.MAX_SAFE_INTEGER),
  buildRangeCondition('sets.reps', 0, MAX_REPS),
  `sets.weight IS NULL OR ${buildRangeCondition('sets.weight', 0, MAX_WEIGHT)}`,
  `sets.weight IS round(sets.weight / ${WEIGHT_RESOLUTION}) * ${WEIGHT_RESOLUTION}`,
  buildOneOfCondition('sets.unit', WEIGHT_UNITS),
  buildTimestampCondition('sets.startedAt'),
  buildNullableTimestampCondition('sets.endedAt'),
  buildNullableTimestampCondition('sets.lastRepAt'),
  buildRangeCondition('sets.restSeconds', MIN_REST_SECONDS, MAX_REST_SECONDS),
  buildOneOfCondition('sets.countMode', COUNT_MODES),
  buildRangeCondition('sets.edited', 0, 1),
  buildRangeCondition('sets.hasSampleGap', 0, 1),
]);

/**
 * Follows `FROM sets`, and keeps the sets that count as performed: valid, in a valid workout, and with
 * at least one rep. CROSS JOIN makes `sets` the outer loop.
 */
export const JOIN_PERFORMED_SETS = `CROSS JOIN workouts
  ON workouts.id = sets.workoutId AND +sets.reps > 0 AND ${IS_VALID_SET} AND ${IS_VALID_WORKOUT}`;
