import * as v from 'valibot';

import {
  type Workout,
  type WorkoutHeader,
  WorkoutHeaderSchema,
  type WorkoutSet,
  WorkoutSetSchema,
} from '../domain/schemas';
import type { SqlDatabase, SqlValue } from '../services/databases';
import { IS_VALID_SET } from './history-validity';

export type SqlRow = Record<string, SqlValue>;

const WORKOUT_COLUMNS = v.keyof(WorkoutHeaderSchema).options;
const SET_COLUMNS = v.keyof(WorkoutSetSchema).options;

const SqlBooleanSchema = v.pipe(v.picklist([0, 1]), v.toBoolean());
const SetRowSchema = v.object({
  ...WorkoutSetSchema.entries,
  edited: SqlBooleanSchema,
  hasSampleGap: SqlBooleanSchema,
});

function parseValidRows<Output>(schema: v.GenericSchema<unknown, Output>, rows: SqlRow[]): Output[] {
  return rows.flatMap((row) => {
    const result = v.safeParse(schema, row);
    return result.success ? [result.output] : [];
  });
}

export function parseWorkoutRows(rows: SqlRow[]): WorkoutHeader[] {
  return parseValidRows(WorkoutHeaderSchema, rows);
}

export function parseSetRows(rows: SqlRow[]): WorkoutSet[] {
  return parseValidRows(SetRowSchema, rows);
}

/** Sends all `rows` as one JSON parameter, because each statement costs several calls into native code. */
async function insertRows(database: SqlDatabase, table: string, columns: string[], rows: unknown[][]) {
  // MATERIALIZED parses each row once, instead of once for each column.
  await database.getAllAsync(
    `INSERT INTO ${table} (${columns.map((column) => `"${column}"`).join(', ')})
     WITH parsedRows AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
     SELECT ${columns.map((_, index) => `cells ->> ${index}`).join(', ')} FROM parsedRows`,
    [JSON.stringify(rows)],
  );
}

export async function insertWorkoutRows(database: SqlDatabase, workouts: Workout[]): Promise<void> {
  const workoutRows = workouts.map((workout) => WORKOUT_COLUMNS.map((column) => workout[column]));
  const setRows = workouts.flatMap(({ sets, startedAt }) =>
    sets.map((set) => [...SET_COLUMNS.map((column) => set[column]), Date.parse(startedAt)]),
  );
  await insertRows(database, 'workouts', WORKOUT_COLUMNS, workoutRows);
  await insertRows(database, 'sets', [...SET_COLUMNS, 'workoutStartedAtMs'], setRows);
}

/** The workout's invalid sets stay on disk. */
export async function deleteWorkoutRows(database: SqlDatabase, workoutId: string): Promise<void> {
  await database.getAllAsync(`DELETE FROM sets WHERE workoutId = ? AND ${IS_VALID_SET}`, [workoutId]);
  await database.getAllAsync('DELETE FROM workouts WHERE id = ?', [workoutId]);
}
