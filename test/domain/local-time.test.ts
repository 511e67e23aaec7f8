import * as fc from 'fast-check';

import { getLocalStartTime, getLocalTime, getWeekStart } from '../../src/domain/local-time';
import { PROPERTY_OPTIONS } from './arbitraries';

it.each([
  { startedAt: '2027-01-08T23:55:00.000Z', utcOffsetMinutes: 60, expected: '2027-01-09 00:55' },
  { startedAt: '2027-01-01T02:00:00.000Z', utcOffsetMinutes: -480, expected: '2026-12-31 18:00' },
  { startedAt: '2027-01-08T12:00:00.000Z', utcOffsetMinutes: 345, expected: '2027-01-08 17:45' },
  { startedAt: '2027-03-28T01:30:00.000Z', utcOffsetMinutes: 60, expected: '2027-03-28 02:30' },
])('shows $startedAt at offset $utcOffsetMinutes as $expected', ({ expected, ...start }) => {
  expect(getLocalStartTime(start).format('YYYY-MM-DD HH:mm')).toBe(expected);
});

it('starts every week at midnight on its Monday', () => {
  const timeArbitrary = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2040-01-01') });
  const property = fc.property(
    timeArbitrary,
    fc.integer({ min: -720, max: 840 }),
    (timeMs, offsetMinutes) => {
      const localTime = getLocalTime(timeMs, offsetMinutes);

      const weekStart = getWeekStart(localTime);

      expect(weekStart.format('dddd HH:mm:ss')).toBe('Monday 00:00:00');
      expect(Math.floor(localTime.diff(weekStart, 'week', true))).toBe(0);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
