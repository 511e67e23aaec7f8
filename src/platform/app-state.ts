import { AppState } from 'react-native';

import type { AppStatus } from '../services/services';
import type { Subscribable } from '../services/subscription';

export const deviceAppState: Subscribable<AppStatus> = {
  subscribe(listener) {
    // iOS also reports "inactive", for example under a system prompt. The app keeps running then.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });
    return () => subscription.remove();
  },
};
