import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export interface ScrollState {
  offset: SharedValue<number>;
  contentHeight: number;
}

/** Provided by `WatchScrollView`. */
export const ScrollContext = createContext<ScrollState | null>(null);
