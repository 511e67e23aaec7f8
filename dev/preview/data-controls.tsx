import { ControlCard, SettingSwitch } from './control-parts';
import { restartWithTask } from './database-tasks';
import { simulateSampleGap } from './preview-services';
import { NO_FAULTS, usePreviewSettings } from './preview-settings';

function resetDevice(): void {
  usePreviewSettings.setState({ ...NO_FAULTS, clockOffsetMs: 0 });
  restartWithTask('delete-databases');
}

export function DataControls() {
  return (
    <ControlCard title="Synthetic data" note="Restarts the app">
      <div className="buttons">
        <button onClick={() => restartWithTask('load-history')}>Sample history</button>
        <button onClick={() => restartWithTask('load-long-history')}>3,000 workouts</button>
        <button onClick={() => restartWithTask('load-active-workout')}>Active workout</button>
        <button onClick={() => restartWithTask('load-longest-values')}>Longest values</button>
        <button className="destructive" onClick={resetDevice}>
          Reset everything
        </button>
      </div>
    </ControlCard>
  );
}

export function FaultControls() {
  return (
    <ControlCard title="Faults">
      <SettingSwitch name="isSensorOff" label="Sensor off" />
      <SettingSwitch name="areAlertsDenied" label="Alerts denied" />
      <SettingSwitch name="isDiskFull" label="Disk full" />
      <SettingSwitch name="isStoragePaused" label="Storage paused" />
      <SettingSwitch name="hasIoErrors" label="I/O errors" />
      <div className="buttons">
        <button onClick={simulateSampleGap}>Sample gap</button>
        <button onClick={() => restartWithTask('mark-history-newer')}>Newer database</button>
        <button onClick={() => restartWithTask('damage-history')}>Damage history</button>
        <button onClick={() => restartWithTask('damage-current-state')}>Damage workout</button>
      </div>
    </ControlCard>
  );
}
