import { expect } from '@playwright/test';

import { DEVICE_IDS, DEVICES } from '../../dev/preview/devices';
import { findLayoutFaults } from './layout/layout-faults';
import { declareStateTests } from './states/state-tests';

for (const deviceId of DEVICE_IDS) {
  declareStateTests(deviceId, async (app, stateName, hasLargeText) => {
    const faults = await findLayoutFaults(app.screen, DEVICES[deviceId]);
    expect
      .soft(faults, `Layout of ${stateName} on ${deviceId}${hasLargeText ? ' with large text' : ''}`)
      .toEqual([]);
  });
}
