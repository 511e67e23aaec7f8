import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../services/services-context';

const FIRST_INTERVAL_MS = 260;
const MIN_INTERVAL_MS = 60;
const INTERVAL_DECAY = 0.85;

/** Returns press handlers that call `onRepeat` at a rising rate while a control is held. */
export function useHoldRepeat(onRepeat: () => void, isDisabled: boolean) {
  const { clock } = useServices();
  const [isHeld, setIsHeld] = useState(false);
  const emitRepeat = useEffectEvent(onRepeat);

  // A control that becomes disabled during a hold may never report the release.
  if (isHeld && isDisabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return undefined;
    let cancelTimeout: () => void;
    function runRepeat(intervalMs: number) {
      const nextIntervalMs = Math.max(MIN_INTERVAL_MS, intervalMs * INTERVAL_DECAY);
      cancelTimeout = clock.setTimeout(() => runRepeat(nextIntervalMs), intervalMs);
      emitRepeat();
    }
    runRepeat(FIRST_INTERVAL_MS);
    return () => cancelTimeout();
  }, [clock, isHeld]);

  return { onLongPress: () => setIsHeld(true), onPressOut: () => setIsHeld(false) };
}
