import { fromBase64url } from '@exodus/bytes/base64.js';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { createX25519KeyPair, type X25519KeyPair } from './identity';
import type { Handshake } from './messages';
import { NearbyProtocolError } from './protocol-error';
import type { RandomByteSource } from './wire-fields';

const TRANSCRIPT_LABEL = 'wellmet-channel-1';
const CIPHER_KEY_BYTES = 32;
const CIPHER_NONCE_BYTES = 12;

/** The initiator is the Bluetooth central: the scanner, or the phone that requests a card. */
type ChannelRole = 'initiator' | 'responder';

export interface ChannelCipher {
  encrypt(plaintext: Uint8Array): Uint8Array;
  /** Returns undefined unless `ciphertext` is the peer's next message under this key. */
  decrypt(ciphertext: Uint8Array): Uint8Array | undefined;
}

export interface KeyAgreement {
  /**
   * `qrNonce` is absent for a card refresh. Encrypt with only one cipher per `qrNonce`: each
   * cipher's counter starts at 0.
   */
  createCipher(qrNonce?: string): ChannelCipher;
}

interface PendingHandshake {
  ownHandshake: Handshake;
  /** Does the slow curve arithmetic, which needs no QR nonce and so can precede the scan. */
  agreeOnKeys(peerHandshake: Handshake): KeyAgreement;
}

/** Creates a new ephemeral key. Call it once per link. */
export function startHandshake(
  role: ChannelRole,
  userId: string,
  identity: X25519KeyPair,
  random: RandomByteSource,
): PendingHandshake {
  const ephemeral = createX25519KeyPair(random);
  const ownHandshake: Handshake = {
    type: 'handshake',
    userId,
    identityPublicKey: identity.publicKey,
    ephemeralPublicKey: ephemeral.publicKey,
  };

  function agreeOnKeys(peerHandshake: Handshake): KeyAgreement {
    const secret = concatBytes(
      computeSharedSecret(ephemeral.secretKey, peerHandshake.ephemeralPublicKey),
      computeSharedSecret(identity.secretKey, peerHandshake.identityPublicKey),
    );
    const transcript = encodeTranscript(
      role === 'initiator' ? [ownHandshake, peerHandshake] : [peerHandshake, ownHandshake],
    );
    return {
      createCipher(qrNonce = '') {
        const keys = hkdf(sha256, secret, fromBase64url(qrNonce), transcript, 2 * CIPHER_KEY_BYTES);
        const initiatorKey = keys.slice(0, CIPHER_KEY_BYTES);
        const responderKey = keys.slice(CIPHER_KEY_BYTES);
        return role === 'initiator'
          ? createCounterCipher(initiatorKey, responderKey)
          : createCounterCipher(responderKey, initiatorKey);
      },
    };
  }

  return { ownHandshake, agreeOnKeys };
}

function computeSharedSecret(secretKey: string, peerPublicKey: string): Uint8Array {
  try {
    return x25519.getSharedSecret(fromBase64url(secretKey), fromBase64url(peerPublicKey));
  } catch (cause) {
    throw new NearbyProtocolError(
      'malformedMessage',
      `peerPublicKey ${peerPublicKey} gives no shared secret`,
      { cause },
    );
  }
}

/** Known fields only, in a fixed order, so that an added field does not change the keys. */
function encodeTranscript(handshakes: Handshake[]): Uint8Array {
  const fields = handshakes.flatMap(({ userId, identityPublicKey, ephemeralPublicKey }) => [
    userId,
    identityPublicKey,
    ephemeralPublicKey,
  ]);
  return utf8ToBytes(JSON.stringify([TRANSCRIPT_LABEL, ...fields]));
}

function createCounterCipher(sendKey: Uint8Array, receiveKey: Uint8Array): ChannelCipher {
  let sentCount = 0;
  let receivedCount = 0;
  return {
    encrypt(plaintext) {
      const cipher = chacha20poly1305(sendKey, encodeCounter(sentCount));
      sentCount += 1;
      return cipher.encrypt(plaintext);
    },
    decrypt(ciphertext) {
      const cipher = chacha20poly1305(receiveKey, encodeCounter(receivedCount));
      try {
        const plaintext = cipher.decrypt(ciphertext);
        receivedCount += 1;
        return plaintext;
      } catch {
        return undefined;
      }
    },
  };
}

function encodeCounter(counter: number): Uint8Array {
  const nonce = new Uint8Array(CIPHER_NONCE_BYTES);
  new DataView(nonce.buffer).setUint32(CIPHER_NONCE_BYTES - Uint32Array.BYTES_PER_ELEMENT, counter);
  return nonce;
}
