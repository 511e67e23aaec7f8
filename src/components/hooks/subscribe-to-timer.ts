import type { Clock } from '../../services/clock';
import type { Subscribable, Unsubscribe } from '../../services/subscription';

interface TimerOptions {
  clock: Clock;
  /** The time until the next notification. A delay that is infinite or not positive sets no timeout. */
  getDelayMs: () => number;
  /** Each event of these sources notifies at once and computes the delay again. */
  sources: Subscribable<unknown>[];
}

export function subscribeToTimer(
  { clock, getDelayMs, sources }: TimerOptions,
  listener: () => void,
): Unsubscribe {
  let cancelTimeout: (() => void) | undefined;

  function scheduleTimeout() {
    cancelTimeout?.();
    const delayMs = getDelayMs();
    if (delayMs > 0 && delayMs < Infinity) cancelTimeout = clock.setTimeout(notifyListener, delayMs);
  }

  function notifyListener() {
    scheduleTimeout();
    listener();
  }

  scheduleTimeout();
  const subscriptions = sources.map((source) => source.subscribe(notifyListener));
  return () => {
    cancelTimeout?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
