import { Linking } from 'react-native';

import type { Clock } from '../../src/services/clock';
import type { RestAlert, RestAlertRequest } from '../../src/services/rest-alert';

/** A rest alert that is only a timeout. It needs no permission, and does not fire while the screen is off. */
export function createForegroundAlert(
  clock: Clock,
  playAlert: (request: RestAlertRequest) => void,
): RestAlert {
  let cancelTimeout: (() => void) | undefined;
  return {
    async schedule(request) {
      cancelTimeout?.();
      cancelTimeout = clock.setTimeout(() => playAlert(request), request.endsAtMs - clock.getNowMs());
    },
    cancel: async () => cancelTimeout?.(),
    requestPermission: async () => true,
    openSystemSettings: () => Linking.openSettings(),
  };
}
