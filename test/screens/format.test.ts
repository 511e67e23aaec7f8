import dayjs from 'dayjs';
import * as fc from 'fast-check';

import {
  formatCompactNumber,
  formatCount,
  formatDate,
  formatDuration,
  formatSet,
  formatSets,
  formatTimer,
  formatTopSet,
  getWorkTotal,
  joinDetails,
  NO_BREAK_SPACE,
} from '../../src/screens/common/format';
import { createSet } from '../builders';

it('joinDetails leaves out absent details', () => {
  expect(joinDetails('Set 1', false, undefined, '60 kg')).toBe('Set 1 · 60 kg');
});

it.each([
  [0, '0 sets'],
  [1, '1 set'],
  [1200, '1,200 sets'],
])('formatCount formats %d as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'set')).toBe(expectedText);
});

describe('formatCompactNumber', () => {
  it.each([
    [999, '999'],
    [1000, '1k'],
    [5240, '5.2k'],
    [9960, '10k'],
    [999_499, '999k'],
    [999_500, '1M'],
  ])('formats %d as "%s"', (value, expectedText) => {
    expect(formatCompactNumber(value)).toBe(expectedText);
  });

  it('needs at most four characters', () => {
    fc.assert(
      fc.property(fc.nat(2_000_000), (value) => {
        expect(formatCompactNumber(value).length).toBeLessThanOrEqual(4);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  [-5, '0:00'],
  [59.9, '0:59'],
  [90, '1:30'],
  [3600, '1:00:00'],
  [90_125, '25:02:05'],
])('formatTimer formats %d s as "%s"', (totalSeconds, expectedText) => {
  expect(formatTimer(totalSeconds)).toBe(expectedText);
});

it.each([
  [0, '0 min'],
  [10, '1 min'],
  [3569, '59 min'],
  [3570, '1 h 0 min'],
  [90_060, '25 h 1 min'],
])('formatDuration formats %d s as "%s"', (durationSeconds, expectedText) => {
  expect(formatDuration(durationSeconds * 1000)).toBe(expectedText);
});

it.each([
  ['2027-01-01', 'Fri 1 Jan'],
  ['2026-12-31', 'Thu 31 Dec 2026'],
])('formatDate formats %s as "%s" in 2027', (date, expectedText) => {
  expect(formatDate(dayjs(date), dayjs('2027-01-08'))).toBe(expectedText);
});

it.each([
  { weight: 62.5, unit: 'kg', expectedText: '62.5 kg × 8' },
  { weight: 135, unit: 'lb', expectedText: '61 kg × 8' },
  { weight: 0, unit: 'kg', expectedText: '0 kg × 8' },
  { weight: null, unit: 'kg', expectedText: '8 reps' },
])('formatSet formats $weight $unit as "$expectedText"', ({ weight, unit, expectedText }) => {
  expect(formatSet(createSet({ weight, unit }), 'kg')).toBe(expectedText);
});

describe('formatTopSet', () => {
  it('compares weights across units', () => {
    const sets = [createSet({ weight: 100, unit: 'lb' }), createSet({ weight: 50, unit: 'kg' })];

    expect(formatTopSet(sets, 'kg')).toBe('50 kg × 8');
  });

  it('breaks a tie by reps', () => {
    const sets = [8, 10, 9].map((reps) => createSet({ reps }));

    expect(formatTopSet(sets, 'kg')).toBe('60 kg × 10');
  });
});

describe('formatSets', () => {
  it('groups only consecutive sets of one weight', () => {
    const sets = [60, 62.5, 62.5, 60].map((weight) => createSet({ weight }));

    expect(formatSets(sets, 'kg').replaceAll(NO_BREAK_SPACE, ' ')).toBe(
      '60 kg × 8 · 62.5 kg × 8, 8 · 60 kg × 8',
    );
  });

  it('allows no line break between a weight and its first set', () => {
    expect(formatSets([createSet()], 'kg')).toBe(['60', 'kg', '×', '8'].join(NO_BREAK_SPACE));
  });

  it.each([
    [[12, 1], '12, 1 reps'],
    [[1], '1 rep'],
  ])('formats %j reps without a weight as "%s"', (repCounts, expectedText) => {
    const sets = repCounts.map((reps) => createSet({ weight: null, reps }));

    expect(formatSets(sets, 'kg')).toBe(expectedText);
  });
});

describe('getWorkTotal', () => {
  it('gives the volume in the display unit', () => {
    expect(getWorkTotal([createSet({ weight: 100, reps: 10 })], 'lb')).toMatchObject({
      value: 2205,
      shortLabel: 'lb',
    });
  });

  it('gives the total reps when no set has a weight', () => {
    const set = createSet({ weight: null });

    expect(getWorkTotal([set, set], 'kg')).toMatchObject({ value: 16, shortLabel: 'reps' });
  });
});
