import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { mock } from 'jest-mock-extended';
import { Linking, Vibration } from 'react-native';

import { createAlertDriver } from '../../src/platform/alert-driver.ios';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeEmitter } from '../fakes/fake-emitter';
import { flushPromises } from '../flush-promises';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-notifications', () =>
  jest.requireActual('jest-mock-extended').mock({
    __esModule: true,
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  }),
);

const notifications = jest.mocked(Notifications);
const request = { endsAtMs: 30_500, haptics: true, sound: true };

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Vibration, 'vibrate').mockReturnValue();
  jest.mocked(Linking.openURL).mockResolvedValue(true);
});

function createFixture({ status = 'granted', launchResponse = null } = {}) {
  const clock = createFakeClock(0);
  const appState = createFakeEmitter();
  const audioPlayer = mock<AudioPlayer>();
  jest.mocked(createAudioPlayer).mockReturnValue(audioPlayer);
  notifications.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });
  notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  return { clock, appState, audioPlayer, driver: createAlertDriver({ clock, appState }) };
}

describe('in the foreground', () => {
  it.each([
    { haptics: true, sound: true },
    { haptics: true, sound: false },
    { haptics: false, sound: true },
    { haptics: false, sound: false },
  ])('alerts once with the settings %j', async ({ haptics, sound }) => {
    const { clock, audioPlayer, driver } = createFixture();
    await driver.startAlert({ ...request, haptics, sound });

    clock.advance(30_500);
    await flushPromises();

    expect(Vibration.vibrate).toHaveBeenCalledTimes(Number(haptics));
    expect(audioPlayer.play).toHaveBeenCalledTimes(Number(sound));
  });

  it('alerts when notifications are denied', async () => {
    const { clock, driver } = createFixture({ status: 'denied' });
    await driver.startAlert(request);

    clock.advance(30_500);

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  it('mixes the sound with other audio', async () => {
    const { clock, driver } = createFixture();
    await driver.startAlert(request);

    clock.advance(30_500);

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
    );
  });

  it('does not alert at the end time of a replaced request', async () => {
    const { clock, driver } = createFixture();
    await driver.startAlert(request);
    await driver.startAlert({ ...request, endsAtMs: 45_500 });

    clock.advance(45_499);

    expect(Vibration.vibrate).not.toHaveBeenCalled();
  });

  it('does not alert after stopAlert', async () => {
    const { clock, driver } = createFixture();
    await driver.startAlert(request);

    await driver.stopAlert();
    clock.advance(60_000);

    expect(Vibration.vibrate).not.toHaveBeenCalled();
  });

  it('alerts when the app returned from the background before the end', async () => {
    const { clock, appState, driver } = createFixture();
    await driver.startAlert(request);
    appState.emit('background');
    clock.suspend(30_400);
    appState.emit('foreground');

    clock.advance(100);

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });
});

describe('when the rest ended in the background', () => {
  it('does not repeat the alert if the late timeout precedes the foreground event', async () => {
    const { clock, appState, driver } = createFixture();
    await driver.startAlert(request);
    appState.emit('background');

    clock.suspend(60_000);
    appState.emit('foreground');

    expect(Vibration.vibrate).not.toHaveBeenCalled();
  });

  it('does not repeat the alert if the foreground event precedes the late timeout', async () => {
    const { clock, appState, driver } = createFixture();
    await driver.startAlert(request);
    appState.emit('background');
    clock.setSystemTimeout(() => appState.emit('foreground'), 60_000);

    clock.suspend(60_000);

    expect(Vibration.vibrate).not.toHaveBeenCalled();
  });
});

describe('notification', () => {
  const getScheduledNotification = () => notifications.scheduleNotificationAsync.mock.lastCall![0];

  it('is scheduled for the exact remaining time', async () => {
    await createFixture().driver.startAlert(request);

    expect(getScheduledNotification().trigger).toEqual({ type: 'timeInterval', seconds: 30.5 });
  });

  it.each([
    { haptics: true, sound: true, expectedSound: 'rest_alert.wav' },
    { haptics: true, sound: false, expectedSound: 'silence.wav' },
    { haptics: false, sound: false, expectedSound: false },
  ])('follows the settings in %j', async ({ haptics, sound, expectedSound }) => {
    await createFixture().driver.startAlert({ ...request, haptics, sound });

    expect(getScheduledNotification().content.sound).toBe(expectedSound);
  });

  it('is not scheduled without permission', async () => {
    await createFixture({ status: 'undetermined' }).driver.startAlert(request);

    expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('is not scheduled with a zero interval, which iOS rejects', async () => {
    await createFixture().driver.startAlert({ ...request, endsAtMs: 0 });

    expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('is removed by stopAlert after a relaunch', async () => {
    await createFixture().driver.startAlert(request);
    const { identifier } = getScheduledNotification();
    jest.clearAllMocks();

    await createFixture().driver.stopAlert();

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
    expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith(identifier);
  });

  it('resumes the workout when tapped', () => {
    createFixture();

    notifications.addNotificationResponseReceivedListener.mock.lastCall![0]({});

    expect(Linking.openURL).toHaveBeenCalledWith('watchworkout://resume');
  });

  it('resumes the workout when its tap launched the app', () => {
    createFixture({ launchResponse: {} });

    expect(Linking.openURL).toHaveBeenCalledWith('watchworkout://resume');
  });

  it('does not affect an ordinary launch', () => {
    createFixture();

    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});

it('requests alerts and sounds, but no badge', async () => {
  await createFixture().driver.showPermissionPrompt();

  expect(notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});
