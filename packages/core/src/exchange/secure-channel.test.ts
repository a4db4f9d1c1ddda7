import {
  createDecipheriv,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  hkdfSync,
} from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createX25519KeyPair, type X25519KeyPair } from './identity';
import { startHandshake } from './secure-channel';
import { createExchangeNonce } from './wire-fields';

const createRandom = (fillByte: number) => ({
  getRandomBytes: (byteCount: number) => new Uint8Array(byteCount).fill(fillByte),
});
const createKeyPair = (fillByte: number) => createX25519KeyPair(createRandom(fillByte));

const ADA = createKeyPair(1);
const BEN = createKeyPair(2);
const NONCE = createExchangeNonce(createRandom(5));
const PLAINTEXT = Uint8Array.of(1, 2, 3);

function agreeOnKeys({ adaIdentity = ADA, handshakeEdit = {} } = {}) {
  const ada = startHandshake('initiator', 'ada', adaIdentity, createRandom(3));
  const ben = startHandshake('responder', 'ben', BEN, createRandom(4));
  return {
    ada: ada.agreeOnKeys(ben.ownHandshake),
    ben: ben.agreeOnKeys({ ...ada.ownHandshake, ...handshakeEdit }),
  };
}

function createCiphers(options?: Parameters<typeof agreeOnKeys>[0]) {
  const { ada, ben } = agreeOnKeys(options);
  return { ada: ada.createCipher(NONCE), ben: ben.createCipher(NONCE) };
}

function computeSecretWithNode(own: X25519KeyPair, peer: X25519KeyPair) {
  const curve = { kty: 'OKP', crv: 'X25519' };
  return diffieHellman({
    privateKey: createPrivateKey({
      format: 'jwk',
      key: { ...curve, x: own.publicKey, d: own.secretKey },
    }),
    publicKey: createPublicKey({ format: 'jwk', key: { ...curve, x: peer.publicKey } }),
  });
}

describe('the secure channel', () => {
  it('carries messages in both directions', () => {
    const { ada, ben } = createCiphers();
    expect(ben.decrypt(ada.encrypt(PLAINTEXT))).toEqual(PLAINTEXT);
    expect(ada.decrypt(ben.encrypt(PLAINTEXT))).toEqual(PLAINTEXT);
  });

  it('agrees with the documented derivation, computed by node:crypto', () => {
    const { ada } = createCiphers();
    ada.encrypt(PLAINTEXT);
    const secondMessage = ada.encrypt(PLAINTEXT);

    const [adaEphemeral, benEphemeral] = [createKeyPair(3), createKeyPair(4)];
    const secret = Buffer.concat([
      computeSecretWithNode(adaEphemeral, benEphemeral),
      computeSecretWithNode(ADA, BEN),
    ]);
    const info = JSON.stringify([
      'wellmet-channel-1',
      ...['ada', ADA.publicKey, adaEphemeral.publicKey],
      ...['ben', BEN.publicKey, benEphemeral.publicKey],
    ]);
    const key = Buffer.from(hkdfSync('sha256', secret, Buffer.from(NONCE, 'base64url'), info, 32));
    const counter = Buffer.from('000000000000000000000001', 'hex');
    const decipher = createDecipheriv('chacha20-poly1305', key, counter, { authTagLength: 16 });
    decipher.setAuthTag(secondMessage.subarray(-16));

    expect([...decipher.update(secondMessage.subarray(0, -16)), ...decipher.final()]).toEqual([
      1, 2, 3,
    ]);
  });

  it('refuses a message under another QR nonce', () => {
    const { ada, ben } = agreeOnKeys();
    const ciphertext = ada.createCipher(createExchangeNonce(createRandom(6))).encrypt(PLAINTEXT);
    expect(ben.createCipher(NONCE).decrypt(ciphertext)).toBeUndefined();
  });

  it('refuses a repeated message', () => {
    const { ada, ben } = createCiphers();
    const ciphertext = ada.encrypt(PLAINTEXT);
    ben.decrypt(ciphertext);
    expect(ben.decrypt(ciphertext)).toBeUndefined();
  });

  it('refuses a message that is reflected to its sender', () => {
    const { ada } = createCiphers();
    expect(ada.decrypt(ada.encrypt(PLAINTEXT))).toBeUndefined();
  });

  it('refuses a sender who has a public key without its secret key', () => {
    const { ada, ben } = createCiphers({
      adaIdentity: { ...createKeyPair(9), publicKey: ADA.publicKey },
    });
    expect(ben.decrypt(ada.encrypt(PLAINTEXT))).toBeUndefined();
  });

  it('refuses a sender whose user id was changed in transit', () => {
    const { ada, ben } = createCiphers({ handshakeEdit: { userId: 'cleo' } });
    expect(ben.decrypt(ada.encrypt(PLAINTEXT))).toBeUndefined();
  });

  it('refuses a low-order public key', () => {
    const handshakeEdit = { identityPublicKey: 'A'.repeat(43) };
    expect(() => agreeOnKeys({ handshakeEdit })).toThrow('gives no shared secret');
  });
});
