import { createFakePhone } from '@wellmet/dev/fakes/fake-phone';
import type { FakeWorld } from '@wellmet/dev/fakes/fake-world';
import type { AccountSeed } from '@wellmet/dev/sample-data/seed-account';

export interface PhoneOptions extends AccountSeed {
  clockOffsetMs?: number;
}

/** The user id is the first word of `displayName` in lower case; equal names share an account. */
export function createNamedPhone(
  world: FakeWorld,
  displayName: string,
  { clockOffsetMs }: PhoneOptions = {},
) {
  const userId = displayName.split(' ')[0].toLowerCase();
  return {
    userId,
    fakes: createFakePhone(world, { login: { id: userId, displayName }, clockOffsetMs }),
  };
}
