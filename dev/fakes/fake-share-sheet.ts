// SCAFFOLD
import type { ShareSheet } from '@wellmet/mobile/src/client/services/share-sheet';

export function createFakeShareSheet(): ShareSheet {
  return {} as ShareSheet;
}
