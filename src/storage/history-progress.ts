import { EXERCISE_IDS, type ExerciseId } from '../domain/exercises';
import type { SqlDatabase } from '../services/databases';
import { parseSetRows, type SqlRow } from './history-rows';
import type { Performance, ProgressPoint } from './history-store';
import { JOIN_PERFORMED_SETS } from './history-validity';

type Performances = Partial<Record<ExerciseId, Performance>>;

export async function getLastPerformances(database: SqlDatabase): Promise<Performances> {
  const rows = await database.getAllAsync<SqlRow & { workoutStartedAt: string; utcOffsetMinutes: number }>(
    `WITH latest AS MATERIALIZED (
       SELECT exercise.value AS exerciseId, (
         SELECT workoutId FROM sets INDEXED BY sets_by_start ${JOIN_PERFORMED_SETS}
         WHERE sets.exerciseId = exercise.value
         ORDER BY workoutStartedAtMs DESC, workoutId DESC LIMIT 1
       ) AS workoutId
       FROM json_each(?) AS exercise
     )
     SELECT sets.*, workouts.startedAt AS workoutStartedAt, utcOffsetMinutes
     FROM latest CROSS JOIN sets INDEXED BY sets_by_workout USING (workoutId, exerciseId) ${JOIN_PERFORMED_SETS}
     ORDER BY "order", sets.rowid`,
    [JSON.stringify(EXERCISE_IDS)],
  );
  const performances: Performances = {};
  for (const row of rows) {
    const { workoutStartedAt: startedAt, utcOffsetMinutes } = row;
    for (const set of parseSetRows([row])) {
      const performance = (performances[set.exerciseId] ??= { startedAt, utcOffsetMinutes, sets: [] });
      performance.sets.push(set);
    }
  }
  return performances;
}

export function listProgressPoints(database: SqlDatabase, exerciseId: ExerciseId): Promise<ProgressPoint[]> {
  return database.getAllAsync<ProgressPoint>(
    `SELECT workouts.startedAt, utcOffsetMinutes, max(weightKg) AS topWeightKg,
       max(oneRepMaxKg) AS oneRepMaxKg, sum(weightKg * reps) AS volumeKg, max(reps) AS topReps
     FROM sets INDEXED BY sets_by_start ${JOIN_PERFORMED_SETS}
     WHERE exerciseId = ?
     GROUP BY workoutStartedAtMs, workoutId ORDER BY workoutStartedAtMs, workoutId`,
    [exerciseId],
  );
}
