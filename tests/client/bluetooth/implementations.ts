import { ADVERTISEMENT_ID, createRadioWorld } from '../../support/radio-world';

/** Workflows are tested on the simulator, so it must pass the same tests as the adapters. */
export const IMPLEMENTATIONS = ['simulator', 'android', 'ios'] as const;

/** Ada is idle and Ben advertises. */
export async function createPhonePair(implementation: (typeof IMPLEMENTATIONS)[number]) {
  const world = createRadioWorld();
  const createPhone = () =>
    implementation === 'simulator'
      ? world.createSimulatedPhone()
      : world.createAdapterPhone(implementation);
  const ada = createPhone();
  const ben = createPhone();
  await ben.peripheral.startAdvertising(ADVERTISEMENT_ID);
  return { ...world, createPhone, ada, ben };
}
