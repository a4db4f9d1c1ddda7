import { expect, it } from 'vitest';
import { parseQrPayload } from '../qr/parse-qr-payload';
import { encodeWellmetQr } from '../qr/wellmet-qr';
import { createPlacePayload } from './place-payload';

const PAYLOAD = createPlacePayload(
  {
    id: '0f6e1c52-7a0b-4f3d-9c84-5d2e8b71a6f9',
    name: 'Café Lumen',
    category: 'cafe',
    note: 'Private note',
    lat: 38.70760049,
    lng: -9.1365,
    status: 'been',
    verifiedAt: '2027-01-04T10:00:00.000Z',
    sharedByConnectionId: 'cleo',
    sharedByName: 'Cleo Tanaka',
    sharedMessage: 'Earlier message',
  },
  { fromUserId: 'kX3vQ9mZ2bT7wLp0RfYc8HnJd4Sa', fromName: 'Ada Okafor', message: 'Try the buns.' },
);

it('holds no private note, visit time or earlier sender', () => {
  expect(PAYLOAD).toEqual({
    type: 'place',
    originId: '0f6e1c52-7a0b-4f3d-9c84-5d2e8b71a6f9',
    name: 'Café Lumen',
    category: 'cafe',
    lat: 38.7076,
    lng: -9.1365,
    message: 'Try the buns.',
    fromUserId: 'kX3vQ9mZ2bT7wLp0RfYc8HnJd4Sa',
    fromName: 'Ada Okafor',
  });
});

it('round-trips a place with a short message in one code', () => {
  expect(encodeWellmetQr(PAYLOAD).map(parseQrPayload)).toEqual([PAYLOAD]);
});

it('accepts a message of 500 emoji', () => {
  const payload = { ...PAYLOAD, message: '🥐'.repeat(500) };
  expect(encodeWellmetQr(payload).map(parseQrPayload)).toEqual([payload]);
});

it.each([
  ['a latitude above 90', { lat: 90.1 }],
  ['a longitude below -180', { lng: -181 }],
  ['no coordinates', { lat: undefined, lng: undefined }],
  ['a blank name', { name: ' ' }],
  ['a message of 501 characters', { message: 'a'.repeat(501) }],
  ['a path as fromUserId', { fromUserId: '../ada' }],
])('reports a code with %s as damaged', (_description, fields) => {
  expect(encodeWellmetQr({ ...PAYLOAD, ...fields }).map(parseQrPayload)).toEqual([
    { type: 'damaged' },
  ]);
});
