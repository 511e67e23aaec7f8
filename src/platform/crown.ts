import { PixelRatio } from 'react-native';

import type { WatchHardwareModule } from '../../modules/watch-hardware';
import type { CrownEvent } from '../services/services';
import type { Subscribable } from '../services/subscription';

export function createCrown(watchHardware: WatchHardwareModule | null): Subscribable<CrownEvent> {
  return {
    subscribe(listener) {
      const subscription = watchHardware?.addListener('rotaryScroll', ({ scrollPx }) =>
        listener({ deltaDp: -scrollPx / PixelRatio.get() }),
      );
      return () => subscription?.remove();
    },
  };
}
