import * as fc from 'fast-check';
import * as v from 'valibot';

import { WorkoutSetSchema } from '../../src/domain/schemas';
import { convertWeight, getDisplayWeight, parseWeight, stepWeight } from '../../src/domain/weights';
import { PROPERTY_OPTIONS, weightArbitrary } from './arbitraries';

describe('getDisplayWeight', () => {
  it.each([
    { weight: 100, unit: 'kg', displayUnit: 'lb', expected: 220.5 },
    { weight: 135, unit: 'lb', displayUnit: 'kg', expected: 61 },
    { weight: 135, unit: 'lb', displayUnit: 'lb', expected: 135 },
    { weight: null, unit: 'kg', displayUnit: 'lb', expected: null },
  ])('shows $weight $unit as $expected $displayUnit', ({ weight, unit, displayUnit, expected }) => {
    expect(getDisplayWeight({ weight, unit }, displayUnit)).toBe(expected);
  });

  it('rounds every conversion to the nearest 0.5', () => {
    const property = fc.property(weightArbitrary, (weight) => {
      const displayWeight = getDisplayWeight({ weight, unit: 'kg' }, 'lb')!;

      expect(displayWeight % 0.5).toBe(0);
      expect(Math.abs(displayWeight - convertWeight(weight, 'kg', 'lb'))).toBeLessThanOrEqual(0.25);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('stepWeight', () => {
  it.each([
    { weight: null, delta: 2.5, expected: 2.5 },
    { weight: 60, delta: -0.5, expected: 59.5 },
    { weight: 1, delta: -2.5, expected: null },
    { weight: 2.5, delta: -2.5, expected: null },
    { weight: 998, delta: 5, expected: 999.5 },
  ])('steps $weight by $delta to $expected', ({ weight, delta, expected }) => {
    expect(stepWeight(weight, delta)).toBe(expected);
  });

  it('gives a valid weight from any displayed weight', () => {
    const property = fc.property(weightArbitrary, fc.constantFrom(-5, -0.5, 0.5, 5), (weight, delta) => {
      const displayWeight = getDisplayWeight({ weight, unit: 'kg' }, 'lb');

      expect(v.is(WorkoutSetSchema.entries.weight, stepWeight(displayWeight, delta))).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseWeight', () => {
  it.each([
    ['65,5', 65.5],
    [' 65.5 ', 65.5],
    ['65.', 65],
    [',5', 0.5],
    ['', null],
  ])('reads %j as %s', (text, weight) => {
    expect(parseWeight(text)).toEqual({ isValid: true, weight });
  });

  it.each([
    ['abc', 'not-a-number'],
    ['-5', 'not-a-number'],
    ['1e2', 'not-a-number'],
    ['1,2,5', 'not-a-number'],
    ['1,000', 'not-a-number'],
    ['1000', 'too-heavy'],
    ['61.25', 'between-steps'],
  ])('rejects %j as %s', (text, reason) => {
    expect(parseWeight(text)).toEqual({ isValid: false, reason });
  });

  it('reads every valid weight with either decimal separator', () => {
    const property = fc.property(weightArbitrary, fc.constantFrom('.', ','), (weight, separator) => {
      expect(parseWeight(String(weight).replace('.', separator))).toEqual({ isValid: true, weight });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
