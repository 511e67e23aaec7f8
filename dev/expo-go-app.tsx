import { createAudioPlayer } from 'expo-audio';
import type { PropsWithChildren } from 'react';
import { Vibration } from 'react-native';

import alertSound from '../assets/rest_alert.wav';
import { App } from '../src/app-root';
import { deviceAppState } from '../src/platform/app-state';
import { systemClock } from '../src/platform/clock';
import { createCrown } from '../src/platform/crown';
import { deviceDatabases } from '../src/platform/databases';
import { createDisplayProvider } from '../src/platform/display-provider';
import { createDoubleTapGesture } from '../src/platform/double-tap-gesture';
import { deviceFileSharing } from '../src/platform/file-sharing';
import { deviceHaptics } from '../src/platform/haptics';
import { uuidGenerator } from '../src/platform/ids';
import { deviceKeepAwake } from '../src/platform/keep-awake';
import { deviceMotionSensor } from '../src/platform/motion-sensor';
import { deviceSystemNavigation } from '../src/platform/system-navigation';
import type { RestAlertRequest } from '../src/services/rest-alert';
import type { Services } from '../src/services/services';
import { createForegroundAlert } from './stand-ins/foreground-alert';
import { inAppToast, ToastHost } from './stand-ins/in-app-toast';

const DeviceDisplayProvider = createDisplayProvider(null);
const audioPlayer = createAudioPlayer(alertSound);

function DisplayProvider({ children }: PropsWithChildren) {
  return (
    <DeviceDisplayProvider>
      {children}
      <ToastHost />
    </DeviceDisplayProvider>
  );
}

function playAlert({ haptics, sound }: RestAlertRequest): void {
  if (haptics) Vibration.vibrate();
  if (sound) audioPlayer.seekTo(0).then(() => audioPlayer.play(), console.warn);
}

/** The device's own services, except those whose native code Expo Go lacks: burnt and the local modules. */
const services: Services = {
  appState: deviceAppState,
  clock: systemClock,
  crown: createCrown(null),
  databases: deviceDatabases,
  DisplayProvider,
  doubleTapGesture: createDoubleTapGesture(null),
  fileSharing: deviceFileSharing,
  haptics: deviceHaptics,
  ids: uuidGenerator,
  keepAwake: deviceKeepAwake,
  motionSensor: deviceMotionSensor,
  restAlert: createForegroundAlert(systemClock, playAlert),
  systemNavigation: deviceSystemNavigation,
  toast: inAppToast,
};

export function ExpoGoApp() {
  return <App services={services} />;
}
