export interface SharedFile {
  /** The name that the recipient sees, with its extension and without a path separator. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Sharing resolves whether the user sends or cancels: Android does not report which. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** The file stays cached until `deleteSharedFiles`, because the receiving app may read it later. */
  shareFile(file: SharedFile): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}
