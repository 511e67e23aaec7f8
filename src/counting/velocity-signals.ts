import { getLowPassGain } from './frame-filter';
import { FRAME_SECONDS } from './resampler';
import type { Vector } from './vector';
import {
  createVelocitySmoother,
  type IntegrationModel,
  type VelocityListener,
  type VelocitySignal,
} from './velocity-smoother';

/** A way to derive one velocity from frames. Its unit is m/s, or g/s for the tilt. */
export interface SignalDefinition {
  createSignal(onVelocity: VelocityListener): VelocitySignal;
  /** The speed that starts a stroke at normal sensitivity: just above the noise of a held weight. */
  startSpeed: number;
}

// The noise densities and start speeds below are fitted to the tuning recordings of docs/counting.md, and
// the horizontal ones to synthetic sets. More noise removes drift sooner, but shrinks slow strokes.

/** The magnitude less 1 g is the vertical acceleration, however the watch is worn. */
const VERTICAL_MODEL: IntegrationModel = {
  getAccelerationG: (frame) => frame.magnitudeG,
  getInitialBiasG: () => 1,
  // A turning wrist adds centripetal acceleration to the magnitude.
  getVelocityNoise: ({ rotation }) => 0.033 + 5.6 * rotation * rotation,
  getBiasNoise: () => 0.0072,
};

/** Two passes of this filter precede the tilt's derivative, which amplifies noise. */
const TILT_GAIN = getLowPassGain(2);
/** Acceleration along the forearm beyond this is centripetal, and would split the strokes of a fast raise. */
const MAX_TILT_G = 1.3;

/** Upward velocity of the wrist. */
export const VERTICAL_SIGNAL: SignalDefinition = {
  createSignal: (onVelocity) => createVelocitySmoother(VERTICAL_MODEL, onVelocity),
  startSpeed: 0.04,
};

/** Rate of change of the acceleration along the forearm, which is mostly gravity. */
export const TILT_SIGNAL: SignalDefinition = { createSignal: createTiltSignal, startSpeed: 0.3 };

/** Velocity along an axis of the watch that stays level during the exercise. */
export function defineHorizontalSignal(axis: keyof Vector): SignalDefinition {
  const model: IntegrationModel = {
    getAccelerationG: (frame) => frame[axis],
    getInitialBiasG: (frame) => frame[axis],
    getVelocityNoise: () => 0.1,
    // A turning wrist changes the fraction of gravity on this axis.
    getBiasNoise: ({ rotation }) => 0.01 + 200 * rotation * rotation,
  };
  return { createSignal: (onVelocity) => createVelocitySmoother(model, onVelocity), startSpeed: 0.05 };
}

/** Comparisons, because `Math.min` and `Math.max` are slow native calls on Hermes. */
function clampTilt(tiltG: number): number {
  if (tiltG > MAX_TILT_G) return MAX_TILT_G;
  return tiltG < -MAX_TILT_G ? -MAX_TILT_G : tiltG;
}

function createTiltSignal(onVelocity: VelocityListener): VelocitySignal {
  let firstPassG: number | undefined;
  let secondPassG: number | undefined;
  return {
    addFrame(frame) {
      const tiltG = clampTilt(frame.x);
      firstPassG ??= tiltG;
      secondPassG ??= tiltG;
      firstPassG += (tiltG - firstPassG) * TILT_GAIN;
      const stepG = (firstPassG - secondPassG) * TILT_GAIN;
      secondPassG += stepG;
      onVelocity(stepG / FRAME_SECONDS, frame);
    },
    flush() {
      // No frame is delayed.
    },
  };
}
