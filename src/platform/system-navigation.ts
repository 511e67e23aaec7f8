import { BackHandler } from 'react-native';

import type { SystemNavigation } from '../services/services';

export const deviceSystemNavigation: SystemNavigation = {
  interceptBack(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
  exitApp: () => BackHandler.exitApp(),
};
