// SCAFFOLD
import type { ShareSheet } from '@wellmet/mobile/src/client/services/share-sheet';

export function createBrowserShareSheet(fake: ShareSheet): ShareSheet {
  return fake;
}
