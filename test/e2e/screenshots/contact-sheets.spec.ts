import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { type Page, test } from '@playwright/test';

import { type Device, DEVICE_IDS, DEVICES } from '../../../dev/preview/devices';
import { STATE_NAMES } from '../states/state-tests';
import { getDisplayName, listScreenshotPaths, OUTPUT_DIRECTORY } from './screenshot-files';

const PHONE_GRID = { columnCount: 5, rowCount: 2 };
const WATCH_GRID = { columnCount: 6, rowCount: 4 };

function getModifiedAtMs(filePath: string): number {
  return statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function createSheetHtml(
  title: string,
  screenshotPaths: string[],
  columnCount: number,
  width: number,
): string {
  const figures = screenshotPaths.map(
    (screenshotPath) => `<div>
      <img width="${width}" src="data:image/png;base64,${readFileSync(screenshotPath, 'base64')}">
      ${path.basename(screenshotPath, '.png')}
    </div>`,
  );
  return `<style>
      main { display: inline-grid; grid-template-columns: repeat(${columnCount}, ${width}px); gap: 14px 18px;
        padding: 18px; background: #30343b; color: #f5f7fa; font: ${10 + width / 48}px sans-serif; text-align: center; }
      header { grid-column: 1 / -1; font-weight: bold; }
      img { display: block; margin-bottom: 5px; }
    </style>
    <main><header>${title}</header>${figures.join('')}</main>`;
}

/** Writes `<displayName>-sheet-<number>.png`, unless no screenshot is newer than the existing sheets. */
async function writeSheets(page: Page, displayName: string, { shape, width }: Device) {
  const sheetPrefix = `${displayName}-sheet-`;
  const getSheetPath = (sheetIndex: number) =>
    path.join(OUTPUT_DIRECTORY, `${sheetPrefix}${sheetIndex + 1}.png`);
  const screenshotPaths = STATE_NAMES.flatMap((stateName) => listScreenshotPaths(displayName, stateName));
  if (Math.max(...screenshotPaths.map(getModifiedAtMs)) < getModifiedAtMs(getSheetPath(0))) return;

  for (const fileName of readdirSync(OUTPUT_DIRECTORY)) {
    if (fileName.startsWith(sheetPrefix)) rmSync(path.join(OUTPUT_DIRECTORY, fileName));
  }
  const { columnCount, rowCount } = shape === 'phone' ? PHONE_GRID : WATCH_GRID;
  const cellCount = columnCount * rowCount;
  const sheetCount = Math.ceil(screenshotPaths.length / cellCount);
  for (let sheetIndex = 0; sheetIndex < sheetCount; sheetIndex++) {
    const title = `${displayName} (${sheetIndex + 1} of ${sheetCount})`;
    const sheetScreenshotPaths = screenshotPaths.slice(sheetIndex * cellCount, (sheetIndex + 1) * cellCount);
    await page.setContent(createSheetHtml(title, sheetScreenshotPaths, columnCount, width));
    await page.getByRole('main').screenshot({ path: getSheetPath(sheetIndex) });
  }
}

test.use({ deviceScaleFactor: 1.5 });

for (const deviceId of DEVICE_IDS) {
  test(`writes the contact sheets of ${deviceId}`, async ({ page }) => {
    await writeSheets(page, getDisplayName(deviceId, false), DEVICES[deviceId]);
    await writeSheets(page, getDisplayName(deviceId, true), DEVICES[deviceId]);
  });
}
