import { type PropsWithChildren, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { WatchHardwareModule } from '../../modules/watch-hardware';
import { type Display, DisplayContext } from '../services/display';
import { isWatch } from './form-factor';

function getShape(watchHardware: WatchHardwareModule | null): Display['shape'] {
  if (!isWatch()) return 'phone';
  return watchHardware?.isScreenRound ? 'round-watch' : 'rectangular-watch';
}

export function createDisplayProvider(watchHardware: WatchHardwareModule | null) {
  const shape = getShape(watchHardware);

  return function DeviceDisplayProvider({ children }: PropsWithChildren) {
    const { width, height, fontScale } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    const display = useMemo(
      () => ({ shape, width, height, fontScale, insets: { top, bottom } }),
      [width, height, fontScale, top, bottom],
    );
    return <DisplayContext value={display}>{children}</DisplayContext>;
  };
}
