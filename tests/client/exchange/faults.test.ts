import { beforeEach, describe, expect, it } from 'vitest';
import {
  countRecords,
  createExchangeWorld,
  editOwnCard,
  getCode,
  getConnections,
  getSavedCard,
  type ClientPhone,
} from '../../support/exchange-world';

/** Two handshakes of one frame, and two packets of two frames. */
const FRAME_COUNT = 6;
const FRAME_NUMBERS = Array.from({ length: FRAME_COUNT }, (_, index) => index + 1);
const ROLES = [
  ['scanner', 'ada'],
  ['issuer', 'ben'],
] as const;

let world: ReturnType<typeof createExchangeWorld>;
beforeEach(() => {
  world = createExchangeWorld();
});

async function expectRecordCounts(
  phones: ClientPhone[],
  expected = { connections: 1, meetups: 0 },
) {
  await world.clock.advance(5_000);
  expect(phones.map(countRecords)).toEqual(phones.map(() => expected));
}

async function relaunchApp(phone: ClientPhone) {
  phone.fakes.bluetooth.killApp();
  await phone.restart();
  phone.fakes.disk.remainingWriteCount = Infinity;
  await world.showCode(phone);
}

describe('a link fault', () => {
  it('has FRAME_COUNT frames at which it can occur', async () => {
    const { ada, ben } = await world.startPair();
    const capture = world.radio.startCapture();
    await world.swapCards(ada, ben);
    expect(capture).toHaveLength(FRAME_COUNT);
  });

  it.each([0, ...FRAME_NUMBERS])(
    'after frame %i leaves one connection on each phone',
    async (frameCount) => {
      const { ada, ben } = await world.startPair();
      ada.fakes.bluetooth.dropLinkAfterFrames(frameCount);
      expect(await world.swapCards(ada, ben)).toBe('created');
      await expectRecordCounts([ada, ben]);
    },
  );

  it.each(FRAME_NUMBERS)(
    'after frame %i of a repeat leaves one meetup on each phone',
    async (frameCount) => {
      const { ada, ben } = await world.startConnectedPair();
      ada.fakes.bluetooth.dropLinkAfterFrames(frameCount);
      await world.swapCards(ada, ben);
      await expectRecordCounts([ada, ben], { connections: 1, meetups: 1 });
    },
  );

  it('is repaired when it happens while the user aims the camera', async () => {
    const { ada, ben } = await world.startPair();
    const scanCode = world.tapBubble(ada, ben);
    await world.clock.advance(3_000);
    ada.fakes.bluetooth.dropLinks();
    expect(await world.settlePromise(scanCode())).toBe('created');
  });

  it.each([
    ['status133', 5],
    ['timeout', 1],
  ] as const)('%s on %i connects is retried', async (fault, connectCount) => {
    const { ada, ben } = await world.startPair();
    ada.fakes.bluetooth.failNextConnects(fault, connectCount);
    expect(await world.swapCards(ada, ben)).toBe('created');
  });

  it('is repaired when the issuer returns under a new address and advertisement id', async () => {
    const { ada, ben } = await world.startPair();
    const scanCode = world.tapBubble(ada, ben);
    await world.clock.advance(2_000);
    ben.account.nearby.discoverable.turnOff();
    ben.fakes.bluetooth.rotateDeviceId();
    await world.showCode(ben);
    expect(await world.settlePromise(scanCode())).toBe('created');
  });

  it('is repaired when only a timeout shows that the issuer closed the link', async () => {
    const { ada, ben } = await world.startPair();
    const { bluetoothPeripheral } = ben.fakes;
    bluetoothPeripheral.stop = bluetoothPeripheral.stopAdvertising;
    const scanCode = world.tapBubble(ada, ben);
    await world.clock.advance(2_000);
    ben.account.nearby.discoverable.turnOff();
    await world.showCode(ben);
    expect(ada.fakes.bluetooth.getLinkCount()).toBe(1);
    expect(await world.settlePromise(scanCode())).toBe('created');
  });

  it('ends the exchange after 15 s when the issuer is out of range', async () => {
    const { ada, ben } = await world.startPair();
    ben.fakes.bluetooth.setInRange(false);
    const startedAtMs = world.clock.getNowMs();
    expect(await world.swapCards(ada, ben)).toBe('timeout');
    expect(world.clock.getNowMs() - startedAtMs).toBe(15_000);
  });

  it('is not retried after the timeout', async () => {
    const { ada, ben } = await world.startPair();
    ben.fakes.bluetooth.setInRange(false);
    await world.swapCards(ada, ben);
    ben.fakes.bluetooth.setInRange(true);
    await expectRecordCounts([ada, ben], { connections: 0, meetups: 0 });
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'from seed %i leaves one connection on each phone',
    async (seed) => {
      world = createExchangeWorld(seed);
      const { ada, ben } = await world.startPair();
      Object.assign(world.radio.settings, {
        hasJitter: true,
        connectFailureRate: 0.3,
        linkDropRate: 0.3,
        linkDropMaxFrameCount: FRAME_COUNT - 1,
      });
      await world.swapCards(ada, ben);
      await expectRecordCounts([ada, ben]);
    },
  );
});

it('exchanges at every MTU from 23 to 517', async () => {
  const { ada, ben } = await world.startConnectedPair({
    ben: { card: { message: 'é'.repeat(200) } },
  });
  for (let mtu = 23; mtu <= 517; mtu += 1) {
    world.radio.settings.mtu = mtu;
    expect(await world.swapCards(ada, ben), `mtu ${mtu}`).toBe('metAgain');
  }
}, 180_000);

describe.each(ROLES)('the %s', (_role, name) => {
  it.each(FRAME_NUMBERS)(
    'recovers from Bluetooth going off for 2 s at frame %i',
    async (frameNumber) => {
      const phones = await world.startPair();
      const { bluetooth } = phones[name].fakes;
      world.runAtFrame(frameNumber, () => {
        bluetooth.setPoweredOn(false);
        world.clock.scheduleTimeout(() => bluetooth.setPoweredOn(true), 2_000);
      });
      expect(await world.swapCards(phones.ada, phones.ben)).toBe('created');
      await expectRecordCounts([phones.ada, phones.ben]);
    },
  );

  it.each(FRAME_NUMBERS)('recovers from a stall of 4 s at frame %i', async (frameNumber) => {
    const phones = await world.startPair();
    const { bluetooth } = phones[name].fakes;
    world.runAtFrame(frameNumber, () => {
      bluetooth.setStalled(true);
      world.clock.scheduleTimeout(() => bluetooth.setStalled(false), 4_000);
    });
    expect(await world.swapCards(phones.ada, phones.ben)).toBe('created');
    await expectRecordCounts([phones.ada, phones.ben]);
  });

  it.each(FRAME_NUMBERS)(
    'is backgrounded at frame %i, and a second scan adds no meetup',
    async (frameNumber) => {
      const phones = await world.startPair();
      const { appLifecycle } = phones[name].fakes;
      world.runAtFrame(frameNumber, () => appLifecycle.setState('background'));
      expect(await world.swapCards(phones.ada, phones.ben)).toBe('timeout');

      appLifecycle.setState('active');
      await world.showCode(phones[name]);
      await world.swapCards(phones.ada, phones.ben);
      await expectRecordCounts([phones.ada, phones.ben]);
    },
  );
});

describe('a storage fault', () => {
  // A repeat exchange with a newer card writes the notice, the card, the meetup and its date.
  it.each([0, 1, 2, 3])(
    'that kills the issuer after %i writes is repaired by a second scan',
    async (writeCount) => {
      const { ada, ben } = await world.startConnectedPair();
      ada.account.nearby.discoverable.turnOff();
      await editOwnCard(ada, { headline: 'Founder' });
      ben.fakes.disk.remainingWriteCount = writeCount;
      expect(await world.swapCards(ada, ben)).toBe('peerStorageFailed');

      await relaunchApp(ben);
      await world.swapCards(ada, ben);
      expect(getSavedCard(ben).headline).toBe('Founder');
      await expectRecordCounts([ada, ben], { connections: 1, meetups: 1 });
    },
  );

  it.each([0, 1, 2, 3, 4])(
    'that kills the scanner after %i writes is repaired by a second scan',
    async (writeCount) => {
      const { ada, ben } = await world.startConnectedPair();
      const payload = getCode(ben);
      await editOwnCard(ben, { headline: 'Founder' });
      ada.fakes.disk.remainingWriteCount = writeCount;
      expect(await world.swapCards(ada, ben, payload)).toBe('storageFailed');

      await relaunchApp(ada);
      await world.swapCards(ada, ben);
      expect(getSavedCard(ada).headline).toBe('Founder');
      await expectRecordCounts([ada, ben], { connections: 1, meetups: 1 });
    },
  );

  it('on the issuer saves nothing on either phone', async () => {
    const { ada, ben } = await world.startPair();
    ben.fakes.disk.remainingWriteCount = 0;
    await world.swapCards(ada, ben);
    await expectRecordCounts([ada, ben], { connections: 0, meetups: 0 });
  });
});

describe('simultaneous scans', () => {
  it.each([0, 20, 500, 1_500])(
    'of each other, %i ms apart, count as one meeting',
    async (delayMs) => {
      const { ada, ben } = await world.startPair();
      world.tapBubble(ada, ben)();
      await world.clock.advance(delayMs);
      await world.swapCards(ben, ada);
      await expectRecordCounts([ada, ben]);
    },
  );

  it.each([...FRAME_NUMBERS, 7, 8, 9, 10, 11])(
    'of each other count as one meeting when a link drops after frame %i',
    async (frameCount) => {
      const { ada, ben } = await world.startPair();
      ada.fakes.bluetooth.dropLinkAfterFrames(frameCount);
      await world.settlePromise(
        Promise.all([world.tapBubble(ada, ben)(), world.tapBubble(ben, ada)()]),
      );
      await expectRecordCounts([ada, ben]);
    },
  );

  it('of one code by five people all succeed', async () => {
    const ben = await world.startDiscoverablePhone('Ben');
    const scanners: ClientPhone[] = [];
    for (const name of ['Ada', 'Cleo', 'Dev', 'Eva', 'Finn']) {
      scanners.push(await world.startDiscoverablePhone(name));
    }
    await world.clock.advance(20_000);

    await world.settlePromise(
      Promise.all(scanners.map((scanner) => world.tapBubble(scanner, ben)())),
    );
    const peerUserIds = getConnections(ben).map(({ peerUserId }) => peerUserId);
    expect(peerUserIds.sort()).toEqual(['ada', 'cleo', 'dev', 'eva', 'finn']);
    await expectRecordCounts(scanners);
  });
});
