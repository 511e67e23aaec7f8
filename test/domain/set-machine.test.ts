import { applySetEvent } from '../../src/domain/set-machine';
import { createSet } from '../builders';

const NOW = '2027-01-06T17:00:20.000Z';
const NOW_MS = Date.parse(NOW);

it('records the time of a counted rep, without marking the set as edited', () => {
  const set = applySetEvent(createSet({ reps: 2 }), { type: 'countReps', repCount: 3 }, NOW_MS);

  expect(set).toMatchObject({ reps: 3, lastRepAt: NOW, edited: false });
});

it('caps a count that jumps past 200', () => {
  expect(applySetEvent(createSet({ reps: 199 }), { type: 'countReps', repCount: 201 }, NOW_MS).reps).toBe(
    200,
  );
});

it.each([
  { delta: 1, expected: { reps: 3, edited: true, lastRepAt: NOW } },
  { delta: -1, expected: { reps: 1, edited: true, lastRepAt: null } },
])('applies a correction of $delta', ({ delta, expected }) => {
  expect(applySetEvent(createSet({ reps: 2 }), { type: 'correctReps', delta }, NOW_MS)).toMatchObject(
    expected,
  );
});

it.each([
  ['−1 at 0 reps', { reps: 0 }, { type: 'correctReps', delta: -1 }],
  ['+1 at 200 reps', { reps: 200 }, { type: 'correctReps', delta: 1 }],
  ['a lower count', { reps: 5 }, { type: 'countReps', repCount: 4 }],
  [
    'auto mode for a tap-only exercise',
    { exerciseId: 'leg-curl', countMode: 'tap' },
    { type: 'changeCountMode', countMode: 'auto' },
  ],
  ['a second sample gap', { hasSampleGap: true }, { type: 'flagSampleGap' }],
])('ignores %s', (_, overrides, event) => {
  const set = createSet(overrides);

  expect(applySetEvent(set, event, NOW_MS)).toBe(set);
});
