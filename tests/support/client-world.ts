import { createFakeWorld } from '@wellmet/dev/fakes/fake-world';
import { createVirtualClock } from '@wellmet/dev/fakes/virtual-clock';
import { seedAccount } from '@wellmet/dev/sample-data/seed-account';
import { startAccount } from '@wellmet/mobile/src/client/account/account';
import { loadAccountContext } from '@wellmet/mobile/src/client/account/account-context';
import { createNamedPhone, type PhoneOptions } from './phone-options';

/** Phones without React, on one virtual clock, radio and server. */
export function createClientWorld({ startMs, seed }: { startMs?: number; seed?: number } = {}) {
  const world = createFakeWorld(createVirtualClock(startMs), seed);

  /** A signed-in phone with a profile and a running account. */
  async function startPhone(displayName: string, options: PhoneOptions = {}) {
    const { userId, fakes } = createNamedPhone(world, displayName, options);
    const phone = {
      userId,
      fakes,
      account: startAccount(await seedAccount(fakes, options)),
      /** Closes the account and opens it again from storage. */
      async restart() {
        phone.account.close();
        phone.account = startAccount(await loadAccountContext(fakes, userId));
        await world.clock.advance(0);
      },
    };
    await world.clock.advance(0);
    return phone;
  }

  return { ...world, startPhone };
}
