import type { AccountContext } from '@wellmet/mobile/src/client/account/account-context';
import { startNearby, type Nearby } from '@wellmet/mobile/src/client/nearby/nearby';
import type { EncodedPhoto } from '@wellmet/mobile/src/client/profile/pick-photo';
import { createFakePhone, type FakePhone } from '../fakes/fake-phone';
import type { FakeWorld } from '../fakes/fake-world';
import { createSampleConnections } from './sample-connections';
import { seedAccount, type AccountSeed } from './seed-account';

const FIREBASE_USER_ID_LENGTH = 28;
/** The floor area per discoverable phone. */
const SQUARE_METERS_PER_PHONE = 10;
const CONVERSATION_DISTANCE_METERS = 1;

/** A phone without screens that runs the app's own Bluetooth code. */
export interface HallPhone {
  account: AccountContext;
  nearby: Nearby;
  fakes: FakePhone;
}

export interface HallOptions {
  phoneCount: number;
  createPhoto(phoneIndex: number): Promise<EncodedPhoto | undefined>;
}

/** Signed in, with discoverable mode off. */
export async function startHallPhone(
  world: FakeWorld,
  seed: AccountSeed,
  userId = world.random.createUuid().slice(0, FIREBASE_USER_ID_LENGTH),
): Promise<HallPhone> {
  const login = { id: userId, displayName: seed.card?.displayName ?? userId };
  const fakes = createFakePhone(world, { login });
  const account = await seedAccount(fakes, seed);
  return { account, fakes, nearby: startNearby(account) };
}

/**
 * Adds discoverable phones with invented cards, and returns them nearest first: one at conversation
 * distance, and the others spread evenly over the floor around it.
 */
export async function fillHall(
  world: FakeWorld,
  { phoneCount, createPhoto }: HallOptions,
): Promise<HallPhone[]> {
  const people = createSampleConnections(phoneCount, world.clock.getNowMs(), 'hall');
  const phones: HallPhone[] = [];
  for (const [index, { cardSnapshot, peerUserId }] of people.entries()) {
    const seed = { card: cardSnapshot, photo: await createPhoto(index) };
    const phone = await startHallPhone(world, seed, peerUserId);
    const radiusMeters = Math.sqrt((index * SQUARE_METERS_PER_PHONE) / Math.PI);
    phone.fakes.bluetooth.setDistanceMeters(Math.max(CONVERSATION_DISTANCE_METERS, radiusMeters));
    await phone.nearby.discoverable.turnOn();
    phones.push(phone);
  }
  return phones;
}
