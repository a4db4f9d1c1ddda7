import { CodedError, PHOTO_FORMAT, THUMBNAIL_FORMAT, type PhotoFormat } from '@wellmet/core';
import type { PhotoLibrary, SourceImage } from '../services/photo-library';

export interface EncodedPhoto {
  photoBytes: Uint8Array;
  thumbnailBytes: Uint8Array;
}

/** Tried in order until the result fits. A detailed image needs fewer pixels, not only quality. */
const ENCODING_STEPS = [
  { scale: 1, quality: 0.8 },
  { scale: 1, quality: 0.6 },
  { scale: 1, quality: 0.4 },
  { scale: 0.75, quality: 0.4 },
  { scale: 0.5, quality: 0.3 },
];

/** Resolves with null when the user cancels the picker. */
export async function pickPhoto(library: PhotoLibrary): Promise<EncodedPhoto | null> {
  const image = await library.pickImage();
  if (!image) return null;
  try {
    return {
      photoBytes: await encodePhoto(library, image, PHOTO_FORMAT),
      thumbnailBytes: await encodePhoto(library, image, THUMBNAIL_FORMAT),
    };
  } finally {
    library.releaseImage(image);
  }
}

export async function encodePhoto(
  library: PhotoLibrary,
  image: SourceImage,
  format: PhotoFormat,
): Promise<Uint8Array> {
  for (const { scale, quality } of ENCODING_STEPS) {
    const bytes = await library.encodeSquareJpeg(image, { sizePx: format.sizePx * scale, quality });
    if (bytes.length <= format.maxBytes) return bytes;
  }
  throw new CodedError('photoTooLarge', `no encoding fits maxBytes ${format.maxBytes}`);
}
