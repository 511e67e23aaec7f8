import { createDoubleTapCounter } from '../../src/counting/double-tap-counter';

it.each([
  { behaviour: 'counts the first one', timesMs: [0], expectedTimesMs: [0] },
  { behaviour: 'ignores one inside the 400 ms lockout', timesMs: [0, 399], expectedTimesMs: [0] },
  { behaviour: 'counts one after the lockout', timesMs: [0, 400], expectedTimesMs: [0, 400] },
  {
    behaviour: 'does not prolong the lockout for an ignored one',
    timesMs: [0, 300, 600],
    expectedTimesMs: [0, 600],
  },
  {
    behaviour: 'counts one after the clock was set back',
    timesMs: [60_000, 2000],
    expectedTimesMs: [60_000, 2000],
  },
])('double taps: $behaviour', ({ timesMs, expectedTimesMs }) => {
  const counter = createDoubleTapCounter();

  expect(timesMs.filter((timeMs) => counter.addDoubleTap(timeMs))).toEqual(expectedTimesMs);
});

it.each([
  { behaviour: 'pairs two within 300 ms', timesMs: [0, 300], expectedTimesMs: [300] },
  { behaviour: 'does not pair two that are further apart', timesMs: [0, 301], expectedTimesMs: [] },
  { behaviour: 'pairs a late one with the next', timesMs: [0, 500, 700], expectedTimesMs: [700] },
  { behaviour: 'uses each in one pair only', timesMs: [0, 250, 500, 750, 1000], expectedTimesMs: [250, 750] },
  {
    behaviour: 'ignores a pair inside the lockout',
    timesMs: [0, 100, 200, 300, 550],
    expectedTimesMs: [100],
  },
  {
    behaviour: 'counts a pair that only starts inside the lockout',
    timesMs: [0, 100, 400, 600],
    expectedTimesMs: [100, 600],
  },
])('touches: $behaviour', ({ timesMs, expectedTimesMs }) => {
  const counter = createDoubleTapCounter();

  expect(timesMs.filter((timeMs) => counter.addTap(timeMs))).toEqual(expectedTimesMs);
});
