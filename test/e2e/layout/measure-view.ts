import type { RoundedBox } from './geometry';

export interface DrawnItem {
  /** Equal at every scroll position. */
  id: string;
  kind: 'word' | 'icon' | 'background';
  description: string;
  /** Relative to the screen. A word's box bounds its glyphs, not its line. */
  box: RoundedBox;
  /** The area that the item's ancestors do not clip. */
  clipBox: RoundedBox;
  /** The row or button that the item belongs to. */
  control?: { id: string; name: string; height: number };
}

export interface MeasuredView {
  items: DrawnItem[];
  words: { description: string; fontSize: number; lineCount: number }[];
  controls: { name: string; hasRole: boolean; width: number; height: number; isValueClipped: boolean }[];
}

/**
 * Runs in the browser, so it can refer to no value outside itself. `nodeIds` persists between calls.
 * Returns a `MeasuredView` as JSON, because Playwright serialises large objects slowly.
 */
export function measureView(
  root: Element,
  { screen, nodeIds }: { screen: Element; nodeIds: Map<Node, string> },
): string {
  const CONTROL_SELECTOR =
    'button, input, textarea, [tabindex="0"], [role=button], [role=switch], [role=radio], [role=link]';
  const view: MeasuredView = { items: [], words: [], controls: [] };
  const origin = screen.getBoundingClientRect();
  const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;

  function getNodeId(node: Node): string {
    if (!nodeIds.has(node)) nodeIds.set(node, String(nodeIds.size));
    return nodeIds.get(node)!;
  }

  function createBox({ left, top, right, bottom }: DOMRect, radius = 0): RoundedBox {
    return {
      left: left - origin.x,
      top: top - origin.y,
      right: right - origin.x,
      bottom: bottom - origin.y,
      radius,
    };
  }

  function intersectBoxes(first: RoundedBox, second: RoundedBox): RoundedBox {
    return {
      left: Math.max(first.left, second.left),
      top: Math.max(first.top, second.top),
      right: Math.min(first.right, second.right),
      bottom: Math.min(first.bottom, second.bottom),
      radius: 0,
    };
  }

  function getGlyphBox(word: string, lineRect: DOMRect, style: CSSStyleDeclaration): RoundedBox {
    // Measuring at a large size makes the rounding of the metrics negligible.
    canvas.font = `1000px ${style.fontFamily}`;
    const metrics = canvas.measureText(word);
    const scale = lineRect.height / (metrics.fontBoundingBoxAscent + metrics.fontBoundingBoxDescent);
    const box = createBox(lineRect);
    const baseline = box.top + metrics.fontBoundingBoxAscent * scale;
    return {
      ...box,
      top: baseline - metrics.actualBoundingBoxAscent * scale,
      bottom: baseline + metrics.actualBoundingBoxDescent * scale,
    };
  }

  type Ancestry = Pick<DrawnItem, 'clipBox' | 'control'>;

  function measureWords(node: Text, style: CSSStyleDeclaration, ancestry: Ancestry) {
    // A line may end after a hyphen.
    [...node.data.matchAll(/[^\s-]+-?/g)].forEach(({ 0: word, index }, wordIndex) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineRects = [...range.getClientRects()].filter((rect) => rect.width > 0);
      const text = node.parentElement!.textContent;
      const description = text === word ? `"${word}"` : `"${word}" of "${text}"`;
      view.words.push({ description, fontSize: parseFloat(style.fontSize), lineCount: lineRects.length });
      const box = getGlyphBox(word, lineRects[0]!, style);
      view.items.push({ id: `${getNodeId(node)}.${wordIndex}`, kind: 'word', description, box, ...ancestry });
    });
  }

  function measureControl(element: HTMLElement): DrawnItem['control'] {
    const name = (element.ariaLabel ?? element.innerText).trim();
    // The layout size ignores the scale transform of a row near the edge of a round screen.
    const { offsetWidth: width, offsetHeight: height } = element;
    const hasRole = element.matches('button, input, textarea, [role]');
    const isValueClipped = element.matches('input') && element.scrollWidth > element.clientWidth + 1;
    view.controls.push({ name, hasRole, width, height, isValueClipped });
    return { id: getNodeId(element), name, height };
  }

  function measureBackground(element: HTMLElement, style: CSSStyleDeclaration, ancestry: Ancestry) {
    // Neither transparent nor black shows on the app's black background.
    if (/^rgba?\(0, 0, 0/.test(style.backgroundColor) || element.offsetWidth === 0) return;
    const rect = element.getBoundingClientRect();
    const scaledRadius = (parseFloat(style.borderTopLeftRadius) * rect.width) / element.offsetWidth;
    const box = createBox(rect, Math.min(scaledRadius, rect.width / 2, rect.height / 2));
    const description = `the background of "${ancestry.control?.name ?? element.textContent.slice(0, 30)}"`;
    view.items.push({ id: getNodeId(element), kind: 'background', description, box, ...ancestry });
  }

  function measureElement(element: Element, parentAncestry: Ancestry) {
    const style = getComputedStyle(element);
    // The toast stands in for the system's, and is not part of the app's layout.
    if (style.display === 'none' || element.ariaLabel === 'Toast') return;
    const ancestry = { ...parentAncestry };
    const box = createBox(element.getBoundingClientRect());

    if (element.matches('svg[viewBox="0 0 24 24"]')) {
      const description = ancestry.control ? `the icon of "${ancestry.control.name}"` : 'an icon';
      view.items.push({ id: getNodeId(element), kind: 'icon', description, box, ...ancestry });
    }
    if (!(element instanceof HTMLElement)) return;
    if (element.matches(CONTROL_SELECTOR)) ancestry.control = measureControl(element);
    measureBackground(element, style, ancestry);
    if (element.matches('textarea')) return;

    if (style.overflow !== 'visible') ancestry.clipBox = intersectBoxes(ancestry.clipBox, box);
    for (const child of element.childNodes) {
      if (child instanceof Text) measureWords(child, style, ancestry);
      if (child instanceof Element) measureElement(child, ancestry);
    }
  }

  measureElement(root, { clipBox: createBox(origin) });
  return JSON.stringify(view);
}
