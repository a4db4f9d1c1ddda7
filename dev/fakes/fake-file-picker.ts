import type { FilePicker } from '@wellmet/mobile/src/client/services/file-picker';

export interface FakeFilePicker extends FilePicker {
  /** What the user picks next, once. Null when the user cancels the picker. */
  nextFile: { name: string; content: string | Uint8Array } | null;
  /** Makes picking reject, as a cloud file that cannot be downloaded does. */
  isFailing: boolean;
}

export function createFakeFilePicker(): FakeFilePicker {
  const picker: FakeFilePicker = {
    nextFile: null,
    isFailing: false,
    async pickFile(maxBytes) {
      if (picker.isFailing) throw new Error('reading the picked document failed');
      if (!picker.nextFile) return null;
      const { name, content } = picker.nextFile;
      picker.nextFile = null;
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      return { name, bytes: bytes.length > maxBytes ? null : bytes };
    },
  };
  return picker;
}
