import { router } from 'expo-router';

import type { SystemNavigation } from '../../src/services/services';

interface SimulatedNavigation extends SystemNavigation {
  /** Like Android's Back: goes to the newest handler, else to the router, else closes the app. */
  pressBack(): void;
}

export function createSimulatedNavigation(exitApp: () => void): SimulatedNavigation {
  const backHandlers = new Set<() => void>();
  return {
    exitApp,
    interceptBack(handler) {
      backHandlers.add(handler);
      return () => backHandlers.delete(handler);
    },
    pressBack() {
      const handler = [...backHandlers].at(-1);
      if (handler) handler();
      else if (router.canGoBack()) router.back();
      else exitApp();
    },
  };
}
