// SCAFFOLD
import type { FakeEnvironment } from './fake-environment';
import type { MotionSensor } from '@wellmet/mobile/src/client/services/motion-sensor';

export function createFakeMotionSensor(_environment: FakeEnvironment): MotionSensor {
  return {} as MotionSensor;
}
