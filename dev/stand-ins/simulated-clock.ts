import { systemClock } from '../../src/platform/clock';
import type { Clock } from '../../src/services/clock';
import { usePreviewSettings } from '../preview/preview-settings';

interface PendingTimeout {
  dueAtMs: number;
  callback(): void;
  timeoutId?: ReturnType<typeof setTimeout>;
}

const pendingTimeouts = new Set<PendingTimeout>();

function getNowMs(): number {
  return systemClock.getNowMs() + usePreviewSettings.getState().clockOffsetMs;
}

function cancelTimeout(timeout: PendingTimeout): void {
  clearTimeout(timeout.timeoutId);
  pendingTimeouts.delete(timeout);
}

function scheduleTimeout(timeout: PendingTimeout): void {
  clearTimeout(timeout.timeoutId);
  pendingTimeouts.add(timeout);
  timeout.timeoutId = setTimeout(() => {
    pendingTimeouts.delete(timeout);
    timeout.callback();
  }, timeout.dueAtMs - getNowMs());
}

/** Real time plus all the time that `advanceClock` has skipped. */
export const simulatedClock: Clock = {
  getNowMs,
  getUtcOffsetMinutes: systemClock.getUtcOffsetMinutes,
  setTimeout(callback, delayMs) {
    const timeout = { callback, dueAtMs: getNowMs() + delayMs };
    scheduleTimeout(timeout);
    return () => cancelTimeout(timeout);
  },
};

/** Timeouts that become due fire late, in the order of their due times. */
export function advanceClock(durationMs: number): void {
  usePreviewSettings.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
  [...pendingTimeouts].sort((first, second) => first.dueAtMs - second.dueAtMs).forEach(scheduleTimeout);
}
