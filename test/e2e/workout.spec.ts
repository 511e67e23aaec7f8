import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import type { PreviewDriver } from './support/preview-driver';

/** Adds `stepCount` × 2.5 kg to the next set. A watch does that on a page of its own. */
async function increaseWeight(app: PreviewDriver, stepCount: number) {
  if (app.isWatch) await app.pressButtons(/^(Weight|Next weight),/);
  await app.pressButtons(...Array(stepCount).fill('Increase weight'));
  if (app.isWatch) await app.pressButtons('Done');
}

async function completeSet(app: PreviewDriver, startLabel: string, repCount: number) {
  await app.pressButtons(startLabel);
  await app.performSet(repCount);
  await expect(app.getLabelled(`${repCount} reps`)).toBeVisible();
  await app.pressButtons('End set');
}

function getSetLabels(app: PreviewDriver) {
  return app.screen
    .getByRole('button', { name: /^Set \d/ })
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
}

function getHistoryRows(app: PreviewDriver) {
  return app.screen.getByRole('button', { name: /\d exercises? ·/ });
}

async function openSavedWorkout(app: PreviewDriver) {
  await app.launchApp({ pendingTaskIds: ['load-active-workout'] });
  await app.pressButtons('Finish workout', 'Save', 'History', /2 exercises/);
}

async function doublePressButton(app: PreviewDriver, label: string) {
  await (await app.revealButton(label)).dblclick({ delay: 30 });
}

for (const deviceId of ['phone-390', 'round-192'] as const) {
  test.describe(deviceId, () => {
    test.use({ deviceId });

    test('keeps a workout with a weight change, a superset, taps and a correction after a reload', async ({
      app,
    }) => {
      await app.launchApp();

      await test.step('first set', async () => {
        await app.pressButtons('Start workout', 'Bench Press');
        await increaseWeight(app, 4);
        await completeSet(app, 'Start set', 8);
      });
      await test.step('heavier set after a full rest', async () => {
        await increaseWeight(app, 1);
        await app.pressControls('Skip 1 min', 'Skip 1 min');
        await completeSet(app, 'Next set', 6);
      });
      await test.step('superset, which restores the weight', async () => {
        await app.pressButtons('Change exercise', 'Bicep Curl');
        await increaseWeight(app, 2);
        await completeSet(app, 'Start set', 10);
        await app.pressButtons('Change exercise', 'Bench Press');
        await completeSet(app, 'Start set', 5);
      });
      await test.step('tap exercise with a correction', async () => {
        await app.pressButtons('Change exercise', 'Leg Press', 'Start set');
        await app.performSet(4);
        await app.pressButtons('Remove a rep', 'End set');
      });
      await app.pressButtons(/^Finish/, 'Save');
      await expect(app.getText('Workout saved')).toBeVisible();
      await app.reloadApp();
      await app.pressButtons('History', /3 exercises · 5 sets/);

      await expect
        .poll(() => getSetLabels(app))
        .toEqual([
          'Set 1, 10 kg × 8',
          'Set 2, 12.5 kg × 6',
          'Set 3, 12.5 kg × 5',
          'Set 1, 5 kg × 10',
          'Set 1, 3 reps, Edited',
        ]);
    });

    test('keeps an edit of a saved set after a reload', async ({ app }) => {
      await openSavedWorkout(app);

      await app.pressButtons('Set 3', 'Increase reps', 'Done');
      await app.revealButton('Set 3');
      await app.reloadApp();

      await expect(app.getButton('Set 3')).toHaveAccessibleName('Set 3, 72.5 kg × 9, Edited');
    });

    test('keeps a workout deleted after a reload', async ({ app }) => {
      await openSavedWorkout(app);

      await app.pressButtons('Delete workout', 'Delete');
      await app.getText(/^No workouts yet/).waitFor();
      await app.reloadApp();

      await expect(app.getText('No workouts yet — start one from Home')).toBeVisible();
    });

    test('restores a deleted set with Undo', async ({ app }) => {
      await openSavedWorkout(app);

      await app.pressButtons('Set 3', 'Delete set', 'Undo');
      if (app.isWatch) await app.pressButtons('Done');

      await expect(app.getButton('Set 3')).toHaveAccessibleName('Set 3, 72.5 kg × 8');
    });

    test('counts two taps on the rep area as one rep', async ({ app }) => {
      await app.launchApp();
      await app.pressButtons('Start workout', 'Leg Press', 'Start set');

      await doublePressButton(app, 'Rep area');

      await expect(app.getLabelled('1 rep')).toBeVisible();
    });

    test('alerts when the rest reaches zero', async ({ app }) => {
      await app.launchApp();
      await app.pressButtons('Start workout', 'Bench Press', 'Start set', 'End set');

      await app.pressControls('Skip 1 min', 'Skip 15 s', 'Skip 15 s');

      await expect(app.page.getByLabel('Device event')).toHaveText('Rest alert: vibration and sound');
      await expect(app.getButton('Next set')).toBeVisible();
    });

    test('keeps the workout on a full disk, and saves it once there is space', async ({ app }) => {
      await app.launchApp({ pendingTaskIds: ['load-history', 'load-active-workout'], isDiskFull: true });
      await app.pressButtons('Finish workout', 'Save');
      await expect(app.screen.getByRole('alert').first()).toHaveText(
        'Storage full — workout kept, try again',
      );

      await app.setSwitch('Disk full', false);
      await app.pressButtons('Save', 'History');

      await expect(getHistoryRows(app).first()).toHaveAccessibleName(/2 exercises · 5 sets/);
    });

    test('keeps the counted reps when the app is killed during a set', async ({ app }) => {
      await app.launchApp();
      await app.pressButtons('Start workout', 'Bench Press', 'Start set');
      await app.performSet(5);

      await app.loadPath('/');
      await app.pressButtons('Finish workout');

      await expect.poll(() => getSetLabels(app)).toEqual(['Set 1, 5 reps']);
    });

    for (const controlName of ['System Back', 'Complication']) {
      test(`keeps counting on Active Set after ${controlName}`, async ({ app }) => {
        await app.launchApp();
        await app.pressButtons('Start workout', 'Bench Press', 'Start set');
        await app.revealButton('End set');

        await app.pressControls(controlName);
        await app.performSet(4);

        await expect(app.getLabelled('4 reps')).toBeVisible();
      });
    }

    test('acts once on a double press of Start set, End set, Skip and Save', async ({ app }) => {
      await app.launchApp();
      await app.pressButtons('Start workout', 'Bench Press');

      for (const label of ['Start set', 'End set', 'Skip']) await doublePressButton(app, label);
      await app.pressButtons('Finish workout');
      await doublePressButton(app, 'Save');
      await app.revealButton('Start workout');
      await app.pressButtons('History');

      await expect(getHistoryRows(app)).toHaveText([/1 exercise · 1 set/]);
    });
  });
}
