// SCAFFOLD
import type { FilePicker } from '@wellmet/mobile/src/client/services/file-picker';

export function createBrowserFilePicker(fake: FilePicker): FilePicker {
  return fake;
}
