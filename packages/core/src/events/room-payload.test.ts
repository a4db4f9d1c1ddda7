import { expect, it } from 'vitest';
import { parseQrPayload } from '../qr/parse-qr-payload';
import { encodeWellmetQr } from '../qr/wellmet-qr';

const PAYLOAD = {
  type: 'room',
  roomId: '7GQ4MX2KD9',
  name: 'Expo Day',
  startAt: '2027-03-10T09:00:00.000Z',
  endAt: '2027-03-10T18:00:00.000Z',
};

const scanPayload = (payload) => parseQrPayload(encodeWellmetQr(payload)[0]);

it('fits a room with a name of 50 distinct emoji in one code', () => {
  const name = String.fromCodePoint(
    ...Array.from({ length: 50 }, (_, index) => 0x1f300 + index * 13),
  );
  expect(scanPayload({ ...PAYLOAD, name })).toEqual({ ...PAYLOAD, name });
});

it.each([
  { roomId: '../secrets' },
  { name: ' ' },
  { name: 'x'.repeat(51) },
  { endAt: PAYLOAD.startAt },
  { startAt: 'tomorrow' },
])('treats a code with %o as damaged', (fields) => {
  expect(scanPayload({ ...PAYLOAD, ...fields })).toEqual({ type: 'damaged' });
});
