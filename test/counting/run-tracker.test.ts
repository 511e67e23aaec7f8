import { createSyntheticSet } from '../../dev/synthetic-motion/synthetic-set';
import { getMotionProfiles } from '../../src/counting/motion-profiles';
import { createRunTracker } from '../../src/counting/run-tracker';
import { createStrokePipeline } from '../../src/counting/stroke-pipeline';

/** Counts six curls of 2 s each. */
function countCurls(minRepMs) {
  const profile = { ...getMotionProfiles('bicep-curl', 'normal')[0], minRepMs };
  const tracker = createRunTracker(profile);
  const pipeline = createStrokePipeline([{ signal: profile, onStroke: tracker.addStroke }]);
  createSyntheticSet({ exerciseId: 'bicep-curl', repCount: 6, repDurationMs: 2000 }).forEach(
    pipeline.addSample,
  );
  return tracker.getFinalRun()?.liftCount;
}

it('counts every rep that is more than minRepMs after the previous one', () => {
  expect(countCurls(1000)).toBe(6);
});

it('counts at most every second rep when minRepMs is longer than a rep', () => {
  expect(countCurls(3000)).toBeLessThanOrEqual(3);
});
