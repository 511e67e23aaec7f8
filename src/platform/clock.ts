import type { Clock } from '../services/clock';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  // getTimezoneOffset() is UTC minus local time. Subtracting from 0 avoids -0 in UTC.
  getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
  setTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
