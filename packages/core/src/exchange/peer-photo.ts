import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { PhotoFormat } from '../profile/photo-formats';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PHOTO_ID_BYTES = 8;

export const photoIdSchema = z.string().regex(/^[0-9a-f]{16}$/);

/** Identifies a photo by its content, so a phone can tell whether its copy is current. */
export function computePhotoId(photoBytes: Uint8Array): string {
  return bytesToHex(sha256(photoBytes).subarray(0, PHOTO_ID_BYTES));
}

export function isAcceptablePeerPhoto(bytes: Uint8Array, format: PhotoFormat): boolean {
  return (
    bytes.length <= format.maxBytes && JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)
  );
}
