import { createFrameAssembler, splitIntoFrames } from '@wellmet/core';
import type { CapturedFrame } from '@wellmet/dev/radio/radio';
import { createSimulatedBluetooth } from '@wellmet/dev/radio/simulated-bluetooth';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { KEY_CHANGES } from '@wellmet/mobile/src/client/exchange/card-notices';
import { createExchangePacket } from '@wellmet/mobile/src/client/exchange/exchange-packet';
import { acceptKeyChange, dismissKeyChange } from '@wellmet/mobile/src/client/exchange/key-change';
import {
  createSecureSession,
  initiateHandshake,
} from '@wellmet/mobile/src/client/exchange/secure-session';
import { getOwnProfile } from '@wellmet/mobile/src/client/profile/own-profile';
import { beforeEach, describe, expect, it } from 'vitest';
import { z } from 'zod';
import {
  countRecords,
  createExchangeWorld,
  createPhoto,
  editOwnCard,
  getCode,
  getConnections,
  getSavedCard,
  readSavedPhoto,
  type ClientPhone,
} from '../../support/exchange-world';
import { editIssuerResponses } from '../../support/scripted-peer';

let world: ReturnType<typeof createExchangeWorld>;
beforeEach(() => {
  world = createExchangeWorld();
});

const getKeyChanges = (phone: ClientPhone) => phone.account.localValues.get(KEY_CHANGES);
const getFrames = (capture: CapturedFrame[], sender: CapturedFrame['sender']) =>
  capture.filter((frame) => frame.sender === sender).map(({ bytes }) => bytes);

/** Joins the frames without their prefixes, so that a value that spans two frames is found. */
const readFramesAsText = (frames: Uint8Array[]) =>
  Buffer.concat(frames.map((frame) => frame.subarray(1))).toString('latin1');

/** Sends `frames` from a bare Bluetooth device, and returns the response as text. */
async function sendRawFrames(target: ClientPhone, frames: Uint8Array[]) {
  const { central } = createSimulatedBluetooth(world.radio);
  const responseFrames: Uint8Array[] = [];
  const sent = central.connect(target.fakes.bluetooth.getDeviceId()).link.then(async (link) => {
    link.onFrame((frame) => responseFrames.push(frame));
    for (const frame of frames) await link.sendFrame(frame);
  });
  await world.settlePromise(sent);
  await world.clock.advance(1_000);
  return readFramesAsText(responseFrames);
}

async function sendEditedPacket({ account }: ClientPhone, issuer: ClientPhone, fields: object) {
  const { nonce } = getCode(issuer);
  const plainSession = await account.nearby.openSession(issuer.userId);
  const { keyAgreement } = await initiateHandshake(account, plainSession);
  const session = createSecureSession(plainSession, keyAgreement.createCipher(nonce));
  const packet = createExchangePacket(
    { profile: getOwnProfile(account) },
    { userId: account.userId, nonce, exchangeId: world.random.createUuid() },
  );
  await session.sendMessage({ ...packet, ...fields });
  return session.receiveMessage(z.object({ reason: z.string() }));
}

describe('a capture of an exchange', () => {
  const card = {
    emails: ['private@example.com'],
    phones: ['+1 415 555 0132'],
    links: [{ label: '', url: 'https://portfolio.example.com' }],
  };

  async function captureExchange() {
    const { ada, ben } = await world.startPair({ ada: { card }, ben: { card } });
    const capture = world.radio.startCapture();
    await world.swapCards(ada, ben);
    await world.clock.advance(1_000);
    return { ada, ben, capture: [...capture] };
  }

  it.each(['central', 'peripheral'] as const)(
    'holds no email, phone, link or nonce of the %s in clear',
    async (sender) => {
      const captureWithPreviews = world.radio.startCapture();
      const { ada, ben } = await captureExchange();
      const { nonce } = getCode(ben);
      const nonceBytes = Buffer.from(nonce, 'base64url').toString('latin1');
      const text = readFramesAsText(getFrames(captureWithPreviews, sender));

      expect(getSavedCard(ada)).toMatchObject(card);
      expect(text).toContain('"type":"handshake"');
      for (const secret of ['private@', '555 0132', 'portfolio', nonce, nonceBytes]) {
        expect(text).not.toContain(secret);
      }
    },
  );

  it('saves nothing when it is replayed to the issuer while the code is valid', async () => {
    const { ben, capture } = await captureExchange();
    await ben.account.records.connections.delete(getConnections(ben)[0].id);
    expect(await sendRawFrames(ben, getFrames(capture, 'central'))).toContain('requestRejected');
    expect(getConnections(ben)).toEqual([]);
  });

  it('saves nothing when it is replayed to the scanner', async () => {
    const { ada, ben, capture } = await captureExchange();
    await ada.account.records.connections.delete(getConnections(ada)[0].id);
    const payload = getCode(ben);
    const { peripheral } = createSimulatedBluetooth(world.radio);
    peripheral.onLink((link) => {
      for (const frame of getFrames(capture, 'peripheral')) link.sendFrame(frame).catch(() => {});
    });
    await peripheral.startAdvertising(ben.fakes.bluetooth.getAdvertisementId());
    ben.fakes.bluetooth.setInRange(false);
    await world.clock.advance(1_000);

    expect(await world.swapCards(ada, ben, payload)).toBe('decryptionFailed');
    expect(getConnections(ada)).toEqual([]);
  });
});

