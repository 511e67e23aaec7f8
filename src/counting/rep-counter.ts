import { getExercise, type ExerciseId } from '../domain/exercises';
import type { Sensitivity } from '../domain/schemas';
import { GRAVITY_M_PER_S2, type MotionSample } from './motion-sample';

export interface RepCounter {
  /** `sample.t` is milliseconds since Start set. */
  addSample(sample: MotionSample): void;
  /** The live count. It never decreases. */
  getRepCount(): number;
  /** The sample time at which each rep of the live count was completed, in ascending order. */
  getRepTimesMs(): number[];
  /** The final count. It may drop racking from the live count, or add a last rep. */
  finishSet(): number;
}

const IGNORED_START_MS = 1000;
const MAX_HALF_REP_MS = 2200;
const THRESHOLD_SCALES: Record<Sensitivity, number> = { high: 0.6, normal: 1, low: 1.4 };
const TILT_EXERCISES: ExerciseId[] = ['bicep-curl', 'lateral-raise', 'front-raise', 'seated-row'];

export function createRepCounter(exerciseId: ExerciseId, sensitivity: Sensitivity): RepCounter {
  const isAuto = getExercise(exerciseId).countMode === 'auto';
  const threshold = 0.15 * THRESHOLD_SCALES[sensitivity];
  const repTimesMs: number[] = [];
  let previousMs = 0;
  let baselineG: number | undefined;
  let velocity = 0;
  let outbound: { sign: number; timeMs: number } | undefined;
  let previousSign = 0;

  function updateVelocity({ ax, ay, az }: MotionSample, stepS: number): void {
    const isTilt = TILT_EXERCISES.includes(exerciseId);
    let valueG = Math.hypot(ax, ay, az);
    if (isTilt || exerciseId === 'chest-press') valueG = ax;
    if (exerciseId === 'pec-deck-fly') valueG = az;
    baselineG ??= valueG;
    baselineG += ((valueG - baselineG) * stepS) / (0.5 + stepS);
    velocity = isTilt
      ? 2 * (valueG - baselineG)
      : (velocity + (valueG - baselineG) * GRAVITY_M_PER_S2 * stepS) / (1 + stepS / 0.5);
  }

  return {
    addSample(sample) {
      const { t } = sample;
      if (!isAuto || !Number.isFinite(t + sample.ax + sample.ay + sample.az) || t <= previousMs) return;
      updateVelocity(sample, Math.min(t - previousMs, 200) / 1000);
      previousMs = t;
      if (t < IGNORED_START_MS || Math.abs(velocity) < threshold || Math.sign(velocity) === previousSign)
        return;
      previousSign = Math.sign(velocity);
      if (outbound && t - outbound.timeMs < MAX_HALF_REP_MS) {
        repTimesMs.push(t);
        outbound = undefined;
      } else {
        outbound = { sign: previousSign, timeMs: t };
      }
    },
    getRepCount: () => repTimesMs.length,
    getRepTimesMs: () => [...repTimesMs],
    finishSet: () => repTimesMs.length,
  };
}
