interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A circle is a square whose `radius` is half its side. */
export interface RoundedBox extends Box {
  radius: number;
}

/** Browsers round font metrics to whole pixels. */
const TOLERANCE_PX = 0.75;

export function areOverlapping(first: Box, second: Box): boolean {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE_PX &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE_PX
  );
}

/** A rounded box is the set of points within `radius` of this box. */
function getInnerBox({ left, top, right, bottom, radius }: RoundedBox): Box {
  return { left: left + radius, top: top + radius, right: right - radius, bottom: bottom - radius };
}

export function isInsideShape(box: RoundedBox, shape: RoundedBox): boolean {
  const radius = Math.min(box.radius, shape.radius);
  const { left, top, right, bottom } = getInnerBox({ ...box, radius });
  const inner = getInnerBox(shape);
  const farthestX = Math.max(0, inner.left - left, right - inner.right);
  const farthestY = Math.max(0, inner.top - top, bottom - inner.bottom);
  return Math.hypot(farthestX, farthestY) + radius <= shape.radius + TOLERANCE_PX;
}

/** True when `box` is partly inside `shape` and partly outside. */
export function isCrossingEdge(box: RoundedBox, shape: RoundedBox): boolean {
  const inner = getInnerBox(shape);
  const nearestX = Math.max(0, inner.left - box.right, box.left - inner.right);
  const nearestY = Math.max(0, inner.top - box.bottom, box.top - inner.bottom);
  return (
    areOverlapping(box, shape) && Math.hypot(nearestX, nearestY) <= shape.radius && !isInsideShape(box, shape)
  );
}
