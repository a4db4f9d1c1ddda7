import { describe, expect, it } from 'vitest';
import { ADVERTISEMENT_ID, recordScan } from '../../support/radio-world';
import { createPhonePair, IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('scanning and advertising: %s', (implementation) => {
  const createFixture = () => createPhonePair(implementation);

  it('reports an advertiser every 200 ms', async () => {
    const { clock, ada, ben } = await createFixture();
    const scan = recordScan(ada);
    await clock.advance(400);
    const expected = {
      deviceId: ben.getDeviceId(),
      advertisementId: 'Ab-_09xZ',
      rssi: expect.any(Number),
    };
    expect(scan.advertisements).toEqual([expected, expected]);
  });

  it('does not report its own advertisement', async () => {
    const { clock, ben } = await createFixture();
    const scan = recordScan(ben);
    await clock.advance(1_000);
    expect(scan.advertisements).toEqual([]);
  });

  it('does not report a peer that stopped advertising', async () => {
    const { clock, ada, ben } = await createFixture();
    const scan = recordScan(ada);
    await ben.peripheral.stopAdvertising();
    await clock.advance(1_000);
    expect(scan.advertisements).toEqual([]);
  });

  it('does not resume advertising after a power cycle', async () => {
    const { ben } = await createFixture();
    ben.setPoweredOn(false);
    ben.setPoweredOn(true);
    expect(ben.getAdvertisementId()).toBeUndefined();
  });

  it('leaves no timer after a scan stops', async () => {
    const { clock, ada } = await createFixture();
    recordScan(ada).stop();
    expect(clock.getTimerCount()).toBe(0);
  });

  it('keeps a second scan running when the first stops', async () => {
    const { clock, ada } = await createFixture();
    const [firstScan, secondScan] = [recordScan(ada), recordScan(ada)];
    firstScan.stop();
    await clock.advance(200);
    expect([firstScan.advertisements.length, secondScan.advertisements.length]).toEqual([0, 1]);
  });

  it('ends a scan with poweredOff, and does not resume it', async () => {
    const { clock, ada } = await createFixture();
    const scan = recordScan(ada);
    ada.setPoweredOn(false);
    ada.setPoweredOn(true);
    await clock.advance(1_000);
    expect(scan).toMatchObject({ errorCodes: ['poweredOff'], advertisements: [] });
  });

  it('ends a scan with locationServicesOff', async () => {
    const { clock, ada } = await createFixture();
    ada.setLocationServicesOn(false);
    const scan = recordScan(ada);
    await clock.advance(1_000);
    expect(scan).toMatchObject({ errorCodes: ['locationServicesOff'], advertisements: [] });
  });

  it('starts a new scan after a failed one', async () => {
    const { clock, ada } = await createFixture();
    recordScan(ada);
    ada.setPoweredOn(false);
    ada.setPoweredOn(true);
    const scan = recordScan(ada);
    await clock.advance(200);
    expect(scan.advertisements).toHaveLength(1);
  });

  it('reports the current state, then each change', async () => {
    const { clock, ada } = await createFixture();
    const states: string[] = [];
    ada.central.onStateChange((state) => states.push(state));
    await clock.advance(0);
    ada.setPoweredOn(false);
    expect(states).toEqual(['poweredOn', 'poweredOff']);
  });

  it.each([
    ['setPoweredOn', 'poweredOff'],
    ['setAdvertisingSupported', 'advertisingUnsupported'],
  ] as const)('after %s(false), rejects startAdvertising with %s', async (control, code) => {
    const { ada } = await createFixture();
    ada[control](false);
    await expect(ada.peripheral.startAdvertising(ADVERTISEMENT_ID)).rejects.toMatchObject({ code });
  });
});
