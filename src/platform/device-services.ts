import { loadDoubleTapModule } from '../../modules/double-tap';
import { loadWatchHardwareModule } from '../../modules/watch-hardware';
import type { Services } from '../services/services';
import { createAlertDriver } from './alert-driver';
import { deviceAppState } from './app-state';
import { systemClock } from './clock';
import { createCrown } from './crown';
import { deviceDatabases } from './databases';
import { createDisplayProvider } from './display-provider';
import { createDoubleTapGesture } from './double-tap-gesture';
import { deviceFileSharing } from './file-sharing';
import { deviceHaptics } from './haptics';
import { uuidGenerator } from './ids';
import { deviceKeepAwake } from './keep-awake';
import { deviceMotionSensor } from './motion-sensor';
import { createRestAlert } from './rest-alert';
import { deviceSystemNavigation } from './system-navigation';
import { burntToast } from './toast';

/** Call once: the rest alert keeps its subscriptions for the life of the process. */
export function createDeviceServices(): Services {
  const watchHardware = loadWatchHardwareModule();
  const alertDriver = createAlertDriver({ clock: systemClock, appState: deviceAppState });

  return {
    appState: deviceAppState,
    clock: systemClock,
    crown: createCrown(watchHardware),
    databases: deviceDatabases,
    DisplayProvider: createDisplayProvider(watchHardware),
    doubleTapGesture: createDoubleTapGesture(loadDoubleTapModule()),
    fileSharing: deviceFileSharing,
    haptics: deviceHaptics,
    ids: uuidGenerator,
    keepAwake: deviceKeepAwake,
    motionSensor: deviceMotionSensor,
    restAlert: createRestAlert(alertDriver, systemClock),
    systemNavigation: deviceSystemNavigation,
    toast: burntToast,
  };
}
