import * as fc from 'fast-check';

import { estimateOneRepMaxKg, findRecordSetIds, updateRecords } from '../../src/domain/records';
import { getWeightKg } from '../../src/domain/weights';
import { createWorkout } from '../builders';
import { PROPERTY_OPTIONS, setResultArbitrary } from './arbitraries';

function getRecords(sets) {
  return updateRecords({}, createWorkout({ sets }).sets);
}

/** Tells for each of `sets` whether it beats a record, after `earlierSets` in earlier workouts. */
function markRecords(earlierSets, sets) {
  const workout = createWorkout({ sets });
  const recordSetIds = findRecordSetIds(workout.sets, getRecords(earlierSets));
  return workout.sets.map(({ id }) => recordSetIds.has(id));
}

describe('estimateOneRepMaxKg', () => {
  it.each([
    { reps: 0, expectedKg: 0 },
    { reps: 1, expectedKg: 100 },
    { reps: 6, expectedKg: 120 },
    { reps: 12, expectedKg: 140 },
    { reps: 13, expectedKg: 0 },
  ])('gives $expectedKg kg for $reps reps of 100 kg', ({ reps, expectedKg }) => {
    expect(estimateOneRepMaxKg({ weight: 100, unit: 'kg', reps })).toBeCloseTo(expectedKg);
  });
});

describe('updateRecords', () => {
  it('keeps the best set of each kind', () => {
    const heaviest = { weight: 100, unit: 'kg', reps: 1 };
    const oneRepMax = { weight: 90, unit: 'kg', reps: 8 };
    const mostReps = { weight: 40, unit: 'kg', reps: 20 };

    const records = getRecords([mostReps, heaviest, oneRepMax]);

    expect(records).toEqual({ 'bench-press': { heaviest, oneRepMax, mostReps } });
  });

  it.each([
    { kind: 'heaviest', earlierSet: { weight: 195, unit: 'lb', reps: 5 } },
    { kind: 'mostReps', earlierSet: { weight: 135, unit: 'lb', reps: 12 } },
  ])('gives a tie for $kind to the better set', ({ kind, earlierSet }) => {
    const betterSet = { weight: 195, unit: 'lb', reps: 12 };

    const records = getRecords([earlierSet, betterSet])['bench-press'];

    expect(records).toMatchObject({ [kind]: betterSet });
  });

  it('has only a rep record for sets without weight', () => {
    expect(Object.keys(getRecords([{ weight: null }])['bench-press']!)).toEqual(['mostReps']);
  });

  it('finds the heaviest performed set in any mix of units', () => {
    const property = fc.property(fc.array(setResultArbitrary), (sets) => {
      const expectedKg = Math.max(0, ...sets.filter(({ reps }) => reps > 0).map(getWeightKg));

      const heaviest = getRecords(sets)['bench-press']?.heaviest;

      expect(heaviest ? getWeightKg(heaviest) : 0).toBe(expectedKg);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('findRecordSetIds', () => {
  it.each([
    { description: 'a heavier weight', set: { weight: 62.5, reps: 1 } },
    { description: 'more reps', set: { weight: 20, reps: 9 } },
    { description: 'a heavier weight in another unit', set: { weight: 135, unit: 'lb', reps: 1 } },
  ])('marks $description after 60 kg × 8', ({ set }) => {
    expect(markRecords([{ weight: 60, reps: 8 }], [set])).toEqual([true]);
  });

  it.each([
    { description: 'the same set', set: { weight: 60, reps: 8 } },
    { description: 'a lighter weight with a larger number', set: { weight: 130, unit: 'lb', reps: 8 } },
    { description: 'a heavier set of 0 reps', set: { weight: 100, reps: 0 } },
  ])('does not mark $description after 60 kg × 8', ({ set }) => {
    expect(markRecords([{ weight: 60, reps: 8 }], [set])).toEqual([false]);
  });

  it('does not mark a set that only wins a tie', () => {
    const earlierSets = [
      { weight: 100, reps: 5 },
      { weight: 40, reps: 20 },
    ];

    expect(markRecords(earlierSets, [{ weight: 50, reps: 20 }])).toEqual([false]);
  });

  it('marks a set that beats only the estimated maximum', () => {
    const earlierSets = [
      { weight: 100, reps: 1 },
      { weight: 40, reps: 20 },
    ];

    expect(markRecords(earlierSets, [{ weight: 90, reps: 8 }])).toEqual([true]);
  });

  it('does not mark an equal estimated maximum', () => {
    const earlierSets = [
      { weight: 105, reps: 1 },
      { weight: 82.5, reps: 10 },
    ];

    expect(markRecords(earlierSets, [{ weight: 100, reps: 3 }])).toEqual([false]);
  });

  it("marks nothing in an exercise's first workout", () => {
    expect(markRecords([{ exerciseId: 'squat' }], [{ weight: 60 }, { weight: 70 }])).toEqual([false, false]);
  });

  it('does not mark the first weight after sets without weight', () => {
    expect(markRecords([{ weight: null }], [{ weight: 60 }])).toEqual([false]);
  });

  it('compares with the earlier sets of the same workout', () => {
    const sets = [{ weight: 70 }, { weight: 70 }, { weight: 75 }];

    expect(markRecords([{ weight: 60 }], sets)).toEqual([true, false, true]);
  });

  it('marks nothing in a repeated workout', () => {
    const property = fc.property(fc.array(setResultArbitrary), (sets) => {
      expect(markRecords(sets, sets)).not.toContain(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
