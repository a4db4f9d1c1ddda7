// SCAFFOLD
import type { FilePicker } from '../client/services/file-picker';

export function createFilePicker(): FilePicker {
  return {} as FilePicker;
}
