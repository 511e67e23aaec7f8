import { screen } from '@testing-library/react-native';

import { createAppFixture, createRestFixture, DISPLAYS, WATCH } from './app-fixture';
import { getButton, listButtonLabels, navigateBack, pressButtons, pressElement } from './interactions';

const initialUrl = '/settings';

describe.each(DISPLAYS)('Settings on a $shape', (display) => {
  /** `choice` must follow the selected one, because a watch's row cycles through them. */
  function selectChoice(setting: RegExp, choice: string) {
    return pressElement(display === WATCH ? getButton(setting) : screen.getByRole('radio', { name: choice }));
  }

  it.each(['Haptics', 'Sound'])('turns off only %s', async (name) => {
    await createAppFixture(display, { initialUrl });

    await pressElement(screen.getByRole('switch', { name }));

    expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName(name);
  });

  it('keeps the sensitivity after a restart', async () => {
    const app = await createAppFixture(display, { initialUrl });
    await selectChoice(/^Sensitivity/, 'High');

    await app.restartProcess(initialUrl);

    expect(
      display === WATCH
        ? getButton('Sensitivity, High')
        : screen.getByRole('radio', { name: 'High', checked: true }),
    ).toBeVisible();
  });

  describe('a change from lb to kg between two sets', () => {
    const load = { weight: 135, unit: 'lb' };

    async function logSetAfterUnitChange() {
      const app = await createRestFixture(display, { initialUrl, sets: [load], settings: { unit: 'lb' } });
      await selectChoice(/^Weight unit/, 'kg');
      await navigateBack(display);
      await pressButtons('Resume', 'Skip', 'Next set', 'End set', /^Finish/);
      return app;
    }

    it('shows both sets in kg', async () => {
      await logSetAfterUnitChange();

      expect(listButtonLabels(/^Set \d, 61 kg/)).toHaveLength(2);
    });

    it('saves both sets with the original load', async () => {
      const app = await logSetAfterUnitChange();

      await pressButtons('Save');

      expect(await app.readSavedWorkouts()).toMatchObject([{ sets: [load, load] }]);
    });
  });
});
