import { registerRootComponent } from 'expo';

import { loadBackupExclusionModule } from './modules/backup-exclusion';
import { loadLauncherShortcutModule } from './modules/launcher-shortcut';
import { App } from './src/app-root';
import { createDeviceServices } from './src/platform/device-services';
import { publishLauncherShortcut } from './src/platform/launcher-shortcut';
import { protectStoredData } from './src/platform/storage-privacy';

const services = createDeviceServices();

function DeviceApp() {
  return <App services={services} />;
}

protectStoredData(loadBackupExclusionModule()).catch(console.warn);
publishLauncherShortcut(loadLauncherShortcutModule()).catch(console.warn);
registerRootComponent(DeviceApp);
