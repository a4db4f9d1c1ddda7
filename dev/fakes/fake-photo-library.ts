import type { PhotoLibrary, SourceImage } from '@wellmet/mobile/src/client/services/photo-library';

export interface FakePhotoLibrary extends PhotoLibrary {
  /** Null when the user cancels the picker. */
  nextImage: SourceImage | null;
  /** The encoded size at quality 1; a more detailed image has more. */
  bytesPerPixel: number;
}

/** Bytes between a JPEG's start and end markers. They do not decode to an image. */
export function createFakeJpeg(byteCount: number, fillByte = 0x55): Uint8Array {
  const bytes = new Uint8Array(byteCount).fill(fillByte);
  bytes.set([0xff, 0xd8, 0xff]);
  bytes.set([0xff, 0xd9], byteCount - 2);
  return bytes;
}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  const library: FakePhotoLibrary = {
    nextImage: { uri: 'file:///picked.jpg', width: 3024, height: 4032 },
    bytesPerPixel: 0.2,
    pickImage: async () => library.nextImage,
    encodeSquareJpeg: async (_image, { sizePx, quality }) =>
      createFakeJpeg(Math.round(sizePx ** 2 * quality * library.bytesPerPixel)),
    releaseImage() {},
  };
  return library;
}
