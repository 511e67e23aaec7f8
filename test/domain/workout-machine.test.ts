import * as fc from 'fast-check';

import { HOUR_MS } from '../../src/domain/durations';
import { getPreference } from '../../src/domain/preferences';
import { formatTimestamp } from '../../src/domain/timestamps';
import { applyWorkoutEvent, createSavedWorkout, recoverWorkout } from '../../src/domain/workout-machine';
import { getDurationMs } from '../../src/domain/workout-queries';
import { createSet, createWorkout } from '../builders';
import { PROPERTY_OPTIONS } from './arbitraries';

const START_MS = Date.parse('2027-01-08T17:00:00.000Z');
const NOW_MS = START_MS + 10 * 60_000;
const START_SET = {
  type: 'startSet',
  setId: 'new-set',
  preference: getPreference({}, 'squat', 'kg'),
  utcOffsetMinutes: 120,
};
const RUNNING_SET = { endedAt: null, lastRepAt: formatTimestamp(START_MS + 20_000) };

function createWorkoutWithSets(sets) {
  return createWorkout({ status: 'active', startedAt: formatTimestamp(START_MS), sets });
}

describe('applyWorkoutEvent', () => {
  it('orders a new set after the last one, despite a gap', () => {
    const workout = applyWorkoutEvent(createWorkoutWithSets([{ order: 0 }, { order: 2 }]), START_SET, NOW_MS);

    expect(workout.sets.map(({ order }) => order)).toEqual([0, 2, 3]);
  });

  it.each([
    { idleMs: HOUR_MS, expectedStartMs: START_MS, utcOffsetMinutes: 0 },
    { idleMs: HOUR_MS + 1, expectedStartMs: START_MS + HOUR_MS + 1, utcOffsetMinutes: 120 },
  ])(
    'restarts an empty workout only after an idle hour ($idleMs ms)',
    ({ idleMs, expectedStartMs, utcOffsetMinutes }) => {
      const workout = applyWorkoutEvent(createWorkoutWithSets([]), START_SET, START_MS + idleMs);

      expect(workout).toMatchObject({ startedAt: formatTimestamp(expectedStartMs), utcOffsetMinutes });
    },
  );

  it('never restarts a workout that has sets', () => {
    const workout = applyWorkoutEvent(createWorkoutWithSets([{}]), START_SET, START_MS + 5 * HOUR_MS);

    expect(workout.startedAt).toBe(formatTimestamp(START_MS));
  });

  it.each([
    { repCount: 7, expectedReps: 7 },
    { repCount: 205, expectedReps: 200 },
  ])('stores $expectedReps reps for a final count of $repCount', ({ repCount, expectedReps }) => {
    const workout = applyWorkoutEvent(
      createWorkoutWithSets([RUNNING_SET]),
      { type: 'endSet', repCount },
      NOW_MS,
    );

    expect(workout.sets[0]).toMatchObject({ reps: expectedReps, edited: false });
  });

  it("starts the set's rest when it ends", () => {
    const workout = createWorkoutWithSets([{ ...RUNNING_SET, restSeconds: 30 }]);

    expect(applyWorkoutEvent(workout, { type: 'endSet' }, NOW_MS)).toMatchObject({
      restStartedAt: formatTimestamp(NOW_MS),
      restEndsAt: formatTimestamp(NOW_MS + 30_000),
    });
  });

  it.each([
    { type: 'countReps', repCount: 9 },
    { type: 'correctReps', delta: 1 },
    { type: 'endSet' },
    { type: 'adjustRest', deltaSeconds: 15 },
    { type: 'skipRest' },
    { type: 'finish' },
  ])('ignores $type with no running set and no rest', (event) => {
    const workout = createWorkoutWithSets([{}]);

    expect(applyWorkoutEvent(workout, event, NOW_MS)).toBe(workout);
  });

  it.each([
    ['a second set', START_SET],
    [
      'a restored set with a taken order',
      { type: 'edit', edit: { type: 'restoreSet', set: createSet({ id: 'deleted', order: 0 }) } },
    ],
    [
      'a restored set after it',
      { type: 'edit', edit: { type: 'restoreSet', set: createSet({ id: 'deleted', order: 2 }) } },
    ],
  ])('ignores %s while a set is running', (_, event) => {
    const workout = createWorkoutWithSets([{}, RUNNING_SET]);

    expect(applyWorkoutEvent(workout, event, NOW_MS)).toBe(workout);
  });
});

describe('recoverWorkout', () => {
  const launchTimeArbitrary = fc.integer({ min: START_MS - 24 * HOUR_MS, max: START_MS + 24 * HOUR_MS });

  it('ends the duration at the last rep, whatever the clock says at launch', () => {
    const property = fc.property(launchTimeArbitrary, (nowMs) => {
      expect(getDurationMs(recoverWorkout(createWorkoutWithSets([RUNNING_SET]), nowMs))).toBe(20_000);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is idempotent', () => {
    const property = fc.property(launchTimeArbitrary, (nowMs) => {
      const recoveredWorkout = recoverWorkout(createWorkoutWithSets([RUNNING_SET]), nowMs);

      expect(recoverWorkout(recoveredWorkout, nowMs)).toBe(recoveredWorkout);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('createSavedWorkout', () => {
  it.each([
    { idleMs: HOUR_MS, expectedEndMs: NOW_MS + HOUR_MS },
    { idleMs: HOUR_MS + 1, expectedEndMs: NOW_MS },
  ])('ends at the last set only after an idle hour ($idleMs ms)', ({ idleMs, expectedEndMs }) => {
    const workout = createWorkoutWithSets([{ endedAt: formatTimestamp(NOW_MS) }]);

    expect(createSavedWorkout(workout, NOW_MS + idleMs).endedAt).toBe(formatTimestamp(expectedEndMs));
  });
});
