import { createFrameFilter } from './frame-filter';
import type { MotionSample } from './motion-sample';
import { createResampler } from './resampler';
import { createStrokeDetector, type Stroke } from './stroke-detector';
import type { SignalDefinition } from './velocity-signals';

interface StrokeChannel {
  signal: SignalDefinition;
  /** While this is set, the channel's signal is not computed. */
  isDisabled?: boolean;
  onStroke(stroke: Stroke): void;
}

interface StrokePipeline {
  addSample(sample: MotionSample): void;
  /** Reports the strokes still in progress. Later samples start the filters afresh. */
  flush(): void;
}

/** Linear interpolation over a longer gap could hide half a stroke. */
const MAX_INTERPOLATED_GAP_MS = 400;
/** No lift accelerates the wrist this much: such a sample is a knock or a sensor fault. */
const MAX_ACCELERATION_G = 6;
/** No set lasts a day: such a timestamp is corrupt, and would make every later sample look stale. */
const MAX_TIME_MS = 24 * 60 * 60 * 1000;

/** Turns samples into the strokes of each channel. It skips invalid samples and restarts after a gap. */
export function createStrokePipeline(channels: StrokeChannel[]): StrokePipeline {
  let stages: StrokePipeline | undefined;
  let previousTimeMs = -1;

  function flush(): void {
    stages?.flush();
    stages = undefined;
  }

  return {
    addSample(sample) {
      const { t, ax, ay, az } = sample;
      // A comparison with NaN is false, so this also rejects NaN in any field.
      const isValid =
        t > previousTimeMs &&
        t < MAX_TIME_MS &&
        ax * ax + ay * ay + az * az < MAX_ACCELERATION_G * MAX_ACCELERATION_G;
      if (!isValid) return;
      if (t - previousTimeMs > MAX_INTERPOLATED_GAP_MS) flush();
      previousTimeMs = t;
      stages ??= connectStages(channels);
      stages.addSample(sample);
    },
    flush,
  };
}

/** Resampler → frame filter → for each channel: velocity signal → stroke detector. */
function connectStages(channels: StrokeChannel[]): StrokePipeline {
  const branches = channels.map((channel) => {
    const { signal, onStroke } = channel;
    const detector = createStrokeDetector(signal.startSpeed, onStroke);
    return { channel, velocitySignal: signal.createSignal(detector.addVelocity), detector };
  });
  const filterFrame = createFrameFilter((frame) => {
    // Indexed, because creating an iterator for every frame is slow on Hermes.
    for (let index = 0; index < branches.length; index += 1) {
      const branch = branches[index];
      if (branch && !branch.channel.isDisabled) branch.velocitySignal.addFrame(frame);
    }
  });
  return {
    addSample: createResampler(filterFrame),
    flush() {
      for (const { velocitySignal, detector } of branches) {
        velocitySignal.flush();
        detector.flush();
      }
    },
  };
}
