import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '../services/services';

export const deviceHaptics: Haptics = {
  playTick() {
    impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
  },
};
