import { Linking } from 'react-native';

import type { Clock } from '../services/clock';
import type { RestAlert, RestAlertRequest } from '../services/rest-alert';
import type { AppStatus } from '../services/services';
import type { Subscribable } from '../services/subscription';
import { createTaskQueue } from '../services/task-queue';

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

export function createRestAlert(driver: AlertDriver, clock: Clock): RestAlert {
  let startedRequest: RestAlertRequest | null = null;
  let wasGranted = true;
  const enqueueTask = createTaskQueue();

  function isUpcoming(request: RestAlertRequest | null): boolean {
    return request !== null && request.endsAtMs - clock.getNowMs() > REPLACEMENT_MARGIN_MS;
  }

  async function startAlert(request: RestAlertRequest): Promise<void> {
    // A due request alerts only when it cuts a running rest short. Otherwise that rest has had its alert.
    if (!isUpcoming(request) && !isUpcoming(startedRequest)) return;
    startedRequest = request;
    await driver.startAlert(request);
  }

  async function restartAlert(): Promise<void> {
    if (startedRequest) await startAlert(startedRequest);
  }

  return {
    schedule: (request) => enqueueTask(() => startAlert(request)),

    cancel: () =>
      enqueueTask(() => {
        startedRequest = null;
        return driver.stopAlert();
      }),

    async requestPermission() {
      if ((await driver.getPermissionStatus()) === 'undetermined') {
        wasGranted = false;
        await driver.showPermissionPrompt();
      }
      const isGranted = (await driver.getPermissionStatus()) === 'granted';
      const isNewlyGranted = isGranted && !wasGranted;
      wasGranted = isGranted;
      // The system dropped the notification that was posted without permission.
      if (isNewlyGranted) await enqueueTask(restartAlert);
      return isGranted;
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
