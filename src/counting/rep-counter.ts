import type { ExerciseId } from '../domain/exercises';
import { MAX_REPS } from '../domain/limits';
import type { Sensitivity } from '../domain/schemas';
import { createLiveCount } from './live-count';
import { getMotionProfiles, THRESHOLD_SCALES } from './motion-profiles';
import type { MotionSample } from './motion-sample';
import { createRunTracker, selectBetterRun } from './run-tracker';
import type { Stroke } from './stroke-detector';
import { createStrokePipeline } from './stroke-pipeline';

export interface RepCounter {
  /** `sample.t` is milliseconds since Start set. */
  addSample(sample: MotionSample): void;
  /** The live count. It never decreases. */
  getRepCount(): number;
  /**
   * For each rep of the live count, in ascending order, the sample time at which its lift was completed.
   * That precedes the sample that confirms the rep.
   */
  getRepTimesMs(): number[];
  /** The final count. It may drop stray motion from the live count, or add a last rep. */
  finishSet(): number;
}

/** The score, at normal sensitivity, above which a run is counted at all. */
const MIN_FINAL_SCORE = 0.39;
/** The live count cannot be taken back, so it needs more: one clean rep, or two similar ones. */
const MIN_LIVE_SCORE = 0.72;
/** A profile about three reps behind another is the wrong one, and is no longer tracked. */
const MAX_SCORE_DEFICIT = 15;
/** About six reps. From this score only the leading profile is tracked. */
const DECISIVE_SCORE = 30;

function isOutscored(score: number, bestScore: number): boolean {
  return bestScore - score > (bestScore < DECISIVE_SCORE ? MAX_SCORE_DEFICIT : 0);
}

/** Counts the reps of one set from wrist motion. docs/counting.md describes the stages. */
export function createRepCounter(exerciseId: ExerciseId, sensitivity: Sensitivity): RepCounter {
  const thresholdScale = THRESHOLD_SCALES[sensitivity];
  const liveCount = createLiveCount(MIN_LIVE_SCORE * thresholdScale);

  const channels = getMotionProfiles(exerciseId, sensitivity).map((profile) => {
    const tracker = createRunTracker(profile);
    const channel = { signal: profile, isDisabled: false, onStroke: handleStroke, tracker };
    function handleStroke(stroke: Stroke): void {
      channel.isDisabled = isOutscored(tracker.getLiveRun()?.score ?? 0, liveCount.getBestScore());
      if (channel.isDisabled) return;
      tracker.addStroke(stroke);
      const run = tracker.getLiveRun();
      if (run) liveCount.addRun(run);
    }
    return channel;
  });
  const pipeline = createStrokePipeline(channels);

  return {
    addSample: pipeline.addSample,
    getRepCount: liveCount.getRepCount,
    getRepTimesMs: liveCount.getRepTimesMs,
    finishSet() {
      pipeline.flush();
      const run = channels.map(({ tracker }) => tracker.getFinalRun()).reduce(selectBetterRun, undefined);
      return run && run.score > MIN_FINAL_SCORE * thresholdScale ? Math.min(run.liftCount, MAX_REPS) : 0;
    },
  };
}
