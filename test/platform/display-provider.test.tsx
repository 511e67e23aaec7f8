import { act, renderHook } from '@testing-library/react-native';
import { mock } from 'jest-mock-extended';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { WatchHardwareModule } from '../../modules/watch-hardware';
import { createDisplayProvider } from '../../src/platform/display-provider';
import { useDisplay } from '../../src/services/display';
import { simulateDevice } from './simulate-device';

function renderDisplay(watchHardware) {
  const DisplayProvider = createDisplayProvider(watchHardware);
  return renderHook(useDisplay, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
        <DisplayProvider>{children}</DisplayProvider>
      </SafeAreaInsetsContext>
    ),
  }).result;
}

it.each([
  ['watch', true, 'round-watch'],
  ['watch', false, 'rectangular-watch'],
  ['android-phone', false, 'phone'],
])('reports a %s with isScreenRound=%s as "%s"', (deviceType, isScreenRound, expectedShape) => {
  simulateDevice(deviceType);

  expect(renderDisplay(mock<WatchHardwareModule>({ isScreenRound })).current.shape).toBe(expectedShape);
});

it('reports the safe area of an iPhone', () => {
  simulateDevice('iphone');

  expect(renderDisplay(null).current).toMatchObject({ shape: 'phone', insets: { top: 47, bottom: 34 } });
});

it('follows the window size and font scale', () => {
  const display = renderDisplay(null);

  act(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1.3 } }));

  expect(display.current).toMatchObject({ width: 320, height: 568, fontScale: 1.3 });
});
