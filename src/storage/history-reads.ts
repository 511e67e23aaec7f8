import type { Workout, WorkoutHeader } from '../domain/schemas';
import type { SqlDatabase } from '../services/databases';
import { parseSetRows, parseWorkoutRows, type SqlRow } from './history-rows';
import type { DayTotals, PageCursor, PageRequest, RowCounts, WorkoutPage } from './history-store';
import { IS_VALID_SET, IS_VALID_WORKOUT } from './history-validity';

async function attachSets(database: SqlDatabase, headers: WorkoutHeader[]): Promise<Workout[]> {
  const workoutsById = new Map<string, Workout>(
    headers.map((header) => [header.id, { ...header, sets: [] }]),
  );
  const rows = await database.getAllAsync<SqlRow>(
    `SELECT * FROM sets
     WHERE workoutId IN (SELECT value FROM json_each(?)) AND ${IS_VALID_SET}
     ORDER BY workoutId, "order", rowid`,
    [JSON.stringify([...workoutsById.keys()])],
  );
  for (const set of parseSetRows(rows)) workoutsById.get(set.workoutId)?.sets.push(set);
  return [...workoutsById.values()];
}

export async function findWorkoutsBy(
  database: SqlDatabase,
  column: 'id' | 'startedAt',
  value: string,
): Promise<Workout[]> {
  const rows = await database.getAllAsync<SqlRow>(
    `SELECT * FROM workouts WHERE ${column} = ? AND ${IS_VALID_WORKOUT}`,
    [value],
  );
  return attachSets(database, parseWorkoutRows(rows));
}

export async function getWorkout(database: SqlDatabase, workoutId: string): Promise<Workout | null> {
  const [workout] = await findWorkoutsBy(database, 'id', workoutId);
  return workout ?? null;
}

export async function findStoredIds(database: SqlDatabase, workoutIds: string[]): Promise<Set<string>> {
  const rows = await database.getAllAsync<{ id: string }>(
    'SELECT id FROM workouts WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(workoutIds)],
  );
  return new Set(rows.map((row) => row.id));
}

export async function listWorkouts(
  database: SqlDatabase,
  { cursor, limit, order }: PageRequest,
): Promise<WorkoutPage> {
  const [direction, comparison] = order === 'newest-first' ? ['DESC', '<'] : ['ASC', '>'];
  const isAfterCursor = cursor ? `(startedAt, id) ${comparison} (?, ?)` : 'TRUE';
  // One extra row tells whether another page follows.
  const rows = await database.getAllAsync<SqlRow & PageCursor>(
    `SELECT * FROM workouts WHERE ${isAfterCursor} AND ${IS_VALID_WORKOUT}
     ORDER BY startedAt ${direction}, id ${direction} LIMIT ?`,
    cursor ? [cursor.startedAt, cursor.id, limit + 1] : [limit + 1],
  );
  const cursorRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    workouts: await attachSets(database, parseWorkoutRows(rows.slice(0, limit))),
    nextCursor: cursorRow ? { startedAt: cursorRow.startedAt, id: cursorRow.id } : null,
  };
}

async function countMatches(database: SqlDatabase, table: string, condition: string): Promise<number> {
  const [row] = await database.getAllAsync<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${table} WHERE ${condition}`,
    [],
  );
  return row?.rowCount ?? 0;
}

export async function countRows(database: SqlDatabase): Promise<RowCounts> {
  const workoutCount = await countMatches(database, 'workouts', IS_VALID_WORKOUT);
  const invalidWorkoutCount = await countMatches(database, 'workouts', `NOT ${IS_VALID_WORKOUT}`);
  const invalidSetCount = await countMatches(
    database,
    'sets',
    `NOT ${IS_VALID_SET} OR workoutId NOT IN (SELECT id FROM workouts)`,
  );
  return { workoutCount, invalidRowCount: invalidWorkoutCount + invalidSetCount };
}

export function listDayTotals(
  database: SqlDatabase,
  firstLocalDate: string,
  lastLocalDate: string,
): Promise<DayTotals[]> {
  // A local date is within a day of the UTC date, which bounds the range of the index on startedAt.
  return database.getAllAsync<DayTotals>(
    `SELECT date(startedAt, utcOffsetMinutes || ' minutes') AS localDate,
       count(*) AS workoutCount,
       sum((SELECT count(*) FROM sets WHERE workoutId = workouts.id AND ${IS_VALID_SET})) AS setCount
     FROM workouts
     WHERE startedAt >= date(?1, '-1 day') AND startedAt < date(?2, '+2 days')
       AND localDate BETWEEN ?1 AND ?2 AND ${IS_VALID_WORKOUT}
     GROUP BY localDate ORDER BY localDate`,
    [firstLocalDate, lastLocalDate],
  );
}
