import * as fc from 'fast-check';

import { estimateOneRepMaxKg, findRecordSetIds, updateRecords } from '../../src/domain/records';
import { getWeightKg } from '../../src/domain/weights';
import { getVolumeKg } from '../../src/domain/workout-queries';
import { createWorkout } from '../builders';
import { createHistoryFixture, getIds, listPages } from './storage-fixture';

const EXERCISE_IDS = ['bench-press', 'squat', 'leg-curl'];
/** Rows with these values are made invalid once they are stored. */
const MARKED_REST_SECONDS = 15;
const MARKED_NOTE = 'marked';

// Small value pools make equal weights, equal estimates and equal starts frequent.
const setArbitrary = fc.record({
  exerciseId: fc.constantFrom(...EXERCISE_IDS),
  reps: fc.oneof(fc.constantFrom(0, 1, 3, 10, 12, 13), fc.nat(15), fc.nat(200)),
  weight: fc.oneof(
    fc.constantFrom(null, 0, 82.5, 100, 220.5),
    fc.nat(1999).map((halfCount) => halfCount / 2),
  ),
  unit: fc.constantFrom('kg', 'lb'),
  restSeconds: fc.constantFrom(90, 120, 150, 180, MARKED_REST_SECONDS),
});
const workoutsArbitrary = fc
  .array(
    fc.record({
      startedAt: fc.integer({ min: 1, max: 7 }).map((day) => `2027-01-0${day}T17:00:00.000Z`),
      note: fc.constantFrom(null, 'Easy', 'Heavy', 'Tired', MARKED_NOTE),
      sets: fc.array(setArbitrary, { maxLength: 6 }),
    }),
    { maxLength: 9 },
  )
  .map((overridesList) =>
    overridesList.map((overrides, index) => createWorkout({ id: `workout-${index}`, ...overrides })),
  );

function getVisibleWorkouts(workouts) {
  return workouts
    .filter((workout) => workout.note !== MARKED_NOTE)
    .map((workout) => ({
      ...workout,
      sets: workout.sets.filter((set) => set.restSeconds !== MARKED_REST_SECONDS),
    }))
    .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
}

/** Calls `assertProperty` with random stored histories and their valid workouts, oldest first. */
function checkHistories(assertProperty) {
  return fc.assert(
    fc.asyncProperty(workoutsArbitrary, async (workouts) => {
      const { history, databases } = await createHistoryFixture(workouts);
      databases.runSql('history', 'UPDATE sets SET restSeconds = 0 WHERE restSeconds = ?', [
        MARKED_REST_SECONDS,
      ]);
      databases.runSql('history', "UPDATE workouts SET status = '' WHERE note = ?", [MARKED_NOTE]);
      await assertProperty(history, getVisibleWorkouts(workouts));
      await history.close();
    }),
    { seed: 1, numRuns: 40 },
  );
}

function computeRecords(workouts) {
  return updateRecords(
    {},
    workouts.flatMap((workout) => workout.sets),
  );
}

function computeRecordsBefore(workouts, startedAt) {
  return computeRecords(workouts.filter((workout) => workout.startedAt < startedAt));
}

function computePerformances(workouts, exerciseId) {
  return workouts
    .map(({ startedAt, utcOffsetMinutes, sets }) => ({
      startedAt,
      utcOffsetMinutes,
      sets: sets.filter((set) => set.exerciseId === exerciseId && set.reps > 0),
    }))
    .filter(({ sets }) => sets.length > 0);
}

describe('SQL and the domain functions agree on', () => {
  it('the records of the trained exercises', () =>
    checkHistories(async (history, workouts) => {
      const records = computeRecords(workouts);
      const trainedIds = EXERCISE_IDS.filter((exerciseId) => records[exerciseId]);

      expect(await history.listTrainedExercises()).toEqual(
        trainedIds.map((exerciseId) => ({ exerciseId, records: records[exerciseId] })),
      );
    }));

  it('the records before each workout', () =>
    checkHistories(async (history, workouts) => {
      for (const { startedAt } of workouts) {
        expect(await history.getRecordsBefore(EXERCISE_IDS, startedAt)).toEqual(
          computeRecordsBefore(workouts, startedAt),
        );
      }
    }));

  it('the record markers of each page', () =>
    checkHistories(async (history, workouts) => {
      const hasRecord = ({ sets, startedAt }) =>
        findRecordSetIds(sets, computeRecordsBefore(workouts, startedAt)).size > 0;

      for (const page of await listPages(history, 3)) {
        expect(await history.findRecordWorkoutIds(page)).toEqual(getIds(page.filter(hasRecord)));
      }
    }));

  it('the points of a chart', () =>
    checkHistories(async (history, workouts) => {
      const expectedPoints = computePerformances(workouts, 'squat').map(({ sets, ...localStart }) => ({
        ...localStart,
        topWeightKg: expect.closeTo(Math.max(...sets.map(getWeightKg)), 8),
        oneRepMaxKg: expect.closeTo(Math.max(...sets.map(estimateOneRepMaxKg)), 8),
        volumeKg: expect.closeTo(getVolumeKg(sets), 8),
        topReps: Math.max(...sets.map((set) => set.reps)),
      }));

      expect(await history.listProgressPoints('squat')).toEqual(expectedPoints);
    }));

  it('the last performances', () =>
    checkHistories(async (history, workouts) => {
      const expectedEntries = EXERCISE_IDS.map((id) => [id, computePerformances(workouts, id).at(-1)]);

      expect(await history.getLastPerformances()).toEqual(Object.fromEntries(expectedEntries));
    }));
});
