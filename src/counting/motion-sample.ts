/** One accelerometer reading, in g with gravity included. The x axis lies along the forearm. */
export interface MotionSample {
  /** Milliseconds since Start set. */
  t: number;
  ax: number;
  ay: number;
  az: number;
}
