import { z } from 'zod';

/** Crockford's Base32, which omits I, L, O and U. firestore.rules has the same pattern. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const ROOM_ID_LENGTH = 10;

export const roomIdSchema = z
  .string()
  .length(ROOM_ID_LENGTH, `A room code has ${ROOM_ID_LENGTH} letters and numbers.`)
  .regex(new RegExp(`^[${ALPHABET}]*$`), 'That isn’t a room code. Check each character.');

/** Takes ROOM_ID_LENGTH bytes. 256 is a multiple of the alphabet's length, so there is no bias. */
export function createRoomId(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** "7GQ4M-X2KD9" */
export function formatRoomCode(roomId: string): string {
  return `${roomId.slice(0, ROOM_ID_LENGTH / 2)}-${roomId.slice(ROOM_ID_LENGTH / 2)}`;
}

function normalizeRoomCode(code: string): string {
  return code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const roomCodeFormSchema = z.object({
  roomId: z.string().transform(normalizeRoomCode).pipe(roomIdSchema),
});
