import type { Files, OutgoingFile } from '@/services/files';

interface FilesFake extends Files {
  /** Shared files that have not been removed, oldest first. */
  exportedFiles: OutgoingFile[];
  /** What the picker returns. `undefined` cancels it. */
  pickedContent: string | Uint8Array | undefined;
  snapshot: string | undefined;
}

export function createFilesFake(): FilesFake {
  const fake: FilesFake = {
    exportedFiles: [],
    pickedContent: undefined,
    snapshot: undefined,
    shareExport: async (file) => void fake.exportedFiles.push(file),
    async removeExports() {
      fake.exportedFiles = [];
    },
    async pickFile() {
      const content = fake.pickedContent;
      if (content === undefined) return undefined;
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      return { size: bytes.length, readBytes: async () => bytes, release: () => undefined };
    },
    hasSnapshot: async () => fake.snapshot !== undefined,
    readSnapshot: async () => fake.snapshot,
    async writeSnapshot(text) {
      fake.snapshot = text;
    },
    async removeSnapshot() {
      fake.snapshot = undefined;
    },
  };
  return fake;
}
