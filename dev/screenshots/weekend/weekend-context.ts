import type { PhoneDriver } from '../../browser/phone-driver';
import type { ScenarioContext } from '../scenario';

export const EVENT_NAME = 'Robotics Summit';

export interface WeekendContext extends Pick<ScenarioContext, 'page' | 'capture'> {
  /** The new user. Nothing is seeded on this phone. */
  ada: PhoneDriver;
  /** An existing Pro user. */
  ben: PhoneDriver;
  /** Ada's next phone. */
  newPhone: PhoneDriver;
}
