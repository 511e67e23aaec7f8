import { getRemainingRestMs } from './rest';
import type { Workout } from './schemas';
import { shiftTimestamp } from './timestamps';
import { getLastActivityMs } from './workout-queries';

/** A timeout and the wall clock can disagree by this much without the clock having been set. */
const TIMEOUT_TOLERANCE_MS = 250;

function shiftWorkout(workout: Workout, deltaMs: number): Workout {
  const shiftNullable = (timestamp: string | null) => timestamp && shiftTimestamp(timestamp, deltaMs);
  return {
    ...workout,
    startedAt: shiftTimestamp(workout.startedAt, deltaMs),
    restStartedAt: shiftNullable(workout.restStartedAt),
    restEndsAt: shiftNullable(workout.restEndsAt),
    sets: workout.sets.map((set) => ({
      ...set,
      startedAt: shiftTimestamp(set.startedAt, deltaMs),
      endedAt: shiftNullable(set.endedAt),
      lastRepAt: shiftNullable(set.lastRepAt),
    })),
  };
}

/**
 * A past event with a time after `nowMs` means that the system clock was set back. This shifts the whole
 * active workout back, so that its durations hold and its rest does not grow by the clock change.
 * `isRestOver` tells that the end of the rest is such a past event. A clock set forward cannot be told from
 * elapsed time.
 */
export function alignWithClock(workout: Workout, nowMs: number, isRestOver: boolean): Workout {
  const remainingRestMs = getRemainingRestMs(workout, nowMs);
  const setBackMs = Math.max(
    getLastActivityMs(workout) - nowMs,
    workout.restStartedAt ? Date.parse(workout.restStartedAt) - nowMs : 0,
    isRestOver && remainingRestMs > TIMEOUT_TOLERANCE_MS ? remainingRestMs : 0,
  );
  return setBackMs > 0 ? shiftWorkout(workout, -setBackMs) : workout;
}
