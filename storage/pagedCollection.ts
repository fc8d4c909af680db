import * as v from 'valibot';

import { MAX_VALUE_LENGTH, type Database, type Writer } from './database';

const PAGE_MAX_RECORDS = 100;
const PAGE_MAX_LENGTH = 64_000;

/** An edit that grows a page past this length moves the record to another page. */
const EDITED_PAGE_MAX_LENGTH = MAX_VALUE_LENGTH / 2;

export interface Identified {
  id: string;
}

/** Records stored in pages under `<name>:<pageIndex>`. Memory changes only after a write succeeds. */
interface PagedCollection<T extends Identified> {
  load: () => Promise<void>;
  getRecords: () => T[];
  /** Adds `records`, whose ids must be new. */
  append: (writer: Writer, records: T[]) => Promise<void>;
  /** Replaces the record that has `record.id`, or adds `record` when there is none. */
  put: (writer: Writer, record: T) => Promise<void>;
  removeWhere: (writer: Writer, predicate: (record: T) => boolean) => Promise<void>;
  /** Forgets the pages in memory, after the database was cleared. */
  reset: () => void;
}

export function createPagedCollection<T extends Identified>(
  database: Database,
  name: string,
  schema: v.GenericSchema<unknown, T>,
): PagedCollection<T> {
  /** Readable pages by key, in ascending page index. */
  let pages = new Map<string, T[]>();
  let lastPageIndex = -1;
  /** An interrupted move leaves a record on two pages. The copy on the later page is current. */
  const supersededRecords = new WeakSet<T>();
  let hasSupersededRecords = false;

  const getPageKey = (pageIndex: number): string => `${name}:${pageIndex}`;
  const getPageIndex = (key: string): number => Number(key.slice(name.length + 1));
  const getLength = (value: unknown): number => JSON.stringify(value).length;

  function markSuperseded(record: T): void {
    supersededRecords.add(record);
    hasSupersededRecords = true;
  }

  async function writePage(writer: Writer, key: string, records: T[]): Promise<void> {
    if (records.length === 0) {
      await writer.remove(key);
      pages.delete(key);
    } else {
      await writer.write(key, records);
      pages.set(key, records);
    }
  }

  async function appendToNewPage(writer: Writer, records: T[]): Promise<void> {
    await writePage(writer, getPageKey(lastPageIndex + 1), records);
    lastPageIndex += 1;
  }

  async function append(writer: Writer, records: T[]): Promise<void> {
    let offset = 0;
    while (offset < records.length) {
      const lastPage = pages.get(getPageKey(lastPageIndex));
      const isLastPageOpen =
        lastPage !== undefined &&
        lastPage.length < PAGE_MAX_RECORDS &&
        getLength(lastPage) < PAGE_MAX_LENGTH;
      const page = isLastPageOpen ? [...lastPage] : [];
      let pageLength = getLength(page);
      for (const record of records.slice(offset, offset + PAGE_MAX_RECORDS - page.length)) {
        if (pageLength >= PAGE_MAX_LENGTH) break;
        page.push(record);
        pageLength += getLength(record);
        offset += 1;
      }
      if (isLastPageOpen) await writePage(writer, getPageKey(lastPageIndex), page);
      else await appendToNewPage(writer, page);
    }
  }

  async function put(writer: Writer, record: T): Promise<void> {
    for (const [key, page] of [...pages].reverse()) {
      const storedRecord = page.find(({ id }) => id === record.id);
      if (!storedRecord) continue;
      const editedPage = page.map((candidate) => (candidate === storedRecord ? record : candidate));
      if (getLength(editedPage) <= EDITED_PAGE_MAX_LENGTH)
        return writePage(writer, key, editedPage);
      await appendToNewPage(writer, [record]);
      markSuperseded(storedRecord);
      return writePage(
        writer,
        key,
        page.filter((candidate) => candidate !== storedRecord),
      );
    }
    return append(writer, [record]);
  }

  return {
    append,
    put,
    async load() {
      const keys = await database.listKeys(name);
      keys.sort((keyA, keyB) => getPageIndex(keyA) - getPageIndex(keyB));
      pages = await database.read(keys, v.array(schema));
      lastPageIndex = Math.max(-1, ...keys.map(getPageIndex));
      const seenIds = new Set<string>();
      for (const record of [...pages.values()].flat().reverse()) {
        if (seenIds.has(record.id)) markSuperseded(record);
        seenIds.add(record.id);
      }
    },
    getRecords() {
      const records = ([] as T[]).concat(...pages.values());
      return hasSupersededRecords
        ? records.filter((record) => !supersededRecords.has(record))
        : records;
    },
    async removeWhere(writer, predicate) {
      for (const [key, page] of [...pages]) {
        if (page.some(predicate))
          await writePage(
            writer,
            key,
            page.filter((record) => !predicate(record)),
          );
      }
    },
    reset() {
      pages = new Map();
      lastPageIndex = -1;
    },
  };
}
