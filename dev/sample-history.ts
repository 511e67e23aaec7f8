import { MINUTE_MS } from '../src/domain/durations';
import { type ExerciseId, getExercise } from '../src/domain/exercises';
import { getLocalTime } from '../src/domain/local-time';
import type { Workout, WorkoutSet } from '../src/domain/schemas';
import { formatTimestamp } from '../src/domain/timestamps';

interface PlannedExercise {
  id: ExerciseId;
  startKg: number;
  stepKg: number;
  reps: number;
  restSeconds: number;
}

const PUSH_DAY: PlannedExercise[] = [
  { id: 'bench-press', startKg: 60, stepKg: 2.5, reps: 8, restSeconds: 150 },
  { id: 'overhead-press', startKg: 35, stepKg: 2.5, reps: 8, restSeconds: 120 },
  { id: 'chest-press', startKg: 45, stepKg: 2.5, reps: 10, restSeconds: 90 },
  { id: 'pec-deck-fly', startKg: 35, stepKg: 2.5, reps: 12, restSeconds: 75 },
  { id: 'lateral-raise', startKg: 7, stepKg: 1, reps: 12, restSeconds: 60 },
];
const PULL_DAY: PlannedExercise[] = [
  { id: 'lat-pulldown', startKg: 50, stepKg: 2.5, reps: 10, restSeconds: 120 },
  { id: 'seated-row', startKg: 45, stepKg: 2.5, reps: 10, restSeconds: 90 },
  { id: 'linear-row', startKg: 40, stepKg: 2.5, reps: 10, restSeconds: 90 },
  { id: 'bicep-curl', startKg: 11, stepKg: 1, reps: 10, restSeconds: 75 },
];
const LEG_DAY: PlannedExercise[] = [
  { id: 'squat', startKg: 80, stepKg: 2.5, reps: 6, restSeconds: 180 },
  { id: 'deadlift', startKg: 100, stepKg: 5, reps: 5, restSeconds: 180 },
  { id: 'leg-press', startKg: 130, stepKg: 5, reps: 10, restSeconds: 120 },
  { id: 'leg-curl', startKg: 35, stepKg: 2.5, reps: 12, restSeconds: 75 },
  { id: 'leg-extension', startKg: 40, stepKg: 2.5, reps: 12, restSeconds: 75 },
];
const PROGRAMME = [PUSH_DAY, PULL_DAY, LEG_DAY];

const NOTES = [
  'Felt strong. Go up next time.',
  'Short on sleep, kept it steady',
  'Busy gym, longer rests',
  'Slower on the way down',
];

const REP_MS = 3000;
const TRAINING_WEEKDAYS = [1, 3, 5];
const OPTIONAL_WEEKDAY = 6;
/** Weights approach this gain over their start, and reach half of it after HALF_GAIN_WORKOUT_COUNT. */
const MAX_WEIGHT_GAIN = 0.7;
const HALF_GAIN_WORKOUT_COUNT = 120;

interface SampleHistoryOptions {
  workoutCount: number;
  nowMs: number;
  utcOffsetMinutes: number;
  /** By default each exercise has three or four sets. */
  setsPerWorkout?: number;
  seed?: number;
}

/** Returns an integer from 0 to `limit` - 1. */
type GetRandomInteger = (limit: number) => number;

/** A linear congruential generator modulo 2^32. */
function createRandomGenerator(seed: number): GetRandomInteger {
  let state = seed;
  return (limit) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}

function createUuid(getRandomInteger: GetRandomInteger): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getRandomInteger(16).toString(16));
}

/** Weekday evenings and every other Saturday morning on average, until yesterday. Oldest first. */
function listStartTimesMs(options: SampleHistoryOptions, getRandomInteger: GetRandomInteger): number[] {
  const startTimesMs: number[] = [];
  let localDay = getLocalTime(options.nowMs, options.utcOffsetMinutes).startOf('day');
  while (startTimesMs.length < options.workoutCount) {
    localDay = localDay.subtract(1, 'day');
    const isOptionalDay = localDay.day() === OPTIONAL_WEEKDAY && getRandomInteger(2) === 0;
    if (!isOptionalDay && !TRAINING_WEEKDAYS.includes(localDay.day())) continue;
    const localMinutes = (isOptionalDay ? 10 : 17) * 60 + getRandomInteger(90);
    startTimesMs.push(localDay.valueOf() + (localMinutes - options.utcOffsetMinutes) * MINUTE_MS);
  }
  return startTimesMs.reverse();
}

function planSets(workoutIndex: number, setCount: number | undefined, getRandomInteger: GetRandomInteger) {
  const exercises = PROGRAMME[workoutIndex % PROGRAMME.length] ?? PUSH_DAY;
  const totalSetCount = setCount ?? exercises.length * 3 + getRandomInteger(3);
  const weightGain = (MAX_WEIGHT_GAIN * workoutIndex) / (workoutIndex + HALF_GAIN_WORKOUT_COUNT);

  return exercises.flatMap((exercise, exerciseIndex) => {
    const isLightDay = getRandomInteger(10) === 0;
    const stepCount = Math.round((exercise.startKg * (1 + weightGain)) / exercise.stepKg);
    const weight = (isLightDay ? stepCount - 1 : stepCount) * exercise.stepKg;
    const length = Math.ceil((totalSetCount - exerciseIndex) / exercises.length);
    // Later sets lose reps to fatigue.
    return Array.from({ length }, (_, setIndex) => ({
      exercise,
      weight,
      reps: Math.max(1, exercise.reps - getRandomInteger(setIndex + 1)),
    }));
  });
}

function createWorkout(
  workoutIndex: number,
  startedAtMs: number,
  options: SampleHistoryOptions,
  getRandomInteger: GetRandomInteger,
): Workout {
  const workoutId = createUuid(getRandomInteger);
  const sets: WorkoutSet[] = [];
  let timeMs = startedAtMs;
  for (const { exercise, weight, reps } of planSets(workoutIndex, options.setsPerWorkout, getRandomInteger)) {
    const lastRepAtMs = timeMs + (reps + 1) * REP_MS;
    const endedAtMs = lastRepAtMs + REP_MS;
    sets.push({
      id: createUuid(getRandomInteger),
      workoutId,
      exerciseId: exercise.id,
      order: sets.length,
      reps,
      weight,
      unit: 'kg',
      startedAt: formatTimestamp(timeMs),
      endedAt: formatTimestamp(endedAtMs),
      lastRepAt: formatTimestamp(lastRepAtMs),
      restSeconds: exercise.restSeconds,
      countMode: getExercise(exercise.id).countMode,
      edited: false,
      hasSampleGap: false,
    });
    timeMs = endedAtMs + (exercise.restSeconds + getRandomInteger(75)) * 1000;
  }
  return {
    id: workoutId,
    status: 'saved',
    startedAt: formatTimestamp(startedAtMs),
    utcOffsetMinutes: options.utcOffsetMinutes,
    endedAt: formatTimestamp(timeMs),
    // One workout in five has a note.
    note: NOTES[getRandomInteger(NOTES.length * 5)] ?? null,
    restStartedAt: null,
    restEndsAt: null,
    sets,
  };
}

/** Synthetic saved workouts, oldest first: push, pull and leg days with slowly rising weights. */
export function createSampleHistory(options: SampleHistoryOptions): Workout[] {
  const getRandomInteger = createRandomGenerator(options.seed ?? 1);
  return listStartTimesMs(options, getRandomInteger).map((startedAtMs, workoutIndex) =>
    createWorkout(workoutIndex, startedAtMs, options, getRandomInteger),
  );
}
