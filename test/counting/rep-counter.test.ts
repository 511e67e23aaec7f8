import { createSyntheticArmSwing, createSyntheticWalk } from '../../dev/synthetic-motion/synthetic-idle';
import { createSyntheticSet, getSyntheticRepEndTimesMs } from '../../dev/synthetic-motion/synthetic-set';
import { AUTO_EXERCISE_IDS, countSyntheticSet, delaySamples, replaySamples } from './counting-fixture';

const MAX_TICK_DELAY_MS = 700;

/** Returns the live count MAX_TICK_DELAY_MS after the end of each rep. */
function getLiveCounts(options) {
  const samples = createSyntheticSet(options);
  return getSyntheticRepEndTimesMs(options).map((endMs) => {
    const samplesSoFar = samples.filter(({ t }) => t <= endMs + MAX_TICK_DELAY_MS);
    return replaySamples(options.exerciseId, samplesSoFar).getRepCount();
  });
}

describe.each(AUTO_EXERCISE_IDS)('counting %s', (exerciseId) => {
  it.each([1, 2, 5, 12])('counts %i reps between set-up and racking', (repCount) => {
    expect(countSyntheticSet({ exerciseId, repCount })).toBe(repCount);
  });

  it('counts 0 for set-up and racking alone', () => {
    expect(countSyntheticSet({ exerciseId, repCount: 0 })).toBe(0);
  });

  it.each([1000, 6000])('counts reps that take %i ms', (repDurationMs) => {
    expect(countSyntheticSet({ exerciseId, repCount: 6, repDurationMs })).toBe(6);
  });

  it('continues after a 20 s pause', () => {
    expect(countSyntheticSet({ exerciseId, repCount: 6, pause: { afterRep: 4, durationMs: 20_000 } })).toBe(
      6,
    );
  });

  it('counts a lone last rep after a pause', () => {
    expect(countSyntheticSet({ exerciseId, repCount: 5, pause: { afterRep: 4, durationMs: 8000 } })).toBe(5);
  });

  it('counts reps with a hold at both ends', () => {
    expect(countSyntheticSet({ exerciseId, repCount: 4, holdMs: 2500 })).toBe(4);
  });

  it('counts a grinding last rep', () => {
    expect(countSyntheticSet({ exerciseId, repCount: 5, lastLiftSlowdown: 2.5 })).toBe(5);
  });

  it('counts 0 for walking', () => {
    expect(replaySamples(exerciseId, createSyntheticWalk({ durationMs: 30_000 })).finishSet()).toBe(0);
  });

  it('counts 0 for vigorous arm swinging', () => {
    expect(replaySamples(exerciseId, createSyntheticArmSwing({ durationMs: 10_000 })).finishSet()).toBe(0);
  });

  it('ticks with each rep from the second', () => {
    expect(getLiveCounts({ exerciseId, repCount: 4 }).slice(1)).toEqual([2, 3, 4]);
  });

  it('does not tick for racking', () => {
    expect(replaySamples(exerciseId, createSyntheticSet({ exerciseId, repCount: 5 })).getRepCount()).toBe(5);
  });
});

describe('the live count', () => {
  it.each(['bench-press', 'squat', 'deadlift', 'overhead-press', 'bicep-curl'])(
    'ticks with the first clean rep of %s',
    (exerciseId) => {
      expect(getLiveCounts({ exerciseId, repCount: 3 })[0]).toBe(1);
    },
  );

  it('times each rep at the end of its lift, before the tick', () => {
    const options = { exerciseId: 'squat', repCount: 8 };
    const expectedTimesMs = getSyntheticRepEndTimesMs(options);

    const repTimesMs = replaySamples('squat', createSyntheticSet(options)).getRepTimesMs();

    // A precision of -3 is a tolerance of 500 ms.
    expect(repTimesMs).toEqual(expectedTimesMs.map((timeMs) => expect.closeTo(timeMs, -3)));
  });

  it('gives a rep that is confirmed by the next one its own time', () => {
    const options = { exerciseId: 'squat', repCount: 2, rangeOfMotion: 0.3 };
    const expectedTimesMs = getSyntheticRepEndTimesMs(options);

    const repTimesMs = replaySamples('squat', createSyntheticSet(options)).getRepTimesMs();

    expect(getLiveCounts(options)).toEqual([0, 2]);
    expect(repTimesMs[0]).toBeCloseTo(expectedTimesMs[0], -3);
  });
});

