import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../services/services-context';
import { subscribeToTimer } from './subscribe-to-timer';

/**
 * Returns the current time in ms, rounded down to a whole number of `intervalMs` from `originMs`.
 * A covered screen does not tick.
 */
export function useCurrentTime(originMs: number, intervalMs: number): number {
  const { clock, appState } = useServices();
  const isFocused = useIsFocused();

  const getTickMs = useCallback(
    () => originMs + Math.floor((clock.getNowMs() - originMs) / intervalMs) * intervalMs,
    [clock, originMs, intervalMs],
  );
  const subscribe = useCallback(
    (listener: () => void) => {
      const getDelayMs = () =>
        isFocused ? Math.max(1, getTickMs() + intervalMs - clock.getNowMs()) : Infinity;
      return subscribeToTimer({ clock, getDelayMs, sources: [appState] }, listener);
    },
    [clock, appState, getTickMs, intervalMs, isFocused],
  );

  return useSyncExternalStore(subscribe, getTickMs);
}
