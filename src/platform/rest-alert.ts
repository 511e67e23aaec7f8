import { Linking } from 'react-native';

import type { Clock } from '../services/clock';
import type { RestAlert, RestAlertRequest } from '../services/rest-alert';
import type { AppStatus } from '../services/services';
import type { Subscribable } from '../services/subscription';

/** How one operating system delivers the alert. */
export interface AlertDriver {
  /** Replaces the pending alert. A request that is already due alerts at once. */
  startAlert(request: RestAlertRequest): Promise<void>;
  stopAlert(): Promise<void>;
  getPermissionStatus(): Promise<'granted' | 'denied' | 'undetermined'>;
  showPermissionPrompt(): Promise<void>;
}

export interface AlertDependencies {
  clock: Clock;
  appState: Subscribable<AppStatus>;
}

// An alert this close to its end can fire before its replacement reaches the native timer.
const REPLACEMENT_MARGIN_MS = 250;

export function createRestAlert(driver: AlertDriver, { clock, appState }: AlertDependencies): RestAlert {
  let startedRequest: RestAlertRequest | null = null;
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  function isUpcoming(request: RestAlertRequest | null): boolean {
    return request !== null && request.endsAtMs - clock.getNowMs() > REPLACEMENT_MARGIN_MS;
  }

  async function startAlert(request: RestAlertRequest): Promise<void> {
    // A due request alerts only when it cuts a running rest short. Otherwise that rest has had its alert.
    if (!isUpcoming(request) && !isUpcoming(startedRequest)) return;
    startedRequest = request;
    await driver.startAlert(request);
  }

  /** The system drops a notification that was posted without permission, so a grant needs a restart. */
  async function restartAlert(): Promise<void> {
    if (startedRequest) await startAlert(startedRequest);
  }

  // The user may have granted the permission in the system settings.
  appState.subscribe((status) => {
    if (status === 'foreground') enqueueOperation(restartAlert).catch(console.warn);
  });

  return {
    schedule: (request) => enqueueOperation(() => startAlert(request)),

    cancel: () =>
      enqueueOperation(() => {
        startedRequest = null;
        return driver.stopAlert();
      }),

    async requestPermission() {
      if ((await driver.getPermissionStatus()) === 'undetermined') {
        await driver.showPermissionPrompt();
        await enqueueOperation(restartAlert);
      }
      return (await driver.getPermissionStatus()) === 'granted';
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
