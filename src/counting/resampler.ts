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
  // Twice the area under each axis since the interval began, in g·ms.
  let areaX = 0;
  let areaY = 0;
  let areaZ = 0;

  /** Ends the interval at `endMs`, on the line from the previous point to `sample`. */
  function endInterval(endMs: number, { t, ax, ay, az }: MotionSample): void {
    const durationMs = endMs - previousMs;
    const fraction = durationMs / (t - previousMs);
    const x = previousX + (ax - previousX) * fraction;
    const y = previousY + (ay - previousY) * fraction;
    const z = previousZ + (az - previousZ) * fraction;
    onMean(
      endMs,
      (areaX + (previousX + x) * durationMs) / (2 * FRAME_MS),
      (areaY + (previousY + y) * durationMs) / (2 * FRAME_MS),
      (areaZ + (previousZ + z) * durationMs) / (2 * FRAME_MS),
    );
    areaX = areaY = areaZ = 0;
    previousMs = endMs;
    previousX = x;
    previousY = y;
    previousZ = z;
  }

  return (sample) => {
    const { t, ax, ay, az } = sample;
    if (intervalEndMs === undefined) {
      previousMs = t;
      intervalEndMs = t + FRAME_MS;
    }
    for (; t >= intervalEndMs; intervalEndMs += FRAME_MS) endInterval(intervalEndMs, sample);
    const durationMs = t - previousMs;
    areaX += (previousX + ax) * durationMs;
    areaY += (previousY + ay) * durationMs;
    areaZ += (previousZ + az) * durationMs;
    previousMs = t;
    previousX = ax;
    previousY = ay;
    previousZ = az;
  };
}
