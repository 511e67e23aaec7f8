import type { Frame } from './frame-filter';
import { GRAVITY_M_PER_S2 } from './motion-sample';
import { FRAME_SECONDS } from './resampler';

export type VelocityListener = (velocity: number, frame: Frame) => void;

export interface VelocitySignal {
  addFrame(frame: Frame): void;
  /** Reports the velocity of the frames that are still delayed. */
  flush(): void;
}

/** The acceleration to integrate, and how fast its errors grow. Each noise is a variance per second. */
export interface IntegrationModel {
  getAccelerationG(frame: Frame): number;
  /** The part of the first frame's acceleration that is taken to be gravity. */
  getInitialBiasG(frame: Frame): number;
  /** In (m/s)² per second. */
  getVelocityNoise(frame: Frame): number;
  /** In (m/s²)² per second. */
  getBiasNoise(frame: Frame): number;
}

/** The result of filtering one frame, kept until later frames have smoothed its velocity. */
interface FilterStep {
  frame: Frame;
  velocity: number;
  velocityGain: number;
  biasGain: number;
  /** Steps form a linked queue, because Array.shift is slow on Hermes. */
  next: FilterStep | undefined;
}

/** 560 ms of later motion correct each estimate. With no delay, a false reverse stroke follows each real one. */
const DELAY_FRAME_COUNT = 7;
/** Variance, in (m/s)², of the pseudo-measurement "the velocity is 0", which holds on average in a set. */
const ZERO_VELOCITY_VARIANCE = 1.25;
/** In (m/s)²: the wrist may be moving at about 0.3 m/s when samples start. */
const INITIAL_VELOCITY_VARIANCE = 0.066;
/** In (m/s²)²: a calibration error of about 3% of gravity. */
const INITIAL_BIAS_VARIANCE = 0.099;

/**
 * Integrates acceleration to a velocity in m/s without drift. This is a fixed-lag Kalman smoother
 * whose state is the velocity and the bias: gravity plus the sensor's calibration error.
 */
export function createVelocitySmoother(
  model: IntegrationModel,
  onVelocity: VelocityListener,
): VelocitySignal {
  let oldestStep: FilterStep | undefined;
  let newestStep: FilterStep | undefined;
  let stepCount = 0;
  let velocity = 0;
  let bias = 0;
  let velocityVariance = INITIAL_VELOCITY_VARIANCE;
  let biasVariance = INITIAL_BIAS_VARIANCE;
  let covariance = 0;

  function predictState(frame: Frame): void {
    velocity += (model.getAccelerationG(frame) * GRAVITY_M_PER_S2 - bias) * FRAME_SECONDS;
    velocityVariance +=
      (biasVariance * FRAME_SECONDS - 2 * covariance + model.getVelocityNoise(frame)) * FRAME_SECONDS;
    covariance -= biasVariance * FRAME_SECONDS;
    biasVariance += model.getBiasNoise(frame) * FRAME_SECONDS;
  }

  function correctState(frame: Frame): FilterStep {
    const innovationVariance = velocityVariance + ZERO_VELOCITY_VARIANCE;
    const velocityGain = velocityVariance / innovationVariance;
    const biasGain = covariance / innovationVariance;
    bias -= biasGain * velocity;
    biasVariance -= biasGain * covariance;
    velocity *= 1 - velocityGain;
    velocityVariance *= 1 - velocityGain;
    covariance *= 1 - velocityGain;
    return { frame, velocity, velocityGain, biasGain, next: undefined };
  }

  function reportStep(step: FilterStep): void {
    onVelocity(getSmoothedVelocity(step), step.frame);
    oldestStep = step.next;
  }

  return {
    addFrame(frame) {
      if (!newestStep) bias = model.getInitialBiasG(frame) * GRAVITY_M_PER_S2;
      predictState(frame);
      const step = correctState(frame);
      if (newestStep) newestStep.next = step;
      newestStep = step;
      oldestStep ??= step;
      stepCount += 1;
      if (stepCount > DELAY_FRAME_COUNT) reportStep(oldestStep);
    },
    flush() {
      while (oldestStep) reportStep(oldestStep);
    },
  };
}

/** Subtracts from a step's velocity the drift that each later step revealed. */
function getSmoothedVelocity(step: FilterStep): number {
  // The covariances of this velocity with a later velocity and bias, in units of ZERO_VELOCITY_VARIANCE.
  let { velocity, velocityGain: velocityCovariance, biasGain: biasCovariance } = step;
  for (let laterStep = step.next; laterStep; laterStep = laterStep.next) {
    velocityCovariance -= biasCovariance * FRAME_SECONDS;
    velocity -= velocityCovariance * laterStep.velocity;
    biasCovariance -= velocityCovariance * laterStep.biasGain;
    velocityCovariance *= 1 - laterStep.velocityGain;
  }
  return velocity;
}
