import { describe, expect, it } from 'vitest';
import { createPhonePair, IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('connect: %s', (implementation) => {
  const createFixture = () => createPhonePair(implementation);

  it('resolves after 1,560 ms', async () => {
    const { clock, connectPhones, ada, ben } = await createFixture();
    await connectPhones(ada, ben);
    expect(clock.getNowMs()).toBe(1_560);
  });

  it.each([
    ['status133', 'connectFailed', 900],
    ['timeout', 'timeout', 8_000],
  ] as const)('rejects the fault %s with %s after %i ms', async (fault, code, expectedMs) => {
    const { clock, connectPhones, ada, ben } = await createFixture();
    ada.failNextConnects(fault);
    await expect(connectPhones(ada, ben)).rejects.toMatchObject({ code });
    expect(clock.getNowMs()).toBe(expectedMs);
  });

  it('succeeds on an immediate retry after status 133', async () => {
    const { waitForResult, ada, ben } = await createFixture();
    ada.failNextConnects('status133');
    const connect = () => ada.central.connect(ben.getDeviceId()).link;
    await waitForResult(connect().catch(connect));
    expect(ada.getLinkCount()).toBe(1);
  });

  it('times out for a peer that no longer advertises', async () => {
    const { connectPhones, ada, ben } = await createFixture();
    await ben.peripheral.stopAdvertising();
    await expect(connectPhones(ada, ben)).rejects.toMatchObject({ code: 'timeout' });
  });

  it.each([500, 1_200])('rejects with poweredOff on a power-off at %i ms', async (delayMs) => {
    const { clock, connectPhones, ada, ben } = await createFixture();
    clock.scheduleTimeout(() => ada.setPoweredOn(false), delayMs);
    await expect(connectPhones(ada, ben)).rejects.toMatchObject({ code: 'poweredOff' });
  });

  it('rejects with connectFailed when the link drops during service discovery', async () => {
    const { clock, connectPhones, ada, ben } = await createFixture();
    clock.scheduleTimeout(ben.dropLinks, 1_200);
    await expect(connectPhones(ada, ben)).rejects.toMatchObject({ code: 'connectFailed' });
  });

  it.each([0, 500, 1_200])('leaves no link or timer after a cancel at %i ms', async (delayMs) => {
    const { clock, waitForResult, ada, ben } = await createFixture();
    const { link, cancel } = ada.central.connect(ben.getDeviceId());
    clock.scheduleTimeout(cancel, delayMs);
    await expect(waitForResult(link)).rejects.toMatchObject({ code: 'cancelled' });
    await clock.advance(2_000);
    expect([ada.getLinkCount(), clock.getTimerCount()]).toEqual([0, 0]);
  });

  it('connects again in the same tick as a cancel', async () => {
    const { clock, connectPhones, ada, ben } = await createFixture();
    const { link, cancel } = ada.central.connect(ben.getDeviceId());
    link.catch(() => undefined);
    await clock.advance(500);
    cancel();
    await connectPhones(ada, ben);
    expect(clock.getNowMs()).toBe(2_060);
  });

  it('connects again in the same tick as a close', async () => {
    const { clock, openLink, ada, ben } = await createFixture();
    (await openLink(ada, ben)).centralLink.close();
    const { centralLink } = await openLink(ada, ben);
    await clock.advance(10_000);
    expect([centralLink.closeCount, ada.getLinkCount()]).toEqual([0, 1]);
  });

  it('ignores a cancel after the link opened', async () => {
    const { clock, waitForResult, ada, ben } = await createFixture();
    const { link, cancel } = ada.central.connect(ben.getDeviceId());
    await waitForResult(link);
    cancel();
    await clock.advance(1_000);
    expect(ada.getLinkCount()).toBe(1);
  });

  it('refuses a second link to one device and keeps the first', async () => {
    const { clock, connectPhones, openLink, ada, ben } = await createFixture();
    const { centralLink } = await openLink(ada, ben);
    await expect(connectPhones(ada, ben)).rejects.toMatchObject({ code: 'connectFailed' });
    await clock.advance(1_000);
    expect(centralLink.closeCount).toBe(0);
  });
});
