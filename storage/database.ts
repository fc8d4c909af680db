import type * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '@/lib/errors';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { decodeValue, encodeValue } from './envelope';

/** AsyncStorage's `multiGet` is quadratic in the key count. */
const READ_BATCH_SIZE = 10;

/** Android cannot read back rows over about 2 MB; this length is at most 1.5 MB of UTF-8. */
export const MAX_VALUE_LENGTH = 500_000;

export interface DatabaseStatus {
  /** Keys whose value could not be read or decoded. They are never overwritten. */
  damagedKeys: string[];
  /**
   * Set by an I/O error on read. iOS then drops the key from its in-memory manifest, and any
   * write would persist that manifest.
   */
  isWritePaused: boolean;
  /** Counts successful changes since launch. */
  revision: number;
}

export interface Writer {
  write: (key: string, data: unknown) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export interface Database {
  status: StoreApi<DatabaseStatus>;
  /** Returns `name` and every `name:*` key that is stored, damaged ones included. */
  listKeys: (name: string) => Promise<string[]>;
  /** Returns the valid values by key, in the order of `keys`, and marks the others as damaged. */
  read: <T>(keys: string[], schema: v.GenericSchema<unknown, T>) => Promise<Map<string, T>>;
  /** Runs `task` after every earlier task has settled. `task` must not await another `enqueue`. */
  enqueue: <T>(task: (writer: Writer) => Promise<T>) => Promise<T>;
  resumeWrites: () => void;
  /** Removes every key, damaged ones included, then calls the `onClear` listeners. */
  clear: () => Promise<void>;
  onClear: (listener: () => void) => void;
}

export function createDatabase(storage: KeyValueStorage): Database {
  const status = createStore<DatabaseStatus>(() => ({
    damagedKeys: [],
    isWritePaused: false,
    revision: 0,
  }));
  const clearListeners: (() => void)[] = [];
  let queueTail: Promise<unknown> = Promise.resolve();

  /** One bad row rejects a whole `multiGet`, so a failed batch is retried key by key. */
  async function readBatch(keys: string[]): Promise<Map<string, string | null>> {
    try {
      return new Map(await storage.multiGet(keys));
    } catch (error) {
      if (keys.length === 1) {
        console.warn(`multiGet failed for key "${keys[0]}"`, error);
        return new Map();
      }
      const results = await Promise.all(keys.map((key) => readBatch([key])));
      return new Map(results.flatMap((result) => [...result]));
    }
  }

  function markDamaged(key: string, isReadError: boolean): void {
    status.setState(({ damagedKeys, isWritePaused }) => ({
      damagedKeys: [...new Set([...damagedKeys, key])],
      isWritePaused: isWritePaused || isReadError,
    }));
  }

  async function applyChange(description: string, change: () => Promise<void>): Promise<void> {
    try {
      await change();
    } catch (cause) {
      throw new AppError('writeFailed', `${description} failed`, { cause });
    }
    status.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function assertKeyWritable(key: string): void {
    const { damagedKeys, isWritePaused } = status.getState();
    if (isWritePaused)
      throw new AppError('writesPaused', `key "${key}" refused after a read error`);
    if (damagedKeys.includes(key)) throw new AppError('writeFailed', `key "${key}" is damaged`);
  }

  const writer: Writer = {
    async write(key, data) {
      assertKeyWritable(key);
      const text = encodeValue(data);
      if (text.length > MAX_VALUE_LENGTH) {
        throw new AppError(
          'writeFailed',
          `key "${key}" has length ${text.length}, over ${MAX_VALUE_LENGTH}`,
        );
      }
      await applyChange(`setItem("${key}")`, () => storage.setItem(key, text));
    },
    async remove(key) {
      assertKeyWritable(key);
      await applyChange(`multiRemove("${key}")`, () => storage.multiRemove([key]));
    },
  };

  const enqueue: Database['enqueue'] = (task) => {
    const result = queueTail.then(() => task(writer));
    queueTail = Promise.allSettled([result]);
    return result;
  };

  return {
    status,
    enqueue,
    async listKeys(name) {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key === name || key.startsWith(`${name}:`));
    },
    async read<T>(keys: string[], schema: v.GenericSchema<unknown, T>) {
      const values = new Map<string, T>();
      for (let offset = 0; offset < keys.length; offset += READ_BATCH_SIZE) {
        const batchKeys = keys.slice(offset, offset + READ_BATCH_SIZE);
        const texts = await readBatch(batchKeys);
        for (const key of batchKeys) {
          const text = texts.get(key) ?? null;
          const value = text === null ? undefined : decodeValue(text, schema);
          if (value === undefined) markDamaged(key, text === null);
          else values.set(key, value);
        }
      }
      return values;
    },
    resumeWrites: () => status.setState({ isWritePaused: false }),
    clear: () =>
      enqueue(async () => {
        // AsyncStorage.clear() would drop the directory's iCloud exclusion flag on iOS.
        await applyChange('multiRemove(all keys)', async () =>
          storage.multiRemove(await storage.getAllKeys()),
        );
        status.setState({ damagedKeys: [], isWritePaused: false });
        clearListeners.forEach((listener) => listener());
      }),
    onClear: (listener) => void clearListeners.push(listener),
  };
}
