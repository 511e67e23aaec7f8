import { randomUUID } from 'expo-crypto';
import { impactAsync } from 'expo-haptics';
import { AppState, BackHandler, DeviceEventEmitter } from 'react-native';

import { deviceAppState } from '../../src/platform/app-state';
import { systemClock } from '../../src/platform/clock';
import { deviceHaptics } from '../../src/platform/haptics';
import { uuidGenerator } from '../../src/platform/ids';
import { deviceSystemNavigation } from '../../src/platform/system-navigation';

jest.mock('expo-crypto');
jest.mock('expo-haptics');
jest.useFakeTimers();

describe('app state', () => {
  it.each([
    ['active', ['foreground']],
    ['background', ['background']],
    ['inactive', []],
  ])('maps "%s" to %j', (state, expectedStatuses) => {
    const statuses = [];
    deviceAppState.subscribe((status) => statuses.push(status));

    jest.mocked(AppState.addEventListener).mock.lastCall![1](state);

    expect(statuses).toEqual(expectedStatuses);
  });
});

describe('clock', () => {
  it.each([
    [-60, 60],
    [0, 0],
    [210, -210],
  ])('converts a time-zone offset of %i to a UTC offset of %i', (timezoneOffset, expectedOffset) => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(timezoneOffset);

    expect(systemClock.getUtcOffsetMinutes()).toBe(expectedOffset);
  });

  it('fires only the timeouts that were not cancelled', () => {
    const firedNames = [];
    const cancelFirst = systemClock.setTimeout(() => firedNames.push('first'), 100);
    systemClock.setTimeout(() => firedNames.push('second'), 100);

    cancelFirst();
    jest.advanceTimersByTime(100);

    expect(firedNames).toEqual(['second']);
  });
});

describe('system Back', () => {
  function createFixture() {
    const routerHandler = jest.fn(() => true);
    const handler = jest.fn();
    BackHandler.addEventListener('hardwareBackPress', routerHandler);
    return { routerHandler, handler, unsubscribe: deviceSystemNavigation.interceptBack(handler) };
  }

  it('reaches the handler instead of the router', () => {
    const { routerHandler, handler } = createFixture();

    DeviceEventEmitter.emit('hardwareBackPress');

    expect(handler).toHaveBeenCalledTimes(1);
    expect(routerHandler).not.toHaveBeenCalled();
  });

  it('reaches the router after unsubscribe', () => {
    const { routerHandler, unsubscribe } = createFixture();
    unsubscribe();

    DeviceEventEmitter.emit('hardwareBackPress');

    expect(routerHandler).toHaveBeenCalledTimes(1);
  });
});

it('plays a tick as a light impact', () => {
  jest.mocked(impactAsync).mockResolvedValue();

  deviceHaptics.playTick();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

it("creates ids with the system's UUID generator", () => {
  jest.mocked(randomUUID).mockReturnValue('3b241101-e2bb-4255-8caf-4136c566a962');

  expect(uuidGenerator.createId()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});
