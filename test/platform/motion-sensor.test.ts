import { Accelerometer } from 'expo-sensors';

import { deviceMotionSensor } from '../../src/platform/motion-sensor';
import { simulateDevice } from './simulate-device';

jest.mock('expo-sensors', () => ({ Accelerometer: jest.requireActual('jest-mock-extended').mock() }));
jest.useFakeTimers();

const accelerometer = jest.mocked(Accelerometer);

function subscribeToSensor() {
  const samples = [];
  const remove = jest.fn();
  accelerometer.addListener.mockReturnValue({ remove });
  const unsubscribe = deviceMotionSensor.subscribe((sample) => samples.push(sample));
  return { samples, remove, unsubscribe, emitMeasurement: accelerometer.addListener.mock.lastCall![0] };
}

it('requests 50 Hz on iOS', () => {
  simulateDevice('iphone');

  subscribeToSensor();

  expect(accelerometer.setUpdateInterval).toHaveBeenLastCalledWith(20);
});

it("sets Android's throttle below the 20 ms spacing of a 50 Hz sensor", () => {
  simulateDevice('watch');

  subscribeToSensor();

  expect(accelerometer.setUpdateInterval).toHaveBeenLastCalledWith(17);
});

it.each([
  ['watch', { ax: 0.1, ay: 0.2, az: 0.9 }],
  ['android-phone', { ax: 0.2, ay: -0.1, az: 0.9 }],
  ['iphone', { ax: -0.2, ay: 0.1, az: -0.9 }],
])("maps the axes of a %s to the forearm, with Android's sign", (deviceType, expectedAxes) => {
  simulateDevice(deviceType);
  const { samples, emitMeasurement } = subscribeToSensor();

  emitMeasurement({ x: 0.1, y: 0.2, z: 0.9, timestamp: 5000 });

  expect(samples).toEqual([{ t: 0, ...expectedAxes }]);
});

it("includes the sensor's start-up delay in the first sample's time", () => {
  const { samples, emitMeasurement } = subscribeToSensor();
  jest.advanceTimersByTime(80);

  emitMeasurement({ x: 0, y: 0, z: 1, timestamp: 5000 });

  expect(samples[0].t).toBe(80);
});

it("keeps the sensor's spacing for samples that arrive in one batch", () => {
  const { samples, emitMeasurement } = subscribeToSensor();

  for (const timestamp of [5000, 5000.02, 5000.05]) emitMeasurement({ x: 0, y: 0, z: 1, timestamp });

  expect(samples.map(({ t }) => Math.round(t))).toEqual([0, 20, 50]);
});

it('restarts the time base for each subscription', () => {
  subscribeToSensor().emitMeasurement({ x: 0, y: 0, z: 1, timestamp: 5000 });
  const { samples, emitMeasurement } = subscribeToSensor();

  emitMeasurement({ x: 0, y: 0, z: 1, timestamp: 5120 });

  expect(samples[0].t).toBe(0);
});

it('stops the sensor on unsubscribe', () => {
  const { remove, unsubscribe } = subscribeToSensor();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

it('reports a missing accelerometer', async () => {
  accelerometer.isAvailableAsync.mockResolvedValue(false);

  expect(await deviceMotionSensor.isAvailable()).toBe(false);
});
