import { match } from 'ts-pattern';

import { type CountMode, getExercise } from './exercises';
import { MAX_REPS } from './limits';
import type { WorkoutSet } from './schemas';
import { formatTimestamp } from './timestamps';

/** An event of the running set. */
export type SetEvent =
  | { type: 'countReps'; repCount: number }
  | { type: 'correctReps'; delta: 1 | -1 }
  | { type: 'changeCountMode'; countMode: CountMode }
  | { type: 'flagSampleGap' };

export function clampRepCount(repCount: number): number {
  return Math.min(Math.max(repCount, 0), MAX_REPS);
}

/** Returns `set` itself when `event` changes nothing. */
export function applySetEvent(set: WorkoutSet, event: SetEvent, nowMs: number): WorkoutSet {
  const now = formatTimestamp(nowMs);
  return match(event)
    .with({ type: 'countReps' }, ({ repCount }) => {
      const reps = clampRepCount(repCount);
      return reps > set.reps ? { ...set, reps, lastRepAt: now } : set;
    })
    .with({ type: 'correctReps' }, ({ delta }) => {
      const reps = clampRepCount(set.reps + delta);
      const lastRepAt = delta > 0 ? now : set.lastRepAt;
      return reps === set.reps ? set : { ...set, reps, lastRepAt, edited: true };
    })
    .with({ type: 'changeCountMode' }, ({ countMode }) => {
      const isTapOnly = getExercise(set.exerciseId).countMode === 'tap';
      return isTapOnly || countMode === set.countMode ? set : { ...set, countMode };
    })
    .with({ type: 'flagSampleGap' }, () => (set.hasSampleGap ? set : { ...set, hasSampleGap: true }))
    .exhaustive();
}
