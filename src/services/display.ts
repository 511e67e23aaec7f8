import { createContext, use } from 'react';

export interface Display {
  shape: 'phone' | 'round-watch' | 'rectangular-watch';
  /** In dp, as are `height` and `insets`. */
  width: number;
  height: number;
  insets: { top: number; bottom: number };
  fontScale: number;
}

export const DisplayContext = createContext<Display | null>(null);

export function useDisplay(): Display {
  const display = use(DisplayContext);
  if (!display) throw new Error('useDisplay() was called outside services.DisplayProvider.');
  return display;
}
