import type { Workout, WorkoutSet } from '../src/domain/schemas';
import { shiftTimestamp } from '../src/domain/timestamps';

const DEFAULT_WORKOUT_ID = 'workout-1';
const DEFAULT_STARTED_AT = '2027-01-06T17:00:00.000Z';
const SET_INTERVAL_MS = 120_000;
const SET_DURATION_MS = 30_000;
const WORKOUT_DURATION_MS = 45 * 60_000;

/** An ended set: 8 reps of Bench Press at 60 kg. */
export function createSet(overrides: Partial<WorkoutSet> = {}): WorkoutSet {
  const { workoutId = DEFAULT_WORKOUT_ID, order = 0, startedAt = DEFAULT_STARTED_AT } = overrides;
  return {
    id: `${workoutId}-set-${order}`,
    workoutId,
    exerciseId: 'bench-press',
    order,
    reps: 8,
    weight: 60,
    unit: 'kg',
    startedAt,
    endedAt: shiftTimestamp(startedAt, SET_DURATION_MS),
    lastRepAt: null,
    restSeconds: 90,
    countMode: 'auto',
    edited: false,
    hasSampleGap: false,
    ...overrides,
  };
}

type WorkoutOverrides = Partial<Omit<Workout, 'sets'>> & { sets?: Partial<WorkoutSet>[] };

/**
 * A saved 45-minute workout, with one set by default. Each of `overrides.sets` gets the workout's id, and
 * an `id`, `order` and times from its index unless it has its own.
 */
export function createWorkout({ sets = [{}], ...overrides }: WorkoutOverrides = {}): Workout {
  const { id = DEFAULT_WORKOUT_ID, status = 'saved', startedAt = DEFAULT_STARTED_AT } = overrides;
  return {
    id,
    status,
    startedAt,
    utcOffsetMinutes: 0,
    endedAt: status === 'saved' ? shiftTimestamp(startedAt, WORKOUT_DURATION_MS) : null,
    note: null,
    restStartedAt: null,
    restEndsAt: null,
    ...overrides,
    sets: sets.map((set, order) =>
      createSet({
        order,
        startedAt: shiftTimestamp(startedAt, order * SET_INTERVAL_MS),
        ...set,
        workoutId: id,
      }),
    ),
  };
}
