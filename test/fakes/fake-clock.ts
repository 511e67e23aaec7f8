import type { Clock } from '../../src/services/clock';

/** A Friday. */
const DEFAULT_START_MS = Date.parse('2027-01-08T17:00:00.000Z');

interface Timeout {
  dueElapsedMs: number;
  owner: 'app' | 'system';
  callback(): void;
}

export interface FakeClock extends Clock {
  /** Lets time pass, firing each timeout at its due time. */
  advance(durationMs: number): void;
  /** Lets time pass with JavaScript paused: the app's timeouts fire late, at the end. */
  suspend(durationMs: number): void;
  /** Changes the wall clock. No time passes, so timeouts keep their remaining delay. */
  setNowMs(nowMs: number): void;
  setUtcOffsetMinutes(utcOffsetMinutes: number): void;
  /** A timeout of the operating system, which also fires on time during `suspend`. */
  setSystemTimeout: Clock['setTimeout'];
  /** Monotonic time since the clock was created. */
  getElapsedMs(): number;
  getAppTimeoutCount(): number;
}

export function createFakeClock(startMs = DEFAULT_START_MS): FakeClock {
  const timeouts = new Set<Timeout>();
  let elapsedMs = 0;
  let originMs = startMs;
  let utcOffsetMinutes = 0;

  function addTimeout(owner: Timeout['owner'], callback: () => void, delayMs: number) {
    const timeout = { dueElapsedMs: elapsedMs + Math.max(0, delayMs), owner, callback };
    timeouts.add(timeout);
    return () => void timeouts.delete(timeout);
  }

  function runTimeouts(durationMs: number, owners: Timeout['owner'][]) {
    const endElapsedMs = elapsedMs + durationMs;
    const findNextTimeout = () =>
      [...timeouts]
        .filter(({ owner, dueElapsedMs }) => owners.includes(owner) && dueElapsedMs <= endElapsedMs)
        .sort((first, second) => first.dueElapsedMs - second.dueElapsedMs)[0];

    for (let timeout = findNextTimeout(); timeout; timeout = findNextTimeout()) {
      timeouts.delete(timeout);
      elapsedMs = Math.max(elapsedMs, timeout.dueElapsedMs);
      timeout.callback();
    }
    elapsedMs = endElapsedMs;
  }

  return {
    getNowMs: () => Math.round(originMs + elapsedMs),
    getElapsedMs: () => elapsedMs,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    setTimeout: (callback, delayMs) => addTimeout('app', callback, delayMs),
    setSystemTimeout: (callback, delayMs) => addTimeout('system', callback, delayMs),
    advance: (durationMs) => runTimeouts(durationMs, ['app', 'system']),
    suspend(durationMs) {
      runTimeouts(durationMs, ['system']);
      runTimeouts(0, ['app']);
    },
    setNowMs(nowMs) {
      originMs = nowMs - elapsedMs;
    },
    setUtcOffsetMinutes(offsetMinutes) {
      utcOffsetMinutes = offsetMinutes;
    },
    getAppTimeoutCount: () => [...timeouts].filter(({ owner }) => owner === 'app').length,
  };
}
