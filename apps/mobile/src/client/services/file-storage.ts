/**
 * The app's private files. Paths are relative and use "/"; store those, never a URI, because the
 * iOS container path changes on update.
 */
export interface FileStorage {
  /** Creates missing parent directories and replaces an existing file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves with null when the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  hasFile(path: string): boolean;
  /** Both deletions succeed when `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Valid until the app exits. */
  getFileUri(path: string): string;
}
