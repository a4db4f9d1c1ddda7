import type { PendingLink } from '@wellmet/mobile/src/client/services/bluetooth-central';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createPhonePair, IMPLEMENTATIONS } from './implementations';

const stepArbitrary = fc.record({
  action: fc.constantFrom('connect', 'release', 'reconnect', 'drop', 'cyclePower', 'failConnect'),
  // Undefined runs the next step in the same tick. The others fall around the phases of a connect.
  delayMs: fc.constantFrom(undefined, 0, 10, 900, 1_200, 1_560, 1_700),
});

function releaseLink({ link, cancel }: PendingLink) {
  cancel();
  link.then(({ close }) => close()).catch(() => undefined);
}

it.each(IMPLEMENTATIONS)('%s opens a lasting link after any sequence of faults', async (name) => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4 }), async (steps) => {
    const { clock, openLink, ada, ben, radio } = await createPhonePair(name);
    const pendingLinks: PendingLink[] = [];
    const actions = {
      connect() {
        const pendingLink = ada.central.connect(ben.getDeviceId());
        pendingLink.link.catch(() => undefined);
        pendingLinks.push(pendingLink);
      },
      release: () => pendingLinks.splice(0).forEach(releaseLink),
      reconnect() {
        actions.release();
        actions.connect();
      },
      drop: ben.dropLinks,
      cyclePower: () => [false, true].forEach(ada.setPoweredOn),
      failConnect: () => (radio.settings.connectFailureRate = 0.5),
    };
    for (const { action, delayMs } of steps) {
      actions[action]();
      if (delayMs !== undefined) await clock.advance(delayMs);
    }
    actions.release();
    radio.settings.connectFailureRate = 0;
    await clock.advance(0);

    const { centralLink } = await openLink(ada, ben);
    await clock.advance(20_000);
    expect([centralLink.closeCount, ada.getLinkCount(), clock.getTimerCount()]).toEqual([0, 1, 0]);
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
