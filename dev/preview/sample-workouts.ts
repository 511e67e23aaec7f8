import { MINUTE_MS } from '../../src/domain/durations';
import { MAX_REPS, MAX_REST_SECONDS, MAX_WEIGHT } from '../../src/domain/limits';
import type { Workout, WorkoutSet } from '../../src/domain/schemas';
import { formatTimestamp } from '../../src/domain/timestamps';
import { createWorkout } from '../../test/builders';

const SET_DURATION_MS = 30_000;

/** Against the sample history, the last set is a record. */
const TYPICAL_SETS: Partial<WorkoutSet>[] = [
  { exerciseId: 'lat-pulldown', weight: 55, reps: 10 },
  { exerciseId: 'lat-pulldown', weight: 55, reps: 9, edited: true },
  { exerciseId: 'bench-press', weight: 60, reps: 8, restSeconds: 150 },
  { exerciseId: 'bench-press', weight: 67.5, reps: 8, restSeconds: 150 },
  { exerciseId: 'bench-press', weight: 72.5, reps: 8, restSeconds: 150 },
];

const LONGEST_SET = {
  weight: MAX_WEIGHT,
  unit: 'lb',
  reps: MAX_REPS,
  restSeconds: MAX_REST_SECONDS,
} as const;
const LONGEST_SETS: Partial<WorkoutSet>[] = [
  { ...LONGEST_SET, exerciseId: 'lateral-raise' },
  { ...LONGEST_SET, exerciseId: 'pec-deck-fly' },
  { ...LONGEST_SET, exerciseId: 'hip-adduction', countMode: 'tap' },
  { ...LONGEST_SET, exerciseId: 'overhead-press', reps: 12 },
  ...Array<Partial<WorkoutSet>>(9).fill({ ...LONGEST_SET, exerciseId: 'overhead-press', edited: true }),
];
const LONGEST_NOTE =
  'Warm-up took much longer than planned. Shoulders felt wonderful afterwards, so add more weight soon.';

/** An active workout whose sets are `intervalMs` apart, and whose last set ended at `nowMs`. */
function createRestingWorkout(
  id: string,
  sets: Partial<WorkoutSet>[],
  intervalMs: number,
  nowMs: number,
): Workout {
  const startedAtMs = nowMs - SET_DURATION_MS - (sets.length - 1) * intervalMs;
  const workout = createWorkout({
    id,
    status: 'active',
    startedAt: formatTimestamp(startedAtMs),
    utcOffsetMinutes: 0 - new Date(startedAtMs).getTimezoneOffset(),
    sets: sets.map((set, index) => ({
      ...set,
      startedAt: formatTimestamp(startedAtMs + index * intervalMs),
    })),
  });
  const restMs = (workout.sets.at(-1)?.restSeconds ?? 0) * 1000;
  return { ...workout, restStartedAt: formatTimestamp(nowMs), restEndsAt: formatTimestamp(nowMs + restMs) };
}

export function createTypicalWorkout(id: string, nowMs: number): Workout {
  return createRestingWorkout(id, TYPICAL_SETS, 4 * MINUTE_MS, nowMs);
}

/** Has the longest text that each field can show. */
export function createLongestWorkout(id: string, nowMs: number): Workout {
  return { ...createRestingWorkout(id, LONGEST_SETS, 14 * MINUTE_MS, nowMs), note: LONGEST_NOTE };
}

export function convertToSavedWorkout(workout: Workout): Workout {
  return {
    ...workout,
    status: 'saved',
    endedAt: workout.restStartedAt,
    restStartedAt: null,
    restEndsAt: null,
  };
}
