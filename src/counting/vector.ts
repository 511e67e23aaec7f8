/** A vector in the watch's frame. The x axis lies along the forearm. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function getLength({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function getUnitVector(vector: Vector): Vector {
  const length = getLength(vector) || 1;
  return { x: vector.x / length, y: vector.y / length, z: vector.z / length };
}

/** Between unit vectors, the distance is close to their angle in radians. */
export function getDistance(first: Vector, second: Vector): number {
  const x = first.x - second.x;
  const y = first.y - second.y;
  const z = first.z - second.z;
  return Math.sqrt(x * x + y * y + z * z);
}
