import { toast } from 'burnt';
import { Platform, ToastAndroid } from 'react-native';

import type { Toast } from '../services/services';

const MAX_SHORT_MESSAGE_LENGTH = 20;
const ICON_PRESETS = { success: 'done', error: 'error' } as const;

function getDurationSeconds(isLong: boolean): number {
  // Burnt passes `duration * 1000` to Android, which accepts only its SHORT and LONG constants.
  if (Platform.OS === 'android') return (isLong ? ToastAndroid.LONG : ToastAndroid.SHORT) / 1000;
  return isLong ? 4 : 2;
}

export const burntToast: Toast = {
  show(message, kind) {
    const isLong = message.length > MAX_SHORT_MESSAGE_LENGTH;
    toast({
      // Android shows only the title. iOS wraps it to two lines, which an icon makes a third narrower.
      title: message,
      preset: isLong ? 'none' : ICON_PRESETS[kind],
      duration: getDurationSeconds(isLong),
    });
  },
};
