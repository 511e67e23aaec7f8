import { createCorrectableCounter } from '../../src/workout/correctable-counter';

/** `repTimesBySampleTime` maps a sample time to the times of all counted reps after that sample. */
function createScriptedCounter(repTimesBySampleTime, finalRepCount = 0) {
  let repTimesMs = [];
  const counter = createCorrectableCounter({
    addSample: ({ t }) => (repTimesMs = repTimesBySampleTime[t] ?? repTimesMs),
    getRepCount: () => repTimesMs.length,
    getRepTimesMs: () => repTimesMs,
    finishSet: () => finalRepCount,
  });
  return { ...counter, addSampleAt: (t) => counter.addSample({ t, ax: 1, ay: 0, az: 0 }) };
}

it('returns no count for a sample that confirms no rep', () => {
  expect(createScriptedCounter({}).addSampleAt(1000)).toBeNull();
});

it('adds only the later of two reps that are confirmed together around a correction', () => {
  const counter = createScriptedCounter({ 6000: [3000, 5500] });
  counter.addSampleAt(4000);

  counter.correctCount(1);

  expect(counter.addSampleAt(6000)).toBe(2);
});

it('counts from the latest correction', () => {
  const counter = createScriptedCounter({ 3000: [3000], 6000: [3000, 6000] });
  counter.correctCount(4);
  counter.addSampleAt(3000);

  counter.correctCount(9);

  expect(counter.addSampleAt(6000)).toBe(10);
});

it('counts a rep that replaces stray motion, which a correction has already removed', () => {
  const counter = createScriptedCounter({ 2000: [2000], 6000: [5500] });
  counter.addSampleAt(2000);

  counter.correctCount(0);

  expect(counter.addSampleAt(6000)).toBe(1);
});

it('lets the final count drop racking from the live count', () => {
  const counter = createScriptedCounter({ 9000: [3000, 6000, 9000] }, 2);
  counter.addSampleAt(9000);

  expect(counter.finishSet()).toBe(2);
});

it('has no final count after a correction', () => {
  const counter = createScriptedCounter({}, 2);

  counter.correctCount(3);

  expect(counter.finishSet()).toBeNull();
});
