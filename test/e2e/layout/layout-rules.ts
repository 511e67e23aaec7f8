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

/** Items that must be visible together: a whole control, or else a single word or icon. */
function groupItems({ items }: MeasuredView, device: Device) {
  const groups = new Map<string, { description: string; items: DrawnItem[] }>();
  for (const item of items) {
    const { control } = item;
    // A control taller than half the screen is read by scrolling, like plain text.
    if (control && control.height <= device.height / 2) {
      const earlierItems = groups.get(control.id)?.items ?? [];
      groups.set(control.id, {
        description: `The control "${control.name}"`,
        items: [...earlierItems, item],
      });
    } else if (item.kind !== 'background') {
      groups.set(item.id, { description: item.description, items: [item] });
    }
  }
  return groups;
}

function* findClippedItems(views: MeasuredView[], device: Device) {
  const safeArea = getSafeArea(device);
  const isFullyVisible = ({ box, clipBox }: DrawnItem) =>
    isInsideShape(box, clipBox) && isInsideShape(box, safeArea);
  const isPartlyVisible = ({ box, clipBox }: DrawnItem) => areOverlapping(box, clipBox);
  const groupsByView = views.map((view) => groupItems(view, device));

  for (const [id, { description }] of new Map(groupsByView.flatMap((groups) => [...groups]))) {
    const measurements = groupsByView.flatMap((groups) => groups.get(id) ?? []);
    if (measurements.some(({ items }) => items.every(isFullyVisible))) continue;
    // A virtualised list unmounts rows that are off the screen. They are measured again under a new id.
    const isVirtualisedRow =
      measurements.length < views.length && !measurements.some(({ items }) => items.some(isPartlyVisible));
    if (!isVirtualisedRow) yield `${description} is never fully visible`;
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
