import type { ExerciseId } from './exercises';
import type { WorkoutSet } from './schemas';
import { getWeightKg, type Load } from './weights';

/** Epley's formula overestimates on longer sets. */
const MAX_ONE_REP_MAX_REPS = 12;

/** Equal estimates, such as those of 100 kg × 3 and 82.5 kg × 10, can differ by floating-point error. */
const MEASURE_TOLERANCE = 1e-9;

const RECORD_KINDS = ['heaviest', 'oneRepMax', 'mostReps'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface SetResult extends Load {
  reps: number;
}

/** The best set of each kind. A kind is absent when no set qualifies, as `heaviest` is without weights. */
export type ExerciseRecords = Partial<Record<RecordKind, SetResult>>;
export type RecordsByExercise = Partial<Record<ExerciseId, ExerciseRecords>>;

/** Epley's estimate. A single is its own maximum, and a set that does not qualify gives 0. */
export function estimateOneRepMaxKg(set: SetResult): number {
  if (set.reps === 0 || set.reps > MAX_ONE_REP_MAX_REPS) return 0;
  return set.reps === 1 ? getWeightKg(set) : getWeightKg(set) * (1 + set.reps / 30);
}

const RECORD_MEASURES: Record<RecordKind, (set: SetResult) => number> = {
  heaviest: getWeightKg,
  oneRepMax: estimateOneRepMaxKg,
  mostReps: (set) => set.reps,
};

function findImprovedKinds(records: ExerciseRecords, set: SetResult): RecordKind[] {
  if (set.reps === 0) return [];
  return RECORD_KINDS.filter((kind) => {
    const record = records[kind];
    return RECORD_MEASURES[kind](set) - (record ? RECORD_MEASURES[kind](record) : 0) > MEASURE_TOLERANCE;
  });
}

/** At an equal weight more reps win, and at equal reps more weight. Winning a tie does not beat the record. */
function findTieWinningKinds({ heaviest, mostReps }: ExerciseRecords, set: SetResult): RecordKind[] {
  const weightKg = getWeightKg(set);
  const kinds: RecordKind[] = [];
  if (heaviest && weightKg === getWeightKg(heaviest) && set.reps > heaviest.reps) kinds.push('heaviest');
  if (mostReps && set.reps === mostReps.reps && weightKg > getWeightKg(mostReps)) kinds.push('mostReps');
  return kinds;
}

/** Returns the records after `sets`. Of otherwise equal sets, the earlier one keeps the record. */
export function updateRecords(records: RecordsByExercise, sets: WorkoutSet[]): RecordsByExercise {
  const updatedRecords = { ...records };
  for (const { exerciseId, weight, unit, reps } of sets) {
    const result = { weight, unit, reps };
    const earlierRecords = updatedRecords[exerciseId] ?? {};
    const kinds = [
      ...findImprovedKinds(earlierRecords, result),
      ...findTieWinningKinds(earlierRecords, result),
    ];
    for (const kind of kinds) {
      updatedRecords[exerciseId] = { ...updatedRecords[exerciseId], [kind]: result };
    }
  }
  return updatedRecords;
}

/**
 * Returns the ids of the `sets` of one workout that beat a record. An exercise missing from
 * `earlierRecords` is in its first workout and marks none.
 */
export function findRecordSetIds(sets: WorkoutSet[], earlierRecords: RecordsByExercise): Set<string> {
  const recordSetIds = new Set<string>();
  let currentRecords = earlierRecords;
  for (const set of sets) {
    const records = currentRecords[set.exerciseId];
    if (!records) continue;
    if (findImprovedKinds(records, set).some((kind) => records[kind])) recordSetIds.add(set.id);
    currentRecords = updateRecords(currentRecords, [set]);
  }
  return recordSetIds;
}