describe('a code that does not match', () => {
  it('sends no card when its identity key differs from the handshake’s', async () => {
    const { ada, ben } = await world.startPair();
    const capture = world.radio.startCapture();
    const payload = { ...getCode(ben), identityPublicKey: getCode(ada).identityPublicKey };
    expect(await world.swapCards(ada, ben, payload)).toBe('codeMismatch');

    const { addFrame } = createFrameAssembler();
    const messages = getFrames(capture, 'central').map(addFrame).filter(Boolean);
    expect(messages.map((bytes) => JSON.parse(readFramesAsText([bytes])).type)).toEqual([
      'handshake',
    ]);
  });
});

describe('bad input', () => {
  it.each([
    ['an unknown frame prefix', [Uint8Array.of(9, 1)]],
    ['invalid JSON', [Uint8Array.of(0, 1, 123)]],
    ['an encrypted message before a handshake', splitIntoFrames(new Uint8Array(300).fill(3), 182)],
    ['a message over 64 KB', Array(400).fill(new Uint8Array(182).fill(1))],
  ])('such as %s ends no other session', async (_description, frames) => {
    const { ada, ben } = await world.startPair();
    const scanCode = world.tapBubble(ada, ben);
    await sendRawFrames(ben, frames);
    scanCode();
    await world.clock.advance(150);
    expect(getConnections(ben)).toMatchObject([{ peerUserId: 'ada' }]);
  });

  it.each([
    ['another user’s id', { userId: 'cleo' }, 'requestRejected'],
    ['the issuer’s own id', { userId: 'ben' }, 'requestRejected'],
    ['an exchangeId that is no UUID', { exchangeId: '../meetups' }, { reason: 'malformedMessage' }],
    ['an invalid profile', { profile: { displayName: '' } }, { reason: 'invalidProfile' }],
  ])('in a packet with %s is not saved by the issuer', async (_description, fields, expected) => {
    const { ada, ben } = await world.startPair();
    expect(await world.settlePromise(sendEditedPacket(ada, ben, fields))).toEqual(expected);
    expect(getConnections(ben)).toEqual([]);
  });

  it.each([
    ['a javascript: link', { links: [{ label: '', url: 'javascript:alert(1)' }] }],
    ['a name of 51 characters', { displayName: 'x'.repeat(51) }],
    ['more than 4,096 bytes', { message: 'x'.repeat(4_096) }],
  ])('in a profile with %s is not saved by the scanner', async (_description, fields) => {
    const { ada, ben } = await world.startPair();
    editIssuerResponses(ben.account, ben.account.nearby, ({ profile }) => ({
      profile: { ...profile, ...fields },
    }));
    expect(await world.swapCards(ada, ben)).toBe('invalidProfile');
    expect(getConnections(ada)).toEqual([]);
  });
});

describe('a phone that claims a connection’s user id with another key', () => {
  async function startWithImpostor() {
    const { ada, ben } = await world.startConnectedPair({ ben: { photo: createPhoto(2) } });
    ben.fakes.bluetooth.setInRange(false);
    const impostor = await world.startDiscoverablePhone('Ben Impostor', { photo: createPhoto(9) });
    await editOwnCard(impostor, { emails: ['impostor@example.com'] });
    await world.clock.advance(20_000);
    return { ada, impostor, savedConnection: getConnections(ada)[0] };
  }

  it('cannot replace the card by advertising a newer version', async () => {
    const { ada } = await startWithImpostor();
    expect(getSavedCard(ada).displayName).toBe('Ben');
  });

  it.each(['scanner', 'issuer'])('cannot change the connection as the %s', async (role) => {
    const { ada, impostor, savedConnection } = await startWithImpostor();
    await (role === 'scanner' ? world.swapCards(impostor, ada) : world.swapCards(ada, impostor));
    await world.clock.advance(5_000);
    expect(getConnections(ada)).toEqual([savedConnection]);
    expect(getKeyChanges(ada)).toMatchObject([{ profile: { displayName: 'Ben Impostor' } }]);
  });

  it('replaces the card and key with consent, which can follow a restart', async () => {
    const { ada, impostor } = await startWithImpostor();
    await world.swapCards(ada, impostor);
    await ada.restart();
    await acceptKeyChange(ada.account, getKeyChanges(ada)[0]);
    expect(getConnections(ada)).toMatchObject([
      {
        peerPublicKey: getCode(impostor).identityPublicKey,
        cardSnapshot: { displayName: 'Ben Impostor' },
      },
    ]);
    expect(countRecords(ada)).toEqual({ connections: 1, meetups: 1 });
  });

  it('delivers its photo after consent', async () => {
    const { ada, impostor } = await startWithImpostor();
    await world.swapCards(ada, impostor);
    await world.clock.advance(5_000);
    await acceptKeyChange(ada.account, getKeyChanges(ada)[0]);
    await world.clock.advance(60_000);
    expect(await readSavedPhoto(ada)).toEqual(createPhoto(9).photoBytes);
  });

  it('leaves nothing in storage once the user declines', async () => {
    const { ada, impostor } = await startWithImpostor();
    await world.swapCards(ada, impostor);
    await dismissKeyChange(ada.account, getKeyChanges(ada)[0]);
    expect([...ada.fakes.disk.entries.values()].join()).not.toContain('impostor@example.com');
  });

  it('leaves no pending card once the connection is deleted', async () => {
    const { ada, impostor, savedConnection } = await startWithImpostor();
    await world.swapCards(ada, impostor);
    await ada.account.records.connections.delete(savedConnection.id);
    await world.clock.advance(0);
    expect(getKeyChanges(ada)).toEqual([]);
  });

  it('needs consent also when the connection was saved without a key', async () => {
    const connections = [buildConnection('Ben', { peerUserId: 'ben' })];
    const { ada, ben } = await world.startPair({ ada: { records: { connections } } });
    expect(await world.swapCards(ada, ben)).toBe('needsConsent');
  });
});
