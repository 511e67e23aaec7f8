import type { Locator } from '@playwright/test';

import type { Device } from '../../../dev/preview/devices';
import { getScrollView, getTopLayer } from '../support/scrolling';
import { applyLayoutRules } from './layout-rules';
import { type MeasuredView, measureView } from './measure-view';

const FINE_STEP_PX = 8;

/** Measures the displayed screen as it is, then at every `stepPx` of its scroll range, and scrolls back. */
async function measureViews(screen: Locator, stepPx: number): Promise<MeasuredView[]> {
  const topLayer = await getTopLayer(screen);
  const scrollView = await getScrollView(screen);
  const context = await screen.evaluateHandle((element) => ({
    screen: element,
    nodeIds: new Map<Node, string>(),
  }));
  const readView = async () => JSON.parse(await topLayer.evaluate(measureView, context));
  const views = [await readView()];

  const initialMetrics = await scrollView.getMetrics();
  if (initialMetrics.maxOffset === 0) return views;
  for (let offset = 0; offset < (await scrollView.getMetrics()).maxOffset + stepPx; offset += stepPx) {
    await scrollView.scrollTo(offset);
    views.push(await readView());
  }
  await scrollView.scrollTo(initialMetrics.offset);
  return views;
}

/** Describes each violation of the layout rules on the displayed screen. */
export async function findLayoutFaults(screen: Locator, device: Device): Promise<string[]> {
  const faults = applyLayoutRules(await measureViews(screen, device.height / 4), device);
  if (faults.length === 0 || device.shape !== 'round-watch') return faults;
  // A tall row fits a round screen only near its centre, which the coarse steps can miss.
  return applyLayoutRules(await measureViews(screen, FINE_STEP_PX), device);
}
