import { encodeNearbyMessage, splitIntoFrames, toJpegDataUri } from '@wellmet/core';
import { createSimulatedBluetooth } from '@wellmet/dev/radio/simulated-bluetooth';
import { fillHall } from '@wellmet/dev/sample-data/simulated-hall';
import type { BluetoothLink } from '@wellmet/mobile/src/client/services/bluetooth-central';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createExchangeWorld,
  createPhoto,
  editOwnCard,
  getBubbleNames,
  type ClientPhone,
} from '../../support/exchange-world';

let world: ReturnType<typeof createExchangeWorld>;
beforeEach(() => {
  world = createExchangeWorld();
});

const getDiscoveryState = (phone: ClientPhone) => phone.account.nearby.discovery.store.getState();

async function startAtDistance(displayName: string, distanceMeters: number) {
  const phone = await world.startDiscoverablePhone(displayName);
  phone.fakes.bluetooth.setDistanceMeters(distanceMeters);
  return phone;
}

async function startGroup() {
  const dev = await startAtDistance('Dev', 30);
  const ben = await startAtDistance('Ben', 1);
  await startAtDistance('Cleo', 6);
  const ada = await startAtDistance('Ada', 1);
  await world.clock.advance(10_000);
  return { ada, ben, dev };
}

async function startBareAdvertiser(onLink: (link: BluetoothLink) => void) {
  const { peripheral } = createSimulatedBluetooth(world.radio);
  peripheral.onLink(onLink);
  await peripheral.startAdvertising('AAAAAAAA');
}

describe('the bubbles', () => {
  it('appear nearest first', async () => {
    const { ada } = await startGroup();
    expect(getBubbleNames(ada)).toEqual(['Ben', 'Cleo', 'Dev']);
  });

  async function reverseDistances() {
    const { ada, ben, dev } = await startGroup();
    ben.fakes.bluetooth.setDistanceMeters(30);
    dev.fakes.bluetooth.setDistanceMeters(1);
    await world.clock.advance(10_000);
    return { ada };
  }

  it('keep their positions when people move', async () => {
    const { ada } = await reverseDistances();
    expect(getBubbleNames(ada)).toEqual(['Ben', 'Cleo', 'Dev']);
  });

  it('are sorted by current distance on request', async () => {
    const { ada } = await reverseDistances();
    ada.account.nearby.discovery.sortPeers();
    expect(getBubbleNames(ada)).toEqual(['Dev', 'Cleo', 'Ben']);
  });

  it('leave 15 s after the last advertisement', async () => {
    const { ada, ben } = await startGroup();
    ben.fakes.bluetooth.setInRange(false);
    await world.clock.advance(14_000);
    expect(getBubbleNames(ada)).toEqual(['Ben', 'Cleo', 'Dev']);
    await world.clock.advance(1_000);
    expect(getBubbleNames(ada)).toEqual([null, 'Cleo', 'Dev']);
  });

  it('show an edited name in the same position', async () => {
    const { ada, ben } = await startGroup();
    await editOwnCard(ben, { displayName: 'Benjamin' });
    await world.clock.advance(5_000);
    expect(getBubbleNames(ada)).toEqual(['Benjamin', 'Cleo', 'Dev']);
  });

  it('return from the cache 1 s after discoverable mode is on again', async () => {
    const { ada } = await startGroup();
    ada.account.nearby.discoverable.turnOff();
    await world.clock.advance(60_000);
    expect(getBubbleNames(ada)).toEqual([]);
    await world.showCode(ada);
    await world.clock.advance(1_000);
    expect(getBubbleNames(ada)).toEqual(['Ben', 'Cleo', 'Dev']);
  });

  it('show the name before the thumbnail', async () => {
    await world.startDiscoverablePhone('Ben', { photo: createPhoto(2) });
    const ada = await world.startDiscoverablePhone('Ada');
    await world.clock.advanceUntil(() => getBubbleNames(ada).length > 0, 2_700);
    expect(getDiscoveryState(ada).peers[0].thumbnailDataUri).toBeUndefined();
    await world.clock.advance(500);
    expect(getDiscoveryState(ada).peers[0].thumbnailDataUri).toBe(
      toJpegDataUri(createPhoto(2).thumbnailBytes),
    );
  });

  it('leave out the user’s own second phone', async () => {
    await world.startDiscoverablePhone('Ada');
    const ada = await world.startDiscoverablePhone('Ada');
    await world.clock.advance(5_000);
    expect(getBubbleNames(ada)).toEqual([]);
  });

  it('are not published again while nobody comes or goes', async () => {
    const { ada } = await startGroup();
    const state = getDiscoveryState(ada);
    await world.clock.advance(30_000);
    expect(getDiscoveryState(ada)).toBe(state);
  });
});

describe('preview fetches', () => {
  it('back off from a peer that never answers', async () => {
    let linkCount = 0;
    await startBareAdvertiser(() => (linkCount += 1));
    await world.startDiscoverablePhone('Ada');
    await world.clock.advance(120_000);
    expect(linkCount).toBe(7);
  });

  it('get past a nearer peer that sends one frame a second', async () => {
    await startBareAdvertiser(function sendSlowly(link) {
      link.sendFrame(Uint8Array.of(1, 1)).then(
        () => world.clock.scheduleTimeout(() => sendSlowly(link), 1_000),
        () => {},
      );
    });
    await startAtDistance('Ben', 10);
    const ada = await world.startDiscoverablePhone('Ada');
    await world.clock.advance(10_000);
    expect(getBubbleNames(ada)).toEqual(['Ben']);
  });

  it('report a peer with a newer protocol version', async () => {
    const [frame] = splitIntoFrames(encodeNearbyMessage({ type: 'previewResponse', v: 2 }), 182);
    await startBareAdvertiser((link) => link.sendFrame(frame));
    const ada = await world.startDiscoverablePhone('Ada');
    await world.clock.advance(5_000);
    expect(getDiscoveryState(ada).isUpdateNeeded).toBe(true);
  });

  it('are cancelled by a tap on a bubble', async () => {
    const ben = await startAtDistance('Ben', 1);
    await startAtDistance('Cleo', 20);
    const ada = await startAtDistance('Ada', 1);
    await world.clock.advance(2_700);
    const tappedAtMs = world.clock.getNowMs();
    await world.swapCards(ada, ben);
    expect(world.clock.getNowMs() - tappedAtMs).toBeLessThan(1_800);
  });

  it('from a full hall leave a newcomer a link for an exchange', async () => {
    const hall = await fillHall(world, { phoneCount: 30, createPhoto: async () => undefined });
    await world.clock.advanceUntil(
      () => hall.every(({ nearby }) => nearby.discovery.store.getState().peers.length === 29),
      300_000,
    );
    const ada = await world.startDiscoverablePhone('Ada');
    const ben = await world.startDiscoverablePhone('Ben');
    for (const { fakes } of [ada, ben]) fakes.bluetooth.setDistanceMeters(0.4);
    await world.clock.advance(3_000);

    const tappedAtMs = world.clock.getNowMs();
    expect(await world.swapCards(ada, ben)).toBe('created');
    expect(world.clock.getNowMs() - tappedAtMs).toBeLessThan(1_800);
  });
});
