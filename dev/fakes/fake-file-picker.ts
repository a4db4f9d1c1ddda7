// SCAFFOLD
import type { FilePicker } from '@wellmet/mobile/src/client/services/file-picker';

export function createFakeFilePicker(): FilePicker {
  return {} as FilePicker;
}
