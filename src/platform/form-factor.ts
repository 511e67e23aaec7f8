import { Platform } from 'react-native';

export function isWatch(): boolean {
  return Platform.OS === 'android' && Platform.constants.uiMode === 'watch';
}
