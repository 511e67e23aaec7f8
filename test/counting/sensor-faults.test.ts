import { PERTURBATIONS } from '../../dev/synthetic-motion/perturbations';
import { createSyntheticSet, getSyntheticRepEndTimesMs } from '../../dev/synthetic-motion/synthetic-set';
import { countSyntheticSet, replaySamples } from './counting-fixture';

// One exercise for each kind of velocity signal.
describe.each(['bench-press', 'bicep-curl', 'seated-row'])(
  'counting %s from an imperfect sensor',
  (exerciseId) => {
    const options = { exerciseId, repCount: 8 };
    const samples = createSyntheticSet(options);
    const countSamples = (changedSamples) => replaySamples(exerciseId, changedSamples).finishSet();

    it.each(Object.entries(PERTURBATIONS))('is unchanged with %s', (_name, perturbSamples) => {
      expect(countSamples(perturbSamples(samples))).toBe(8);
    });

    it.each([5, 12.5, 25, 200])('is unchanged at %d Hz', (sampleRateHz) => {
      expect(countSyntheticSet({ ...options, sampleRateHz })).toBe(8);
    });

    it.each([
      ['a NaN acceleration', { ay: NaN }],
      ['an infinite acceleration', { az: Infinity }],
      ['a 10 g spike', { ax: 10 }],
      ['an all-zero reading', { ax: 0, ay: 0, az: 0 }],
      ['a NaN timestamp', { t: NaN }],
      ['a timestamp in the past', { t: 0 }],
      ['a timestamp from another clock', { t: 1.8e12 }],
    ])('skips samples with %s', (_name, fault) => {
      expect(
        countSamples(samples.map((sample, index) => (index % 170 === 0 ? { ...sample, ...fault } : sample))),
      ).toBe(8);
    });

    it('skips repeated timestamps', () => {
      expect(countSamples(samples.flatMap((sample) => [sample, sample]))).toBe(8);
    });

    it('bridges a 300 ms gap', () => {
      expect(countSamples(samples.filter(({ t }) => t < 12_000 || t > 12_300))).toBe(8);
    });

    it('loses only the reps inside a long gap', () => {
      const repEndTimesMs = getSyntheticRepEndTimesMs(options);

      expect(countSamples(samples.filter(({ t }) => t < repEndTimesMs[2] || t > repEndTimesMs[4]))).toBe(6);
    });

    it('counts 0 without samples', () => {
      expect(countSamples([])).toBe(0);
    });
  },
);
