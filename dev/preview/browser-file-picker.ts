import type { FilePicker } from '@wellmet/mobile/src/client/services/file-picker';
import type { FakeFilePicker } from '../fakes/fake-file-picker';
import { requestFile } from './dom-helpers';

/** Shows the browser's file dialog, unless a script has set the fake's next file. */
export function createBrowserFilePicker(fake: FakeFilePicker): FilePicker {
  return {
    async pickFile(maxBytes) {
      const file = fake.nextFile || fake.isFailing ? null : await requestFile('');
      if (file)
        fake.nextFile = { name: file.name, content: new Uint8Array(await file.arrayBuffer()) };
      return fake.pickFile(maxBytes);
    },
  };
}
