import { EXERCISE_IDS, type ExerciseId } from '../domain/exercises';
import {
  type ExerciseRecords,
  findRecordSetIds,
  type RecordKind,
  type RecordsByExercise,
} from '../domain/records';
import type { Workout } from '../domain/schemas';
import { getExerciseIds } from '../domain/workout-queries';
import type { SqlDatabase } from '../services/databases';
import { findWorkoutsBy } from './history-reads';
import { parseSetRows, type SqlRow } from './history-rows';
import type { TrainedExercise } from './history-store';
import { JOIN_PERFORMED_SETS } from './history-validity';

/** Each index sorts an exercise's sets by `measure` and `tieBreaker`, so its last valid entry is the record. */
const RANKINGS: Record<RecordKind, { index: string; measure: string; tieBreaker: string }> = {
  heaviest: { index: 'sets_by_weight', measure: 'weightKg', tieBreaker: 'reps' },
  oneRepMax: { index: 'sets_by_one_rep_max', measure: 'oneRepMaxKg', tieBreaker: 'weightKg' },
  mostReps: { index: 'sets_by_reps', measure: 'reps', tieBreaker: 'weightKg' },
};

const SELECT_RECORD_SETS = Object.entries(RANKINGS)
  .map(
    ([kind, { index, measure, tieBreaker }]) =>
      `SELECT '${kind}' AS kind, record.* FROM json_each(?1) AS exercise
       CROSS JOIN sets AS record ON record.rowid = (
         SELECT sets.rowid FROM sets INDEXED BY ${index} ${JOIN_PERFORMED_SETS}
         WHERE exerciseId = exercise.value AND ${measure} > 0 AND workoutStartedAtMs < ?2
         ORDER BY ${measure} DESC, ${tieBreaker} DESC LIMIT 1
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

export async function findRecordWorkoutIds(database: SqlDatabase, workouts: Workout[]): Promise<string[]> {
  const [firstStartedAt] = workouts.map((workout) => workout.startedAt).sort();
  if (!firstStartedAt) return [];
  const exerciseIds = getExerciseIds(workouts.flatMap((workout) => workout.sets));
  const recordsBeforePage = await getRecordsBefore(database, exerciseIds, firstStartedAt);
  // A page boundary can separate workouts that started at the same time.
  const firstWorkouts = await findWorkoutsBy(database, 'startedAt', firstStartedAt);

  function hasRecord({ sets, startedAt }: Workout): boolean {
    const earlierSets = [...firstWorkouts, ...workouts]
      .filter((workout) => workout.startedAt < startedAt)
      .flatMap((workout) => workout.sets.filter((set) => set.reps > 0));
    const recordSetIds = findRecordSetIds([...earlierSets, ...sets], {
      ...Object.fromEntries(getExerciseIds(earlierSets).map((exerciseId) => [exerciseId, {}])),
      ...recordsBeforePage,
    });
    return sets.some((set) => recordSetIds.has(set.id));
  }
  return workouts.filter(hasRecord).map((workout) => workout.id);
}
