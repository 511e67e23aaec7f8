import { FRAME_SECONDS, type MeanListener } from './resampler';
import { getLength, type Vector } from './vector';

/** The low-passed acceleration in g at the end of one resampling interval. */
export interface Frame extends Vector {
  timeMs: number;
  magnitudeG: number;
  /** Length of the second difference: small under a heavy load, large in steps, knocks and gestures. */
  roughnessG: number;
  /** Unitless: 1 − cosine of the angle from the recent direction of gravity: 0 while the wrist does not turn. */
  rotation: number;
}

/** Passes the fastest rep (about 1.2 Hz) and damps tremor and the rattle of plates. */
const LOW_PASS_GAIN = getLowPassGain(3.9);
/** Follows a change of posture within a second. */
const GRAVITY_GAIN = getLowPassGain(0.17);

/** Returns the coefficient α of a first-order low-pass filter that runs once a frame. */
export function getLowPassGain(cutoffHz: number): number {
  return FRAME_SECONDS / (FRAME_SECONDS + 1 / (2 * Math.PI * cutoffHz));
}

/** Low-passes resampled acceleration, and measures its roughness and the rotation of the wrist. */
export function createFrameFilter(onFrame: (frame: Frame) => void): MeanListener {
  let isFirstFrame = true;
  let [x, y, z] = [0, 0, 0];
  let [gravityX, gravityY, gravityZ] = [0, 0, 0];
  let [stepX, stepY, stepZ] = [0, 0, 0];

  return (timeMs, meanX, meanY, meanZ) => {
    if (isFirstFrame) {
      x = gravityX = meanX;
      y = gravityY = meanY;
      z = gravityZ = meanZ;
      isFirstFrame = false;
    }

    const nextStepX = (meanX - x) * LOW_PASS_GAIN;
    const nextStepY = (meanY - y) * LOW_PASS_GAIN;
    const nextStepZ = (meanZ - z) * LOW_PASS_GAIN;
    const roughnessG = getLength(nextStepX - stepX, nextStepY - stepY, nextStepZ - stepZ);
    stepX = nextStepX;
    stepY = nextStepY;
    stepZ = nextStepZ;
    x += stepX;
    y += stepY;
    z += stepZ;
    const magnitudeG = getLength(x, y, z);

    gravityX += (x - gravityX) * GRAVITY_GAIN;
    gravityY += (y - gravityY) * GRAVITY_GAIN;
    gravityZ += (z - gravityZ) * GRAVITY_GAIN;
    const dotProduct = x * gravityX + y * gravityY + z * gravityZ;
    const cosine = dotProduct / (magnitudeG * getLength(gravityX, gravityY, gravityZ) || 1);

    onFrame({ x, y, z, timeMs, magnitudeG, roughnessG, rotation: 1 - cosine });
  };
}
