import { MAX_REPS } from '../domain/limits';
import type { Run } from './run-tracker';

interface LiveCount {
  /** Adopts `run` if it outscores every earlier one and does not lower the count. */
  addRun(run: Run): void;
  getBestScore(): number;
  getRepCount(): number;
  getRepTimesMs(): number[];
}

/** Follows the best run above `minScore` with a count that never decreases. */
export function createLiveCount(minScore: number): LiveCount {
  const repTimesMs = new Float64Array(MAX_REPS);
  let repCount = 0;
  let bestScore = minScore;

  /** Counted reps are timed again, because `run` may replace a run of stray motion. */
  function recordRepTimes({ liftCount, liftDirection, recentStrokes }: Run): void {
    const liftsNewestFirst = recentStrokes.filter((stroke) => stroke.direction === liftDirection);
    liftsNewestFirst.forEach((lift, age) => {
      const repIndex = liftCount - 1 - age;
      // New reps older than `recentStrokes` end up with the time of its oldest lift.
      repTimesMs.fill(lift.endMs, Math.min(repIndex, repCount), repIndex + 1);
    });
  }

  return {
    addRun(run) {
      if (run.score <= bestScore) return;
      bestScore = run.score;
      if (run.liftCount < repCount) return;
      recordRepTimes(run);
      repCount = Math.min(run.liftCount, MAX_REPS);
    },
    getBestScore: () => bestScore,
    getRepCount: () => repCount,
    getRepTimesMs: () => Array.from(repTimesMs.slice(0, repCount).sort()),
  };
}
