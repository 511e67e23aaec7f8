import { Accelerometer, type AccelerometerMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionSample } from '../counting/motion-sample';
import type { MotionSensor } from '../services/motion-sensor';
import { isWatch } from './form-factor';

const SAMPLE_INTERVAL_MS = 20;
// On Android, expo-sensors drops each event that is not more than the interval after the previous one.
// At 20 ms that would reduce a 50 Hz sensor to 25 Hz, and a 100 Hz sensor to 33 Hz.
const ANDROID_SAMPLE_INTERVAL_MS = 17;

function createSample({ x, y, z }: AccelerometerMeasurement, t: number): MotionSample {
  // Samples use Android's sign: z is +1 g with the screen facing up. iOS reports -1 g.
  const sign = Platform.OS === 'ios' ? -1 : 1;
  // A phone's long axis, y, lies along the forearm, so its axes are rotated by 90 degrees about z.
  const [alongForearm, acrossForearm] = isWatch() ? [x, y] : [y, -x];
  return { t, ax: sign * alongForearm, ay: sign * acrossForearm, az: sign * z };
}

export const deviceMotionSensor: MotionSensor = {
  isAvailable: () => Accelerometer.isAvailableAsync(),

  subscribe(listener) {
    const subscribedAtMs = performance.now();
    let sensorOriginMs: number | undefined;

    Accelerometer.setUpdateInterval(
      Platform.OS === 'android' ? ANDROID_SAMPLE_INTERVAL_MS : SAMPLE_INTERVAL_MS,
    );
    const subscription = Accelerometer.addListener((measurement) => {
      // `timestamp` is seconds since boot. The first sample aligns that clock with the subscription.
      const timestampMs = measurement.timestamp * 1000;
      sensorOriginMs ??= timestampMs - (performance.now() - subscribedAtMs);
      listener(createSample(measurement, timestampMs - sensorOriginMs));
    });
    return () => subscription.remove();
  },
};
