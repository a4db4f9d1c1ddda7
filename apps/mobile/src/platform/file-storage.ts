import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '../client/services/file-storage';

export function createFileStorage(): FileStorage {
  const getFile = (path: string) => new File(Paths.document, path);

  return {
    async writeFile(path, bytes) {
      // Written under another name first, so a crash or a full disk leaves no truncated file.
      const temporaryFile = getFile(`${path}.tmp`);
      temporaryFile.create({ intermediates: true, overwrite: true });
      temporaryFile.write(bytes);
      temporaryFile.moveSync(getFile(path), { overwrite: true });
    },
    async readFile(path) {
      const file = getFile(path);
      return file.exists ? file.bytes() : null;
    },
    hasFile: (path) => getFile(path).exists,
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async deleteDirectory(path) {
      const directory = new Directory(Paths.document, path);
      if (directory.exists) directory.delete();
    },
    getFileUri: (path) => getFile(path).uri,
  };
}
