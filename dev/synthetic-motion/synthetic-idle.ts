import type { MotionSample } from '../../src/counting/motion-sample';
import { ARM_LENGTH_M, createPose, sampleMotion, toRadians, type SensorOptions } from './wrist-motion';

interface IdleOptions extends SensorOptions {
  durationMs: number;
}

/** A straight arm that swings from the shoulder like a pendulum. */
interface ArmSwing {
  frequencyHz: number;
  amplitudeDeg: number;
  /** Amplitude of the shoulder's vertical motion, which has one cycle per step: two per swing. */
  bounceM: number;
}

/** Simulates walking at 108 steps a minute with the arm hanging. */
export function createSyntheticWalk(options: IdleOptions): MotionSample[] {
  return sampleArmSwing({ frequencyHz: 0.9, amplitudeDeg: 20, bounceM: 0.02 }, options);
}

/** Simulates a standing person who swings the arm vigorously. */
export function createSyntheticArmSwing(options: IdleOptions): MotionSample[] {
  return sampleArmSwing({ frequencyHz: 1.2, amplitudeDeg: 60, bounceM: 0.005 }, options);
}

function sampleArmSwing(swing: ArmSwing, options: IdleOptions): MotionSample[] {
  const { durationMs } = options;
  const getPose = (fraction: number) => {
    const phase = (2 * Math.PI * swing.frequencyHz * fraction * durationMs) / 1000;
    const pitchDeg = -85 + swing.amplitudeDeg * Math.sin(phase);
    return createPose({
      forwardM: ARM_LENGTH_M * Math.cos(toRadians(pitchDeg)),
      heightM: ARM_LENGTH_M * Math.sin(toRadians(pitchDeg)) + swing.bounceM * Math.cos(2 * phase),
      pitchDeg,
      rollDeg: 80,
    });
  };
  return sampleMotion([{ durationMs, getPose }], options);
}
