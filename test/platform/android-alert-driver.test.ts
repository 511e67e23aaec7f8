import { requireNativeModule } from 'expo';
import { mock } from 'jest-mock-extended';

import type { RestTimerModule } from '../../modules/rest-timer';
import { createAlertDriver } from '../../src/platform/alert-driver.android';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeEmitter } from '../fakes/fake-emitter';
import { simulateDevice } from './simulate-device';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function createFixture() {
  const restTimer = mock<RestTimerModule>();
  jest.mocked(requireNativeModule).mockReturnValue(restTimer);
  const driver = createAlertDriver({ clock: createFakeClock(10_000), appState: createFakeEmitter() });
  return { restTimer, driver };
}

it.each([
  { haptics: true, sound: false },
  { haptics: false, sound: true },
])('starts the timer with the remaining time and the settings %j', async ({ haptics, sound }) => {
  const { restTimer, driver } = createFixture();

  await driver.startAlert({ endsAtMs: 100_000, haptics, sound });

  expect(restTimer.startTimer).toHaveBeenCalledWith(90_000, haptics, sound);
});

it('starts an overdue alert with no delay', async () => {
  const { restTimer, driver } = createFixture();

  await driver.startAlert({ endsAtMs: 5_000, haptics: true, sound: true });

  expect(restTimer.startTimer).toHaveBeenCalledWith(0, true, true);
});

it('stops the timer', async () => {
  const { restTimer, driver } = createFixture();

  await driver.stopAlert();

  expect(restTimer.stopTimer).toHaveBeenCalledTimes(1);
});

it.each([
  { apiLevel: 33, isEnabled: true, status: 'granted', expectedStatus: 'granted' },
  { apiLevel: 33, isEnabled: false, status: 'undetermined', expectedStatus: 'undetermined' },
  { apiLevel: 33, isEnabled: false, status: 'denied', expectedStatus: 'denied' },
  { apiLevel: 30, isEnabled: true, status: 'undetermined', expectedStatus: 'granted' },
  { apiLevel: 30, isEnabled: false, status: 'undetermined', expectedStatus: 'denied' },
])('derives the permission status from %j', async ({ apiLevel, isEnabled, status, expectedStatus }) => {
  simulateDevice('watch', apiLevel);
  const { restTimer, driver } = createFixture();
  restTimer.areNotificationsEnabled.mockResolvedValue(isEnabled);
  restTimer.getNotificationPermission.mockResolvedValue({ status });

  expect(await driver.getPermissionStatus()).toBe(expectedStatus);
});

it('prompts for the notification permission', async () => {
  const { restTimer, driver } = createFixture();

  await driver.showPermissionPrompt();

  expect(restTimer.requestNotificationPermission).toHaveBeenCalledTimes(1);
});
