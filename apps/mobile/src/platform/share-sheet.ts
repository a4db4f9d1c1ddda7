// SCAFFOLD
import type { ShareSheet } from '../client/services/share-sheet';

export function createShareSheet(): ShareSheet {
  return {} as ShareSheet;
}
