import type { Device } from '../../../dev/preview/devices';
import { areOverlapping, isCrossingEdge, isInsideShape, type RoundedBox } from './geometry';
import type { DrawnItem, MeasuredView } from './measure-view';

const MIN_TARGET_SIZE_DP = 48;
const MIN_FONT_SIZE_DP = 12;

function* findControlFaults({ controls }: MeasuredView) {
  for (const { name, hasRole, width, height, isValueClipped } of controls) {
    if (name === '') yield `A ${width} × ${height} control has no accessible name`;
    if (!hasRole) yield `"${name}" has no role`;
    if (Math.min(width, height) < MIN_TARGET_SIZE_DP) yield `"${name}" is only ${width} × ${height} dp`;
    if (isValueClipped) yield `The value of "${name}" is clipped`;
  }
}

function* findWordFaults({ words }: MeasuredView) {
  for (const { description, fontSize, lineCount } of words) {
    if (fontSize < MIN_FONT_SIZE_DP) yield `${description} has font size ${fontSize}`;
    if (lineCount > 1) yield `${description} breaks across lines`;
  }
}

function* findOverlaps({ items }: MeasuredView) {
  const unclippedWords = items.filter(
    ({ kind, box, clipBox }) => kind === 'word' && isInsideShape(box, clipBox),
  );
  for (const word of unclippedWords) {
    for (const other of items) {
      if (other === word || !areOverlapping(word.box, other.clipBox)) continue;
      if (other.kind === 'background') {
        if (isCrossingEdge(word.box, other.box))
          yield `${word.description} crosses the edge of ${other.description}`;
      } else if (areOverlapping(word.box, other.box)) {
        yield [word.description, other.description].sort().join(' overlaps ');
      }
    }
  }
}

function getSafeArea({ shape, width, height, insets }: Device): RoundedBox {
  const radius = shape === 'round-watch' ? width / 2 : 0;
  return { left: 0, top: insets.top, right: width, bottom: height - insets.bottom, radius };
}

/**
 * Each word and icon must be fully visible in one of `views`, and so must each control as a whole. A control
 * taller than half the screen is read by scrolling, so only its words and icons count.
 */
function* findClippedItems(views: MeasuredView[], device: Device) {
  const safeArea = getSafeArea(device);
  const isVisible = ({ box, clipBox }: DrawnItem) =>
    isInsideShape(box, clipBox) && isInsideShape(box, safeArea);
  const descriptions = new Map<string, string>();
  const visibleIds = new Set<string>();

  for (const { items } of views) {
    const clippedControlIds = new Set(
      items.filter((item) => !isVisible(item)).map(({ control }) => control?.id),
    );
    for (const item of items) {
      const { control } = item;
      if (control && control.height <= device.height / 2) {
        descriptions.set(control.id, `The control "${control.name}"`);
        if (!clippedControlIds.has(control.id)) visibleIds.add(control.id);
      } else if (item.kind !== 'background') {
        descriptions.set(item.id, item.description);
        if (isVisible(item)) visibleIds.add(item.id);
      }
    }
  }
  for (const [id, description] of descriptions) {
    if (!visibleIds.has(id)) yield `${description} is never fully visible`;
  }
}

/** `views` are one screen's measurements at scroll positions that cover all of it. */
export function applyLayoutRules(views: MeasuredView[], device: Device): string[] {
  const viewFaults = views.flatMap((view) => [
    ...findControlFaults(view),
    ...findWordFaults(view),
    ...findOverlaps(view),
  ]);
  return [...new Set([...viewFaults, ...findClippedItems(views, device)])];
}
