import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/services-context';

/** Keeps the system Back action from the router while the screen is focused, and calls `onBack` instead. */
export function useBackInterception(onBack?: () => void): void {
  const { systemNavigation } = useServices();
  const isFocused = useIsFocused();
  const emitBack = useEffectEvent(() => onBack?.());
  useEffect(
    () => (isFocused ? systemNavigation.interceptBack(() => emitBack()) : undefined),
    [systemNavigation, isFocused],
  );
}