describe('the final count', () => {
  it('counts 200 reps', () => {
    expect(countSyntheticSet({ exerciseId: 'squat', repCount: 200, repDurationMs: 1600 })).toBe(200);
  });

  it('stops at 200', () => {
    expect(countSyntheticSet({ exerciseId: 'bicep-curl', repCount: 205, repDurationMs: 1200 })).toBe(200);
  });

  it('adds a last rep that was lifted but not lowered', () => {
    const options = { exerciseId: 'overhead-press', repCount: 5 };
    const lockoutMs = getSyntheticRepEndTimesMs(options)[4] - 1200;
    const counter = replaySamples(
      'overhead-press',
      createSyntheticSet(options).filter(({ t }) => t < lockoutMs),
    );

    expect([counter.getRepCount(), counter.finishSet()]).toEqual([4, 5]);
  });

  it('ignores a walk to the bar', () => {
    const walk = createSyntheticWalk({ durationMs: 10_000 });
    const set = delaySamples(createSyntheticSet({ exerciseId: 'deadlift', repCount: 5 }), 10_000);

    expect(replaySamples('deadlift', [...walk, ...set]).finishSet()).toBe(5);
  });

  it('continues after the weight was racked and taken again', () => {
    const firstPart = createSyntheticSet({ exerciseId: 'bench-press', repCount: 5 });
    const secondPart = createSyntheticSet({ exerciseId: 'bench-press', repCount: 3, seed: 2 });
    const samples = [...firstPart, ...delaySamples(secondPart, firstPart.at(-1)!.t)];

    expect(replaySamples('bench-press', samples).finishSet()).toBe(8);
  });

  it('ignores a rep in the first second', () => {
    const options = { exerciseId: 'bicep-curl', repCount: 5, repDurationMs: 1000 };
    const [firstRepEndMs] = getSyntheticRepEndTimesMs(options);
    const lastFourReps = delaySamples(createSyntheticSet(options), -firstRepEndMs).filter(({ t }) => t >= 0);

    expect(replaySamples('bicep-curl', lastFourReps).finishSet()).toBe(3);
  });

  it('is the same when the set is finished twice', () => {
    const counter = replaySamples('squat', createSyntheticSet({ exerciseId: 'squat', repCount: 3 }));

    expect([counter.finishSet(), counter.finishSet()]).toEqual([3, 3]);
  });

  it('is 0 for a tap exercise, whatever the wrist does', () => {
    expect(
      replaySamples('leg-press', createSyntheticSet({ exerciseId: 'squat', repCount: 5 })).finishSet(),
    ).toBe(0);
  });
});

describe('other machines and grips', () => {
  const pecDeckSet = createSyntheticSet({ exerciseId: 'pec-deck-fly', repCount: 8 });

  it('counts a chest press that moves upwards', () => {
    const samples = createSyntheticSet({ exerciseId: 'overhead-press', repCount: 8 });

    expect(replaySamples('chest-press', samples).finishSet()).toBe(8);
  });

  it('counts a pec deck with the palms down', () => {
    const samples = pecDeckSet.map(({ t, ax, ay, az }) => ({ t, ax, ay: -az, az: ay }));

    expect(replaySamples('pec-deck-fly', samples).finishSet()).toBe(8);
  });

  it('counts a pec deck with the forearms upright', () => {
    const samples = pecDeckSet.map(({ t, ax, ay, az }) => ({ t, ax: ay, ay: -ax, az }));

    expect(replaySamples('pec-deck-fly', samples).finishSet()).toBe(8);
  });
});

describe('sensitivity', () => {
  it('finds short, slow reps at high that normal misses', () => {
    const options = { exerciseId: 'bench-press', repCount: 6, rangeOfMotion: 0.25, repDurationMs: 4000 };

    expect([countSyntheticSet(options, 'normal'), countSyntheticSet(options, 'high')]).toEqual([0, 6]);
  });

  it('rejects small repeated movements at low that normal counts', () => {
    const options = { exerciseId: 'bicep-curl', repCount: 4, rangeOfMotion: 0.3 };

    expect([countSyntheticSet(options, 'normal'), countSyntheticSet(options, 'low')]).toEqual([4, 0]);
  });
});
