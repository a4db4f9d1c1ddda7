import { createTiltConverter, type FieldPoint } from '@wellmet/core';
import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useServices } from '../../../../providers/contexts';

const SAMPLE_INTERVAL_MS = 33;

/** Reads the sensor while `isRunning`. Each start calibrates again, since the grip may have changed. */
export function useTiltSteering(isRunning: boolean) {
  const { motionSensor } = useServices();
  const steering = useSharedValue<FieldPoint>({ x: 0, y: 0 });
  const [isTiltAvailable, setIsTiltAvailable] = useState(true);
  const [calibrationCount, setCalibrationCount] = useState(0);

  useEffect(() => {
    void motionSensor.isAvailable().then(setIsTiltAvailable);
  }, [motionSensor]);

  useEffect(() => {
    if (!isRunning || !isTiltAvailable) return;
    const convertTilt = createTiltConverter();
    return motionSensor.watchGravity(SAMPLE_INTERVAL_MS, (gravity) =>
      steering.set(convertTilt(gravity)),
    );
  }, [motionSensor, steering, isRunning, isTiltAvailable, calibrationCount]);

  return {
    steering,
    isTiltAvailable,
    calibrateTilt: () => setCalibrationCount(calibrationCount + 1),
  };
}
