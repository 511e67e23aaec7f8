import type { MotionSample } from '../counting/motion-sample';
import type { Subscribable } from './subscription';

/** Runs at about 50 Hz while it has a subscriber. `sample.t` is milliseconds since `subscribe`. */
export interface MotionSensor extends Subscribable<MotionSample> {
  isAvailable(): Promise<boolean>;
}
