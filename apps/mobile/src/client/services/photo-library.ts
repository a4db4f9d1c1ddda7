export interface SourceImage {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoLibrary {
  /** Shows the system picker, which needs no permission. Resolves with null on cancel. */
  pickImage(): Promise<SourceImage | null>;
  /** Crops the centre square and encodes its pixels only, so no EXIF data remains. */
  encodeSquareJpeg(
    image: SourceImage,
    options: { sizePx: number; quality: number },
  ): Promise<Uint8Array>;
  /** Deletes the picker's full-size copy from the app's cache. The library's original stays. */
  releaseImage(image: SourceImage): void;
}
