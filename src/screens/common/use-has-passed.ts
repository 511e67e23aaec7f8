import { useCallback, useSyncExternalStore } from 'react';

import { subscribeToTimer } from '../../components/hooks/subscribe-to-timer';
import type { Workout } from '../../domain/schemas';
import { useServices } from '../../services/services-context';
import { useController } from './runtime';

/** Whether a deadline of the active workout has passed. Re-renders only when that answer changes. */
export function useHasPassed(getDeadlineMs: (workout: Workout | null) => number): boolean {
  const { clock, appState } = useServices();
  const { store } = useController();

  const getDelayMs = useCallback(
    () => getDeadlineMs(store.getState().activeWorkout) - clock.getNowMs(),
    [clock, store, getDeadlineMs],
  );
  const subscribe = useCallback(
    (listener: () => void) => subscribeToTimer({ clock, getDelayMs, sources: [appState, store] }, listener),
    [clock, appState, store, getDelayMs],
  );

  return useSyncExternalStore(subscribe, () => getDelayMs() <= 0);
}
