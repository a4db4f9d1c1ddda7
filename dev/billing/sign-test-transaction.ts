import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { p256 } from '@noble/curves/nist.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import testCertificates from './test-certificates.json';

function encodeSegment(value: object): string {
  return toBase64url(utf8ToBytes(JSON.stringify(value)));
}

/**
 * A compact JWS in the App Store's format. The test chain has the extensions of Apple's, and only
 * the dev functions entry trusts its root. Uses @noble/curves because Hermes has no WebCrypto.
 */
export function signTestTransaction(payload: object): string {
  const { leaf, intermediate, root, leafPrivateKey } = testCertificates;
  const header = { alg: 'ES256', x5c: [leaf, intermediate, root] };
  const signingInput = `${encodeSegment(header)}.${encodeSegment(payload)}`;
  const signature = p256.sign(utf8ToBytes(signingInput), fromBase64url(leafPrivateKey));
  return `${signingInput}.${toBase64url(signature)}`;
}
