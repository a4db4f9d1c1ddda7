export interface PickedFile {
  name: string;
  /** Null for a file above `maxBytes`, which is not read. */
  bytes: Uint8Array | null;
}

export interface FilePicker {
  /** Shows the system's document picker. Resolves with null when the user cancels. */
  pickFile(maxBytes: number): Promise<PickedFile | null>;
}
