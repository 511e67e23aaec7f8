import type { MotionProfile } from './motion-profiles';
import type { Direction, Stroke } from './stroke-detector';
import {
  createCandidate,
  isWalkingStep,
  scoreFirstStroke,
  scoreNextStroke,
  type Candidate,
  type StrokeHistory,
} from './stroke-scores';

/** A hypothesis about which strokes are the set: a subsequence of them with alternating directions. */
export interface Run extends StrokeHistory {
  score: number;
  liftCount: number;
}

interface RunTracker {
  addStroke(stroke: Stroke): void;
  /** The best run that ends with a complete rep. */
  getLiveRun(): Run | undefined;
  /** The best run if the set ends now. It may end with a lift whose lowering merged with racking. */
  getFinalRun(): Run | undefined;
}

/** Enough for scoring, and to time three reps that are confirmed at once. It keeps memory constant. */
const RECENT_STROKE_COUNT = 6;
/** A run other than the best is dropped when this many candidates have followed its last stroke. */
const MAX_RUN_AGE = 3;
/** It is also dropped this long after its last stroke, so that occasional gestures never add up. */
const RUN_TIMEOUT_MS = 15_000;
/** A run this many points behind a fresh start, or another with the same last stroke, cannot catch up. */
const BEAM_WIDTH = 4;
/** Points for starting with the second half of a rep, as a dumbbell bench press does. */
const PARTIAL_FIRST_REP_COST = 1.1;
/** Points for ending with the first half of a rep. */
const PARTIAL_LAST_REP_COST = 1.4;
/** The same where that half may be the lifter standing up. */
const BENT_OVER_PARTIAL_LAST_REP_COST = 1.6;
/** After a slow stroke, drift removal overshoots by up to this fraction of its amplitude, in the other direction. */
const MAX_OVERSHOOT_FRACTION = 0.65;

/** Returns the run with the higher score, and `first` on a tie. */
export function selectBetterRun(first: Run | undefined, second: Run | undefined): Run | undefined {
  return !first || (second && second.score > first.score) ? second : first;
}

function endsWithOvershoot({ recentStrokes: [last, previous] }: Run): boolean {
  return previous !== undefined && last.amplitude < previous.amplitude * MAX_OVERSHOOT_FRACTION;
}

/** Finds the highest-scoring run with a beam search. Set-up and racking lower a score, so it leaves them out. */
export function createRunTracker(profile: MotionProfile): RunTracker {
  const partialLastRepCost = profile.endsBentOver ? BENT_OVER_PARTIAL_LAST_REP_COST : PARTIAL_LAST_REP_COST;
  /** The runs that end in each of the last MAX_RUN_AGE candidates. */
  let beam: Run[][] = [];
  const lastStrokes = new Map<Direction, Stroke>();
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

  function extendRun(run: Run, candidate: Candidate): Run {
    const { score, liftDirection, liftCount, recentStrokes } = run;
    const { stroke } = candidate;
    return {
      score: score + scoreNextStroke(candidate, run, profile),
      liftDirection,
      liftCount: stroke.direction === liftDirection ? liftCount + 1 : liftCount,
      recentStrokes: [stroke, ...recentStrokes.slice(0, RECENT_STROKE_COUNT - 1)],
    };
  }

  function updateBestRuns(run: Run): void {
    if (run.score <= 0) return;
    const endsWithLift = run.recentStrokes[0].direction === run.liftDirection;
    if (endsWithLift !== profile.startsWithLift) liveRun = selectBetterRun(liveRun, run);
    else if (!endsWithOvershoot(run)) partialRun = selectBetterRun(partialRun, run);
  }

  /** The live run stays extensible at any age, so that a set can continue after a break. */
  function getExtensibleGroups(): Run[][] {
    const run = liveRun;
    return !run || beam.some((group) => group.includes(run)) ? beam : [[run], ...beam];
  }

  function findBestExtension(runs: Run[], candidate: Candidate): Run | undefined {
    return runs.reduce<Run | undefined>(
      (best, run) =>
        canExtendRun(run, candidate.stroke) ? selectBetterRun(best, extendRun(run, candidate)) : best,
      undefined,
    );
  }

  function addCandidate(candidate: Candidate): void {
    const minEndMs = candidate.stroke.startMs - RUN_TIMEOUT_MS;
    beam = beam.filter((group) => group.some((run) => run.recentStrokes[0].endMs > minEndMs));
    const extendedRuns = getExtensibleGroups().map((group) => findBestExtension(group, candidate));
    const runs = [startRun(candidate), ...extendedRuns].filter((run) => run !== undefined);
    const minScore = runs.reduce((maxScore, { score }) => Math.max(maxScore, score), 0) - BEAM_WIDTH;
    const newRuns = runs.filter(({ score }) => score > minScore);
    newRuns.forEach(updateBestRuns);
    beam.push(newRuns);
    if (beam.length > MAX_RUN_AGE) beam.shift();
  }

  return {
    addStroke(stroke) {
      const candidate = createCandidate(stroke, profile);
      if (!candidate) return;
      const repeated = lastStrokes.get(stroke.direction);
      lastStrokes.set(stroke.direction, stroke);
      if (!repeated || !isWalkingStep(stroke, repeated)) addCandidate(candidate);
    },
    getLiveRun: () => liveRun,
    getFinalRun: () =>
      selectBetterRun(liveRun, partialRun && { ...partialRun, score: partialRun.score - partialLastRepCost }),
  };
}
