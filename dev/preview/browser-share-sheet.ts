import type { ShareSheet } from '@wellmet/mobile/src/client/services/share-sheet';

function downloadFile(fileName: string, blob: Blob) {
  const url = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}

/** Records each share in `fake`, and then downloads what was shared. */
export function createBrowserShareSheet(fake: ShareSheet): ShareSheet {
  return {
    async shareText(text) {
      await fake.shareText(text);
      downloadFile('shared-text.txt', new Blob([text], { type: 'text/plain' }));
    },
    async shareFile(file) {
      await fake.shareFile(file);
      downloadFile(file.fileName, new Blob([file.bytes.slice()], { type: file.mimeType }));
    },
    deleteSharedFiles: fake.deleteSharedFiles,
  };
}
