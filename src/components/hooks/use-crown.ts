import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../../services/services-context';

const STEP_DISTANCE_DP = 20;

/** Calls `onTurn` for each crown event while the screen is focused. */
export function useCrown(onTurn: (deltaDp: number) => void): void {
  const { crown } = useServices();
  const isFocused = useIsFocused();
  const emitTurn = useEffectEvent(onTurn);
  useEffect(
    () => (isFocused ? crown.subscribe(({ deltaDp }) => emitTurn(deltaDp)) : undefined),
    [crown, isFocused],
  );
}

/** Sums a crown's many small events into steps. A rotating bezel's one large event is one step. */
export function useCrownSteps(onStep: (direction: 1 | -1) => void): void {
  const distanceDpRef = useRef(0);
  useCrown((deltaDp) => {
    distanceDpRef.current += deltaDp;
    if (Math.abs(distanceDpRef.current) < STEP_DISTANCE_DP) return;
    onStep(distanceDpRef.current > 0 ? 1 : -1);
    distanceDpRef.current = 0;
  });
}
