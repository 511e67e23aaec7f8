import type { Locator } from '@playwright/test';

import type { Device } from '../../../dev/preview/devices';
import { getScrollView, getTopLayer } from '../support/scrolling';
import { applyLayoutRules } from './layout-rules';
import { type MeasuredView, measureView } from './measure-view';

/** Scrolls through the displayed screen, describes each violation of the layout rules, and scrolls back. */
export async function findLayoutFaults(screen: Locator, device: Device): Promise<string[]> {
  const topLayer = await getTopLayer(screen);
  const scrollView = await getScrollView(screen);
  const context = await screen.evaluateHandle((element) => ({
    screen: element,
    nodeIds: new Map<Node, string>(),
  }));
  const { offset: initialOffset, maxOffset, height } = await scrollView.getMetrics();
  // A full-width row fits a round screen only near its centre.
  const stepPx = height / (device.shape === 'round-watch' ? 4 : 2);
  const readView = async (): Promise<MeasuredView> =>
    JSON.parse(await topLayer.evaluate(measureView, context));
  const views = [await readView()];

  if (maxOffset > 0) {
    for (let offset = 0; offset < (await scrollView.getMetrics()).maxOffset + stepPx; offset += stepPx) {
      await scrollView.scrollTo(offset);
      views.push(await readView());
    }
    await scrollView.scrollTo(initialOffset);
  }
  return applyLayoutRules(views, device);
}
