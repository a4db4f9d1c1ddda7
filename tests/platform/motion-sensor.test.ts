import { createMotionSensor } from '@wellmet/mobile/src/platform/motion-sensor';
import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

jest.mock('expo-sensors', () => ({
  Accelerometer: {
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

it.each([
  ['ios', { x: 0.1, y: -0.6, z: -0.8 }],
  ['android', { x: -0.1, y: 0.6, z: 0.8 }],
] as const)('reports the direction of gravity on %s', (platform, measurement) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  createMotionSensor().watchGravity(33, listener);
  jest.mocked(Accelerometer.addListener).mock.lastCall[0]({ ...measurement, timestamp: 0 });
  expect(listener).toHaveBeenCalledWith({ x: 0.1, y: -0.6, z: -0.8 });
});

it('removes the native listener on unsubscribe', () => {
  const unsubscribe = createMotionSensor().watchGravity(33, () => {});
  unsubscribe();
  expect(jest.mocked(Accelerometer.addListener).mock.results[0].value.remove).toHaveBeenCalledTimes(
    1,
  );
});
