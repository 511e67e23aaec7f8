import { EXERCISE_IDS, type ExerciseId } from '../domain/exercises';
import {
  type ExerciseRecords,
  findRecordSetIds,
  type RecordKind,
  type RecordsByExercise,
  updateRecords,
} from '../domain/records';
import type { Workout, WorkoutSet } from '../domain/schemas';
import { getExerciseIds } from '../domain/workout-queries';
import type { SqlDatabase } from '../services/databases';
import { findWorkoutsBy } from './history-reads';
import { parseSetRows, type SqlRow } from './history-rows';
import type { TrainedExercise } from './history-store';
import { JOIN_PERFORMED_SETS } from './history-validity';

/** Each index lists an exercise's sets in `order`, so its first valid entry is the record. */
const RANKINGS: Record<RecordKind, { index: string; measure: string; order: string }> = {
  heaviest: { index: 'sets_by_weight', measure: 'weightKg', order: 'weightKg DESC, reps DESC' },
  oneRepMax: { index: 'sets_by_one_rep_max', measure: 'oneRepMaxKg', order: 'oneRepMaxKg DESC' },
  mostReps: { index: 'sets_by_reps', measure: 'reps', order: 'reps DESC, weightKg DESC' },
};

const SELECT_RECORD_SETS = Object.entries(RANKINGS)
  .map(
    ([kind, { index, measure, order }]) =>
      `SELECT '${kind}' AS kind, record.* FROM json_each(?1) AS exercise
       CROSS JOIN sets AS record ON record.rowid = (
         SELECT sets.rowid FROM sets INDEXED BY ${index} ${JOIN_PERFORMED_SETS}
         WHERE exerciseId = exercise.value AND ${measure} > 0 AND workoutStartedAtMs < ?2
         ORDER BY ${order}, workoutStartedAtMs, workoutId, "order" LIMIT 1
       )`,
  )
  .join(' UNION ALL ');

async function selectRecords(
  database: SqlDatabase,
  exerciseIds: ExerciseId[],
  beforeMs = Number.MAX_SAFE_INTEGER,
): Promise<RecordsByExercise> {
  const rows = await database.getAllAsync<SqlRow & { kind: RecordKind }>(SELECT_RECORD_SETS, [
    JSON.stringify(exerciseIds),
    beforeMs,
  ]);
  const records: RecordsByExercise = {};
  for (const row of rows) {
    for (const { exerciseId, weight, unit, reps } of parseSetRows([row])) {
      records[exerciseId] = { ...records[exerciseId], [row.kind]: { weight, unit, reps } };
    }
  }
  return records;
}

export function getRecordsBefore(
  database: SqlDatabase,
  exerciseIds: ExerciseId[],
  startedAt: string,
): Promise<RecordsByExercise> {
  return selectRecords(database, exerciseIds, Date.parse(startedAt));
}

export async function getRecords(database: SqlDatabase, exerciseId: ExerciseId): Promise<ExerciseRecords> {
  const records = await selectRecords(database, [exerciseId]);
  return records[exerciseId] ?? {};
}

export async function listTrainedExercises(database: SqlDatabase): Promise<TrainedExercise[]> {
  const recordsByExercise = await selectRecords(database, EXERCISE_IDS);
  return EXERCISE_IDS.flatMap((exerciseId) => {
    const records = recordsByExercise[exerciseId];
    return records ? [{ exerciseId, records }] : [];
  });
}

function listSets(workouts: Workout[]): WorkoutSet[] {
  return workouts.flatMap((workout) => workout.sets);
}

export async function findRecordWorkoutIds(database: SqlDatabase, workouts: Workout[]): Promise<string[]> {
  const [firstStart, ...laterStarts] = new Set(workouts.map((workout) => workout.startedAt).sort());
  if (!firstStart) return [];
  // Workouts with the same start are compared with the same records. The first such group is read from
  // the database, because a page boundary can split it.
  const workoutGroups = [
    await findWorkoutsBy(database, 'startedAt', firstStart),
    ...laterStarts.map((start) => workouts.filter((workout) => workout.startedAt === start)),
  ];

  const recordWorkoutIds = new Set<string>();
  let records = await getRecordsBefore(database, getExerciseIds(listSets(workouts)), firstStart);
  for (const group of workoutGroups) {
    for (const { id, sets } of group) {
      if (findRecordSetIds(sets, records).size > 0) recordWorkoutIds.add(id);
    }
    records = updateRecords(records, listSets(group));
  }
  return workouts.map((workout) => workout.id).filter((id) => recordWorkoutIds.has(id));
}
