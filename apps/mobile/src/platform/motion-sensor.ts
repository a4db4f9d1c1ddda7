// SCAFFOLD
import type { MotionSensor } from '../client/services/motion-sensor';

export function createMotionSensor(): MotionSensor {
  return {} as MotionSensor;
}
