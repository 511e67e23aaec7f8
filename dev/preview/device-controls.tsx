import { router } from 'expo-router';

import { ControlCard, SettingOption, SettingSwitch } from './control-parts';
import { DEVICE_IDS, DEVICES, LARGE_FONT_SCALE } from './devices';
import { emitDoubleTap, previewServices } from './preview-services';

/** One click of a rotating bezel: about one list row, or one step of a stepper. */
const CROWN_STEP_DP = 52;

export function DeviceControls() {
  return (
    <ControlCard title="Device" note="Sizes in dp">
      <div className="device-options" role="radiogroup" aria-label="Device">
        {DEVICE_IDS.map((deviceId) => {
          const { name, shape, width, height } = DEVICES[deviceId];
          return (
            <SettingOption key={deviceId} name="deviceId" value={deviceId}>
              <span className={`outline ${shape}`} style={{ aspectRatio: width / height }} />
              {name} <small>{`${width} × ${height}`}</small>
            </SettingOption>
          );
        })}
      </div>
      <SettingSwitch name="hasLargeText" label={`Font scale ${LARGE_FONT_SCALE}`} />
      <SettingSwitch name="isActualSize" label="Actual size" />
    </ControlCard>
  );
}

export function HardwareControls() {
  const { crown, systemNavigation } = previewServices;
  return (
    <ControlCard title="Hardware" note="Mouse wheel turns the crown">
      <div className="buttons">
        <button onClick={() => crown.emit({ deltaDp: -CROWN_STEP_DP })}>Crown up</button>
        <button onClick={() => crown.emit({ deltaDp: CROWN_STEP_DP })}>Crown down</button>
        <button onClick={emitDoubleTap}>Double-tap</button>
        <button onClick={systemNavigation.pressBack}>System Back</button>
        <button onClick={() => router.navigate('/open')}>Complication</button>
        <button onClick={() => location.assign('/')}>Restart the app</button>
      </div>
    </ControlCard>
  );
}
