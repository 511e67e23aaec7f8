import type { MotionProfile } from './motion-profiles';
import type { Stroke } from './stroke-detector';
import { getDistance } from './vector';

// A run's score is the evidence, in points, that its strokes are reps. Each stroke after the first earns
// the rewards below, less a cost for each way in which it differs from a rep.

/** For reversing the previous stroke. A flawless single rep scores this much. */
const REVERSAL_REWARD = 2;
/** For repeating an earlier stroke of the same direction. */
const REPETITION_REWARD = 1.4;

/** Costs of differing from the exercise's profile. */
const PROFILE_COSTS = {
  /** Per log ratio below the full amplitude. */
  shortness: 0.69,
  /** Per log ratio below MIN_AMPLITUDES_PER_S. */
  slowness: 0.9,
  /** Per log ratio below MIN_CONTROLLED_STROKE_MS. */
  brevity: 1.4,
  /** Per unit of forearm tilt outside the profile's range. */
  forearmTilt: 1.9,
  /** Per unit of forearm tilt by which the first stroke starts short of MIN_HANGING_TILT. */
  raisedStart: 1.2,
};

/** Costs of not undoing the previous stroke. */
const REVERSAL_COSTS = {
  /** Per log ratio of the two amplitudes. */
  amplitude: 0.17,
  /** Per radian between the orientations before and after the two strokes. */
  orientation: 0.93,
  /** Per second of pause beyond TURNAROUND_MS. */
  pause: 0.74,
};

/** Costs of differing from an earlier stroke of the same direction: per radian, or else per log ratio. */
const REPETITION_COSTS = { orientation: 15, amplitude: 0.54, speed: 1.5, roughness: 0.54, rhythm: 0.75 };

/** A stroke below this share of the full amplitude is noise. */
const MIN_AMPLITUDE_SHARE = 0.26;
/** A stroke with the forearm this far outside the profile's range of tilt is another activity. */
const MAX_FOREARM_TILT_ERROR = 0.5;
/** Slower motion, in full amplitudes per second, may be integration drift. */
const MIN_AMPLITUDES_PER_S = 0.7;
/** Half a step or half an arm swing takes less time than this. */
const MIN_CONTROLLED_STROKE_MS = 560;
/** A forearm within 45° of vertical. */
const MIN_HANGING_TILT = 0.7;
/** A held weight trembles as much as one that moves at this speed. */
const TREMOR_SPEED = 0.041;
/** Roughness of sensor noise, below which ratios mean nothing. */
const NOISE_ROUGHNESS_G = 0.02;
/** The time between the strokes of continuous reps. */
const TURNAROUND_MS = 200;
/** Less than the rewards of one rep, so that a matching rep counts after a pause of any length. */
const MAX_PAUSE_COST = 2.5;
/** Strokes that turn the wrist repeat their orientations less exactly, by this factor per radian turned. */
const TOLERANCE_PER_RADIAN = 5.1;
/** Repetition is better evidence than form, so from the third stroke the costs of poor form count this much. */
const REPEATED_FORM_WEIGHT = 0.38;

/** A stroke that may belong to a rep, with the costs that depend on no other stroke. */
export interface Candidate {
  stroke: Stroke;
  profileCost: number;
  roughnessCost: number;
}

/** Returns undefined for a stroke that cannot belong to a rep of `profile`. */
export function createCandidate(stroke: Stroke, profile: MotionProfile): Candidate | undefined {
  const { fullAmplitude } = profile;
  const forearmTilt = Math.abs(stroke.meanOrientation.x);
  const tiltError = Math.max(0, profile.minForearmTilt - forearmTilt, forearmTilt - profile.maxForearmTilt);
  if (
    stroke.amplitude < fullAmplitude * MIN_AMPLITUDE_SHARE ||
    stroke.meanAccelerationG > profile.maxMeanAccelerationG ||
    tiltError > MAX_FOREARM_TILT_ERROR
  ) {
    return undefined;
  }
  const profileCost =
    PROFILE_COSTS.shortness * getLogShortfall(stroke.amplitude, fullAmplitude) +
    PROFILE_COSTS.slowness * getLogShortfall(stroke.meanSpeed, fullAmplitude * MIN_AMPLITUDES_PER_S) +
    PROFILE_COSTS.brevity * getLogShortfall(stroke.endMs - stroke.startMs, MIN_CONTROLLED_STROKE_MS) +
    PROFILE_COSTS.forearmTilt * tiltError;
  const expectedRoughnessG = profile.roughnessPerSpeed * (stroke.meanSpeed + TREMOR_SPEED);
  return { stroke, profileCost, roughnessCost: Math.max(0, stroke.meanRoughnessG / expectedRoughnessG - 1) };
}

