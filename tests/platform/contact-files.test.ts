import { createFilePicker } from '@wellmet/mobile/src/platform/file-picker';
import { createShareSheet } from '@wellmet/mobile/src/platform/share-sheet';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return [...mockFiles.keys()].some((uri) => uri.startsWith(this.uri));
    }
    get size() {
      return mockFiles.get(this.uri).length;
    }
    create() {
      this.write(new Uint8Array());
    }
    write(bytes: Uint8Array) {
      mockFiles.set(this.uri, bytes);
    }
    async bytes() {
      return mockFiles.get(this.uri);
    }
    delete() {
      if (!this.exists) throw new Error(`uri ${this.uri} does not exist`);
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => mockFiles.clear());

describe('FilePicker', () => {
  function pickDocument(maxBytes: number) {
    const uri = 'file:///cache/DocumentPicker/1.csv';
    mockFiles.set(uri, BYTES);
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name: 'guests.csv', uri }] });
    return createFilePicker().pickFile(maxBytes);
  }

  it('reads a file of maxBytes', async () => {
    expect(await pickDocument(3)).toEqual({ name: 'guests.csv', bytes: BYTES });
  });

  it('does not read a file above maxBytes', async () => {
    expect(await pickDocument(2)).toEqual({ name: 'guests.csv', bytes: null });
  });

  it('deletes the copy in the cache', async () => {
    await pickDocument(3);
    expect(mockFiles.size).toBe(0);
  });

  it('resolves with null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await createFilePicker().pickFile(3)).toBeNull();
  });
});

describe('ShareSheet', () => {
  const file = { fileName: 'people.csv', mimeType: 'text/csv', bytes: BYTES };

  it('shares a file that holds the bytes', async () => {
    await createShareSheet().shareFile(file);
    const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
    expect([mockFiles.get(uri), options]).toEqual([BYTES, { mimeType: 'text/csv' }]);
  });

  it('deletes shared files, also when none is left', async () => {
    const shareSheet = createShareSheet();
    await shareSheet.shareFile(file);
    await shareSheet.deleteSharedFiles();
    await shareSheet.deleteSharedFiles();
    expect(mockFiles.size).toBe(0);
  });
});
