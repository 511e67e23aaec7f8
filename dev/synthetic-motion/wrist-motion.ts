import { GRAVITY_M_PER_S2, type MotionSample } from '../../src/counting/motion-sample';

/** The position of the wrist and the orientation of the forearm, in the room's frame. */
export interface WristPose {
  forwardM: number;
  sidewaysM: number;
  heightM: number;
  /** Elevation of the forearm: 90 with the hand above the elbow, -90 with the arm hanging. */
  pitchDeg: number;
  /** Heading of the forearm: 0 is forward, 90 is sideways. */
  yawDeg: number;
  /** Rotation about the forearm: 0 has the watch face up when the forearm is level. */
  rollDeg: number;
}

/** A span of motion. `fraction` is the elapsed fraction of `durationMs`, from 0 to 1. */
export interface MotionSegment {
  durationMs: number;
  getPose(fraction: number): WristPose;
}

export interface SensorOptions {
  sampleRateHz?: number;
  /** Half-width of the uniform sensor noise. */
  noiseG?: number;
  seed?: number;
}

type Vector = readonly [number, number, number];
type Trajectory = (timeMs: number) => WristPose;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Distance from shoulder to wrist. */
export const ARM_LENGTH_M = 0.58;

/** Step of the central difference that turns position into acceleration. */
const DIFFERENCE_STEP_MS = 10;

/** The pose in which a standing lifter presses Start set and End set. */
export const WATCH_VIEWING_POSE = createPose({
  forwardM: 0.3,
  heightM: 1.2,
  pitchDeg: 10,
  yawDeg: -60,
  rollDeg: 20,
});

export function createPose(values: Partial<WristPose>): WristPose {
  return { forwardM: 0, sidewaysM: 0, heightM: 0, pitchDeg: 0, yawDeg: 0, rollDeg: 0, ...values };
}

export function toRadians(degrees: number): number {
  return degrees * RADIANS_PER_DEGREE;
}

/** The minimum-jerk profile of a human reach: from 0 to 1, with no velocity or acceleration at either end. */
export function getMinimumJerkProgress(fraction: number): number {
  return fraction ** 3 * (10 - 15 * fraction + 6 * fraction ** 2);
}

export function interpolatePose(from: WristPose, to: WristPose, progress: number): WristPose {
  const interpolateValue = (key: keyof WristPose) => from[key] + (to[key] - from[key]) * progress;
  return {
    forwardM: interpolateValue('forwardM'),
    sidewaysM: interpolateValue('sidewaysM'),
    heightM: interpolateValue('heightM'),
    pitchDeg: interpolateValue('pitchDeg'),
    yawDeg: interpolateValue('yawDeg'),
    rollDeg: interpolateValue('rollDeg'),
  };
}

export function createHold(pose: WristPose, durationMs: number): MotionSegment {
  return { durationMs, getPose: () => pose };
}

export function createMove(from: WristPose, to: WristPose, durationMs: number): MotionSegment {
  return { durationMs, getPose: (fraction) => interpolatePose(from, to, getMinimumJerkProgress(fraction)) };
}

export function getTotalDurationMs(segments: MotionSegment[]): number {
  return segments.reduce((sumMs, segment) => sumMs + segment.durationMs, 0);
}

/** Returns a seeded linear congruential generator of values in [-1, 1). */
export function createRandomGenerator(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return state / 2 ** 31;
  };
}

/** Simulates the accelerometer of a watch that follows `segments`. */
export function sampleMotion(segments: MotionSegment[], options: SensorOptions): MotionSample[] {
  const { sampleRateHz = 50, noiseG = 0.015, seed = 1 } = options;
  const getRandom = createRandomGenerator(seed);
  const getPoseAt = createTrajectory(segments);
  const sampleCount = Math.floor((getTotalDurationMs(segments) * sampleRateHz) / 1000);
  return Array.from({ length: sampleCount }, (_, index) => {
    const t = Math.round((index * 1000) / sampleRateHz);
    const [ax, ay, az] = rotateIntoWatchFrame(getSpecificForceG(getPoseAt, t), getPoseAt(t));
    return { t, ax: ax + noiseG * getRandom(), ay: ay + noiseG * getRandom(), az: az + noiseG * getRandom() };
  });
}

function createTrajectory(segments: MotionSegment[]): Trajectory {
  let elapsedMs = 0;
  const spans = segments.map((segment) => {
    const startMs = elapsedMs;
    elapsedMs += segment.durationMs;
    return { segment, startMs, endMs: elapsedMs };
  });
  return (timeMs) => {
    const span = spans.find(({ endMs }) => timeMs < endMs) ?? spans.at(-1);
    if (!span) throw new RangeError('segments must not be empty.');
    const fraction = (timeMs - span.startMs) / span.segment.durationMs;
    if (fraction < 0) return span.segment.getPose(0);
    return span.segment.getPose(fraction < 1 ? fraction : 1);
  };
}

/** What an accelerometer measures, in the room's frame: the wrist's acceleration plus 1 g upwards. */
function getSpecificForceG(getPoseAt: Trajectory, timeMs: number): Vector {
  const previous = getPoseAt(timeMs - DIFFERENCE_STEP_MS);
  const current = getPoseAt(timeMs);
  const next = getPoseAt(timeMs + DIFFERENCE_STEP_MS);
  const getAccelerationG = (key: keyof WristPose) =>
    (previous[key] - 2 * current[key] + next[key]) / (DIFFERENCE_STEP_MS / 1000) ** 2 / GRAVITY_M_PER_S2;
  return [getAccelerationG('forwardM'), getAccelerationG('sidewaysM'), getAccelerationG('heightM') + 1];
}

function rotateIntoWatchFrame([forward, sideways, up]: Vector, pose: WristPose): Vector {
  const [alongHeading, acrossHeading] = rotateAxes(forward, sideways, pose.yawDeg);
  const [x, normal] = rotateAxes(alongHeading, up, pose.pitchDeg);
  const [y, z] = rotateAxes(acrossHeading, normal, pose.rollDeg);
  return [x, y, z];
}

function rotateAxes(first: number, second: number, angleDeg: number): [number, number] {
  const cosine = Math.cos(toRadians(angleDeg));
  const sine = Math.sin(toRadians(angleDeg));
  return [first * cosine + second * sine, second * cosine - first * sine];
}
