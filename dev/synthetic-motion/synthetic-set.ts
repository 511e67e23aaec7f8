import type { MotionSample } from '../../src/counting/motion-sample';
import type { ExerciseId } from '../../src/domain/exercises';
import { EXERCISE_MODELS } from './exercise-models';
import {
  createHold,
  createMove,
  createRandomGenerator,
  getMinimumJerkProgress,
  getTotalDurationMs,
  sampleMotion,
  WATCH_VIEWING_POSE,
  type MotionSegment,
  type SensorOptions,
} from './wrist-motion';

export interface SyntheticSetOptions extends SensorOptions {
  exerciseId: ExerciseId;
  repCount: number;
  /** Mean time in motion per rep. */
  repDurationMs?: number;
  /** Fraction of the exercise's full range of motion that each rep covers. */
  rangeOfMotion?: number;
  /** A rest in the start position, after the rep numbered `afterRep` (from 1). */
  pause?: { afterRep: number; durationMs: number };
  /** A hold at both ends of every rep, as in a heavy or paused lift. */
  holdMs?: number;
  /** Factor on the duration of the last rep's lifting phase. */
  lastLiftSlowdown?: number;
}

/** Lifting takes a little less of a rep than lowering. */
const CONCENTRIC_FRACTION = 0.45;
const INTER_REP_HOLD_FRACTION = 0.1;
/** Faster reps merge into one oscillation, with no stop at either end. */
const CONTINUOUS_BELOW_MS = 1500;
const DURATION_VARIATION = 0.08;
const RANGE_VARIATION = 0.04;

/** Simulates a whole set: reaching for the weight, unracking, the reps, racking and raising the watch. */
export function createSyntheticSet(options: SyntheticSetOptions): MotionSample[] {
  const { exerciseId } = options;
  return sampleMotion(
    [...createSetUp(exerciseId), ...createReps(options).flat(), ...createRacking(exerciseId)],
    options,
  );
}

/** Returns the time at which each rep of `createSyntheticSet(options)` is back in the start position. */
export function getSyntheticRepEndTimesMs(options: SyntheticSetOptions): number[] {
  let elapsedMs = getTotalDurationMs(createSetUp(options.exerciseId));
  return createReps(options).map((segments) => {
    elapsedMs += getTotalDurationMs(segments);
    return elapsedMs;
  });
}

function createSetUp(exerciseId: ExerciseId): MotionSegment[] {
  const { getPose, rackPose } = EXERCISE_MODELS[exerciseId];
  return [
    createHold(WATCH_VIEWING_POSE, 300),
    createMove(WATCH_VIEWING_POSE, rackPose, 1400),
    createHold(rackPose, 700),
    createMove(rackPose, getPose(0), 1200),
    createHold(getPose(0), 700),
  ];
}

function createReps(options: SyntheticSetOptions): MotionSegment[][] {
  const {
    repCount,
    repDurationMs = 2400,
    rangeOfMotion = 1,
    pause,
    holdMs = 0,
    lastLiftSlowdown = 1,
    seed = 1,
  } = options;
  const { getPose, isConcentricFirst } = EXERCISE_MODELS[options.exerciseId];
  const getRandom = createRandomGenerator(seed);
  const isContinuous = repDurationMs < CONTINUOUS_BELOW_MS;
  const getProgress = isContinuous ? getHarmonicProgress : getMinimumJerkProgress;
  const holdFraction = isContinuous ? 0 : INTER_REP_HOLD_FRACTION;

  return Array.from({ length: repCount }, (_, index): MotionSegment[] => {
    const durationMs = repDurationMs * (1 + DURATION_VARIATION * getRandom());
    const range = rangeOfMotion * (1 + RANGE_VARIATION * getRandom());
    const concentricMs = durationMs * CONCENTRIC_FRACTION * (index === repCount - 1 ? lastLiftSlowdown : 1);
    const eccentricMs = durationMs * (1 - CONCENTRIC_FRACTION);
    return [
      createHold(
        getPose(0),
        pause?.afterRep === index ? pause.durationMs : holdMs + durationMs * holdFraction,
      ),
      {
        durationMs: isConcentricFirst ? concentricMs : eccentricMs,
        getPose: (fraction) => getPose(range * getProgress(fraction)),
      },
      createHold(getPose(range), holdMs),
      {
        durationMs: isConcentricFirst ? eccentricMs : concentricMs,
        getPose: (fraction) => getPose(range * (1 - getProgress(fraction))),
      },
    ];
  });
}

function getHarmonicProgress(fraction: number): number {
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}

function createRacking(exerciseId: ExerciseId): MotionSegment[] {
  const { getPose, rackPose } = EXERCISE_MODELS[exerciseId];
  return [
    createHold(getPose(0), 700),
    createMove(getPose(0), rackPose, 1200),
    createHold(rackPose, 500),
    createMove(rackPose, WATCH_VIEWING_POSE, 1400),
    createHold(WATCH_VIEWING_POSE, 700),
  ];
}
