import type { ExerciseId } from '../../src/domain/exercises';
import { ARM_LENGTH_M, createPose, interpolatePose, toRadians, type WristPose } from './wrist-motion';

/** The path of the wrist in one exercise. */
export interface ExerciseModel {
  /** `progress` is 0 where a rep starts and ends, and 1 at its turning point. */
  getPose(progress: number): WristPose;
  /** Where the hand takes the weight before the set and leaves it afterwards. */
  rackPose: WristPose;
  /** Whether a rep lifts the weight first (a curl) or lowers it first (a squat). */
  isConcentricFirst: boolean;
}

const FOREARM_LENGTH_M = 0.26;
const SHOULDER_HEIGHT_M = 1.42;
const ELBOW_HEIGHT_M = 1.1;
const DUMBBELL_RACK_POSE = createPose({ forwardM: 0.35, heightM: 0.75, pitchDeg: -60, rollDeg: 30 });

function createLinearPath(start: Partial<WristPose>, turn: Partial<WristPose>): ExerciseModel['getPose'] {
  return (progress) => interpolatePose(createPose(start), createPose({ ...start, ...turn }), progress);
}

/** The pose of a wrist that turns about a joint, with the forearm pointing away from that joint. */
function getArcPose(radiusM: number, jointHeightM: number, angles: Partial<WristPose>): WristPose {
  const pose = createPose(angles);
  const reachM = radiusM * Math.cos(toRadians(pose.pitchDeg));
  return {
    ...pose,
    forwardM: reachM * Math.cos(toRadians(pose.yawDeg)),
    sidewaysM: reachM * Math.sin(toRadians(pose.yawDeg)),
    heightM: jointHeightM + radiusM * Math.sin(toRadians(pose.pitchDeg)),
  };
}

function createRaiseModel(yawDeg: number): ExerciseModel {
  return {
    getPose: (progress) =>
      getArcPose(ARM_LENGTH_M, SHOULDER_HEIGHT_M, { pitchDeg: -78 + 80 * progress, yawDeg }),
    rackPose: DUMBBELL_RACK_POSE,
    isConcentricFirst: true,
  };
}

/** In the leg machines the hand holds a grip beside the seat. */
const SEAT_GRIP_POSE = createPose({ heightM: 0.9, pitchDeg: -60, rollDeg: 80 });
const STILL_WRIST_MODEL: ExerciseModel = {
  getPose: () => SEAT_GRIP_POSE,
  rackPose: SEAT_GRIP_POSE,
  isConcentricFirst: true,
};

export const EXERCISE_MODELS: Record<ExerciseId, ExerciseModel> = {
  'bench-press': {
    getPose: createLinearPath(
      { heightM: 1.35, pitchDeg: 80 },
      { forwardM: 0.08, heightM: 0.97, pitchDeg: 70 },
    ),
    rackPose: createPose({ forwardM: -0.2, heightM: 1.3, pitchDeg: 105 }),
    isConcentricFirst: false,
  },
  'chest-press': {
    getPose: createLinearPath(
      { forwardM: 0.15, heightM: 1.1, pitchDeg: 10, rollDeg: 15 },
      { forwardM: 0.55, heightM: 1.12, pitchDeg: 2, yawDeg: -12 },
    ),
    rackPose: createPose({ forwardM: 0.1, heightM: 1.1, pitchDeg: 12, rollDeg: 15 }),
    isConcentricFirst: true,
  },
  'pec-deck-fly': {
    getPose: (progress) => getArcPose(ARM_LENGTH_M, 1.15, { yawDeg: 80 - 85 * progress, rollDeg: 85 }),
    rackPose: getArcPose(ARM_LENGTH_M, 1.15, { yawDeg: 90, rollDeg: 85 }),
    isConcentricFirst: true,
  },
  'lat-pulldown': {
    getPose: createLinearPath(
      { forwardM: 0.15, heightM: 1.65, pitchDeg: 75 },
      { heightM: 1.1, pitchDeg: 55 },
    ),
    rackPose: createPose({ forwardM: 0.15, heightM: 1.9, pitchDeg: 65 }),
    isConcentricFirst: true,
  },
  'seated-row': {
    getPose: createLinearPath(
      { forwardM: 0.6, heightM: 0.95, pitchDeg: -25, rollDeg: 80 },
      { forwardM: 0.15, heightM: 0.98, pitchDeg: 0 },
    ),
    rackPose: createPose({ forwardM: 0.85, heightM: 0.9, pitchDeg: -30, rollDeg: 80 }),
    isConcentricFirst: true,
  },
  'linear-row': {
    getPose: createLinearPath(
      { forwardM: 0.3, heightM: 0.6, pitchDeg: -80 },
      { forwardM: 0.18, heightM: 0.95, pitchDeg: -65 },
    ),
    rackPose: createPose({ forwardM: 0.35, heightM: 0.5, pitchDeg: -75 }),
    isConcentricFirst: true,
  },
  'overhead-press': {
    getPose: createLinearPath(
      { forwardM: 0.12, heightM: 1.45, pitchDeg: 70 },
      { forwardM: 0, heightM: 1.97, pitchDeg: 85 },
    ),
    rackPose: createPose({ forwardM: 0.5, heightM: 1.37, pitchDeg: 62 }),
    isConcentricFirst: true,
  },
  'lateral-raise': createRaiseModel(80),
  'front-raise': createRaiseModel(0),
  'bicep-curl': {
    getPose: (progress) =>
      getArcPose(FOREARM_LENGTH_M, ELBOW_HEIGHT_M, { pitchDeg: -75 + 130 * progress, rollDeg: 170 }),
    rackPose: DUMBBELL_RACK_POSE,
    isConcentricFirst: true,
  },
  deadlift: {
    getPose: createLinearPath(
      { forwardM: 0.15, heightM: 0.28, pitchDeg: -88 },
      { heightM: 0.83, pitchDeg: -78 },
    ),
    rackPose: createPose({ forwardM: 0.15, heightM: 0.28, pitchDeg: -88 }),
    isConcentricFirst: true,
  },
  squat: {
    getPose: createLinearPath(
      { heightM: 1.45, pitchDeg: 65 },
      { forwardM: 0.05, heightM: 0.88, pitchDeg: 42 },
    ),
    rackPose: createPose({ forwardM: 0.6, heightM: 1.37, pitchDeg: 60 }),
    isConcentricFirst: false,
  },
  'leg-press': STILL_WRIST_MODEL,
  'leg-extension': STILL_WRIST_MODEL,
  'leg-curl': STILL_WRIST_MODEL,
  'hip-adduction': STILL_WRIST_MODEL,
};
