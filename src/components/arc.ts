export interface Arc {
  /** The x and y of the circle's centre. */
  center: number;
  radius: number;
  /** Clockwise from 12 o'clock. */
  startDegrees: number;
  sweepDegrees: number;
}

/** An SVG path with its length, which dash patterns need. */
export interface MeasuredPath {
  path: string;
  length: number;
}

export function createArcPath({ center, radius, startDegrees, sweepDegrees }: Arc): MeasuredPath {
  function getPoint(fraction: number) {
    const radians = ((startDegrees + sweepDegrees * fraction) * Math.PI) / 180;
    return `${(center + radius * Math.sin(radians)).toFixed(2)} ${(center - radius * Math.cos(radians)).toFixed(2)}`;
  }
  // Two halves, because one SVG arc command cannot draw a full circle.
  const arcCommand = `A ${radius} ${radius} 0 0 1`;
  return {
    path: `M ${getPoint(0)} ${arcCommand} ${getPoint(0.5)} ${arcCommand} ${getPoint(1)}`,
    length: (radius * sweepDegrees * Math.PI) / 180,
  };
}

/** The left, top and right sides of a rectangle with rounded top corners, drawn clockwise. */
export function createOpenRectanglePath(
  width: number,
  height: number,
  inset: number,
  cornerRadius: number,
): MeasuredPath {
  const [left, top, right, bottom] = [inset, inset, width - inset, height - inset];
  const cornerCommand = `A ${cornerRadius} ${cornerRadius} 0 0 1`;
  const straightLength = 2 * (bottom - top) + (right - left) - 4 * cornerRadius;
  return {
    path: [
      `M ${left} ${bottom} V ${top + cornerRadius} ${cornerCommand} ${left + cornerRadius} ${top}`,
      `H ${right - cornerRadius} ${cornerCommand} ${right} ${top + cornerRadius} V ${bottom}`,
    ].join(' '),
    length: straightLength + Math.PI * cornerRadius,
  };
}
