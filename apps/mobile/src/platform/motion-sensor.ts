import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { MotionSensor } from '../client/services/motion-sensor';

export function createMotionSensor(): MotionSensor {
  // Core Motion reports gravity (z = -1 face up). Android reports the opposite reaction force, and
  // expo-sensors converts only its unit.
  const sign = Platform.OS === 'android' ? -1 : 1;

  return {
    isAvailable: () => Accelerometer.isAvailableAsync().catch(() => false),
    watchGravity(intervalMs, listener) {
      Accelerometer.setUpdateInterval(intervalMs);
      const subscription = Accelerometer.addListener(({ x, y, z }) =>
        listener({ x: sign * x, y: sign * y, z: sign * z }),
      );
      return () => subscription.remove();
    },
  };
}
