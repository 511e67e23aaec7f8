import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/domain/durations';
import { createRestFixture, createSetFixture, DISPLAYS, PHONE, WATCH } from './app-fixture';
import {
  areTouchesBlocked,
  getButton,
  getHeading,
  listAnnouncements,
  listButtonLabels,
  openLink,
  pressButtons,
} from './interactions';

describe.each(DISPLAYS)('on a $shape', (display) => {
  describe('Rest', () => {
    it('shows 30 s after the app was suspended for 60 s of 90', async () => {
      const app = await createRestFixture(display);

      await app.runInBackground(60_000);

      expect(screen.getByRole('timer')).toHaveTextContent('0:30');
    });

    it('applies −15 s to the running rest', async () => {
      await createRestFixture(display);

      await pressButtons('−15 s');

      expect(screen.getByRole('timer')).toHaveTextContent('1:15');
    });

    it('does not apply −15 s to the next rest', async () => {
      await createRestFixture(display);
      await pressButtons('−15 s');

      await pressButtons('Skip', 'Next set', 'End set');

      expect(screen.getByRole('timer')).toHaveTextContent('1:30');
    });

    it('counts overtime after zero, beside the three ways to continue', async () => {
      const app = await createRestFixture(display);

      await app.advanceTime(98_000);

      expect(screen.getByRole('timer')).toHaveTextContent('+0:08');
      expect(listButtonLabels(/^(Next set|Change exercise|Finish workout)$/)).toHaveLength(3);
    });

    it('stops counting overtime after an hour', async () => {
      const app = await createRestFixture(display);

      await app.runInBackground(90_000 + HOUR_MS);

      expect(screen.queryByRole('timer')).toBeNull();
      expect(getButton('Next set')).toBeVisible();
    });

    it('announces its end once', async () => {
      const app = await createRestFixture(display);

      await app.advanceTime(90_000);
      await app.advanceTime(5000);

      expect(listAnnouncements()).toEqual(['Rest over']);
    });

    it('ends without an alert at Skip', async () => {
      const app = await createRestFixture(display);

      await pressButtons('Skip');

      expect(getHeading('Rest over')).toBeVisible();
      expect(app.restAlert.pendingRequest).toBeNull();
    });

    it('keeps a double press on Skip from reaching Next set', async () => {
      const app = await createRestFixture(display);
      await app.advanceTime(1000);

      await pressButtons('Skip');

      expect(areTouchesBlocked()).toBe(true);
    });

    it('gives no alert or announcement after Finish', async () => {
      const app = await createRestFixture(display);

      await pressButtons(/^Finish/);
      await app.advanceTime(100_000);

      expect(app.restAlert.firedAlerts).toEqual([]);
      expect(listAnnouncements()).toEqual([]);
    });

    it('takes one tap to start the next set, with the same exercise and weight', async () => {
      const app = await createRestFixture(display);
      await app.advanceTime(90_000);

      await pressButtons('Next set');
      await app.performReps(5);
      await pressButtons('End set', /^Finish/);

      expect(listButtonLabels(/^Set \d/)).toEqual(['Set 1, 60 kg × 8', 'Set 2, 60 kg × 5']);
    });

    it('takes at most two taps to fix a miscount', async () => {
      await createRestFixture(display);

      await pressButtons(...(display === WATCH ? [/^Edit set/, 'Increase reps'] : ['Increase reps']));
      await openLink('/summary');

      expect(getButton('Set 1, 60 kg × 9, Edited')).toBeVisible();
    });

    it('changes the weight of the next set only', async () => {
      await createRestFixture(display);

      await pressButtons(
        ...(display === WATCH ? ['Next weight, 60 kg', 'Increase weight', 'Done'] : ['Increase weight']),
      );
      await pressButtons('Skip', 'Next set', 'Add a rep', 'End set', /^Finish/);

      expect(listButtonLabels(/^Set \d/)).toEqual(['Set 1, 60 kg × 8', 'Set 2, 62.5 kg × 1, Edited']);
    });

    it('offers the system settings when notifications are denied', async () => {
      const app = await createSetFixture(display, 'squat');
      app.restAlert.isPermissionGranted = false;

      await pressButtons('End set', 'Open settings');

      expect(screen.getByRole('alert')).toHaveTextContent(/^Notifications are off/);
      expect(app.restAlert.openSettingsCount).toBe(1);
    });

    it('is replaced by the picker when its only set is deleted', async () => {
      const app = await createRestFixture(display);

      await pressButtons(/^Edit set/, 'Delete set', ...(display === WATCH ? ['Done'] : []));

      expect(app.listStackRoutes()).toEqual(['index', 'exercises']);
    });
  });

  describe('changing exercise during a rest', () => {
    const sets = [{ exerciseId: 'seated-row', weight: 45 }, { exerciseId: 'bicep-curl' }];

    it('lists the recent exercises first', async () => {
      await createRestFixture(display, { sets });

      await pressButtons('Change exercise');

      const names = listButtonLabels(/^(?!Back|Finish)/).map((label) => label.split(',')[0]);
      expect(names.slice(0, 3)).toEqual(['Bicep Curl', 'Seated Row', 'Bench Press']);
    });

    it('takes three taps for a superset switch, and restores the weight', async () => {
      await createRestFixture(display, { sets });

      await pressButtons('Change exercise', /^Seated Row/, 'Start set');
      await pressButtons('End set', /^Finish/);

      expect(getButton(/^Set 2, 45 kg/)).toBeVisible();
    });

    it('keeps the timer and its alert running on Set Setup', async () => {
      const app = await createRestFixture(display);

      await pressButtons('Change exercise', /^Squat/);
      await app.advanceTime(10_000);

      expect(screen.getByText('Rest 1:20')).toBeVisible();
      expect(app.restAlert.pendingRequest).not.toBeNull();
    });

    it('leaves only Home under the new set', async () => {
      const app = await createRestFixture(display);

      await pressButtons('Change exercise', /^Squat/, 'Start set');

      expect(app.listStackRoutes()).toEqual(['index', 'active-set']);
    });
  });
});

it('titles the weight card "Next weight" on a phone', async () => {
  await createRestFixture(PHONE);

  expect(screen.getByText('Next weight')).toBeVisible();
});

it.each([
  { height: 844, expectedLabels: ['Finish workout'] },
  { height: 568, expectedLabels: ['Finish', 'Finish workout'] },
])(
  'offers $expectedLabels after the rest on a phone of height $height',
  async ({ height, expectedLabels }) => {
    await createRestFixture({ ...PHONE, height });

    await pressButtons('Skip');

    expect(listButtonLabels(/^Finish/)).toEqual(expectedLabels);
  },
);

it('names the exercise on Next set on a watch', async () => {
  await createRestFixture(WATCH);

  await pressButtons('Skip');

  expect(getButton('Next set')).toHaveTextContent(/Bench Press/);
});
