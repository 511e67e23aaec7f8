import { DAY_MS } from '../../domain/durations';
import { getLocalTime } from '../../domain/local-time';

const ROUND_STEP_MULTIPLES = [1, 2, 5];

/** Returns at least two evenly spaced whole, round values that enclose `minimum` to `maximum`. */
export function getValueTicks(minimum: number, maximum: number, targetIntervalCount: number): number[] {
  const span = maximum - minimum || maximum / 5;
  const exactStep = Math.max(1, span / targetIntervalCount);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * (ROUND_STEP_MULTIPLES.find((multiple) => multiple * magnitude >= exactStep) ?? 10);

  // A constant series is drawn between two ticks, not along the chart's edge.
  const margin = minimum === maximum ? step / 2 : 0;
  const firstIndex = Math.max(0, Math.floor((minimum - margin) / step));
  const lastIndex = Math.max(firstIndex + 1, Math.ceil((maximum + margin) / step));
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => (firstIndex + index) * step);
}

export interface TimeTick {
  timeMs: number;
  label: string;
}

function getCalendarUnit(spanMs: number) {
  if (spanMs > 730 * DAY_MS) return { unit: 'year', format: 'YYYY' } as const;
  if (spanMs > 62 * DAY_MS)
    return { unit: 'month', format: spanMs > 300 * DAY_MS ? 'MMM ’YY' : 'MMM' } as const;
  return { unit: 'day', format: 'D MMM' } as const;
}

/** Returns up to `maxTickCount` evenly spaced starts of days, months or years. Times are wall-clock times. */
export function getTimeTicks(firstMs: number, lastMs: number, maxTickCount: number): TimeTick[] {
  const { unit, format } = getCalendarUnit(lastMs - firstMs);
  const ticks: TimeTick[] = [];
  for (
    let time = getLocalTime(firstMs, 0).startOf(unit);
    time.valueOf() <= lastMs;
    time = time.add(1, unit)
  ) {
    if (unit === 'day' || time.valueOf() >= firstMs)
      ticks.push({ timeMs: time.valueOf(), label: time.format(format) });
  }
  const stride = Math.ceil(ticks.length / maxTickCount);
  return ticks.filter((_, index) => index % stride === 0);
}
