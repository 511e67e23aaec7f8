import type { ExerciseId } from '../domain/exercises';
import type { Sensitivity } from '../domain/schemas';
import type { Direction } from './stroke-detector';
import type { Vector } from './vector';
import {
  defineHorizontalSignal,
  TILT_SIGNAL,
  VERTICAL_SIGNAL,
  type SignalDefinition,
} from './velocity-signals';

/** What one way of performing an exercise looks like from the wrist. */
export interface MotionProfile extends SignalDefinition {
  /** The sign of the lifting stroke. Absent where it depends on the wrist and the crown side. */
  liftDirection?: Direction;
  /** Whether a rep lifts the weight first (a curl) or lowers it first (a squat). */
  startsWithLift: boolean;
  /** Whether a rep starts with the forearm hanging, which tells its lift from its lowering. */
  startsHanging?: boolean;
  /** Whether the lifter stands up after putting the weight down, which resembles one more lift. */
  endsBentOver?: boolean;
  /** The amplitude of a short but complete stroke, as measured: the filters shrink slow strokes by half or more. */
  fullAmplitude: number;
  /** The usual range of |x| in the mean orientation: 0 with the forearm level, 1 with it vertical. */
  minForearmTilt: number;
  maxForearmTilt: number;
  /** The roughness of a controlled stroke, in g per unit of speed. */
  roughnessPerSpeed: number;
  /** How far, in radians, the orientation differs between two similar strokes that do not turn the wrist. */
  orientationToleranceRad: number;
  maxMeanAccelerationG: number;
  /** The least time between two reps. */
  minRepMs: number;
}

/** Factors on every threshold, in the ratio 0.15 : 0.25 : 0.35. */
export const THRESHOLD_SCALES: Record<Sensitivity, number> = { high: 0.6, normal: 1, low: 1.4 };

/** About 4°: a loaded bar or handle holds the wrist steady. */
const ORIENTATION_TOLERANCE_RAD = 0.077;
/** A straight stroke from rest to rest averages 1 g. Far more is the centripetal acceleration of a swing. */
const MAX_STRAIGHT_STROKE_G = 1.7;
/** A fly's arc is about 1.5 times as long as a press. */
const FLY_AMPLITUDE_M = 0.46;

const PRESS: MotionProfile = {
  ...VERTICAL_SIGNAL,
  liftDirection: 1,
  startsWithLift: true,
  fullAmplitude: 0.2,
  minForearmTilt: 0.8,
  maxForearmTilt: 1,
  roughnessPerSpeed: 0.18,
  orientationToleranceRad: ORIENTATION_TOLERANCE_RAD,
  maxMeanAccelerationG: MAX_STRAIGHT_STROKE_G,
  minRepMs: 600,
};

const WHOLE_BODY_LIFT: MotionProfile = { ...PRESS, fullAmplitude: 0.25, minRepMs: 800 };

const RAISE: MotionProfile = {
  ...TILT_SIGNAL,
  startsWithLift: true,
  startsHanging: true,
  fullAmplitude: 0.42,
  minForearmTilt: 0,
  maxForearmTilt: 1,
  roughnessPerSpeed: 0.065,
  orientationToleranceRad: ORIENTATION_TOLERANCE_RAD,
  maxMeanAccelerationG: Infinity,
  minRepMs: 600,
};

/** In a raise of about a second, centripetal acceleration hides the tilt, but the vertical motion is clear. */
const FAST_RAISE: MotionProfile = {
  ...PRESS,
  fullAmplitude: 0.6,
  minForearmTilt: 0,
  maxForearmTilt: 0.8,
  roughnessPerSpeed: 0.3,
};

function createHorizontalProfile(axis: keyof Vector): MotionProfile {
  return {
    ...defineHorizontalSignal(axis),
    startsWithLift: true,
    fullAmplitude: 0.3,
    minForearmTilt: 0,
    maxForearmTilt: 0.3,
    roughnessPerSpeed: 0.1,
    // The machine guides the wrist.
    orientationToleranceRad: 0.05,
    maxMeanAccelerationG: MAX_STRAIGHT_STROKE_G,
    minRepMs: 700,
  };
}

/** An exercise whose machines or grips differ has a profile for each, and the best match is counted. */
const MOTION_PROFILES: Record<ExerciseId, MotionProfile[]> = {
  'bench-press': [{ ...PRESS, startsWithLift: false }],
  // An inclined or a flat machine.
  'chest-press': [{ ...PRESS, fullAmplitude: 0.25, minForearmTilt: 0.6 }, createHorizontalProfile('x')],
  // Palms inward on handles or upright pads, or palms down.
  'pec-deck-fly': [
    { ...createHorizontalProfile('z'), fullAmplitude: FLY_AMPLITUDE_M, maxForearmTilt: 1 },
    { ...createHorizontalProfile('y'), fullAmplitude: FLY_AMPLITUDE_M },
  ],
  // A bar on a cable or a band sways.
  'lat-pulldown': [
    {
      ...PRESS,
      liftDirection: -1,
      fullAmplitude: 0.32,
      minForearmTilt: 0,
      roughnessPerSpeed: 0.23,
      orientationToleranceRad: 0.12,
    },
  ],
  // On a cable the forearm tilts, though less than in a raise. A machine keeps it level.
  'seated-row': [
    { ...RAISE, startsHanging: false, startSpeed: 0.2, maxForearmTilt: 0.3 },
    createHorizontalProfile('x'),
  ],
  'linear-row': [{ ...PRESS, endsBentOver: true }],
  'overhead-press': [PRESS],
  'lateral-raise': [RAISE, FAST_RAISE],
  'front-raise': [RAISE, FAST_RAISE],
  'bicep-curl': [{ ...RAISE, fullAmplitude: 0.92, roughnessPerSpeed: 0.06 }],
  deadlift: [{ ...WHOLE_BODY_LIFT, endsBentOver: true }],
  squat: [{ ...WHOLE_BODY_LIFT, startsWithLift: false, minForearmTilt: 0 }],
  // The wrist is still in the leg machines.
  'leg-press': [],
  'leg-extension': [],
  'leg-curl': [],
  'hip-adduction': [],
};

export function getMotionProfiles(exerciseId: ExerciseId, sensitivity: Sensitivity): MotionProfile[] {
  const scale = THRESHOLD_SCALES[sensitivity];
  return MOTION_PROFILES[exerciseId].map((profile) => ({
    ...profile,
    startSpeed: profile.startSpeed * scale,
    fullAmplitude: profile.fullAmplitude * scale,
  }));
}
