import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import Papa from 'papaparse';

import { test } from './support/fixtures';
import type { PreviewDriver } from './support/preview-driver';

async function pickBackup(app: PreviewDriver, buffer: Buffer) {
  const file = { name: 'backup.json', mimeType: 'application/json', buffer };
  await app.chooseFile(await app.revealButton('Restore a backup'), file);
}

async function resetDevice(app: PreviewDriver) {
  await app.pressControls('Reset everything');
  await app.getText('Your first workout').waitFor();
}

test('exports one CSV row for each set', async ({ app }) => {
  await app.launchApp({ pendingTaskIds: ['load-active-workout'] });
  await app.pressButtons('Finish workout', 'Save', 'Settings');

  const csvText = readFileSync(await app.downloadFile('Export CSV'), 'utf8');

  const { data: rows } = Papa.parse<Record<string, unknown>>(csvText, {
    delimiter: ';',
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  expect(rows.map((row) => [row['Exercise Name'], row['Set Order'], row['Weight (kg)'], row.Reps])).toEqual([
    [expect.stringContaining('Lat Pulldown'), 1, 55, 10],
    [expect.stringContaining('Lat Pulldown'), 2, 55, 9],
    [expect.stringContaining('Bench Press'), 1, 60, 8],
    [expect.stringContaining('Bench Press'), 2, 67.5, 8],
    [expect.stringContaining('Bench Press'), 3, 72.5, 8],
  ]);
});

test.describe('with a backup of the sample history', () => {
  let backup: Buffer;

  test.beforeEach(async ({ app }) => {
    await app.launchApp({ path: '/settings', pendingTaskIds: ['load-history'] });
    await app.screen.getByRole('radio', { name: 'lb' }).click();
    backup = readFileSync(await app.downloadFile('Back up'));
  });

  test('restores everything on a new phone', async ({ app }) => {
    await resetDevice(app);
    await app.pressButtons('Settings');

    await pickBackup(app, backup);
    await expect(app.getText(/^Adds 40 workouts/)).toBeVisible();
    await app.pressButtons('Restore', 'OK');

    const secondBackup = readFileSync(await app.downloadFile('Back up'));
    expect(JSON.parse(String(secondBackup))).toEqual(JSON.parse(String(backup)));
  });

  test('adds no duplicate on the same phone', async ({ app }) => {
    await pickBackup(app, backup);
    await app.pressButtons('Restore');

    await expect(app.getText(/^0 workouts added/)).toBeVisible();
  });

  test('names the cause when the file is truncated', async ({ app }) => {
    await pickBackup(app, backup.subarray(0, 5000));

    await expect(app.screen.getByRole('dialog', { name: 'Can’t restore this file' })).toContainText(
      'cut short',
    );
  });
});
