import type { Locator } from '@playwright/test';

/** Waits for the frames in which layout events and scroll-driven styles take effect. */
export function waitForFrames(screen: Locator): Promise<void> {
  return screen.page().evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

/** The open dialog, which covers everything else, or the whole screen. */
export function getTopLayer(screen: Locator) {
  return screen.evaluateHandle(
    (element) =>
      [...element.querySelectorAll('[aria-modal]')].find((dialog) => dialog.checkVisibility()) ?? element,
  );
}

function findScrollElement(root: Element): Element {
  const isScrollable = (element: Element) =>
    element.scrollHeight > element.clientHeight + 1 &&
    /auto|scroll/.test(getComputedStyle(element).overflowY);
  // A detached element has a scroll range of zero.
  return [...root.querySelectorAll('div')].find(isScrollable) ?? document.createElement('div');
}

/** The displayed screen's vertical scroll view. `maxOffset` is 0 when nothing scrolls. */
export async function getScrollView(screen: Locator) {
  const handle = await (await getTopLayer(screen)).evaluateHandle(findScrollElement);
  return {
    /** A virtualised list grows as it scrolls, so `maxOffset` can change. */
    getMetrics: () =>
      handle.evaluate(({ scrollTop, scrollHeight, clientHeight }) => ({
        offset: scrollTop,
        maxOffset: scrollHeight - clientHeight,
        height: clientHeight,
      })),
    async scrollTo(offset: number) {
      await handle.evaluate((element, scrollTop) => (element.scrollTop = scrollTop), offset);
      await waitForFrames(screen);
    },
  };
}
