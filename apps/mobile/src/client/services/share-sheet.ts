export interface SharedFile {
  /** The name that the recipient sees, with its extension and without a path separator. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Sharing resolves whether the user sends or cancels: Android does not report which. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** The file stays in the app's cache, because the receiving app can read it at any later time. */
  shareFile(file: SharedFile): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}
