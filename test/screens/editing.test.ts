import { screen } from '@testing-library/react-native';

import { createDetailFixture, createSummaryFixture, DISPLAYS, WATCH } from './app-fixture';
import {
  getButton,
  getHeading,
  listButtonLabels,
  navigateBack,
  pressButtons,
  typeText,
} from './interactions';

describe.each(DISPLAYS)('on a $shape', (display) => {
  describe('Edit Set', () => {
    it('clears the sample-gap flag at Done', async () => {
      await createSummaryFixture(display, { sets: [{ hasSampleGap: true }] });

      await pressButtons(/Check reps$/, 'Done');

      expect(listButtonLabels(/^Set \d/)).toEqual(['Set 1, 60 kg × 8']);
    });

    it('keeps the sample-gap flag on Back', async () => {
      await createSummaryFixture(display, { sets: [{ hasSampleGap: true }] });
      await pressButtons(/Check reps$/);

      await navigateBack(display);

      expect(getButton(/Check reps$/)).toBeVisible();
    });

    it('changes the weight of a saved set', async () => {
      await createDetailFixture(display);
      await pressButtons(/^Set 1/);

      await pressButtons(
        ...(display === WATCH ? ['Weight, 60 kg', 'Decrease weight', 'Done'] : ['Decrease weight']),
        'Done',
      );

      expect(getButton('Set 1, 57.5 kg × 8, Edited')).toBeVisible();
    });

    it('keeps the stored weight and unit when the reps of a converted set change', async () => {
      const app = await createDetailFixture(display, { sets: [{ weight: 135, unit: 'lb' }] });

      await pressButtons('Set 1, 61 kg × 8', 'Increase reps', 'Done');

      expect(await app.readSavedWorkouts()).toMatchObject([{ sets: [{ reps: 9, weight: 135, unit: 'lb' }] }]);
    });

    it('stops at 200 reps', async () => {
      await createDetailFixture(display, { sets: [{ reps: 199 }] });

      await pressButtons(/^Set 1/, 'Increase reps');

      expect(getButton('Increase reps')).toBeDisabled();
    });

    it('shows the toast "Set deleted" on a phone only', async () => {
      const app = await createSummaryFixture(display);

      await pressButtons(/^Set 1/, 'Delete set');

      expect(app.toast.messages).toEqual(display === WATCH ? [] : ['Set deleted']);
    });

    it('asks to delete the workout instead of its last saved set', async () => {
      await createDetailFixture(display);

      await pressButtons(/^Set 1/, 'Delete set');

      expect(getHeading('Delete workout?')).toBeVisible();
    });

    it('stops offering Undo 8 s after a deletion', async () => {
      const app = await createSummaryFixture(display);
      await pressButtons(/^Set 1/, 'Delete set');

      await app.advanceTime(8000);

      expect(screen.queryByRole('button', { name: 'Undo', disabled: false })).toBeNull();
    });
  });

  describe.each([
    { screenName: 'Summary', createFixture: createSummaryFixture },
    { screenName: 'Workout Detail', createFixture: createDetailFixture },
  ])('editing from $screenName', ({ createFixture }) => {
    const sets = [{ reps: 10 }, { reps: 7 }];
    /** A watch stays on Edit Set after a deletion, to offer Undo there. */
    const closingButtons = display === WATCH ? ['Done'] : [];

    it('deletes a set', async () => {
      await createFixture(display, { sets });

      await pressButtons(/^Set 1/, 'Delete set', ...closingButtons);

      expect(listButtonLabels(/^Set \d/)).toEqual(['Set 1, 60 kg × 7']);
    });

    it('restores a deleted set to its position at Undo', async () => {
      await createFixture(display, { sets });

      await pressButtons(/^Set 1/, 'Delete set', 'Undo', ...closingButtons);

      expect(listButtonLabels(/^Set \d/)).toEqual(['Set 1, 60 kg × 10', 'Set 2, 60 kg × 7']);
    });

    it('keeps a typed note on Back', async () => {
      await createFixture(display);
      await pressButtons('Add a note');
      await typeText('Note', 'A PR');

      await navigateBack(display);

      expect(getButton('Note, A PR')).toBeVisible();
    });
  });
});

it('titles Edit Set "Set deleted" after a deletion on a watch', async () => {
  await createSummaryFixture(WATCH);

  await pressButtons(/^Set 1/, 'Delete set');

  expect(getHeading('Set deleted')).toBeVisible();
});
