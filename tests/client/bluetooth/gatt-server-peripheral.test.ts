import { expect, it, vi } from 'vitest';
import { ADVERTISEMENT_ID, createRadioWorld, recordIncomingLinks } from '../../support/radio-world';

const centralId = 'AA:BB:CC:DD:EE:FF';

function createFixture() {
  const { clock, createAdapterPhone } = createRadioWorld();
  const phone = createAdapterPhone('android');
  const { events } = phone.gattServer;
  return {
    clock,
    phone,
    links: recordIncomingLinks(phone),
    emitSubscribe: () => events.onSubscribe.emit({ centralId, maxFrameBytes: 20 }),
    emitUnsubscribe: () => events.onUnsubscribe.emit({ centralId }),
    emitFrame: (byte: number) => events.onFrame.emit({ centralId, bytes: Uint8Array.of(byte) }),
  };
}

it('publishes the UUIDs that released apps look for', async () => {
  const { phone } = createFixture();
  const startPeripheral = vi.spyOn(phone.gattServer, 'startPeripheral');
  await phone.peripheral.startAdvertising('Ab-_09xZ');
  expect(startPeripheral).toHaveBeenCalledWith({
    serviceUuid: '7e1c0001-52b4-4c0e-9d3a-6f84b1a9c25d',
    writeUuid: '7e1c0002-52b4-4c0e-9d3a-6f84b1a9c25d',
    notifyUuid: '7e1c0003-52b4-4c0e-9d3a-6f84b1a9c25d',
    advertisementId: 'Ab-_09xZ',
  });
});

it('reports no link for a central that never subscribes', async () => {
  const { clock, links, emitFrame } = createFixture();
  emitFrame(1);
  await clock.advance(5_000);
  expect(links).toEqual([]);
});

it('keeps the order of frames before and after the subscription', () => {
  const { links, emitFrame, emitSubscribe } = createFixture();
  emitFrame(1);
  emitFrame(2);
  emitSubscribe();
  emitFrame(3);
  expect(links[0].frames).toEqual([[1], [2], [3]]);
});

it('discards a frame that precedes the subscription by 1 s', async () => {
  const { clock, links, emitFrame, emitSubscribe } = createFixture();
  emitFrame(1);
  await clock.advance(1_000);
  emitSubscribe();
  expect(links[0].frames).toEqual([]);
});

it('replaces the link of a central that subscribes again', () => {
  const { links, emitFrame, emitSubscribe } = createFixture();
  emitSubscribe();
  emitSubscribe();
  emitFrame(1);
  expect(links).toMatchObject([
    { closeCount: 1, frames: [] },
    { closeCount: 0, frames: [[1]] },
  ]);
});

it("keeps the frames of an ignored link out of that central's next link", () => {
  const { links, emitFrame, emitSubscribe, emitUnsubscribe } = createFixture();
  emitSubscribe();
  links[0].close();
  emitFrame(1);
  emitUnsubscribe();
  emitFrame(2);
  emitSubscribe();
  expect(links[1].frames).toEqual([[2]]);
});

it('closes a link whose notification fails', async () => {
  const { phone, links, emitSubscribe } = createFixture();
  vi.spyOn(phone.gattServer, 'sendFrame').mockRejectedValue(new Error('status 129'));
  emitSubscribe();
  await expect(links[0].sendFrame(Uint8Array.of(1))).rejects.toMatchObject({
    code: 'disconnected',
  });
  expect(links[0].closeCount).toBe(1);
});

it.each([
  ['unauthorized', 'unauthorized'],
  ['unsupported', 'unsupported'],
  ['ERR_UNEXPECTED', 'advertisingFailed'],
])('reports the native start error %s as %s', async (nativeCode, code) => {
  const { phone } = createFixture();
  vi.spyOn(phone.gattServer, 'startPeripheral').mockRejectedValue({ code: nativeCode });
  await expect(phone.peripheral.startAdvertising(ADVERTISEMENT_ID)).rejects.toMatchObject({ code });
});
