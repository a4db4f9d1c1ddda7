import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoLibrary } from '../client/services/photo-library';

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async pickImage() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsEditing: true,
        aspect: [1, 1],
      });
      return assets?.[0] ?? null;
    },
    async encodeSquareJpeg({ uri, width, height }, { sizePx, quality }) {
      const side = Math.min(width, height);
      const image = await ImageManipulator.manipulate(uri)
        .crop({
          originX: Math.floor((width - side) / 2),
          originY: Math.floor((height - side) / 2),
          width: side,
          height: side,
        })
        .resize({ width: sizePx, height: sizePx })
        .renderAsync();
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const cacheFile = new File(result.uri);
      const bytes = await cacheFile.bytes();
      cacheFile.delete();
      return bytes;
    },
    releaseImage({ uri }) {
      const cacheFile = new File(uri);
      if (cacheFile.exists) cacheFile.delete();
    },
  };
}
