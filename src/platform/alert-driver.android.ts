import { Platform } from 'react-native';

import { loadRestTimerModule } from '../../modules/rest-timer';
import type { AlertDependencies, AlertDriver } from './rest-alert';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** The foreground service gives the alert in every app state. */
export function createAlertDriver({ clock }: AlertDependencies): AlertDriver {
  const restTimer = loadRestTimerModule();

  return {
    startAlert: ({ endsAtMs, haptics, sound }) =>
      restTimer.startTimer(Math.max(0, endsAtMs - clock.getNowMs()), haptics, sound),

    stopAlert: () => restTimer.stopTimer(),

    async getPermissionStatus() {
      if (await restTimer.areNotificationsEnabled()) return 'granted';
      if (Number(Platform.Version) < NOTIFICATION_PERMISSION_API_LEVEL) return 'denied';
      const { status } = await restTimer.getNotificationPermission();
      return status === 'undetermined' ? 'undetermined' : 'denied';
    },

    async showPermissionPrompt() {
      await restTimer.requestNotificationPermission();
    },
  };
}
