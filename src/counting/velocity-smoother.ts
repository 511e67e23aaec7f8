import type { Frame } from './frame-filter';
import { GRAVITY_M_PER_S2 } from './motion-sample';
import { FRAME_S } from './resampler';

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

/** A past frame's velocity, with its covariances with the filter's current state. */
interface DelayedEstimate {
  frame: Frame;
  velocity: number;
  velocityCovariance: number;
  biasCovariance: number;
}

/** 560 ms of later motion correct each estimate. With no delay, a false reverse stroke follows each real one. */
const DELAY_FRAME_COUNT = 7;
/** Variance, in (m/s)², of the pseudo-measurement "the velocity is 0", which holds on average in a set. */
const ZERO_VELOCITY_VARIANCE = 1.25;
/** In (m/s)²: the wrist may be moving at about 0.3 m/s when samples start. */
const INITIAL_VELOCITY_VARIANCE = 0.077;
/** In (m/s²)²: a calibration error of about 3% of gravity. */
const INITIAL_BIAS_VARIANCE = 0.11;

/**
 * Integrates acceleration to a velocity in m/s without drift. This is a fixed-lag Kalman smoother
 * whose state is the velocity and the bias: gravity plus the sensor's calibration error.
 */
export function createVelocitySmoother(
  model: IntegrationModel,
  onVelocity: VelocityListener,
): VelocitySignal {
  const estimates: DelayedEstimate[] = [];
  let velocity = 0;
  let bias = 0;
  let velocityVariance = INITIAL_VELOCITY_VARIANCE;
  let biasVariance = INITIAL_BIAS_VARIANCE;
  let covariance = 0;

  function predictState(frame: Frame): void {
    velocity += (model.getAccelerationG(frame) * GRAVITY_M_PER_S2 - bias) * FRAME_S;
    velocityVariance += (biasVariance * FRAME_S - 2 * covariance + model.getVelocityNoise(frame)) * FRAME_S;
    covariance -= biasVariance * FRAME_S;
    biasVariance += model.getBiasNoise(frame) * FRAME_S;
  }

  function correctEstimates(): void {
    const innovationVariance = velocityVariance + ZERO_VELOCITY_VARIANCE;
    const velocityGain = velocityVariance / innovationVariance;
    const biasGain = covariance / innovationVariance;
    for (const estimate of estimates) {
      const predictedCovariance = estimate.velocityCovariance - estimate.biasCovariance * FRAME_S;
      estimate.velocity -= (predictedCovariance / innovationVariance) * velocity;
      estimate.biasCovariance -= predictedCovariance * biasGain;
      estimate.velocityCovariance = predictedCovariance * (1 - velocityGain);
    }
    bias -= biasGain * velocity;
    biasVariance -= biasGain * covariance;
    velocity *= 1 - velocityGain;
    velocityVariance *= 1 - velocityGain;
    covariance *= 1 - velocityGain;
  }

  function reportOldestEstimate(): void {
    const estimate = estimates.shift();
    if (estimate) onVelocity(estimate.velocity, estimate.frame);
  }

  return {
    addFrame(frame) {
      if (estimates.length === 0) bias = model.getInitialBiasG(frame) * GRAVITY_M_PER_S2;
      predictState(frame);
      correctEstimates();
      estimates.push({ frame, velocity, velocityCovariance: velocityVariance, biasCovariance: covariance });
      if (estimates.length > DELAY_FRAME_COUNT) reportOldestEstimate();
    },
    flush() {
      while (estimates.length > 0) reportOldestEstimate();
    },
  };
}
