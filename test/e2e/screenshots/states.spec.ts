import { rmSync } from 'node:fs';

import { DEVICE_IDS } from '../../../dev/preview/devices';
import { declareStateTests } from '../states/state-tests';
import { test } from '../support/fixtures';
import type { PreviewDriver } from '../support/preview-driver';
import { getScrollView } from '../support/scrolling';
import { getDisplayName, getScreenshotPath, listScreenshotPaths, MAX_VIEW_COUNT } from './screenshot-files';

/** Consecutive views overlap, so that no row is cut in both. */
const SCROLL_STEP_FRACTION = 0.75;
/** Leaves only the app: the corners outside its screen become transparent. */
const SCREEN_ONLY_STYLE = `
  html, body, .preview, .case { background: none !important; box-shadow: none !important; }
  .strap, .device-event, [aria-label='Toast'] { visibility: hidden; }`;

async function captureViews(
  { screen }: PreviewDriver,
  displayName: string,
  stateName: string,
  viewCount: number,
) {
  listScreenshotPaths(displayName, stateName).forEach((stalePath) => rmSync(stalePath));
  const scrollView = await getScrollView(screen);
  const initialOffset = (await scrollView.getMetrics()).offset;

  for (let viewIndex = 0; viewIndex < viewCount; viewIndex++) {
    if (viewIndex > 0) {
      const { offset, maxOffset, height } = await scrollView.getMetrics();
      if (offset >= maxOffset - 1) break;
      await scrollView.scrollTo(
        viewIndex === viewCount - 1 ? maxOffset : offset + height * SCROLL_STEP_FRACTION,
      );
    }
    const path = getScreenshotPath(displayName, stateName, viewIndex);
    await screen.screenshot({ path, omitBackground: true, style: SCREEN_ONLY_STYLE });
  }
  await scrollView.scrollTo(initialOffset);
}

test.use({ deviceScaleFactor: 2 });

for (const deviceId of DEVICE_IDS) {
  declareStateTests(deviceId, (app, stateName, hasLargeText) =>
    captureViews(app, getDisplayName(deviceId, hasLargeText), stateName, hasLargeText ? 1 : MAX_VIEW_COUNT),
  );
}
