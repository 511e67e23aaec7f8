import type { MotionProfile } from './motion-profiles';
import type { Direction, Stroke } from './stroke-detector';
import { getDistance } from './vector';

// Hermes looks up the global `Math` again on every call.
const { abs, log, max, min } = Math;

// A run's score is the evidence, in points, that its strokes are reps. Each stroke after the first earns
// the rewards below, less a cost for each way in which it differs from a rep.

/** For reversing the previous stroke. A flawless single rep scores this much. */
const REVERSAL_REWARD = 2;
/** For repeating an earlier stroke of the same direction. */
const REPETITION_REWARD = 1.1;

/** Costs of differing from the exercise's profile. */
const PROFILE_COSTS = {
  /** Per log ratio below the full amplitude. */
  shortness: 0.85,
  /** Per log ratio below MIN_AMPLITUDES_PER_SECOND. */
  slowness: 0.85,
  /** Per log ratio below MIN_CONTROLLED_STROKE_MS. */
  brevity: 1.6,
  /** Per unit of forearm tilt outside the profile's range. */
  forearmTilt: 2.2,
  /** Per unit of forearm tilt by which the first stroke starts short of MIN_HANGING_TILT. */
  raisedStart: 0.75,
};

/** Costs of not undoing the previous stroke. */
const REVERSAL_COSTS = {
  /** Per log ratio of the two amplitudes. */
  amplitude: 0.17,
  /** Per radian between the orientations before and after the two strokes. */
  orientation: 1.2,
  /** Per second of pause beyond TURNAROUND_MS. */
  pause: 0.58,
};

/** Costs of differing from an earlier stroke of the same direction, per log ratio. */
const REPETITION_COSTS = { amplitude: 0.47, speed: 1.6, roughness: 0.67, rhythm: 0.91 };

/** A stroke below this fraction of the full amplitude is noise. */
const MIN_AMPLITUDE_FRACTION = 0.24;
/** A stroke with the forearm this far outside the profile's range of tilt is another activity. */
const MAX_FOREARM_TILT_ERROR = 0.5;
/** Slower motion, in full amplitudes per second, may be integration drift. */
const MIN_AMPLITUDES_PER_SECOND = 0.5;
/** Half a step or half an arm swing takes less time than this. */
const MIN_CONTROLLED_STROKE_MS = 520;
/** The duration of a slow step. */
const MAX_STEP_MS = 700;
/** In radians. A swinging arm is a pendulum, so its acceleration stays along the forearm. */
const MAX_STEP_ORIENTATION_CHANGE = 0.4;
/** A forearm within 45° of vertical. */
const MIN_HANGING_TILT = 0.7;
/** A held weight trembles as much as one that moves at this speed. */
const TREMOR_SPEED = 0.034;
/** Roughness of sensor noise, below which ratios mean nothing. */
const NOISE_ROUGHNESS_G = 0.02;
/** The time between the strokes of continuous reps. */
const TURNAROUND_MS = 110;
/** Less than the rewards of one rep, so that a matching rep counts after a pause of any length. */
const MAX_PAUSE_COST = 2.2;
/** Strokes that turn the wrist repeat their orientations less exactly, by this factor per radian turned. */
const TOLERANCE_PER_RADIAN = 5.4;
/** The fraction of the speed cost that a grinding lift does not pay. */
const FATIGUE_DISCOUNT_FRACTION = 0.5;
/** Repetition is better evidence than form, so from the third stroke the costs of poor form count this much. */
const REPEATED_FORM_WEIGHT = 0.31;

/** A stroke that may belong to a rep, with the costs that depend on no other stroke. */
export interface Candidate {
  stroke: Stroke;
  profileCost: number;
  /** One point for each multiple of the expected roughness beyond the first. */
  roughnessCost: number;
}

/** What scoring needs to know of a run. */
export interface StrokeHistory {
  liftDirection: Direction;
  /** The run's last few strokes, newest first. */
  recentStrokes: [Stroke, ...Stroke[]];
}

/** Returns undefined for a stroke that cannot belong to a rep of `profile`. */
export function createCandidate(stroke: Stroke, profile: MotionProfile): Candidate | undefined {
  const { fullAmplitude } = profile;
  const forearmTilt = abs(stroke.meanOrientation.x);
  const tiltError = max(0, profile.minForearmTilt - forearmTilt, forearmTilt - profile.maxForearmTilt);
  if (
    stroke.amplitude < fullAmplitude * MIN_AMPLITUDE_FRACTION ||
    stroke.meanAccelerationG > profile.maxMeanAccelerationG ||
    tiltError > MAX_FOREARM_TILT_ERROR
  ) {
    return undefined;
  }
  const profileCost =
    PROFILE_COSTS.shortness * getLogShortfall(stroke.amplitude, fullAmplitude) +
    PROFILE_COSTS.slowness * getLogShortfall(stroke.meanSpeed, fullAmplitude * MIN_AMPLITUDES_PER_SECOND) +
    PROFILE_COSTS.brevity * getLogShortfall(stroke.endMs - stroke.startMs, MIN_CONTROLLED_STROKE_MS) +
    PROFILE_COSTS.forearmTilt * tiltError;
  const expectedRoughnessG = profile.roughnessPerSpeed * (stroke.meanSpeed + TREMOR_SPEED);
  return { stroke, profileCost, roughnessCost: max(0, stroke.meanRoughnessG / expectedRoughnessG - 1) };
}

