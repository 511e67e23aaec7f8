import dayjs from 'dayjs';

import type { Workout } from './schemas';

/** Rounded up, so that the countdown shows 0 only once the rest is over. Never negative. */
export function getRemainingSeconds(restEndsAtMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil(dayjs(restEndsAtMs).diff(nowMs, 'second', true)));
}

/** Null when `workout` has no rest, running or over. */
export function getRestEndsAtMs(workout: Workout | null): number | null {
  return workout?.restEndsAt ? Date.parse(workout.restEndsAt) : null;
}

/** 0 when `workout` has no rest, or its rest is over. */
export function getRemainingRestMs(workout: Workout | null, nowMs: number): number {
  return Math.max(0, (getRestEndsAtMs(workout) ?? nowMs) - nowMs);
}
