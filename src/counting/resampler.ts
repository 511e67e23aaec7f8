import type { MotionSample } from './motion-sample';

/** Later stages run at 12.5 Hz: 12 frames cover the fastest rep, at a quarter of the work of 50 Hz. */
export const FRAME_MS = 80;
export const FRAME_SECONDS = FRAME_MS / 1000;

/** Receives the mean acceleration, in g, of the interval that ends at `timeMs`. */
export type MeanListener = (timeMs: number, meanX: number, meanY: number, meanZ: number) => void;

/**
 * Averages samples over consecutive intervals of FRAME_MS, interpolating linearly between them, so
 * that no later stage depends on the sample rate. Timestamps must increase.
 */
export function createResampler(onMean: MeanListener): (sample: MotionSample) => void {
  // The stages keep running values in variables, which Hermes updates much faster than object fields.
  let intervalEndMs: number | undefined;
  let previousMs = 0;
  let previousX = 0;
  let previousY = 0;
  let previousZ = 0;
  let meanX = 0;
  let meanY = 0;
  let meanZ = 0;

  /** Adds the trapezoid between the previous point and this one to the means. */
  function addPoint(timeMs: number, x: number, y: number, z: number): void {
    const weight = (timeMs - previousMs) / (2 * FRAME_MS);
    meanX += (previousX + x) * weight;
    meanY += (previousY + y) * weight;
    meanZ += (previousZ + z) * weight;
    previousMs = timeMs;
    previousX = x;
    previousY = y;
    previousZ = z;
  }

  return ({ t, ax, ay, az }) => {
    if (intervalEndMs === undefined) {
      previousMs = t;
      intervalEndMs = t + FRAME_MS;
    }
    while (t >= intervalEndMs) {
      const fraction = (intervalEndMs - previousMs) / (t - previousMs);
      addPoint(
        intervalEndMs,
        previousX + (ax - previousX) * fraction,
        previousY + (ay - previousY) * fraction,
        previousZ + (az - previousZ) * fraction,
      );
      onMean(intervalEndMs, meanX, meanY, meanZ);
      meanX = meanY = meanZ = 0;
      intervalEndMs += FRAME_MS;
    }
    addPoint(t, ax, ay, az);
  };
}
