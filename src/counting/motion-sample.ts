/** One accelerometer reading, in g with gravity included. The x axis lies along the forearm. */
export interface MotionSample {
  /** Milliseconds since Start set. */
  t: number;
  ax: number;
  ay: number;
  az: number;
}

/** Standard gravity: the size of 1 g. */
export const GRAVITY_M_PER_S2 = 9.80665;
