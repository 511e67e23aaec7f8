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
  /** A straight stroke from rest to rest averages 1 g. Far more is the centripetal acceleration of a swing. */
  maxMeanAccelerationG: number;
  /** The least time between two reps. */
  minRepMs: number;
}

/** Factors on every threshold, in the ratio 0.15 : 0.25 : 0.35. */
export const THRESHOLD_SCALES: Record<Sensitivity, number> = { high: 0.6, normal: 1, low: 1.4 };

const PRESS: MotionProfile = {
  ...VERTICAL_SIGNAL,
  liftDirection: 1,
  startsWithLift: true,
  fullAmplitude: 0.18,
  minForearmTilt: 0.8,
  maxForearmTilt: 1,
  roughnessPerSpeed: 0.18,
  maxMeanAccelerationG: 1.7,
  minRepMs: 600,
};

const WHOLE_BODY_LIFT: MotionProfile = { ...PRESS, fullAmplitude: 0.26, minRepMs: 800 };

const RAISE: MotionProfile = {
  ...TILT_SIGNAL,
  startsWithLift: true,
  startsHanging: true,
  fullAmplitude: 0.4,
  minForearmTilt: 0,
  maxForearmTilt: 1,
  roughnessPerSpeed: 0.06,
  maxMeanAccelerationG: Infinity,
  minRepMs: 600,
};

function createHorizontalProfile(axis: keyof Vector): MotionProfile {
  return {
    ...defineHorizontalSignal(axis),
    startsWithLift: true,
    fullAmplitude: 0.45,
    minForearmTilt: 0,
    maxForearmTilt: 0.3,
    roughnessPerSpeed: 0.21,
    maxMeanAccelerationG: 1.7,
    minRepMs: 700,
  };
}

/** An exercise whose machines or grips differ has a profile for each, and the best match is counted. */
const MOTION_PROFILES: Record<ExerciseId, MotionProfile[]> = {
  'bench-press': [{ ...PRESS, startsWithLift: false }],
  // An inclined or a flat machine.
  'chest-press': [{ ...PRESS, fullAmplitude: 0.26, minForearmTilt: 0.6 }, createHorizontalProfile('x')],
  // Palms inward on handles or upright pads, or palms down.
  'pec-deck-fly': [{ ...createHorizontalProfile('z'), maxForearmTilt: 1 }, createHorizontalProfile('y')],
  'lat-pulldown': [
    { ...PRESS, liftDirection: -1, fullAmplitude: 0.37, minForearmTilt: 0, roughnessPerSpeed: 0.29 },
  ],
  'seated-row': [createHorizontalProfile('x')],
  'linear-row': [{ ...PRESS, endsBentOver: true }],
  'overhead-press': [PRESS],
  'lateral-raise': [RAISE],
  'front-raise': [RAISE],
  'bicep-curl': [{ ...RAISE, fullAmplitude: 0.97 }],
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
