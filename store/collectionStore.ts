import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database, Writer } from '@/storage/database';
import { createPagedCollection, type Identified } from '@/storage/pagedCollection';

export interface CollectionState<T> {
  status: 'loading' | 'ready' | 'failed';
  /** In storage order, which is not date order. */
  records: T[];
}

export interface CollectionStore<T extends Identified> extends StoreApi<CollectionState<T>> {
  /** Reads the pages once. A call after a failure reads again. */
  load: () => Promise<void>;
  /** Validates `record`, checks access, then adds it or replaces the record with its id. */
  save: (record: T) => Promise<void>;
  /** Checks access, then removes the record with `record.id`. */
  remove: (record: T) => Promise<void>;
  /** Adds the already validated `records` whose ids are new. Skips access checks. */
  merge: (records: T[]) => Promise<void>;
  /** Replaces each matching record with `update(record)`. Skips access checks. */
  updateWhere: (predicate: (record: T) => boolean, update: (record: T) => T) => Promise<void>;
  /** Removes each matching record. Skips access checks. */
  removeWhere: (predicate: (record: T) => boolean) => Promise<void>;
}

interface CollectionOptions<T> {
  database: Database;
  name: string;
  schema: v.GenericSchema<unknown, T>;
  assertCanSave: (record: T) => void;
  assertCanRemove?: (record: T) => void;
}

export function createCollectionStore<T extends Identified>(
  options: CollectionOptions<T>,
): CollectionStore<T> {
  const { database, name, schema, assertCanSave, assertCanRemove } = options;
  const collection = createPagedCollection(database, name, schema);
  const store = createStore<CollectionState<T>>(() => ({ status: 'loading', records: [] }));
  let loadResult: Promise<void> | undefined;

  database.onClear(() => {
    collection.reset();
    store.setState({ records: [] });
  });

  function load(): Promise<void> {
    // Reading inside the queue keeps a concurrent clear from leaving stale pages in memory.
    loadResult ??= database.enqueue(collection.load).then(
      () => store.setState({ status: 'ready', records: collection.getRecords() }),
      (error: unknown) => {
        loadResult = undefined;
        store.setState({ status: 'failed' });
        throw error;
      },
    );
    return loadResult;
  }

  async function applyChange(change: (writer: Writer) => Promise<void>): Promise<void> {
    await load();
    await database.enqueue(async (writer) => {
      const { revision } = database.status.getState();
      try {
        await change(writer);
      } finally {
        // A change that spans several pages can fail after writing some of them.
        if (database.status.getState().revision !== revision) {
          store.setState({ records: collection.getRecords() });
        }
      }
    });
  }

  return {
    ...store,
    load,
    save: (record) =>
      applyChange((writer) => {
        assertCanSave(record);
        return collection.put(writer, v.parse(schema, record));
      }),
    remove: (record) =>
      applyChange((writer) => {
        assertCanRemove?.(record);
        return collection.removeWhere(writer, ({ id }) => id === record.id);
      }),
    merge: (records) =>
      applyChange((writer) => {
        const newRecords = new Map(records.map((record) => [record.id, record]));
        for (const { id } of collection.getRecords()) newRecords.delete(id);
        return collection.append(writer, [...newRecords.values()]);
      }),
    updateWhere: (predicate, update) =>
      applyChange(async (writer) => {
        for (const record of collection.getRecords().filter(predicate)) {
          await collection.put(writer, update(record));
        }
      }),
    removeWhere: (predicate) => applyChange((writer) => collection.removeWhere(writer, predicate)),
  };
}
