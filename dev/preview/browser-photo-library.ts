import { PHOTO_FORMAT, THUMBNAIL_FORMAT } from '@wellmet/core';
import { encodePhoto, type EncodedPhoto } from '@wellmet/mobile/src/client/profile/pick-photo';
import type { PhotoLibrary } from '@wellmet/mobile/src/client/services/photo-library';
import { loadImage, requestFile } from './dom-helpers';

export const browserPhotoLibrary: PhotoLibrary = {
  async pickImage() {
    const file = await requestFile('image/*');
    if (!file) return null;
    const { src, width, height } = await loadImage(URL.createObjectURL(file));
    return { uri: src, width, height };
  },
  releaseImage: ({ uri }) => URL.revokeObjectURL(uri),
  async encodeSquareJpeg({ uri, width, height }, { sizePx, quality }) {
    const side = Math.min(width, height);
    const canvas = new OffscreenCanvas(sizePx, sizePx);
    canvas
      .getContext('2d')
      ?.drawImage(
        await loadImage(uri),
        (width - side) / 2,
        (height - side) / 2,
        side,
        side,
        0,
        0,
        sizePx,
        sizePx,
      );
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await blob.arrayBuffer());
  },
};

/** A drawn portrait whose colours depend on `variantIndex`. */
export async function createSamplePhoto(variantIndex: number): Promise<EncodedPhoto> {
  const hue = 35 + variantIndex * 130;
  const skin = `hsl(24 48% ${42 + ((variantIndex * 31) % 40)}%)`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="hsl(${hue} 70% 78%)"/>
    <circle cx="50" cy="39" r="24" fill="hsl(20 35% 15%)"/>
    <ellipse cx="50" cy="102" rx="37" ry="29" fill="hsl(${hue + 170} 45% 35%)"/>
    <rect x="43" y="58" width="14" height="22" rx="7" fill="${skin}"/>
    <ellipse cx="50" cy="47" rx="17" ry="20" fill="${skin}"/>
    <path d="M43 45v1M57 45v1M44 55q6 5 12 0" fill="none" stroke="hsl(20 35% 15%)" stroke-width="2.5" stroke-linecap="round"/>
  </svg>`;
  const image = { uri: `data:image/svg+xml,${encodeURIComponent(svg)}`, width: 400, height: 400 };
  return {
    photoBytes: await encodePhoto(browserPhotoLibrary, image, PHOTO_FORMAT),
    thumbnailBytes: await encodePhoto(browserPhotoLibrary, image, THUMBNAIL_FORMAT),
  };
}
