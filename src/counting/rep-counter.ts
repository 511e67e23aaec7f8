import type { ExerciseId } from '../domain/exercises';
import { MAX_REPS, type Sensitivity } from '../domain/schemas';
import { getMotionProfiles, THRESHOLD_SCALES } from './motion-profiles';
import type { MotionSample } from './motion-sample';
import { createRunTracker, selectBetterRun, type Run } from './run-tracker';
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
const MIN_FINAL_SCORE = 0.63;
/** The live count cannot be taken back, so it needs more: one clean rep, or two similar ones. */
const MIN_LIVE_SCORE = 1;

/** Counts the reps of one set from wrist motion. docs/counting.md describes the stages. */
export function createRepCounter(exerciseId: ExerciseId, sensitivity: Sensitivity): RepCounter {
  const thresholdScale = THRESHOLD_SCALES[sensitivity];
  const repTimesMs = new Float64Array(MAX_REPS);
  let liveCount = 0;
  let liveScore = MIN_LIVE_SCORE * thresholdScale;

  const channels = getMotionProfiles(exerciseId, sensitivity).map((profile) => {
    const tracker = createRunTracker(profile);
    const onStroke = (stroke: Stroke) => {
      tracker.addStroke(stroke);
      const run = tracker.getLiveRun();
      if (run && run.score > liveScore) adoptLiveRun(run);
    };
    return { signal: profile, onStroke, tracker };
  });
  const pipeline = createStrokePipeline(channels);

  function adoptLiveRun({ score, liftCount, liftDirection, recentStrokes }: Run): void {
    liveScore = score;
    if (liftCount < liveCount || liveCount === MAX_REPS) return;
    // Newest first, each lift times its own rep and any unconfirmed ones before it, which older lifts then
    // overwrite. Confirmed reps are timed again, because this run may replace one of stray motion.
    const lifts = recentStrokes.filter((stroke) => stroke.direction === liftDirection);
    lifts.forEach((lift, age) => {
      const repIndex = liftCount - 1 - age;
      repTimesMs.fill(lift.endMs, Math.min(repIndex, liveCount), repIndex + 1);
    });
    liveCount = Math.min(liftCount, MAX_REPS);
  }

  return {
    addSample: pipeline.addSample,
    getRepCount: () => liveCount,
    getRepTimesMs: () => Array.from(repTimesMs.slice(0, liveCount).sort()),
    finishSet() {
      pipeline.flush();
      const run = channels.map(({ tracker }) => tracker.getFinalRun()).reduce(selectBetterRun, undefined);
      return run && run.score > MIN_FINAL_SCORE * thresholdScale ? Math.min(run.liftCount, MAX_REPS) : 0;
    },
  };
}
