import { createSyntheticSet, type SyntheticSetOptions } from '../../dev/synthetic-motion/synthetic-set';
import type { MotionSample } from '../../src/counting/motion-sample';
import { createRepCounter } from '../../src/counting/rep-counter';
import { EXERCISES, type ExerciseId } from '../../src/domain/exercises';
import type { Sensitivity } from '../../src/domain/schemas';

export const AUTO_EXERCISE_IDS = EXERCISES.filter(({ countMode }) => countMode === 'auto').map(
  ({ id }) => id,
);

/** Returns a counter that has received `samples`. */
export function replaySamples(
  exerciseId: ExerciseId,
  samples: MotionSample[],
  sensitivity: Sensitivity = 'normal',
) {
  const counter = createRepCounter(exerciseId, sensitivity);
  for (const sample of samples) counter.addSample(sample);
  return counter;
}

export function countSyntheticSet(options: SyntheticSetOptions, sensitivity: Sensitivity = 'normal') {
  return replaySamples(options.exerciseId, createSyntheticSet(options), sensitivity).finishSet();
}

export function delaySamples(samples: MotionSample[], delayMs: number) {
  return samples.map((sample) => ({ ...sample, t: sample.t + delayMs }));
}
