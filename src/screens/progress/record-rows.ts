import { estimateOneRepMaxKg, type ExerciseRecords } from '../../domain/records';
import type { WeightUnit } from '../../domain/schemas';
import { formatLoad, formatSet } from '../common/format';

/** The records that the exercise has, as display text. */
export function getRecordRows({ heaviest, oneRepMax, mostReps }: ExerciseRecords, unit: WeightUnit) {
  return [
    { title: 'Heaviest', value: heaviest && formatSet(heaviest, unit) },
    {
      title: 'Estimated 1RM',
      value: oneRepMax && formatLoad({ weight: estimateOneRepMaxKg(oneRepMax), unit: 'kg' }, unit),
    },
    { title: 'Most reps', value: mostReps && formatSet(mostReps, unit) },
  ].filter((row) => row.value !== undefined);
}
