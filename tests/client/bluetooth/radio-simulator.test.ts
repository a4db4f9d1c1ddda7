import { describe, expect, it } from 'vitest';
import { ADVERTISEMENT_ID, recordScan } from '../../support/radio-world';
import { createPhonePair } from './implementations';

const createFixture = () => createPhonePair('simulator');

async function openSimulatedLink() {
  const world = await createFixture();
  return { ...world, ...(await world.openLink(world.ada, world.ben)) };
}

describe('limits', () => {
  it('runs one connect at a time', async () => {
    const { clock, createPhone, connectPhones, ada, ben } = await createFixture();
    const cy = createPhone();
    await cy.peripheral.startAdvertising(ADVERTISEMENT_ID);
    ada.central.connect(ben.getDeviceId());
    await connectPhones(ada, cy);
    expect(clock.getNowMs()).toBe(2_460);
  });

  it('refuses an eighth link', async () => {
    const { createPhone, connectPhones, ada, ben } = await createFixture();
    for (let index = 0; index < 7; index++) await connectPhones(createPhone(), ben);
    await expect(connectPhones(ada, ben)).rejects.toMatchObject({ code: 'connectFailed' });
  });

  it('transmits queued frames 7.5 ms apart', async () => {
    const { clock, radio, centralLink } = await openSimulatedLink();
    const capture = radio.startCapture();
    await centralLink.sendFrame(Uint8Array.of(1));
    await centralLink.sendFrame(Uint8Array.of(2));
    await clock.advance(100);
    expect(capture).toMatchObject([
      { sender: 'central', atMs: 1_627.5, bytes: Uint8Array.of(1) },
      { sender: 'central', atMs: 1_635, bytes: Uint8Array.of(2) },
    ]);
  });

  it('loses queued frames when the central disconnects', async () => {
    const { clock, centralLink, peripheralLink } = await openSimulatedLink();
    await centralLink.sendFrame(Uint8Array.of(1));
    centralLink.close();
    await clock.advance(100);
    expect(peripheralLink.frames).toEqual([]);
  });
});

describe('faults', () => {
  it.each([0, 1, 3])('drops the link after %i frames', async (frameCount) => {
    const { clock, ben, centralLink, peripheralLink } = await openSimulatedLink();
    ben.dropLinkAfterFrames(frameCount);
    for (let index = 0; index < 4; index++) await centralLink.sendFrame(Uint8Array.of(index));
    await clock.advance(100);
    expect([peripheralLink.frames.length, centralLink.closeCount]).toEqual([frameCount, 1]);
  });

  it('delivers frames to a stalled phone only when it resumes', async () => {
    const { clock, ben, centralLink, peripheralLink } = await openSimulatedLink();
    ben.setStalled(true);
    await centralLink.sendFrame(Uint8Array.of(1));
    clock.scheduleTimeout(() => ben.setStalled(false), 10_000);
    expect(await clock.advanceUntil(() => peripheralLink.frames.length > 0, 20_000)).toBe(10_000);
  });

  it('releases the link, scan and advertisement of a killed app', async () => {
    const { clock, ben, centralLink } = await openSimulatedLink();
    recordScan(ben);
    ben.killApp();
    expect(centralLink.closeCount).toBe(1);
    expect(clock.getTimerCount()).toBe(0);
    expect(ben.getAdvertisementId()).toBeUndefined();
  });

  it('completes a connect when the peer returns into range', async () => {
    const { clock, connectPhones, ada, ben } = await createFixture();
    ben.setInRange(false);
    clock.scheduleTimeout(() => ben.setInRange(true), 3_000);
    await connectPhones(ada, ben);
    expect(clock.getNowMs()).toBe(3_760);
  });

  it('times out for a rotated deviceId', async () => {
    const { clock, connectPhones, ada, ben } = await createFixture();
    clock.scheduleTimeout(ben.rotateDeviceId, 100);
    await expect(connectPhones(ada, ben)).rejects.toMatchObject({ code: 'timeout' });
  });

  it('refuses a scan without permission', async () => {
    const { clock, createSimulatedPhone } = await createFixture();
    const phone = createSimulatedPhone();
    phone.central.permission.status = 'blocked';
    const scan = recordScan(phone);
    await clock.advance(1_000);
    expect(scan).toMatchObject({ errorCodes: ['unauthorized'], advertisements: [] });
  });

  it('fails the fraction connectFailureRate of 1,000 connects', async () => {
    const { radio, connectPhones, ada, ben } = await createFixture();
    radio.settings.connectFailureRate = 0.2;
    let failureCount = 0;
    for (let index = 0; index < 1_000; index++) {
      await connectPhones(ada, ben).catch(() => (failureCount += 1));
      ada.dropLinks();
    }
    expect(failureCount / 1_000).toBeCloseTo(0.2, 1);
  });

  it('drops the fraction linkDropRate of 1,000 links', async () => {
    const { clock, radio, connectPhones, ada, ben } = await createFixture();
    Object.assign(radio.settings, { linkDropRate: 0.2, linkDropMaxFrameCount: 1 });
    let dropCount = 0;
    for (let index = 0; index < 1_000; index++) {
      await (await connectPhones(ada, ben)).sendFrame(Uint8Array.of(1));
      await clock.advance(100);
      if (ada.getLinkCount() === 0) dropCount += 1;
      ada.dropLinks();
    }
    expect(dropCount / 1_000).toBeCloseTo(0.2, 1);
  });
});
