import { alert, toast } from 'burnt';
import { Platform, ToastAndroid } from 'react-native';

import type { Toast } from '../services/services';

// The iOS toast is a single line that truncates a longer title. Burnt's alert wraps it instead.
const MAX_TOAST_TITLE_LENGTH = 18;

function getDurationSeconds(isLong: boolean): number {
  // Burnt passes `duration * 1000` to Android, which accepts only its SHORT and LONG constants.
  if (Platform.OS === 'android') return (isLong ? ToastAndroid.LONG : ToastAndroid.SHORT) / 1000;
  return isLong ? 4 : 2;
}

export const burntToast: Toast = {
  show(message, kind) {
    const isLong = message.length > MAX_TOAST_TITLE_LENGTH;
    const showMessage = isLong ? alert : toast;
    showMessage({
      title: message,
      preset: kind === 'success' ? 'done' : 'error',
      duration: getDurationSeconds(isLong),
    });
  },
};
