import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../client/services/share-sheet';

const SHARED_DIRECTORY_NAME = 'shared-files';

export function createShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    async shareFile({ fileName, mimeType, bytes }) {
      const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    },
    async deleteSharedFiles() {
      const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
      if (directory.exists) directory.delete();
    },
  };
}
