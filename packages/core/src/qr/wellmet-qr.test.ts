import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { encodeCompressedJson } from './compressed-json';
import { parseQrPayload } from './parse-qr-payload';
import { encodeWellmetQr, type WellmetPayload } from './wellmet-qr';

const PAYLOAD: WellmetPayload = {
  type: 'place',
  originId: 'lumen',
  name: 'Café Lumen',
  category: 'cafe',
  lat: 38.7076,
  lng: -9.1365,
  message: '',
  fromUserId: 'ada',
  fromName: 'Ada Okafor',
};
const [CODE] = encodeWellmetQr(PAYLOAD);
const VERSION_PREFIX = 'wellmet:1:';

/** A single code with a correct checksum around any JSON value. */
function createCode(value: unknown): string {
  const data = encodeCompressedJson(value);
  return `${VERSION_PREFIX}${bytesToHex(sha256(utf8ToBytes(data))).slice(0, 8)}:1:1:${data}`;
}

it('writes the version, checksum, part number, part count and data', () => {
  expect(CODE).toBe(createCode(PAYLOAD));
});

it('reports a change to any one character after the version as damaged', () => {
  for (let index = VERSION_PREFIX.length; index < CODE.length; index += 1) {
    const text = CODE.slice(0, index) + (CODE[index] === 'a' ? 'b' : 'a') + CODE.slice(index + 1);
    expect(parseQrPayload(text)).toEqual({ type: 'damaged' });
  }
});

it('reports every truncation after the version as damaged', () => {
  for (let length = VERSION_PREFIX.length; length < CODE.length; length += 1) {
    expect(parseQrPayload(CODE.slice(0, length))).toEqual({ type: 'damaged' });
  }
});

it.each([':0:2:', ':3:2:', ':1:100:'])('reports the part numbering %s as damaged', (numbering) => {
  expect(parseQrPayload(CODE.replace(':1:1:', numbering))).toEqual({ type: 'damaged' });
});

it.each([[null], ['place'], [[]], [{ type: 'place' }]])(
  'reports the content %j as damaged',
  (value) => {
    expect(parseQrPayload(createCode(value))).toEqual({ type: 'damaged' });
  },
);

it.each(['wellmet:2:any later format', 'wellmet:10:'])('reports %j as a newer version', (text) => {
  expect(parseQrPayload(text)).toEqual({ type: 'newerVersion' });
});

it('reports an unknown payload type as a newer version', () => {
  expect(parseQrPayload(createCode({ type: 'playlist' }))).toEqual({ type: 'newerVersion' });
});

it('ignores an unknown field', () => {
  expect(parseQrPayload(createCode({ ...PAYLOAD, rating: 5 }))).toEqual(PAYLOAD);
});

it('reports arbitrary text after the version as damaged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(parseQrPayload(VERSION_PREFIX + text)).toEqual({ type: 'damaged' });
    }),
    { seed: 1 },
  );
});
