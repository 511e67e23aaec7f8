import {
  getDurationMs,
  getExerciseIds,
  getForgottenAtMs,
  getTotalReps,
  getVolumeKg,
  getWorkoutName,
} from '../../src/domain/workout-queries';
import { createSet, createWorkout } from '../builders';

const startedAt = '2027-01-08T17:00:00.000Z';

function createSets(exerciseIds) {
  return exerciseIds.map((exerciseId) => createSet({ exerciseId }));
}

describe('getDurationMs', () => {
  it('ends at endedAt', () => {
    const workout = createWorkout({ startedAt, endedAt: '2027-01-08T17:50:00.000Z' });

    expect(getDurationMs(workout)).toBe(50 * 60_000);
  });

  it("ends at the last set's end while the workout is active", () => {
    const workout = createWorkout({
      status: 'active',
      startedAt,
      sets: [{}, { endedAt: '2027-01-08T17:20:00.000Z' }],
    });

    expect(getDurationMs(workout)).toBe(20 * 60_000);
  });

  it('is 0 for an active workout with no sets', () => {
    expect(getDurationMs(createWorkout({ status: 'active', sets: [] }))).toBe(0);
  });

  it('is never negative', () => {
    expect(getDurationMs(createWorkout({ startedAt, endedAt: '2027-01-08T16:00:00.000Z' }))).toBe(0);
  });
});

it.each([
  { activity: 'its start', sets: [], expected: '2027-01-08T20:00Z' },
  {
    activity: 'its last set',
    sets: [{ endedAt: '2027-01-08T17:20:00.000Z' }],
    expected: '2027-01-08T20:20Z',
  },
  {
    activity: 'its last rep',
    sets: [{ endedAt: null, lastRepAt: '2027-01-08T17:01:00.000Z' }],
    expected: '2027-01-08T20:01Z',
  },
])('counts a workout as forgotten three hours after $activity', ({ sets, expected }) => {
  expect(getForgottenAtMs(createWorkout({ status: 'active', startedAt, sets }))).toBe(Date.parse(expected));
});

it('sums reps', () => {
  expect(getTotalReps([createSet({ reps: 8 }), createSet({ reps: 5 })])).toBe(13);
});

it('converts weights without rounding before it sums the volume', () => {
  const sets = [
    createSet({ weight: 60, unit: 'kg', reps: 10 }),
    createSet({ weight: 135, unit: 'lb', reps: 10 }),
    createSet({ weight: null, reps: 10 }),
  ];

  expect(getVolumeKg(sets)).toBeCloseTo(1212.35);
});

it('lists the exercises of a superset once, in order of their first set', () => {
  expect(getExerciseIds(createSets(['squat', 'bench-press', 'squat']))).toEqual(['squat', 'bench-press']);
});

it.each([
  ['Workout', []],
  ['Legs', ['squat', 'leg-press']],
  ['Chest and back', ['bench-press', 'seated-row']],
  ['Chest, back and arms', ['bench-press', 'seated-row', 'bicep-curl']],
  ['Full body', ['bench-press', 'seated-row', 'bicep-curl', 'squat']],
])('names a workout "%s"', (expectedName, exerciseIds) => {
  expect(getWorkoutName(createSets(exerciseIds))).toBe(expectedName);
});
