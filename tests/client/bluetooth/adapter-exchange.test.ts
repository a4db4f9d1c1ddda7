import { createFakeJpeg } from '@wellmet/dev/fakes/fake-photo-library';
import type { PhonePlatform } from '@wellmet/dev/radio/doubles/ble-plx-values';
import { describe, expect, it } from 'vitest';
import { createBluetoothAdapters } from '../../support/bluetooth-adapters';
import { createClientWorld } from '../../support/client-world';

const ADA_PHOTO = createFakeJpeg(4_000, 0xaa);
const BEN_PHOTO = createFakeJpeg(4_000, 0xbb);

describe.each([
  ['android', 'android'],
  ['android', 'ios'],
  ['ios', 'android'],
  ['ios', 'ios'],
] as const)('through the production adapters, %s scanning %s', (adaPlatform, benPlatform) => {
  /** Both phones are discoverable, and Ben shows his code. */
  async function startAdapterPair({ serverMtu }: { serverMtu?: number } = {}) {
    const { clock, radio, startPhone } = createClientWorld();

    async function startAdapterPhone(
      displayName: string,
      photoBytes: Uint8Array,
      platform: PhonePlatform,
      peerPlatform: PhonePlatform,
    ) {
      const photo = { photoBytes, thumbnailBytes: createFakeJpeg(500) };
      const phone = await startPhone(displayName, { photo });
      const { bluetooth } = phone.fakes;
      const adapters = createBluetoothAdapters({
        radio,
        bluetooth,
        platform,
        peerPlatform,
        serverMtu,
      });
      Object.assign(phone.fakes, {
        bluetoothCentral: adapters.central,
        bluetoothPeripheral: adapters.peripheral,
      });
      await phone.restart();
      await phone.account.nearby.discoverable.turnOn();
      return phone;
    }

    const ada = await startAdapterPhone('Ada', ADA_PHOTO, adaPlatform, benPlatform);
    const ben = await startAdapterPhone('Ben', BEN_PHOTO, benPlatform, adaPlatform);
    ben.account.nearby.codes.startRotation();
    await clock.advance(3_000);

    async function exchangeCards() {
      const { payload } = ben.account.nearby.codes.store.getState();
      const exchange = ada.account.nearby.prepareExchange(ben.userId);
      await Promise.all([exchange.confirmExchange(payload), clock.advance(15_000)]);
    }

    const getCards = ({ account }: typeof ada) =>
      account.records.connections.getAll().map(({ cardSnapshot }) => cardSnapshot);
    const getSavedNames = () =>
      [ada, ben].map((phone) => getCards(phone).map(({ displayName }) => displayName));
    const readSavedPhoto = (phone: typeof ada) =>
      phone.account.photos.readPhoto(getCards(phone)[0].photoUri);

    return { radio, ada, ben, exchangeCards, getSavedNames, readSavedPhoto };
  }

  it.each([23, 185, 517])('saves both cards at MTU %i', async (mtu) => {
    const { radio, exchangeCards, getSavedNames } = await startAdapterPair();
    radio.settings.mtu = mtu;
    await exchangeCards();
    expect(getSavedNames()).toEqual([['Ben'], ['Ada']]);
  });

  it('transfers both photos', async () => {
    const { ada, ben, exchangeCards, readSavedPhoto } = await startAdapterPair();
    await exchangeCards();
    expect([await readSavedPhoto(ada), await readSavedPhoto(ben)]).toEqual([BEN_PHOTO, ADA_PHOTO]);
  });

  it('transfers both photos when writes are larger than notifications', async () => {
    const { ada, ben, exchangeCards, readSavedPhoto } = await startAdapterPair({ serverMtu: 23 });
    await exchangeCards();
    expect([await readSavedPhoto(ada), await readSavedPhoto(ben)]).toEqual([BEN_PHOTO, ADA_PHOTO]);
  });

  it('disconnects afterwards', async () => {
    const { ada, exchangeCards } = await startAdapterPair();
    await exchangeCards();
    expect(ada.fakes.bluetooth.getLinkCount()).toBe(0);
  });

  it.each(['status133', 'timeout'] as const)('retries after the fault %s', async (fault) => {
    const { ada, exchangeCards, getSavedNames } = await startAdapterPair();
    ada.fakes.bluetooth.failNextConnects(fault);
    await exchangeCards();
    expect(getSavedNames()).toEqual([['Ben'], ['Ada']]);
  });

  it.each([1, 4, 7])('retries after a link drops at frame %i', async (frameCount) => {
    const { ada, exchangeCards, getSavedNames } = await startAdapterPair();
    ada.fakes.bluetooth.dropLinkAfterFrames(frameCount);
    await exchangeCards();
    expect(getSavedNames()).toEqual([['Ben'], ['Ada']]);
  });
});
