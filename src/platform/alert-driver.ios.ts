import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Linking, Vibration } from 'react-native';

import alertSound from '../../assets/rest_alert.wav';
import type { RestAlertRequest } from '../services/rest-alert';
import type { AlertDependencies, AlertDriver } from './rest-alert';

// A constant identifier makes each notification replace the previous one, also after a relaunch.
const NOTIFICATION_ID = 'rest-over';
const RESUME_URL = 'watchworkout://resume';

function getNotificationSound({ haptics, sound }: RestAlertRequest): string | false {
  if (sound) return 'rest_alert.wav';
  // iOS vibrates only for a notification that has a sound.
  return haptics ? 'silence.wav' : false;
}

async function scheduleNotification(request: RestAlertRequest, delayMs: number): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title: 'Rest over', body: 'Time for your next set', sound: getNotificationSound(request) },
    // A date trigger would be truncated to whole seconds.
    trigger: { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: delayMs / 1000 },
  });
}

function openWorkout(): void {
  Notifications.clearLastNotificationResponse();
  Linking.openURL(RESUME_URL).catch(console.warn);
}

/**
 * A timeout gives the alert in the foreground, where it needs no permission, and a local notification gives
 * it otherwise. They never both alert: the timeout does nothing in the background, and without a
 * notification handler iOS presents no notification in the foreground.
 */
export function createAlertDriver({ clock, appState }: AlertDependencies): AlertDriver {
  let audioPlayer: AudioPlayer | undefined;
  let timeout: { dueAtMs: number; cancel(): void } | undefined;
  let isInForeground = true;

  appState.subscribe((status) => {
    // A timeout that became due while the app was suspended would repeat the notification's alert.
    if (!isInForeground && timeout && timeout.dueAtMs <= clock.getNowMs()) timeout.cancel();
    isInForeground = status === 'foreground';
  });

  Notifications.addNotificationResponseReceivedListener(openWorkout);
  // The response that launched the app arrived before the listener existed.
  if (Notifications.getLastNotificationResponse()) openWorkout();

  async function playAlert({ haptics, sound }: RestAlertRequest): Promise<void> {
    if (haptics) Vibration.vibrate();
    if (!sound) return;
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
    audioPlayer ??= createAudioPlayer(alertSound);
    await audioPlayer.seekTo(0);
    audioPlayer.play();
  }

  async function stopAlert(): Promise<void> {
    timeout?.cancel();
    await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
    await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
  }

  return {
    async startAlert(request) {
      await stopAlert();
      const { granted } = await Notifications.getPermissionsAsync();
      const delayMs = Math.max(0, request.endsAtMs - clock.getNowMs());
      const cancel = clock.setTimeout(() => {
        if (isInForeground) playAlert(request).catch(console.warn);
      }, delayMs);
      timeout = { dueAtMs: request.endsAtMs, cancel };
      if (granted && delayMs > 0) await scheduleNotification(request, delayMs);
    },

    stopAlert,

    getPermissionStatus: async () => (await Notifications.getPermissionsAsync()).status,

    async showPermissionPrompt() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
  };
}
