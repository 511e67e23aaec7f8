import { EXERCISES } from '../../src/domain/exercises';
import { getPreference, propagateLoadCorrection } from '../../src/domain/preferences';
import { createWorkout } from '../builders';

describe('getPreference', () => {
  it('defaults to 90 s of rest and no weight', () => {
    expect(getPreference({}, 'squat', 'lb')).toMatchObject({ restSeconds: 90, lastWeight: null, unit: 'lb' });
  });

  it('defaults to auto mode for 12 of the 16 exercises', () => {
    const countModes = EXERCISES.map(({ id }) => getPreference({}, id, 'kg').countMode);

    expect(countModes).toEqual([...Array(12).fill('auto'), ...Array(4).fill('tap')]);
  });
});

describe('propagateLoadCorrection', () => {
  const { sets } = createWorkout({ sets: [{ weight: 60 }, { weight: 60 }, { exerciseId: 'squat' }] });

  function getNextWeightAfterCorrection({ setIndex, nextWeight }) {
    const preferences = {
      'bench-press': { ...getPreference({}, 'bench-press', 'kg'), lastWeight: nextWeight },
    };
    const correction = { setId: sets[setIndex].id, load: { weight: 65, unit: 'kg' } };
    return propagateLoadCorrection(preferences, sets, correction)['bench-press']?.lastWeight;
  }

  it("follows a correction of the exercise's latest set, also in a superset", () => {
    expect(getNextWeightAfterCorrection({ setIndex: 1, nextWeight: 60 })).toBe(65);
  });

  it('keeps a next weight that the lifter has already changed', () => {
    expect(getNextWeightAfterCorrection({ setIndex: 1, nextWeight: 70 })).toBe(70);
  });

  it('ignores a correction of an earlier set', () => {
    expect(getNextWeightAfterCorrection({ setIndex: 0, nextWeight: 60 })).toBe(60);
  });
});
