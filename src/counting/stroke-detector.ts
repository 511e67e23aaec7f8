import type { Frame } from './frame-filter';
import { FRAME_MS, FRAME_SECONDS } from './resampler';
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
  /** Radians from the start orientation through the mean one to the end one. */
  orientationChange: number;
}

/** The hand is still leaving the Start set button. */
const IGNORED_START_MS = 1000;
/** Hysteresis: a stroke ends below this fraction of `startSpeed`. */
const END_FRACTION_OF_START_SPEED = 0.5;
/** A stroke also ends below this fraction of its peak speed, so that residual drift does not prolong it. */
const END_FRACTION_OF_PEAK_SPEED = 0.2;
/** Smaller movements are below every profile's minimum, and are not reported. */
const MIN_AMPLITUDE = 0.025;

/** Splits a velocity signal into strokes. */
export function createStrokeDetector(
  startSpeed: number,
  onStroke: (stroke: Stroke) => void,
): { addVelocity: VelocityListener; flush(): void } {
  /** Defined while a stroke is in progress. */
  let firstFrame: Frame | undefined;
  let lastFrame: Frame;
  let direction: Direction = 1;
  let peakSpeed = 0;
  let speedSum = 0;
  // These sums are weighted by speed.
  let [squaredSpeedSum, timeSum, roughnessSum] = [0, 0, 0];
  let [xSum, ySum, zSum] = [0, 0, 0];

  function startStroke(velocity: number, frame: Frame): void {
    firstFrame = frame;
    direction = velocity > 0 ? 1 : -1;
    peakSpeed = speedSum = squaredSpeedSum = timeSum = roughnessSum = xSum = ySum = zSum = 0;
    extendStroke(velocity * direction, frame);
  }

  function extendStroke(speed: number, frame: Frame): void {
    if (speed > peakSpeed) peakSpeed = speed;
    speedSum += speed;
    squaredSpeedSum += speed * speed;
    timeSum += speed * frame.timeMs;
    roughnessSum += speed * frame.roughnessG;
    xSum += speed * frame.x;
    ySum += speed * frame.y;
    zSum += speed * frame.z;
  }

  function endStroke(): void {
    if (firstFrame && speedSum * FRAME_SECONDS > MIN_AMPLITUDE) onStroke(describeStroke(firstFrame));
    firstFrame = undefined;
  }

  function describeStroke(startFrame: Frame): Stroke {
    const startOrientation = getUnitVector(startFrame);
    const meanOrientation = getUnitVector({ x: xSum, y: ySum, z: zSum });
    const endOrientation = getUnitVector(lastFrame);
    return {
      direction,
      startMs: startFrame.timeMs - FRAME_MS,
      centerMs: timeSum / speedSum,
      endMs: lastFrame.timeMs,
      amplitude: speedSum * FRAME_SECONDS,
      meanSpeed: squaredSpeedSum / speedSum,
      meanRoughnessG: roughnessSum / speedSum,
      meanAccelerationG: getLength(xSum, ySum, zSum) / speedSum,
      startOrientation,
      meanOrientation,
      endOrientation,
      orientationChange:
        getDistance(startOrientation, meanOrientation) + getDistance(meanOrientation, endOrientation),
    };
  }

  const minSpeed = startSpeed * END_FRACTION_OF_START_SPEED;
  return {
    addVelocity(velocity, frame) {
      lastFrame = frame;
      if (firstFrame) {
        const speed = velocity * direction;
        if (speed >= minSpeed && speed >= peakSpeed * END_FRACTION_OF_PEAK_SPEED)
          return extendStroke(speed, frame);
        endStroke();
      }
      const isMoving = velocity > startSpeed || velocity < -startSpeed;
      if (isMoving && frame.timeMs >= IGNORED_START_MS) startStroke(velocity, frame);
    },
    flush: endStroke,
  };
}
