import { getRemainingRestMs, getRemainingSeconds } from '../../src/domain/rest';
import { createWorkout } from '../builders';

it.each([
  { nowMs: 0, expectedSeconds: 90 },
  { nowMs: 1, expectedSeconds: 90 },
  { nowMs: 60_000, expectedSeconds: 30 },
  { nowMs: 89_999, expectedSeconds: 1 },
  { nowMs: 90_000, expectedSeconds: 0 },
  { nowMs: 90_500, expectedSeconds: 0 },
  { nowMs: 200_000, expectedSeconds: 0 },
])('has $expectedSeconds s of a 90 s rest left after $nowMs ms', ({ nowMs, expectedSeconds }) => {
  expect(getRemainingSeconds(90_000, nowMs)).toBe(expectedSeconds);
});

it('has no time left in a workout without a rest', () => {
  expect(getRemainingRestMs(createWorkout({ restEndsAt: null }), 0)).toBe(0);
});
