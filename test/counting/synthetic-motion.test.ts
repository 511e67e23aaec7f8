import { createSyntheticSet } from '../../dev/synthetic-motion/synthetic-set';
import { createHold, createPose, sampleMotion } from '../../dev/synthetic-motion/wrist-motion';
import { GRAVITY_M_PER_S2 } from '../../src/counting/motion-sample';

describe('synthetic motion', () => {
  it.each([
    ['z with the watch face up', {}, 'az'],
    ['x with the forearm upright', { pitchDeg: 90 }, 'ax'],
    ['y with the palm inward', { rollDeg: 90 }, 'ay'],
  ])('measures gravity on %s', (_name, angles, axis) => {
    const [sample] = sampleMotion([createHold(createPose(angles), 100)], { noiseG: 0 });

    expect(sample[axis]).toBeCloseTo(1);
  });

  it('measures 0 g in free fall', () => {
    const getPose = (timeSeconds) => createPose({ heightM: (-GRAVITY_M_PER_S2 * timeSeconds ** 2) / 2 });

    expect(sampleMotion([{ durationMs: 1000, getPose }], { noiseG: 0 })[25].az).toBeCloseTo(0);
  });

  it('repeats a set exactly for the same seed', () => {
    const options = { exerciseId: 'squat', repCount: 1, seed: 7 };

    expect(createSyntheticSet(options)).toEqual(createSyntheticSet(options));
  });
});
