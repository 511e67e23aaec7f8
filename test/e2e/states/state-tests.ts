import { expect } from '@playwright/test';

import { type DeviceId, DEVICES } from '../../../dev/preview/devices';
import { test } from '../support/fixtures';
import type { PreviewDriver } from '../support/preview-driver';
import { waitForFrames } from '../support/scrolling';
import { ERROR_SEQUENCES } from './error-states';
import { HISTORY_SEQUENCES } from './history-states';
import { WORKOUT_SEQUENCES } from './workout-states';

const SEQUENCES = [...WORKOUT_SEQUENCES, ...HISTORY_SEQUENCES, ...ERROR_SEQUENCES];

export const STATE_NAMES = SEQUENCES.flatMap(({ states }) => states.map(({ name }) => name));

type StateVisitor = (app: PreviewDriver, stateName: string, hasLargeText: boolean) => Promise<void>;

/**
 * Declares tests that call `visitState` in every state of the app on one device, at both font scales.
 * A test's title has the device id and its state names, for `--grep`.
 */
export function declareStateTests(deviceId: DeviceId, visitState: StateVisitor): void {
  const deviceFormFactor = DEVICES[deviceId].shape === 'phone' ? 'phone' : 'watch';

  for (const { launchOptions, expectedErrorText, states: allStates } of SEQUENCES) {
    const states = allStates.filter(({ formFactor }) => !formFactor || formFactor === deviceFormFactor);
    if (states.length === 0) continue;

    test.describe(deviceId, () => {
      test.use({ deviceId, expectedErrorText });

      test(states.map(({ name }) => name).join(', '), async ({ app }) => {
        await app.launchApp(launchOptions);
        for (const { name, enter, expectedText } of states) {
          await test.step(name, async () => {
            await enter?.(app);
            await expect(app.getText(expectedText).or(app.getLabelled(expectedText)).first()).toBeVisible();
            await app.waitForStorage();
            for (const hasLargeText of [false, true]) {
              await waitForFrames(app.screen);
              await visitState(app, name, hasLargeText);
              // A dispatched event leaves the focus in the app's text field.
              await app.getControl('switch', 'Font scale').dispatchEvent('click');
            }
          });
        }
      });
    });
  }
}
