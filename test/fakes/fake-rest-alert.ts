import type { RestAlert, RestAlertRequest } from '../../src/services/rest-alert';
import type { FakeClock } from './fake-clock';

interface FakeRestAlert extends RestAlert {
  firedAlerts: (RestAlertRequest & { firedAtMs: number })[];
  pendingRequest: RestAlertRequest | null;
  /** The result of `requestPermission`. */
  isPermissionGranted: boolean;
  permissionRequestCount: number;
  openSettingsCount: number;
}

/** Like the device alerts, it waits for a delay in the operating system and outlives the controller. */
export function createFakeRestAlert(clock: FakeClock): FakeRestAlert {
  let cancelTimeout: (() => void) | undefined;

  const alert: FakeRestAlert = {
    firedAlerts: [],
    pendingRequest: null,
    isPermissionGranted: true,
    permissionRequestCount: 0,
    openSettingsCount: 0,
    async schedule(request) {
      cancelTimeout?.();
      alert.pendingRequest = request;
      cancelTimeout = clock.setSystemTimeout(() => {
        alert.pendingRequest = null;
        alert.firedAlerts.push({ ...request, firedAtMs: clock.getNowMs() });
      }, request.endsAtMs - clock.getNowMs());
    },
    async cancel() {
      cancelTimeout?.();
      alert.pendingRequest = null;
    },
    async requestPermission() {
      alert.permissionRequestCount += 1;
      return alert.isPermissionGranted;
    },
    async openSystemSettings() {
      alert.openSettingsCount += 1;
    },
  };
  return alert;
}
