import type { MotionProfile } from './motion-profiles';
import type { Direction, Stroke } from './stroke-detector';
import { createCandidate, scoreFirstStroke, scoreNextStroke, type Candidate } from './stroke-scores';

/** A hypothesis about which strokes are the set: a subsequence of them with alternating directions. */
export interface Run {
  score: number;
  liftDirection: Direction;
  liftCount: number;
  /** The last RECENT_STROKE_COUNT strokes, newest first. */
  recentStrokes: [Stroke, ...Stroke[]];
}

export interface RunTracker {
  addStroke(stroke: Stroke): void;
  /** The best run that ends with a complete rep. */
  getLiveRun(): Run | undefined;
  /** The best run if the set ends now. It may end with a lift whose lowering merged with racking. */
  getFinalRun(): Run | undefined;
}

/** Enough for scoring, and to time four reps that are confirmed at once. It keeps memory constant. */
const RECENT_STROKE_COUNT = 8;
/** A run other than the best is dropped when this many candidates have followed its last stroke. */
const MAX_RUN_AGE = 3;
/** Points for starting with the second half of a rep, as a dumbbell bench press does. */
const PARTIAL_FIRST_REP_COST = 1.1;
/** Points for ending with the first half of a rep. */
const PARTIAL_LAST_REP_COST = 1;
/** The same where that half may be the lifter standing up. */
const BENT_OVER_PARTIAL_LAST_REP_COST = 1.8;

/** Returns the run with the higher score, and `first` on a tie. */
export function selectBetterRun(first: Run | undefined, second: Run | undefined): Run | undefined {
  return !first || (second && second.score > first.score) ? second : first;
}

/** Finds the highest-scoring run with a beam search. Set-up and racking lower a score, so it leaves them out. */
export function createRunTracker(profile: MotionProfile): RunTracker {
  const partialLastRepCost = profile.endsBentOver ? BENT_OVER_PARTIAL_LAST_REP_COST : PARTIAL_LAST_REP_COST;
  /** The runs that end in each of the last MAX_RUN_AGE candidates. */
  let beam: Run[][] = [];
  let liveRun: Run | undefined;
  let partialRun: Run | undefined;

  function startRun(candidate: Candidate): Run {
    const { stroke } = candidate;
    const liftDirection = profile.liftDirection ?? stroke.direction;
    const isLift = stroke.direction === liftDirection;
    const partialRepCost = isLift === profile.startsWithLift ? 0 : PARTIAL_FIRST_REP_COST;
    const score = scoreFirstStroke(candidate, profile) - partialRepCost;
    return { score, liftDirection, liftCount: isLift ? 1 : 0, recentStrokes: [stroke] };
  }

  function canExtendRun({ recentStrokes }: Run, stroke: Stroke): boolean {
    const repeated = recentStrokes[1];
    const isTooSoon = repeated !== undefined && stroke.endMs - repeated.endMs < profile.minRepMs;
    return stroke.direction !== recentStrokes[0].direction && !isTooSoon;
  }

  function extendRun({ score, liftDirection, liftCount, recentStrokes }: Run, candidate: Candidate): Run {
    const { stroke } = candidate;
    return {
      score: score + scoreNextStroke(candidate, recentStrokes),
      liftDirection,
      liftCount: stroke.direction === liftDirection ? liftCount + 1 : liftCount,
      recentStrokes: [stroke, ...recentStrokes.slice(0, RECENT_STROKE_COUNT - 1)],
    };
  }

  function updateBestRuns(run: Run): void {
    const endsWithLift = run.recentStrokes[0].direction === run.liftDirection;
    if (endsWithLift === profile.startsWithLift) partialRun = selectBetterRun(partialRun, run);
    else liveRun = selectBetterRun(liveRun, run);
  }

  /** The live run stays extensible at any age, so that a set can continue after a break. */
  function getExtensibleGroups(): Run[][] {
    const run = liveRun;
    return !run || beam.some((group) => group.includes(run)) ? beam : [[run], ...beam];
  }

  return {
    addStroke(stroke) {
      const candidate = createCandidate(stroke, profile);
      if (!candidate) return;
      const newRuns = [startRun(candidate)];
      for (const group of getExtensibleGroups()) {
        let bestRun: Run | undefined;
        for (const run of group) {
          if (canExtendRun(run, stroke)) bestRun = selectBetterRun(bestRun, extendRun(run, candidate));
        }
        if (bestRun) newRuns.push(bestRun);
      }
      newRuns.forEach(updateBestRuns);
      beam = [...beam, newRuns].slice(-MAX_RUN_AGE);
    },
    getLiveRun: () => liveRun,
    getFinalRun: () =>
      selectBetterRun(liveRun, partialRun && { ...partialRun, score: partialRun.score - partialLastRepCost }),
  };
}
