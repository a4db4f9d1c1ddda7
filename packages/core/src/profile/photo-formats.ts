import { toBase64 } from '@exodus/bytes/base64.js';

/** A square JPEG. */
export interface PhotoFormat {
  sizePx: number;
  maxBytes: number;
}

export const PHOTO_FORMAT: PhotoFormat = { sizePx: 320, maxBytes: 20_480 };
export const THUMBNAIL_FORMAT: PhotoFormat = { sizePx: 96, maxBytes: 3_072 };

export function toJpegDataUri(bytes: Uint8Array): string {
  return `data:image/jpeg;base64,${toBase64(bytes)}`;
}
