import * as v from 'valibot';

import { createSampleHistory } from '../../dev/sample-history';
import { StoredWorkoutSchema } from '../../src/storage/stored-workout-schema';
import { getIds } from './storage-fixture';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const OPTIONS = { workoutCount: 100, nowMs: Date.parse('2027-01-09T00:30:00.000Z'), utcOffsetMinutes: -300 };

describe('the synthetic sample history', () => {
  it('is the same for the same seed', () => {
    expect(createSampleHistory(OPTIONS)).toEqual(createSampleHistory(OPTIONS));
  });

  it('ends before nowMs', () => {
    expect(Date.parse(createSampleHistory(OPTIONS).at(-1).endedAt)).toBeLessThan(OPTIONS.nowMs);
  });

  it('has three to four workouts a week', () => {
    const weekCount = (OPTIONS.nowMs - Date.parse(createSampleHistory(OPTIONS)[0].startedAt)) / WEEK_MS;

    expect(OPTIONS.workoutCount / weekCount).toBeGreaterThan(3);
    expect(OPTIONS.workoutCount / weekCount).toBeLessThan(4);
  });

  it.each([1, 7, 20])('gives every workout %i sets on request', (setsPerWorkout) => {
    const workouts = createSampleHistory({ ...OPTIONS, setsPerWorkout });

    expect(new Set(workouts.map((workout) => workout.sets.length))).toEqual(new Set([setsPerWorkout]));
  });

  it('yields 10,000 valid and distinct workouts', () => {
    const workouts = createSampleHistory({ ...OPTIONS, workoutCount: 10_000, setsPerWorkout: 5 });

    const validWorkouts = workouts.filter((workout) => v.is(StoredWorkoutSchema, workout));

    expect(new Set(getIds(validWorkouts)).size).toBe(10_000);
  });
});
