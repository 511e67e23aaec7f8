import { Platform } from 'react-native';

type DeviceType = 'android-phone' | 'iphone' | 'watch';

afterEach(() => jest.restoreAllMocks());

/** Changes what React Native's Platform reports, until the end of the test. */
export function simulateDevice(deviceType: DeviceType, apiLevel = 36): void {
  jest.replaceProperty(Platform, 'OS', deviceType === 'iphone' ? 'ios' : 'android');
  const constants = {
    ...Platform.constants,
    Version: apiLevel,
    uiMode: deviceType === 'watch' ? 'watch' : 'normal',
  };
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue(constants);
}
