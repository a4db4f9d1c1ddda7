import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../client/services/file-picker';

export function createFilePicker(): FilePicker {
  return {
    async pickFile(maxBytes) {
      // No type filter: Android's providers give CSV and vCard files many different MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const cacheFile = new File(asset.uri);
      try {
        const bytes = cacheFile.size > maxBytes ? null : await cacheFile.bytes();
        return { name: asset.name, bytes };
      } finally {
        if (cacheFile.exists) cacheFile.delete();
      }
    },
  };
}
