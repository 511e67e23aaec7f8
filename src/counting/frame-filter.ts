import type { MotionSample } from './motion-sample';
import { FRAME_S } from './resampler';
import { getDistance, getLength, type Vector } from './vector';

/** The low-passed acceleration in g at the end of one resampling interval. */
export interface Frame extends Vector {
  timeMs: number;
  magnitudeG: number;
  /** Length of the second difference: small under a heavy load, large in steps, knocks and gestures. */
  roughnessG: number;
  /** 1 − cosine of the angle from the recent direction of gravity: 0 while the wrist does not turn. */
  rotation: number;
}

/** Passes the fastest rep (about 1.2 Hz) and damps tremor and the rattle of plates. */
const LOW_PASS_GAIN = getLowPassGain(4.2);
/** Follows a change of posture within a second. */
const GRAVITY_GAIN = getLowPassGain(0.22);

/** Returns the coefficient α of a first-order low-pass filter that runs once a frame. */
export function getLowPassGain(cutoffHz: number): number {
  return FRAME_S / (FRAME_S + 1 / (2 * Math.PI * cutoffHz));
}

/** Low-passes resampled acceleration, and measures its roughness and the rotation of the wrist. */
export function createFrameFilter(onFrame: (frame: Frame) => void): (mean: MotionSample) => void {
  let previous: Vector | undefined;
  let gravity: Vector | undefined;
  let previousStep: Vector = { x: 0, y: 0, z: 0 };

  return ({ t, ax, ay, az }) => {
    previous ??= { x: ax, y: ay, z: az };
    const step = {
      x: (ax - previous.x) * LOW_PASS_GAIN,
      y: (ay - previous.y) * LOW_PASS_GAIN,
      z: (az - previous.z) * LOW_PASS_GAIN,
    };
    const x = previous.x + step.x;
    const y = previous.y + step.y;
    const z = previous.z + step.z;
    const magnitudeG = Math.sqrt(x * x + y * y + z * z);

    gravity ??= { x, y, z };
    gravity.x += (x - gravity.x) * GRAVITY_GAIN;
    gravity.y += (y - gravity.y) * GRAVITY_GAIN;
    gravity.z += (z - gravity.z) * GRAVITY_GAIN;
    const cosine = (x * gravity.x + y * gravity.y + z * gravity.z) / (magnitudeG * getLength(gravity) || 1);

    const roughnessG = getDistance(step, previousStep);
    const frame = { x, y, z, timeMs: t, magnitudeG, roughnessG, rotation: 1 - cosine };
    previous = frame;
    previousStep = step;
    onFrame(frame);
  };
}
