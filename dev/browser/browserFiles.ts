import type { Files, PickedFile } from '@/services/files';

const DATABASE_NAME = 'leeward-files';
const STORE_NAME = 'files';
const SNAPSHOT_KEY = 'snapshot';

const exportUrls: string[] = [];

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** The snapshot lives in IndexedDB, so it survives `localStorage.clear()`, a simulated fault. */
async function runTransaction<T>(
  sendRequest: (store: IDBObjectStore) => IDBRequest<T>,
): Promise<T> {
  const database = await openDatabase();
  return new Promise<T>((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    const request = sendRequest(transaction.objectStore(STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

function toPickedFile(file: File): PickedFile {
  return {
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => undefined,
  };
}

export const browserFiles: Files = {
  async shareExport({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    exportUrls.push(link.href);
  },
  removeExports: async () => exportUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] && toPickedFile(input.files[0]));
      input.oncancel = () => resolve(undefined);
      input.click();
    }),
  hasSnapshot: async () => (await runTransaction((store) => store.count(SNAPSHOT_KEY))) > 0,
  readSnapshot: () => runTransaction<string | undefined>((store) => store.get(SNAPSHOT_KEY)),
  async writeSnapshot(text) {
    await runTransaction((store) => store.put(text, SNAPSHOT_KEY));
  },
  removeSnapshot: () => runTransaction((store) => store.delete(SNAPSHOT_KEY)),
};
