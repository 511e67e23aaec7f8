/** A vector in the watch's frame. The x axis lies along the forearm. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

// Hermes looks up the global `Math` again on every call.
const { sqrt } = Math;

export function getLength(x: number, y: number, z: number): number {
  return sqrt(x * x + y * y + z * z);
}

export function getUnitVector({ x, y, z }: Vector): Vector {
  const length = getLength(x, y, z) || 1;
  return { x: x / length, y: y / length, z: z / length };
}

/** Between unit vectors, the distance is close to their angle in radians. */
export function getDistance(first: Vector, second: Vector): number {
  return getLength(first.x - second.x, first.y - second.y, first.z - second.z);
}
