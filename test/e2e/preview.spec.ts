import { gzipSync } from 'node:zlib';

import { expect } from '@playwright/test';
import Papa from 'papaparse';

import { createSyntheticSet } from '../../dev/synthetic-motion/synthetic-set';
import { test } from './support/fixtures';
import type { PreviewDriver } from './support/preview-driver';

const RECORDING = Buffer.from(Papa.unparse(createSyntheticSet({ exerciseId: 'bench-press', repCount: 7 })));

async function replayRecording(app: PreviewDriver, name: string, buffer: Buffer) {
  await app.launchApp();
  await app.pressButtons('Start workout', 'Bench Press', 'Start set');
  await app.chooseFile(app.getControl('button', 'Replay a recording'), {
    name,
    mimeType: 'application/octet-stream',
    buffer,
  });
}

for (const [fileName, content] of Object.entries({
  'set.csv': RECORDING,
  'set.csv.gz': gzipSync(RECORDING),
})) {
  test(`counts the reps of the recording ${fileName}`, async ({ app }) => {
    await replayRecording(app, fileName, content);

    await expect(app.page.getByText('In the app, press End set.')).toBeVisible();
    await expect(app.getLabelled('7 reps')).toBeVisible();
  });
}

test('names the missing columns of a file that is not a recording', async ({ app }) => {
  await replayRecording(app, 'other.csv', Buffer.from('t,x\n0,1'));

  await expect(app.page.getByRole('alert')).toContainText('Missing: ax, ay, az');
});

test('keeps the chosen device after a reload', async ({ app }) => {
  await app.launchApp();

  await app.getControl('radio', '227 × 227').check();
  await app.page.reload();

  await expect(app.screen).toHaveCSS('width', '227px');
});
