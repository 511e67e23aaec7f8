import { GRAVITY_M_PER_S2 } from '../../src/counting/motion-sample';
import { replaySamples } from './counting-fixture';

const SAMPLE_INTERVAL_MS = 20;
const STILL_DURATION_MS = 3000;
const TRAVEL_M = 0.45;

/** Synthetic sinusoidal travel along the forearm, with no wrist rotation and a still wrist on both sides. */
function createStraightReps({ repCount, repDurationMs, isVertical }) {
  const setDurationMs = repCount * repDurationMs;
  const radiansPerSecond = (2 * Math.PI * 1000) / repDurationMs;
  const peakG = ((TRAVEL_M / 2) * radiansPerSecond ** 2) / GRAVITY_M_PER_S2;
  return Array.from({ length: (setDurationMs + 2 * STILL_DURATION_MS) / SAMPLE_INTERVAL_MS }, (_, index) => {
    const t = index * SAMPLE_INTERVAL_MS;
    const setTimeMs = t - STILL_DURATION_MS;
    const isMoving = setTimeMs >= 0 && setTimeMs < setDurationMs;
    const motionG = isMoving ? peakG * Math.cos((radiansPerSecond * setTimeMs) / 1000) : 0;
    return isVertical ? { t, ax: 1 + motionG, ay: 0, az: 0 } : { t, ax: motionG, ay: 1, az: 0 };
  });
}

describe('slow reps', () => {
  it.each([1, 2])('adds no rep when the wrist comes to rest after %i overhead presses', (repCount) => {
    const samples = createStraightReps({ repCount, repDurationMs: 4000, isVertical: true });

    expect(replaySamples('overhead-press', samples).finishSet()).toBe(repCount);
  });

  it.each(['seated-row', 'chest-press'])(
    'counts %s on a machine that keeps the forearm level',
    (exerciseId) => {
      const samples = createStraightReps({ repCount: 10, repDurationMs: 5000, isVertical: false });

      expect(replaySamples(exerciseId, samples).finishSet()).toBe(10);
    },
  );
});
