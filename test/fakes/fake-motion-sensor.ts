import type { MotionSample } from '../../src/counting/motion-sample';
import type { MotionSensor } from '../../src/services/motion-sensor';
import type { FakeClock } from './fake-clock';
import { createFakeEmitter } from './fake-emitter';

const SAMPLE_INTERVAL_MS = 20;

/** Emits only during `replay` and `replayIdle`, so `clock.advance` alone simulates a silent sensor. */
interface FakeMotionSensor extends MotionSensor {
  /** Emits each sample `sample.t` milliseconds after this call, advancing the clock. */
  replay(samples: MotionSample[]): void;
  /** Repeats the last acceleration for `durationMs`, as a motionless wrist does. */
  replayIdle(durationMs: number): void;
  setAvailable(isAvailable: boolean): void;
  getSubscriberCount(): number;
}

export function createFakeMotionSensor(clock: FakeClock): FakeMotionSensor {
  const emitter = createFakeEmitter<MotionSample>();
  let isAvailable = true;
  let lastSample: MotionSample = { t: 0, ax: 1, ay: 0, az: 0 };

  function replay(samples: MotionSample[]) {
    const startMs = clock.getElapsedMs();
    for (const sample of samples) {
      clock.advance(Math.max(0, startMs + sample.t - clock.getElapsedMs()));
      lastSample = sample;
      emitter.emit(sample);
    }
  }

  return {
    isAvailable: async () => isAvailable,
    subscribe(listener) {
      const subscribedAtMs = clock.getElapsedMs();
      return emitter.subscribe((sample) => listener({ ...sample, t: clock.getElapsedMs() - subscribedAtMs }));
    },
    replay,
    replayIdle(durationMs) {
      const length = Math.ceil(durationMs / SAMPLE_INTERVAL_MS);
      replay(Array.from({ length }, (_, index) => ({ ...lastSample, t: (index + 1) * SAMPLE_INTERVAL_MS })));
    },
    setAvailable(value) {
      isAvailable = value;
    },
    getSubscriberCount: emitter.getSubscriberCount,
  };
}
