import type { SharedFile, ShareSheet } from '@wellmet/mobile/src/client/services/share-sheet';

export interface FakeShareSheet extends ShareSheet {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  /** The shared files that are still in the app's cache. */
  cachedFileNames: Set<string>;
  /** Makes sharing reject, as a full disk does. */
  isFailing: boolean;
}

export function createFakeShareSheet(): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedTexts: [],
    sharedFiles: [],
    cachedFileNames: new Set(),
    isFailing: false,
    async shareText(text) {
      if (shareSheet.isFailing) throw new Error('presenting the share sheet failed');
      shareSheet.sharedTexts.push(text);
    },
    async shareFile(file) {
      const { fileName } = file;
      if (/[/\\]/.test(fileName)) throw new Error(`fileName ${fileName} has a path separator`);
      if (shareSheet.isFailing) throw new Error(`writing fileName ${fileName} failed`);
      shareSheet.cachedFileNames.add(fileName);
      shareSheet.sharedFiles.push(file);
    },
    async deleteSharedFiles() {
      shareSheet.cachedFileNames.clear();
    },
  };
  return shareSheet;
}
