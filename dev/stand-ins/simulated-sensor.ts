import type { MotionSample } from '../../src/counting/motion-sample';
import type { Clock } from '../../src/services/clock';
import type { MotionSensor } from '../../src/services/motion-sensor';
import { createHold, sampleMotion, WATCH_VIEWING_POSE } from '../synthetic-motion/wrist-motion';

const SAMPLE_INTERVAL_MS = 20;

interface SimulatedSensor extends MotionSensor {
  /** Streams `samples` in place of the still wrist. Their `t` counts from this call. */
  playSamples(samples: MotionSample[]): void;
  dropSamples(durationMs: number): void;
}

/** Gravity alone, in the direction of `previous`. */
function createStillSample(previous: MotionSample): MotionSample {
  const { t, ax, ay, az } = previous;
  const magnitudeG = Math.hypot(ax, ay, az);
  return { t: t + SAMPLE_INTERVAL_MS, ax: ax / magnitudeG, ay: ay / magnitudeG, az: az / magnitudeG };
}

/** A sensor for one subscriber at a time. It follows `clock`, so it also delivers the samples of skipped time. */
export function createSimulatedSensor(clock: Clock, isTurnedOff: () => boolean): SimulatedSensor {
  let subscribedAtMs = 0;
  let gapEndMs = 0;
  let queuedSamples: MotionSample[] = [];

  const getElapsedMs = () => clock.getNowMs() - subscribedAtMs;

  function emitDueSamples(listener: (sample: MotionSample) => void): void {
    const elapsedMs = getElapsedMs();
    for (let sample = queuedSamples[0]; sample && sample.t <= elapsedMs; sample = queuedSamples[0]) {
      queuedSamples.shift();
      if (queuedSamples.length === 0) queuedSamples.push(createStillSample(sample));
      if (sample.t >= gapEndMs && !isTurnedOff()) listener(sample);
    }
  }

  return {
    isAvailable: async () => !isTurnedOff(),

    subscribe(listener) {
      subscribedAtMs = clock.getNowMs();
      gapEndMs = 0;
      queuedSamples = sampleMotion([createHold(WATCH_VIEWING_POSE, SAMPLE_INTERVAL_MS)], { noiseG: 0 });

      let cancelTimeout = clock.setTimeout(runTick, SAMPLE_INTERVAL_MS);
      function runTick() {
        cancelTimeout = clock.setTimeout(runTick, SAMPLE_INTERVAL_MS);
        emitDueSamples(listener);
      }
      return () => cancelTimeout();
    },

    playSamples(samples) {
      const startMs = getElapsedMs() + SAMPLE_INTERVAL_MS;
      queuedSamples = samples.map((sample) => ({ ...sample, t: startMs + sample.t }));
    },

    dropSamples(durationMs) {
      gapEndMs = getElapsedMs() + durationMs;
    },
  };
}
