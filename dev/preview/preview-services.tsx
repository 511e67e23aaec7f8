import { type PropsWithChildren, useMemo } from 'react';
import { create } from 'zustand';

import { uuidGenerator } from '../../src/platform/ids';
import { DisplayContext } from '../../src/services/display';
import type { RestAlertRequest } from '../../src/services/rest-alert';
import type { AppStatus, CrownEvent, DoubleTapEvent, Services } from '../../src/services/services';
import { createFakeEmitter } from '../../test/fakes/fake-emitter';
import { browserDatabases } from '../stand-ins/browser-databases';
import { browserFileSharing } from '../stand-ins/browser-file-sharing';
import { createForegroundAlert } from '../stand-ins/foreground-alert';
import { inAppToast, ToastHost } from '../stand-ins/in-app-toast';
import { advanceClock, simulatedClock } from '../stand-ins/simulated-clock';
import { createSimulatedNavigation } from '../stand-ins/simulated-navigation';
import { createSimulatedSensor } from '../stand-ins/simulated-sensor';
import { DEVICES, LARGE_FONT_SCALE } from './devices';
import { usePreviewSettings } from './preview-settings';

const SAMPLE_GAP_MS = 3000;

/** The latest effect that a device would have outside the app's screen. */
export const useDeviceEvent = create(() => ({ description: '', sequenceNumber: 0 }));

function reportDeviceEvent(description: string): void {
  useDeviceEvent.setState(({ sequenceNumber }) => ({ description, sequenceNumber: sequenceNumber + 1 }));
}

function reportRestAlert({ haptics, sound }: RestAlertRequest): void {
  const signals = [haptics && 'vibration', sound && 'sound'].filter(Boolean);
  reportDeviceEvent(`Rest alert: ${signals.join(' and ') || 'silent'}`);
}

function DisplayProvider({ children }: PropsWithChildren) {
  const deviceId = usePreviewSettings((settings) => settings.deviceId);
  const fontScale = usePreviewSettings((settings) => (settings.hasLargeText ? LARGE_FONT_SCALE : 1));
  const display = useMemo(() => ({ ...DEVICES[deviceId], fontScale }), [deviceId, fontScale]);
  return (
    <DisplayContext value={display}>
      {children}
      <ToastHost />
    </DisplayContext>
  );
}

export const previewServices = {
  appState: createFakeEmitter<AppStatus>(),
  clock: simulatedClock,
  crown: createFakeEmitter<CrownEvent>(),
  databases: browserDatabases,
  DisplayProvider,
  doubleTapGesture: createFakeEmitter<DoubleTapEvent>(),
  fileSharing: browserFileSharing,
  haptics: { playTick: () => undefined },
  ids: uuidGenerator,
  keepAwake: { acquire: () => () => undefined },
  motionSensor: createSimulatedSensor(simulatedClock, () => usePreviewSettings.getState().isSensorOff),
  restAlert: {
    ...createForegroundAlert(simulatedClock, reportRestAlert),
    requestPermission: async () => !usePreviewSettings.getState().areAlertsDenied,
    async openSystemSettings() {
      usePreviewSettings.setState({ areAlertsDenied: false });
      reportDeviceEvent('Alerts allowed in the system settings');
      suspendApp(0);
    },
  },
  systemNavigation: createSimulatedNavigation(() => reportDeviceEvent('On a device, the app closes here')),
  toast: inAppToast,
} satisfies Services;

/** Skips `durationMs` as if the screen had been off. */
export function suspendApp(durationMs: number): void {
  previewServices.appState.emit('background');
  advanceClock(durationMs);
  previewServices.appState.emit('foreground');
}

export function emitDoubleTap(): void {
  previewServices.doubleTapGesture.emit({ type: 'doubleTap', t: simulatedClock.getNowMs() });
}

export function simulateSampleGap(): void {
  previewServices.motionSensor.dropSamples(SAMPLE_GAP_MS);
  suspendApp(SAMPLE_GAP_MS);
}
