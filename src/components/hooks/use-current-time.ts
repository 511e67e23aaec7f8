import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../services/services-context';
import { subscribeToTimer } from './subscribe-to-timer';

/** Returns the current time in ms, rounded down to a whole number of `intervalMs` from `originMs`. */
export function useCurrentTime(originMs: number, intervalMs: number): number {
  const { clock, appState } = useServices();

  const getTickMs = useCallback(
    () => originMs + Math.floor((clock.getNowMs() - originMs) / intervalMs) * intervalMs,
    [clock, originMs, intervalMs],
  );
  const subscribe = useCallback(
    (listener: () => void) => {
      const getDelayMs = () => Math.max(1, getTickMs() + intervalMs - clock.getNowMs());
      return subscribeToTimer({ clock, getDelayMs, sources: [appState] }, listener);
    },
    [clock, appState, getTickMs, intervalMs],
  );

  return useSyncExternalStore(subscribe, getTickMs);
}
