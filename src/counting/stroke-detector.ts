import type { Frame } from './frame-filter';
import { FRAME_MS, FRAME_S } from './resampler';
import { getDistance, getLength, getUnitVector, type Vector } from './vector';
import type { VelocityListener } from './velocity-smoother';

export type Direction = 1 | -1;

/** One movement in one direction: half a rep. Its means are weighted by speed, so its slow ends matter little. */
export interface Stroke {
  direction: Direction;
  startMs: number;
  centerMs: number;
  endMs: number;
  /** The integral of the speed: metres, or g for the tilt signal. */
  amplitude: number;
  meanSpeed: number;
  meanRoughnessG: number;
  meanAccelerationG: number;
  /** The orientations are unit vectors of the acceleration, which is mostly gravity. */
  startOrientation: Vector;
  meanOrientation: Vector;
  endOrientation: Vector;
  /** The distance from the start orientation through the mean one to the end one. */
  orientationChange: number;
}

/** The sums over a stroke in progress. All but `speed` are weighted by speed. */
interface StrokeSums extends Vector {
  direction: Direction;
  firstFrame: Frame;
  lastFrame: Frame;
  peakSpeed: number;
  speed: number;
  squaredSpeed: number;
  timeMs: number;
  roughnessG: number;
}

/** The hand is still leaving the Start set button. */
const IGNORED_START_MS = 1000;
/** Hysteresis: a stroke ends below this share of `startSpeed`. */
const END_SHARE_OF_START_SPEED = 0.5;
/** A stroke also ends below this share of its peak speed, so that residual drift does not prolong it. */
const END_SHARE_OF_PEAK_SPEED = 0.26;

/** Splits a velocity signal into strokes. */
export function createStrokeDetector(
  startSpeed: number,
  onStroke: (stroke: Stroke) => void,
): { addVelocity: VelocityListener; flush(): void } {
  let sums: StrokeSums | undefined;

  function endStroke(): void {
    if (sums) onStroke(describeStroke(sums));
    sums = undefined;
  }

  function hasEnded({ direction, peakSpeed }: StrokeSums, velocity: number): boolean {
    const speed = velocity * direction;
    return speed < startSpeed * END_SHARE_OF_START_SPEED || speed < peakSpeed * END_SHARE_OF_PEAK_SPEED;
  }

  return {
    addVelocity(velocity, frame) {
      if (sums) {
        sums.lastFrame = frame;
        if (hasEnded(sums, velocity)) endStroke();
      }
      if (!sums && frame.timeMs >= IGNORED_START_MS && Math.abs(velocity) > startSpeed) {
        sums = createSums(velocity > 0 ? 1 : -1, frame);
      }
      if (sums) addToSums(sums, velocity * sums.direction, frame);
    },
    flush: endStroke,
  };
}

function createSums(direction: Direction, frame: Frame): StrokeSums {
  return {
    direction,
    firstFrame: frame,
    lastFrame: frame,
    peakSpeed: 0,
    speed: 0,
    squaredSpeed: 0,
    timeMs: 0,
    roughnessG: 0,
    x: 0,
    y: 0,
    z: 0,
  };
}

function addToSums(sums: StrokeSums, speed: number, frame: Frame): void {
  if (speed > sums.peakSpeed) sums.peakSpeed = speed;
  sums.speed += speed;
  sums.squaredSpeed += speed * speed;
  sums.timeMs += speed * frame.timeMs;
  sums.roughnessG += speed * frame.roughnessG;
  sums.x += speed * frame.x;
  sums.y += speed * frame.y;
  sums.z += speed * frame.z;
}

function describeStroke(sums: StrokeSums): Stroke {
  const startOrientation = getUnitVector(sums.firstFrame);
  const meanOrientation = getUnitVector(sums);
  const endOrientation = getUnitVector(sums.lastFrame);
  return {
    direction: sums.direction,
    startMs: sums.firstFrame.timeMs - FRAME_MS,
    centerMs: sums.timeMs / sums.speed,
    endMs: sums.lastFrame.timeMs,
    amplitude: sums.speed * FRAME_S,
    meanSpeed: sums.squaredSpeed / sums.speed,
    meanRoughnessG: sums.roughnessG / sums.speed,
    meanAccelerationG: getLength(sums) / sums.speed,
    startOrientation,
    meanOrientation,
    endOrientation,
    orientationChange:
      getDistance(startOrientation, meanOrientation) + getDistance(meanOrientation, endOrientation),
  };
}
