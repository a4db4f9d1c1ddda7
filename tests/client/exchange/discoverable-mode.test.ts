import { MINUTE_MS } from '@wellmet/core';
import { blockUser } from '@wellmet/mobile/src/client/blocking/block-user';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import {
  createExchangeWorld,
  getBubbleNames,
  getCode,
  type ClientPhone,
} from '../../support/exchange-world';

let world: ReturnType<typeof createExchangeWorld>;
beforeEach(() => {
  world = createExchangeWorld();
});

const isAdvertising = (phone: ClientPhone) =>
  phone.fakes.bluetooth.getAdvertisementId() !== undefined;

describe('discoverable mode', () => {
  it('is off after a launch', async () => {
    const ada = await world.startDiscoverablePhone('Ada');
    await ada.restart();
    expect(isAdvertising(ada)).toBe(false);
  });

  it('advertises a new id each time it starts', async () => {
    const ada = await world.startDiscoverablePhone('Ada');
    const firstId = ada.fakes.bluetooth.getAdvertisementId();
    ada.account.nearby.discoverable.turnOff();
    await world.showCode(ada);
    expect([firstId, undefined]).not.toContain(ada.fakes.bluetooth.getAdvertisementId());
  });

  it('ends after 30 minutes', async () => {
    const ada = await world.startDiscoverablePhone('Ada');
    await world.clock.advance(30 * MINUTE_MS - 1);
    expect(isAdvertising(ada)).toBe(true);
    await world.clock.advance(1);
    expect(isAdvertising(ada)).toBe(false);
  });

  it('ends in the background, and stays off afterwards', async () => {
    const ada = await world.startDiscoverablePhone('Ada');
    ada.fakes.appLifecycle.setState('background');
    ada.fakes.appLifecycle.setState('active');
    await world.clock.advance(1_000);
    expect(isAdvertising(ada)).toBe(false);
  });

  it('continues while the app is inactive', async () => {
    const ada = await world.startDiscoverablePhone('Ada');
    ada.fakes.appLifecycle.setState('inactive');
    expect(isAdvertising(ada)).toBe(true);
  });

  it.each([
    ['active', true],
    ['background', false],
  ] as const)(
    'after a permission dialog that ends in the state %s, advertises: %s',
    async (appState, expected) => {
      const ada = await world.startDiscoverablePhone('Ada');
      await ada.account.nearby.radio.requestPermission({
        ...ada.fakes.cameraPermission,
        async requestPermission() {
          ada.fakes.appLifecycle.setState('background');
          return 'granted';
        },
      });
      if (appState === 'active') ada.fakes.appLifecycle.setState('active');
      await world.clock.advance(1_000);
      expect(isAdvertising(ada)).toBe(expected);
    },
  );

  it('sends no preview after 30 minutes when Android paused its timers for a dialog', async () => {
    const ada = await world.startPhone('Ada');
    const ben = await world.startPhone('Ben');
    const scheduleTimeout = vi.spyOn(ada.account.services.clock, 'scheduleTimeout');
    scheduleTimeout.mockReturnValue(() => undefined);
    await ada.account.nearby.discoverable.turnOn();
    scheduleTimeout.mockRestore();

    await world.clock.advance(30 * MINUTE_MS);
    await world.showCode(ben);
    await world.clock.advance(5_000);
    expect(getBubbleNames(ben)).toEqual([]);
    expect(isAdvertising(ada)).toBe(false);
  });

  it('does not request a permission that is already granted', async () => {
    const ada = await world.startPhone('Ada');
    const requestPermission = vi.spyOn(ada.fakes.bluetoothCentral, 'requestPermission');
    await world.showCode(ada);
    expect(isAdvertising(ada)).toBe(true);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('stays off when the permission is denied', async () => {
    const ada = await world.startPhone('Ada');
    Object.assign(ada.fakes.bluetoothCentral.permission, {
      status: 'undetermined',
      answer: 'denied',
    });
    await world.showCode(ada);
    expect(ada.account.nearby.discoverable.store.getState().status).toBe('off');
  });

  it('finds others from a phone that cannot advertise', async () => {
    await world.startDiscoverablePhone('Ben');
    const ada = await world.startPhone('Ada');
    ada.fakes.bluetooth.setAdvertisingSupported(false);
    await world.showCode(ada);
    await world.clock.advance(3_000);
    expect(getBubbleNames(ada)).toEqual(['Ben']);
  });

  it('leaves no timer running once it is off', async () => {
    const ada = await world.startPhone('Ada');
    const idleTimerCount = world.clock.getTimerCount();
    await world.showCode(ada);
    ada.account.nearby.discoverable.turnOff();
    expect(world.clock.getTimerCount()).toBe(idleTimerCount);
  });

  it('lets an exchange finish whose link is open at the timeout', async () => {
    const { ada, ben } = await world.startPair();
    await world.clock.advance(30 * MINUTE_MS - 10_000);
    const payload = getCode(ben);
    const scanCode = world.tapBubble(ada, ben);
    await world.clock.advanceUntil(() => !isAdvertising(ben), 10_000);
    expect(await world.settlePromise(scanCode(payload))).toBe('created');
  });
});

describe('a session of another feature', () => {
  const echoSchema = z.object({ type: z.literal('echo'), userId: z.string() });
  const ECHO = { type: 'echo', userId: 'ada' };

  async function openEchoSession() {
    const { ada, ben } = await world.startPair();
    const removeHandler = ben.account.nearby.handleSessions(
      echoSchema,
      async (session, request) => {
        await session.sendMessage(request);
        await session.sendMessage(await session.receiveMessage(echoSchema, 60 * MINUTE_MS));
      },
    );
    const pendingSession = ada.account.nearby.openSession('ben');
    await world.settlePromise(pendingSession);
    const session = await pendingSession;
    const requestEcho = () =>
      world.settlePromise(session.sendMessage(ECHO).then(() => session.receiveMessage(echoSchema)));
    return { ada, ben, requestEcho, removeHandler };
  }

  it('reaches the handler of its first message’s type', async () => {
    const { requestEcho } = await openEchoSession();
    expect(await requestEcho()).toEqual(ECHO);
  });

  it('is rejected without a handler', async () => {
    const { requestEcho, removeHandler } = await openEchoSession();
    removeHandler();
    expect(await requestEcho()).toBe('requestRejected');
  });

  it('is rejected for a blocked sender', async () => {
    const { ben, requestEcho } = await openEchoSession();
    await blockUser(ben.account, { peerUserId: 'ada', displayName: 'Ada' });
    expect(await requestEcho()).toBe('requestRejected');
  });

  it('outlives the 30-minute timeout', async () => {
    const { requestEcho } = await openEchoSession();
    await requestEcho();
    await world.clock.advance(31 * MINUTE_MS);
    expect(await requestEcho()).toEqual(ECHO);
  });

  it('closes in the background', async () => {
    const { ada, requestEcho } = await openEchoSession();
    ada.fakes.appLifecycle.setState('background');
    expect(await requestEcho()).toBe('disconnected');
  });
});
