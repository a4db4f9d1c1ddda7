import { createBleError, createDevice } from '@wellmet/dev/radio/doubles/ble-plx-values';
import { describe, expect, it, vi } from 'vitest';
import { ADVERTISEMENT_ID, createRadioWorld, recordScan } from '../../support/radio-world';

const DISCOVER = 'discoverAllServicesAndCharacteristicsForDevice';
const WRITE = 'writeCharacteristicWithoutResponseForDevice';
const UNSETTLED_PROMISE = new Promise<never>(() => {});

async function createFixture() {
  const world = createRadioWorld();
  const ada = world.createAdapterPhone('android');
  const ben = world.createSimulatedPhone();
  await ben.peripheral.startAdvertising(ADVERTISEMENT_ID);
  return { ...world, ada, ben };
}

describe('scanning', () => {
  it('filters by service, with low latency and duplicates', async () => {
    const { ada } = await createFixture();
    const startDeviceScan = vi.spyOn(ada.manager, 'startDeviceScan');
    recordScan(ada);
    expect(startDeviceScan).toHaveBeenCalledWith(
      ['7e1c0001-52b4-4c0e-9d3a-6f84b1a9c25d'],
      { scanMode: 2, allowDuplicates: true },
      expect.any(Function),
    );
  });

  it("stays below Android's throttle when restarted every second", async () => {
    const { clock, ada } = await createFixture();
    for (let index = 0; index < 70; index++) {
      const scan = recordScan(ada);
      await clock.advance(1_000);
      scan.stop();
      expect([scan.errorCodes, scan.advertisements.length]).toEqual([[], 5]);
    }
  });

  it('stops a scan that it kept running once a restart is allowed', async () => {
    const { clock, ada } = await createFixture();
    for (let index = 0; index < 6; index++) recordScan(ada).stop();
    await clock.advance(31_000);
    expect(clock.getTimerCount()).toBe(0);
  });

  it.each([
    [100, 'unsupported'],
    [101, 'unauthorized'],
    [102, 'poweredOff'],
    [104, 'poweredOff'],
    [600, 'scanFailed'],
    [601, 'locationServicesOff'],
  ])('reports errorCode %i as %s', async (errorCode, expected) => {
    const { clock, ada } = await createFixture();
    vi.spyOn(ada.manager, 'startDeviceScan').mockRejectedValue(createBleError(errorCode));
    const scan = recordScan(ada);
    await clock.advance(0);
    expect(scan.errorCodes).toEqual([expected]);
  });
});

describe('connecting', () => {
  it('requests MTU 515 with a timeout of 8 s', async () => {
    const { connectPhones, ada, ben } = await createFixture();
    const connectToDevice = vi.spyOn(ada.manager, 'connectToDevice');
    await connectPhones(ada, ben);
    expect(connectToDevice.mock.calls[0][1]).toEqual({ requestMTU: 515, timeout: 8_000 });
  });

  it.each([
    [2, 'timeout'],
    [3, 'timeout'],
    [101, 'unauthorized'],
    [102, 'poweredOff'],
    [200, 'connectFailed'],
    [201, 'connectFailed'],
    [203, 'connectFailed'],
    [302, 'connectFailed'],
  ])('rejects errorCode %i as %s', async (errorCode, code) => {
    const { connectPhones, ada, ben } = await createFixture();
    vi.spyOn(ada.manager, 'connectToDevice').mockRejectedValue(createBleError(errorCode));
    await expect(connectPhones(ada, ben)).rejects.toMatchObject({ code });
  });

  it('closes the connection after status 133', async () => {
    const { connectPhones, ada, ben } = await createFixture();
    const cancelDeviceConnection = vi.spyOn(ada.manager, 'cancelDeviceConnection');
    ada.failNextConnects('status133');
    await expect(connectPhones(ada, ben)).rejects.toThrow('errorCode 201');
    expect(cancelDeviceConnection).toHaveBeenCalledWith(ben.getDeviceId());
  });

  it('disconnects when service discovery hangs', async () => {
    const { connectPhones, ada, ben } = await createFixture();
    vi.spyOn(ada.manager, DISCOVER).mockReturnValue(UNSETTLED_PROMISE);
    await expect(connectPhones(ada, ben)).rejects.toMatchObject({ code: 'timeout' });
    expect(ada.getLinkCount()).toBe(0);
  });

  it('disconnects from a device that lacks the service', async () => {
    const { connectPhones, ada, ben } = await createFixture();
    const device = createDevice(ben.getDeviceId(), { serviceUUIDs: [] });
    vi.spyOn(ada.manager, DISCOVER).mockResolvedValue(device);
    await expect(connectPhones(ada, ben)).rejects.toMatchObject({ code: 'connectFailed' });
    expect(ada.getLinkCount()).toBe(0);
  });

  it('connects again after a disconnect that never completes', async () => {
    const { connectPhones, ada, ben } = await createFixture();
    await connectPhones(ada, ben);
    vi.spyOn(ada.manager, 'cancelDeviceConnection').mockReturnValue(UNSETTLED_PROMISE);
    ben.dropLinks();
    await connectPhones(ada, ben);
    expect(ada.getLinkCount()).toBe(1);
  });
});

describe('an open link', () => {
  it.each([
    ['hangs', () => UNSETTLED_PROMISE, 'timeout'],
    ['fails with errorCode 401', () => Promise.reject(createBleError(401)), 'disconnected'],
  ])('disconnects when a write %s', async (_description, write, code) => {
    const { connectPhones, waitForResult, ada, ben } = await createFixture();
    const link = await connectPhones(ada, ben);
    vi.spyOn(ada.manager, WRITE).mockImplementation(write);
    await expect(waitForResult(link.sendFrame(Uint8Array.of(1)))).rejects.toMatchObject({ code });
    expect(ada.getLinkCount()).toBe(0);
  });

  it('disconnects when the subscription fails with errorCode 403', async () => {
    const { clock, connectPhones, ada, ben } = await createFixture();
    const monitor = vi.spyOn(ada.manager, 'monitorCharacteristicForDevice');
    await connectPhones(ada, ben);
    const listener = monitor.mock.calls[0][3];
    listener(createBleError(403), null);
    await clock.advance(0);
    expect(ada.getLinkCount()).toBe(0);
  });

  it('waits at most 250 ms for the unsubscribe before it disconnects', async () => {
    const { clock, connectPhones, ada, ben } = await createFixture();
    vi.spyOn(ada.manager, 'readRSSIForDevice').mockReturnValue(UNSETTLED_PROMISE);
    (await connectPhones(ada, ben)).close();
    expect(await clock.advanceUntil(() => ada.getLinkCount() === 0, 1_000)).toBe(250);
  });
});
