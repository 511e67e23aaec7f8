import type { MotionSample } from './motion-sample';

/** Later stages run at 12.5 Hz: 12 frames cover the fastest rep, at a quarter of the work of 50 Hz. */
export const FRAME_MS = 80;
export const FRAME_S = FRAME_MS / 1000;

/**
 * Averages samples over consecutive intervals of FRAME_MS, interpolating linearly between them, so
 * that no later stage depends on the sample rate. Timestamps must increase.
 */
export function createResampler(onMean: (mean: MotionSample) => void): (sample: MotionSample) => void {
  let previous: MotionSample | undefined;
  let mean: MotionSample;

  function addTrapezoid(from: MotionSample, to: MotionSample): void {
    const weight = (to.t - from.t) / (2 * FRAME_MS);
    mean.ax += (from.ax + to.ax) * weight;
    mean.ay += (from.ay + to.ay) * weight;
    mean.az += (from.az + to.az) * weight;
  }

  function startInterval(startMs: number): void {
    mean = { t: startMs + FRAME_MS, ax: 0, ay: 0, az: 0 };
  }

  return (sample) => {
    if (!previous) {
      previous = sample;
      startInterval(sample.t);
      return;
    }
    while (sample.t >= mean.t) {
      const boundary = interpolateSample(previous, sample, mean.t);
      addTrapezoid(previous, boundary);
      onMean(mean);
      startInterval(boundary.t);
      previous = boundary;
    }
    addTrapezoid(previous, sample);
    previous = sample;
  };
}

function interpolateSample(from: MotionSample, to: MotionSample, t: number): MotionSample {
  const fraction = (t - from.t) / (to.t - from.t);
  return {
    t,
    ax: from.ax + (to.ax - from.ax) * fraction,
    ay: from.ay + (to.ay - from.ay) * fraction,
    az: from.az + (to.az - from.az) * fraction,
  };
}
