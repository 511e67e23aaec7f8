import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.use({ deviceId: 'round-192' });

test('the crown turns a stepper', async ({ app }) => {
  await app.launchApp();
  await app.pressButtons('Start workout', 'Bench Press', 'Rest');
  await app.revealButton('Increase rest');

  await app.pressControls('Crown down', 'Crown down', 'Crown up');

  await expect(app.getText('1:45')).toBeVisible();
});

test('the mouse wheel scrolls a list through the crown', async ({ app }) => {
  await app.launchApp();
  await (await app.revealButton('Start workout')).hover();

  await app.page.mouse.wheel(0, 300);

  await expect(app.getButton('Progress')).toBeInViewport({ ratio: 1 });
});
