import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

const IMAGE_SIZE_PX = 1024;
const IMAGES = [
  { path: 'assets/icon.png', logoSizePx: 790, background: '#000000' },
  // A launcher shows the central 72 of an adaptive icon's 108 dp.
  { path: 'assets/adaptive-icon.png', logoSizePx: 540, background: 'transparent' },
  { path: 'assets/splash-icon.png', logoSizePx: IMAGE_SIZE_PX, background: 'transparent' },
];
const VECTOR_DRAWABLE_PATHS = [
  'modules/complication/android/src/main/res/drawable/complication_icon.xml',
  'modules/rest-timer/android/src/main/res/drawable/rest_timer_icon.xml',
];

async function writeImages(logoSvg: string): Promise<void> {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const { path, logoSizePx, background } of IMAGES) {
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
        svg { width: ${logoSizePx}px }
      </style>
      ${logoSvg}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

/** At 24 dp the ring would leave too little room, so these icons are the dumbbell alone. */
function writeVectorDrawables(logoSvg: string): void {
  const pathData = /id="dumbbell" d="([^"]+)"/.exec(logoSvg)?.[1];
  assert(pathData, 'assets/logo.svg has no path with id="dumbbell".');
  const drawable = `<!-- Generated from assets/logo.svg by \`npm run assets\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="490"
  android:viewportHeight="490">
  <group android:rotation="-45" android:translateX="245" android:translateY="245">
    <path android:fillColor="#FFFFFF" android:pathData="${pathData}" />
  </group>
</vector>
`;
  for (const path of VECTOR_DRAWABLE_PATHS) writeFileSync(path, drawable);
}

const logoSvg = readFileSync('assets/logo.svg', 'utf8');
writeVectorDrawables(logoSvg);
void writeImages(logoSvg);