/** Whether `stroke` follows `repeated`, the last stroke of its direction, as one step follows another. */
export function isWalkingStep(stroke: Stroke, repeated: Stroke): boolean {
  return (
    stroke.centerMs - repeated.centerMs < MAX_STEP_MS &&
    stroke.orientationChange < MAX_STEP_ORIENTATION_CHANGE
  );
}

/** Returns the score of a run that consists of one candidate. It is 0 at best. */
export function scoreFirstStroke(
  { stroke, profileCost, roughnessCost }: Candidate,
  profile: MotionProfile,
): number {
  // A lift moves x away from its hanging value, whichever sign that has.
  const hangingTilt = -stroke.direction * stroke.startOrientation.x;
  const raisedStart = profile.startsHanging ? max(0, MIN_HANGING_TILT - hangingTilt) : 0;
  return -profileCost - roughnessCost - PROFILE_COSTS.raisedStart * raisedStart;
}

/** Returns the points that a candidate adds to a run. */
export function scoreNextStroke(
  { stroke, profileCost, roughnessCost }: Candidate,
  { recentStrokes, liftDirection }: StrokeHistory,
  profile: MotionProfile,
): number {
  const [opposite, repeated, earlierOpposite, earlierRepeated] = recentStrokes;
  const pauseSeconds = max(0, stroke.startMs - opposite.endMs - TURNAROUND_MS) / 1000;
  const reversalScore =
    REVERSAL_REWARD - profileCost - min(MAX_PAUSE_COST, REVERSAL_COSTS.pause * pauseSeconds);
  const formCost =
    roughnessCost +
    REVERSAL_COSTS.amplitude * getLogDistance(stroke.amplitude, opposite.amplitude) +
    REVERSAL_COSTS.orientation * getDistance(stroke.endOrientation, opposite.startOrientation);
  if (!repeated) return reversalScore - formCost;

  const canGrind = stroke.direction === liftDirection && !profile.endsBentOver;
  const getCost = (earlier: Stroke) =>
    getDifferenceCost(stroke, earlier, profile) - (canGrind ? getFatigueDiscount(stroke, earlier) : 0);
  // Matching either of the last two reps keeps one odd rep from costing twice.
  const differenceCost = min(getCost(repeated), earlierRepeated ? getCost(earlierRepeated) : Infinity);
  const rhythmChange = earlierOpposite
    ? getLogDistance(stroke.centerMs - opposite.centerMs, repeated.centerMs - earlierOpposite.centerMs)
    : 0;
  const repetitionScore = REPETITION_REWARD - differenceCost - REPETITION_COSTS.rhythm * rhythmChange;
  return reversalScore + repetitionScore - REPEATED_FORM_WEIGHT * formCost;
}

function getDifferenceCost(first: Stroke, second: Stroke, profile: MotionProfile): number {
  const orientationDistance =
    (getDistance(first.startOrientation, second.startOrientation) +
      getDistance(first.meanOrientation, second.meanOrientation) +
      getDistance(first.endOrientation, second.endOrientation)) /
    3;
  const orientationChange = min(first.orientationChange, second.orientationChange);
  const orientationToleranceRad =
    profile.orientationToleranceRad * (1 + TOLERANCE_PER_RADIAN * orientationChange);
  return (
    orientationDistance / orientationToleranceRad +
    REPETITION_COSTS.amplitude * getLogDistance(first.amplitude, second.amplitude) +
    REPETITION_COSTS.speed * getLogDistance(first.meanSpeed, second.meanSpeed) +
    REPETITION_COSTS.roughness *
      getLogDistance(first.meanRoughnessG + NOISE_ROUGHNESS_G, second.meanRoughnessG + NOISE_ROUGHNESS_G)
  );
}

/** A tired lift is slower but takes longer. A stray movement is slower and shorter. */
function getFatigueDiscount(lift: Stroke, earlier: Stroke): number {
  const slowdown =
    getLogShortfall(lift.meanSpeed, earlier.meanSpeed) - getLogShortfall(lift.amplitude, earlier.amplitude);
  return FATIGUE_DISCOUNT_FRACTION * REPETITION_COSTS.speed * max(0, slowdown);
}

function getLogDistance(first: number, second: number): number {
  return abs(log(first / second));
}

function getLogShortfall(value: number, minimum: number): number {
  return value < minimum ? log(minimum / value) : 0;
}
