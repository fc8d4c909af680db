export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  /** In bytes. */
  size: number;
  readBytes: () => Promise<Uint8Array>;
  /** Removes the temporary copy, if the picker made one. */
  release: () => void;
}

/** Every file that the app writes lives where no cloud backup reaches. */
export interface Files {
  /** Writes `file` and opens the share sheet. Also resolves when the user cancels the sheet. */
  shareExport: (file: OutgoingFile) => Promise<void>;
  /** Removes every file that `shareExport` wrote. */
  removeExports: () => Promise<void>;
  /** Resolves to `undefined` when the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
  hasSnapshot: () => Promise<boolean>;
  readSnapshot: () => Promise<string | undefined>;
  /** An interrupted or failed call leaves the previous snapshot in place. */
  writeSnapshot: (text: string) => Promise<void>;
  removeSnapshot: () => Promise<void>;
}
