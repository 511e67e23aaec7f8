import './preview.css';

import { use } from 'react';

import { App } from '../../src/app-root';
import { colors, fonts } from '../../src/components/theme';
import { DataControls, FaultControls } from './data-controls';
import { runPendingTasks } from './database-tasks';
import { DeviceControls, HardwareControls } from './device-controls';
import { DeviceFrame } from './device-frame';
import { previewServices } from './preview-services';
import { SetControls, TimeControls } from './set-controls';
import { installSvgWarningFilter } from './svg-warning-filter';

/** The app's design tokens as CSS custom properties: `--accent`, `--font-display` and so on. */
const THEME_PROPERTIES = Object.fromEntries([
  ...Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
  ...Object.entries(fonts).map(([name, family]) => [`--font-${name}`, `${family}, sans-serif`]),
]);

installSvgWarningFilter();

// A task fails on a damaged database. The app still starts, and shows its screen for that.
const pendingTasks = runPendingTasks().catch(console.warn);

export function BrowserPreview() {
  use(pendingTasks);
  return (
    <div className="preview" style={THEME_PROPERTIES}>
      <aside aria-label="Device controls">
        <header>
          <h1>Watch Workout Counter</h1>
          <p>The real app on a simulated device</p>
        </header>
        <DeviceControls />
        <HardwareControls />
        <DataControls />
      </aside>
      <DeviceFrame>
        <App services={previewServices} />
      </DeviceFrame>
      <aside aria-label="Workout controls">
        <SetControls />
        <TimeControls />
        <FaultControls />
      </aside>
    </div>
  );
}
