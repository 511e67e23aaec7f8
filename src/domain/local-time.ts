import dayjs, { type Dayjs } from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';

import { MINUTE_MS } from './durations';

dayjs.extend(utcPlugin);

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** A moment, with the UTC offset that applied where it happened. */
export interface LocalStart {
  startedAt: string;
  utcOffsetMinutes: number;
}

/**
 * Returns a UTC-mode Dayjs whose fields read as the wall clock at `utcOffsetMinutes`. Dayjs's own
 * `utcOffset()` goes through the device's time zone and is an hour off around its daylight-saving changes.
 */
export function getLocalTime(timeMs: number, utcOffsetMinutes: number): Dayjs {
  return dayjs.utc(timeMs + utcOffsetMinutes * MINUTE_MS);
}

export function getLocalStartTime({ startedAt, utcOffsetMinutes }: LocalStart): Dayjs {
  return getLocalTime(Date.parse(startedAt), utcOffsetMinutes);
}

/** Weeks start on Monday. */
export function getWeekStart(localTime: Dayjs): Dayjs {
  const daysSinceMonday = (localTime.day() + 6) % 7;
  return localTime.startOf('day').subtract(daysSinceMonday, 'day');
}
