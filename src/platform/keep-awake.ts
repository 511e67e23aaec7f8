import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../services/services';

let nextLockId = 0;

export const deviceKeepAwake: KeepAwake = {
  acquire() {
    // Each lock has its own tag, so that a late release cannot deactivate a newer lock.
    const tag = `keep-awake-${nextLockId++}`;
    const activation = activateKeepAwakeAsync(tag).catch(console.warn);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
    };
  },
};
