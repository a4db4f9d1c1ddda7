import { expect, it } from 'vitest';
import { createRoomId, formatRoomCode, roomCodeFormSchema } from './room-code';

it('maps each random byte to one character', () => {
  expect(createRoomId(Uint8Array.of(0, 1, 9, 10, 18, 27, 31, 32, 128, 255))).toBe('019AJVZ00Z');
});

it('formats a code in two groups', () => {
  expect(formatRoomCode('01Q4MX2KD1')).toBe('01Q4M-X2KD1');
});

it.each([
  ['lower case', '01q4mx2kd1'],
  ['a hyphen', '01Q4M-X2KD1'],
  ['spaces and an en dash', ' 01Q4M – X2KD1\n'],
  ['letters that resemble digits', 'oIQ4MX2KDl'],
  ['full-width characters', '０１Ｑ４ＭＸ２ＫＤ１'],
])('accepts a typed code with %s', (_description, roomId) => {
  expect(roomCodeFormSchema.parse({ roomId })).toEqual({ roomId: '01Q4MX2KD1' });
});

it.each([
  ['', 'A room code has 10 letters and numbers.'],
  ['01Q4MX2KD', 'A room code has 10 letters and numbers.'],
  ['01Q4/X2KD1', 'That isn’t a room code. Check each character.'],
])('rejects the typed code "%s"', (roomId, expectedMessage) => {
  expect(roomCodeFormSchema.safeParse({ roomId }).error?.issues[0].message).toBe(expectedMessage);
});
