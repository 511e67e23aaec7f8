import * as fc from 'fast-check';

import { getTimeTicks, getValueTicks } from '../../src/components/charts/axis';
import { DAY_MS } from '../../src/domain/durations';

const INTERVAL_COUNT = 4;

describe('getValueTicks', () => {
  /** From a weight of 0.5 to the volume of a long workout. */
  const valueArbitrary = fc
    .oneof(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 1, max: 200_000 }))
    .map((halves) => halves / 2);

  function assertForRanges(assertTicks: (ticks: number[], minimum: number, maximum: number) => void) {
    fc.assert(
      fc.property(fc.array(valueArbitrary, { minLength: 1, maxLength: 2 }), (values) => {
        const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
        assertTicks(getValueTicks(minimum, maximum, INTERVAL_COUNT), minimum, maximum);
      }),
      { seed: 1, numRuns: 300 },
    );
  }

  it.each([
    { minimum: 60, maximum: 82.5, expectedTicks: [60, 70, 80, 90] },
    { minimum: 60, maximum: 60.5, expectedTicks: [60, 61] },
    { minimum: 0, maximum: 0, expectedTicks: [0, 1] },
  ])('gives $expectedTicks for $minimum to $maximum', ({ minimum, maximum, expectedTicks }) => {
    expect(getValueTicks(minimum, maximum, INTERVAL_COUNT)).toEqual(expectedTicks);
  });

  it('encloses the range without a negative tick', () => {
    assertForRanges((ticks, minimum, maximum) => {
      expect(ticks[0]).toBeGreaterThanOrEqual(0);
      expect(ticks[0]).toBeLessThanOrEqual(minimum);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(maximum);
    });
  });

  it('gives at least one interval, and at most one more than targetIntervalCount', () => {
    assertForRanges((ticks) => {
      expect(ticks.length - 1).toBeGreaterThanOrEqual(1);
      expect(ticks.length - 1).toBeLessThanOrEqual(INTERVAL_COUNT + 1);
    });
  });

  it('gives consecutive multiples of 1, 2 or 5 times a power of ten', () => {
    assertForRanges((ticks) => {
      const step = ticks[1] - ticks[0];
      const firstMultiple = Math.round(ticks[0] / step);
      expect(String(step)).toMatch(/^[125]0*$/);
      expect(ticks).toEqual(ticks.map((_, index) => (firstMultiple + index) * step));
    });
  });

  it('keeps a constant series off the edges of the chart', () => {
    fc.assert(
      fc.property(valueArbitrary, (value) => {
        const ticks = getValueTicks(value, value, INTERVAL_COUNT);
        expect([ticks[0], ticks.at(-1)]).not.toContain(value);
      }),
      { seed: 1 },
    );
  });
});

describe('getTimeTicks', () => {
  const timeRangeArbitrary = fc.record({
    firstMs: fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2030, 0) }),
    spanMs: fc.oneof(fc.nat(3), fc.nat(100), fc.nat(800), fc.nat(4000)).map((dayCount) => dayCount * DAY_MS),
    maxTickCount: fc.integer({ min: 1, max: 6 }),
  });

  it.each([
    { first: '2027-01-06', last: '2027-01-06', expectedLabels: ['6 Jan'] },
    { first: '2027-01-01', last: '2027-01-12', expectedLabels: ['1 Jan', '4 Jan', '7 Jan', '10 Jan'] },
    { first: '2026-10-15', last: '2027-01-08', expectedLabels: ['Nov', 'Dec', 'Jan'] },
    { first: '2026-01-08', last: '2027-01-08', expectedLabels: ['Feb ’26', 'May ’26', 'Aug ’26', 'Nov ’26'] },
    { first: '2024-06-01', last: '2027-01-08', expectedLabels: ['2025', '2026', '2027'] },
  ])('labels $first to $last with $expectedLabels', ({ first, last, expectedLabels }) => {
    const ticks = getTimeTicks(Date.parse(`${first}T17:00Z`), Date.parse(`${last}T17:00Z`), 4);

    expect(ticks.map((tick) => tick.label)).toEqual(expectedLabels);
  });

  it('gives one to maxTickCount ticks, with distinct labels', () => {
    fc.assert(
      fc.property(timeRangeArbitrary, ({ firstMs, spanMs, maxTickCount }) => {
        const labels = getTimeTicks(firstMs, firstMs + spanMs, maxTickCount).map((tick) => tick.label);
        expect(labels.length).toBeGreaterThanOrEqual(1);
        expect(labels.length).toBeLessThanOrEqual(maxTickCount);
        expect(labels).toEqual([...new Set(labels)]);
      }),
      { seed: 1 },
    );
  });

  it('puts each tick at the start of a day of the range', () => {
    fc.assert(
      fc.property(timeRangeArbitrary, ({ firstMs, spanMs, maxTickCount }) => {
        for (const { timeMs } of getTimeTicks(firstMs, firstMs + spanMs, maxTickCount)) {
          expect(timeMs % DAY_MS).toBe(0);
          expect(timeMs).toBeGreaterThan(firstMs - DAY_MS);
          expect(timeMs).toBeLessThanOrEqual(firstMs + spanMs);
        }
      }),
      { seed: 1 },
    );
  });
});
