import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/**
 * Returns `value`, or its last present value once it is gone, until the screen is next focused. A screen
 * whose subject has just been saved or deleted then keeps its content during its exit transition.
 */
export function useRetainedValue<Value>(value: Value | null | undefined): Value | undefined {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  const [retainedValue, setRetainedValue] = useState(value);

  if (isFocused !== wasFocused) setWasFocused(isFocused);
  const hasRegainedFocus = isFocused && !wasFocused;
  if (value !== retainedValue && (value || hasRegainedFocus)) setRetainedValue(value);

  return value ?? retainedValue ?? undefined;
}
