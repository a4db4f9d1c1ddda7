import { getErrorCode, PHOTO_FORMAT, THUMBNAIL_FORMAT, type ExchangePayload } from '@wellmet/core';
import { createFakeJpeg } from '@wellmet/dev/fakes/fake-photo-library';
import { getOwnProfile, saveOwnProfile } from '@wellmet/mobile/src/client/profile/own-profile';
import { createClientWorld } from './client-world';
import type { PhoneOptions } from './phone-options';

export type ClientPhone = Awaited<ReturnType<ReturnType<typeof createClientWorld>['startPhone']>>;

export const getConnections = (phone: ClientPhone) => phone.account.records.connections.getAll();
export const getMeetups = (phone: ClientPhone) => phone.account.records.meetups.getAll();
export const getSavedCard = (phone: ClientPhone) => getConnections(phone)[0].cardSnapshot;
export const getCode = (phone: ClientPhone) => phone.account.nearby.codes.store.getState().payload;

export function countRecords(phone: ClientPhone) {
  return { connections: getConnections(phone).length, meetups: getMeetups(phone).length };
}

/** Null stands for an empty grid cell. */
export function getBubbleNames(phone: ClientPhone) {
  return phone.account.nearby.discovery.store
    .getState()
    .grid.map((peer) => peer?.displayName ?? null);
}

export function createPhoto(fillByte: number) {
  return {
    photoBytes: createFakeJpeg(PHOTO_FORMAT.maxBytes, fillByte),
    thumbnailBytes: createFakeJpeg(THUMBNAIL_FORMAT.maxBytes, fillByte),
  };
}

export async function readSavedPhoto(phone: ClientPhone) {
  const { photoUri } = getSavedCard(phone);
  return photoUri ? phone.account.photos.readPhoto(photoUri) : null;
}

export function editOwnCard({ account }: ClientPhone, fields: object, photo?) {
  return saveOwnProfile(account, { ...getOwnProfile(account), ...fields }, photo);
}

/** A client world whose phones are discoverable and show their codes. */
export function createExchangeWorld(seed?: number) {
  const world = createClientWorld({ seed });
  const { clock } = world;

  async function showCode({ account }: ClientPhone) {
    await account.nearby.discoverable.turnOn();
    const hideCode = account.nearby.codes.startRotation();
    await clock.advance(0);
    return hideCode;
  }

  async function startDiscoverablePhone(displayName: string, options?: PhoneOptions) {
    const phone = await world.startPhone(displayName, options);
    await showCode(phone);
    return phone;
  }

  /** Ada and Ben, once each sees the other and no link is open. */
  async function startPair(options: { ada?: PhoneOptions; ben?: PhoneOptions } = {}) {
    const ada = await startDiscoverablePhone('Ada', options.ada);
    const ben = await startDiscoverablePhone('Ben', options.ben);
    await clock.advance(5_000);
    return { ada, ben };
  }

  /** Advances the clock until `promise` settles. Returns its value, or its error's code. */
  async function settlePromise<Value>(promise: Promise<Value>): Promise<Value | string> {
    let isSettled = false;
    const result = promise
      .catch((error) => getErrorCode(error) ?? Promise.reject(error))
      .finally(() => (isSettled = true));
    await clock.advanceUntil(() => isSettled, 60_000);
    return result;
  }

  /** Taps the issuer's bubble. The result scans a code, and resolves with the outcome or error code. */
  function tapBubble(scanner: ClientPhone, issuer: ClientPhone) {
    const exchange = scanner.account.nearby.prepareExchange(issuer.userId);
    return function scanCode(payload: ExchangePayload = getCode(issuer)) {
      return exchange
        .confirmExchange(payload)
        .then(({ outcome }) => outcome, getErrorCode)
        .finally(exchange.close);
    };
  }

  function swapCards(scanner: ClientPhone, issuer: ClientPhone, payload?: ExchangePayload) {
    return settlePromise(tapBubble(scanner, issuer)(payload));
  }

  /** Ada and Ben, after Ada has scanned Ben's code and the photos have arrived. */
  async function startConnectedPair(options?: Parameters<typeof startPair>[0]) {
    const { ada, ben } = await startPair(options);
    await swapCards(ada, ben);
    await clock.advance(5_000);
    return { ada, ben };
  }

  /** Runs `action` just before the `frameNumber`th frame from now is delivered. */
  function runAtFrame(frameNumber: number, action: () => void) {
    let frameCount = 0;
    world.radio.frames.subscribe(() => {
      frameCount += 1;
      if (frameCount === frameNumber) action();
    });
  }

  return {
    ...world,
    showCode,
    startDiscoverablePhone,
    startPair,
    startConnectedPair,
    settlePromise,
    tapBubble,
    swapCards,
    runAtFrame,
  };
}
