import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import type { PreviewDriver } from './support/preview-driver';

/** Its best Bench Press set is 72.5 kg × 8. */
async function saveFirstWorkout(app: PreviewDriver) {
  await app.launchApp({ pendingTaskIds: ['load-active-workout'] });
  await app.pressButtons('Finish workout', 'Save');
  await app.getButton('Start workout').waitFor();
}

/** Ends a Bench Press set of 80 kg × 6 on the next day. */
async function performHeavierSet(app: PreviewDriver) {
  await app.pressControls('Skip 1 day');
  await app.pressButtons('Start workout', 'Bench Press');
  await app.getLabelled('Weight in kg').fill('80');
  await app.pressButtons('Start set');
  await app.performSet(6);
  await app.pressButtons('End set');
}

test.beforeEach(({ app }) => saveFirstWorkout(app));

test("marks no record in an exercise's first workout", async ({ app }) => {
  await app.pressButtons('Last workout');

  await expect(await app.revealButton('Set 3')).toHaveAccessibleName('Set 3, 72.5 kg × 8');
});

test('marks a record on Rest, Summary and Workout Detail', async ({ app }) => {
  await performHeavierSet(app);
  await expect(app.getText('Record')).toBeVisible();

  await app.pressButtons('Finish');
  await expect(app.getButton('Set 1')).toHaveAccessibleName('Set 1, 80 kg × 6, Record');

  await app.pressButtons('Save', 'Last workout, Mon 11 Jan');
  await expect(app.getButton('Set 1')).toHaveAccessibleName('Set 1, 80 kg × 6, Record');
});

test('shows the chart and the records of an exercise in Progress', async ({ app }) => {
  await performHeavierSet(app);

  await app.pressButtons('Finish', 'Save', 'Progress', 'Bench Press');

  await expect(app.getLabelled('Top weight from 72.5 to 80 kg over 2 workouts')).toBeVisible();
  await expect(app.getLabelled('Heaviest, 80 kg × 6')).toBeVisible();
  await expect(app.getLabelled('Estimated 1RM, 96 kg')).toBeVisible();
  await expect(app.getLabelled('Most reps, 72.5 kg × 8')).toBeVisible();
});

test('lowers a record when its set is deleted', async ({ app }) => {
  await app.pressButtons('Last workout', 'Set 3', 'Delete set');
  await app.getButton('Delete workout').waitFor();

  await app.pressButtons('Back', 'Progress');

  await expect(app.getButton('Bench Press')).toHaveAccessibleName('Bench Press, Best: 67.5 kg × 8');
});
