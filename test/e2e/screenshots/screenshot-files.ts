import { existsSync } from 'node:fs';
import path from 'node:path';

import type { DeviceId } from '../../../dev/preview/devices';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../output/screenshots');
/** A state's first view, and its scrolled views. */
export const MAX_VIEW_COUNT = 4;

export function getDisplayName(deviceId: DeviceId, hasLargeText: boolean): string {
  return hasLargeText ? `${deviceId}-large-text` : deviceId;
}

export function getScreenshotPath(displayName: string, stateName: string, viewIndex: number): string {
  const suffix = viewIndex === 0 ? '' : `.scroll-${viewIndex}`;
  return path.join(OUTPUT_DIRECTORY, displayName, `${stateName}${suffix}.png`);
}

export function listScreenshotPaths(displayName: string, stateName: string): string[] {
  return Array.from({ length: MAX_VIEW_COUNT }, (_, index) =>
    getScreenshotPath(displayName, stateName, index),
  ).filter((screenshotPath) => existsSync(screenshotPath));
}
