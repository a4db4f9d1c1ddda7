import { describe, expect, it } from 'vitest';
import { recordLink } from '../../support/radio-world';
import { createPhonePair, IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('link: %s', (implementation) => {
  async function createFixture(mtu = 185) {
    const world = await createPhonePair(implementation);
    world.radio.settings.mtu = mtu;
    return { ...world, ...(await world.openLink(world.ada, world.ben)) };
  }

  it.each([
    [23, 20],
    [185, 182],
    [517, 512],
  ])('at MTU %i has maxFrameBytes %i on both ends', async (mtu, expected) => {
    const { centralLink, peripheralLink } = await createFixture(mtu);
    expect([centralLink.maxFrameBytes, peripheralLink.maxFrameBytes]).toEqual([expected, expected]);
  });

  it.each([
    ['centralLink', 'peripheralLink'],
    ['peripheralLink', 'centralLink'],
  ] as const)('carries every byte value in order from %s to %s', async (sender, receiver) => {
    const world = await createFixture(517);
    const frames = [Array.from({ length: 512 }, (_, index) => index % 256), [255], [0, 1]];
    for (const frame of frames) await world[sender].sendFrame(Uint8Array.from(frame));
    await world.clock.advance(100);
    expect(world[receiver].frames).toEqual(frames);
  });

  it('answers a write that overtook the subscription once that is active', async () => {
    const { clock, connectPhones, ada, ben } = await createPhonePair(implementation);
    ben.peripheral.onLink((link) => link.onFrame((frame) => link.sendFrame(frame)));
    const link = recordLink(await connectPhones(ada, ben));
    await link.sendFrame(Uint8Array.of(7));
    await clock.advanceUntil(() => link.frames.length > 0, 1_000);
    expect([link.frames, clock.getNowMs()]).toEqual([[[7]], 1_627.5]);
  });

  it('notifies only the addressed central', async () => {
    const { clock, createPhone, openLink, ben, centralLink, peripheralLink } =
      await createFixture();
    const other = await openLink(createPhone(), ben);
    await peripheralLink.sendFrame(Uint8Array.of(1));
    await other.peripheralLink.sendFrame(Uint8Array.of(2));
    await clock.advance(100);
    expect([centralLink.frames, other.centralLink.frames]).toEqual([[[1]], [[2]]]);
  });

  it('rejects a frame above maxFrameBytes', async () => {
    const { centralLink } = await createFixture();
    await expect(centralLink.sendFrame(new Uint8Array(183))).rejects.toThrow(
      'frame length 183 exceeds maxFrameBytes 182',
    );
  });

  it('closes both ends once when the central closes twice', async () => {
    const { clock, centralLink, peripheralLink } = await createFixture();
    centralLink.close();
    centralLink.close();
    await clock.advance(100);
    expect([centralLink.closeCount, peripheralLink.closeCount]).toEqual([1, 1]);
  });

  it.each([
    ['ada', 'setPoweredOn'],
    ['ben', 'setPoweredOn'],
    ['ben', 'setInRange'],
  ] as const)('closes both ends after %s.%s(false)', async (phoneName, control) => {
    const world = await createFixture();
    world[phoneName][control](false);
    await world.clock.advance(0);
    expect([world.centralLink.closeCount, world.peripheralLink.closeCount]).toEqual([1, 1]);
  });

  it('calls an onClose listener that was added after the close', async () => {
    const { clock, centralLink } = await createFixture();
    centralLink.close();
    const lateRecord = recordLink(centralLink);
    await clock.advance(0);
    expect(lateRecord.closeCount).toBe(1);
  });

  it('rejects a waiting sendFrame with disconnected when the link drops', async () => {
    const { ben, centralLink } = await createFixture();
    for (let index = 0; index < 4; index++) await centralLink.sendFrame(Uint8Array.of(index));
    const waitingSend = centralLink.sendFrame(Uint8Array.of(4));
    ben.dropLinks();
    await expect(waitingSend).rejects.toMatchObject({ code: 'disconnected' });
  });

  it('rejects sendFrame on a closed link with disconnected', async () => {
    const { peripheralLink } = await createFixture();
    peripheralLink.close();
    await expect(peripheralLink.sendFrame(Uint8Array.of(1))).rejects.toMatchObject({
      code: 'disconnected',
    });
  });

  it('leaves the central connected but ignored when the peripheral closes', async () => {
    const { clock, centralLink, peripheralLink } = await createFixture();
    peripheralLink.close();
    await centralLink.sendFrame(Uint8Array.of(1));
    await clock.advance(100);
    expect([centralLink.closeCount, peripheralLink.frames]).toEqual([0, []]);
  });

  it('stays open after stopAdvertising', async () => {
    const { clock, ben, centralLink, peripheralLink } = await createFixture();
    await ben.peripheral.stopAdvertising();
    await peripheralLink.sendFrame(Uint8Array.of(1));
    await clock.advance(100);
    expect(centralLink.frames).toEqual([[1]]);
  });

  it('closes when its peripheral stops', async () => {
    const { ben, peripheralLink } = await createFixture();
    await ben.peripheral.stop();
    expect(peripheralLink.closeCount).toBe(1);
  });

  it("stays open when the central's own peripheral stops", async () => {
    const { clock, ada, centralLink } = await createFixture();
    await ada.peripheral.stop();
    await clock.advance(100);
    expect(centralLink.closeCount).toBe(0);
  });

  it('has no timer while idle', async () => {
    const { clock, centralLink } = await createFixture();
    await centralLink.sendFrame(Uint8Array.of(1));
    await clock.advance(100);
    expect(clock.getTimerCount()).toBe(0);
  });
});