/** Returns the score of a run that consists of one candidate. It is 0 at best. */
export function scoreFirstStroke(
  { stroke, profileCost, roughnessCost }: Candidate,
  profile: MotionProfile,
): number {
  // A lift moves x away from its hanging value, whichever sign that has.
  const hangingTilt = -stroke.direction * stroke.startOrientation.x;
  const raisedStart = profile.startsHanging ? Math.max(0, MIN_HANGING_TILT - hangingTilt) : 0;
  return -profileCost - roughnessCost - PROFILE_COSTS.raisedStart * raisedStart;
}

/** Returns the points that a candidate adds to a run that ends in `recentStrokes`, newest first. */
export function scoreNextStroke(
  { stroke, profileCost, roughnessCost }: Candidate,
  recentStrokes: [Stroke, ...Stroke[]],
): number {
  const [opposite, repeated, earlierOpposite, earlierRepeated] = recentStrokes;
  const pauseS = Math.max(0, stroke.startMs - opposite.endMs - TURNAROUND_MS) / 1000;
  const reversalScore =
    REVERSAL_REWARD - profileCost - Math.min(MAX_PAUSE_COST, REVERSAL_COSTS.pause * pauseS);
  const formCost =
    roughnessCost +
    REVERSAL_COSTS.amplitude * getLogDistance(stroke.amplitude, opposite.amplitude) +
    REVERSAL_COSTS.orientation * getDistance(stroke.endOrientation, opposite.startOrientation);
  if (!repeated) return reversalScore - formCost;

  // Matching either of the last two reps keeps one odd rep from costing twice.
  const differenceCost = Math.min(
    getDifferenceCost(stroke, repeated),
    earlierRepeated ? getDifferenceCost(stroke, earlierRepeated) : Infinity,
  );
  const rhythmChange = earlierOpposite
    ? getLogDistance(stroke.centerMs - opposite.centerMs, repeated.centerMs - earlierOpposite.centerMs)
    : 0;
  const repetitionScore = REPETITION_REWARD - differenceCost - REPETITION_COSTS.rhythm * rhythmChange;
  return reversalScore + repetitionScore - REPEATED_FORM_WEIGHT * formCost;
}

function getDifferenceCost(first: Stroke, second: Stroke): number {
  const orientationDistance =
    (getDistance(first.startOrientation, second.startOrientation) +
      getDistance(first.meanOrientation, second.meanOrientation) +
      getDistance(first.endOrientation, second.endOrientation)) /
    3;
  const orientationTolerance =
    1 + TOLERANCE_PER_RADIAN * Math.min(first.orientationChange, second.orientationChange);
  return (
    REPETITION_COSTS.orientation * (orientationDistance / orientationTolerance) +
    REPETITION_COSTS.amplitude * getLogDistance(first.amplitude, second.amplitude) +
    REPETITION_COSTS.speed * getLogDistance(first.meanSpeed, second.meanSpeed) +
    REPETITION_COSTS.roughness *
      getLogDistance(first.meanRoughnessG + NOISE_ROUGHNESS_G, second.meanRoughnessG + NOISE_ROUGHNESS_G)
  );
}

function getLogDistance(first: number, second: number): number {
  return Math.abs(Math.log(first / second));
}

function getLogShortfall(value: number, minimum: number): number {
  return value < minimum ? Math.log(minimum / value) : 0;
}
