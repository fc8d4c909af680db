import { toInstant, type Timestamp } from './time';

/** Above this many changed records, one sort costs less than separate insertions. */
const MAX_INSERTION_COUNT = 100;

export interface LogEntry {
  id: string;
  contactId: string;
  occurredAt: Timestamp;
}

interface SortedLog<T extends LogEntry> {
  contactId: string;
  /** The whole collection that `entries` was derived from, in storage order. */
  records: T[];
  /** The contact's records, newest instant first. Equal instants are ordered by id. */
  entries: T[];
}

interface SortItem<T extends LogEntry> {
  entry: T;
  instant: number;
}

function toSortItem<T extends LogEntry>(entry: T): SortItem<T> {
  return { entry, instant: toInstant(entry.occurredAt) };
}

function compareSortItems(a: SortItem<LogEntry>, b: SortItem<LogEntry>): number {
  return b.instant - a.instant || (a.entry.id < b.entry.id ? -1 : 1);
}

export function createSortedLog<T extends LogEntry>(records: T[], contactId: string): SortedLog<T> {
  const entries = records
    .filter((record) => record.contactId === contactId)
    .map(toSortItem)
    .sort(compareSortItems)
    .map(({ entry }) => entry);
  return { contactId, records, entries };
}

/** Returns the index of `entry` in the sorted `entries`, or the index at which it belongs. */
function findSortedIndex<T extends LogEntry>(entries: T[], entry: T): number {
  const item = toSortItem(entry);
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareSortItems(toSortItem(entries[middle] as T), item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns what remains of each array without their common prefix and suffix, by identity. */
function diffRecords<T>(previous: T[], next: T[]): { removed: T[]; added: T[] } {
  let start = 0;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (start < previousEnd && start < nextEnd && previous[start] === next[start]) start += 1;
  while (
    start < previousEnd &&
    start < nextEnd &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd -= 1;
    nextEnd -= 1;
  }
  return { removed: previous.slice(start, previousEnd), added: next.slice(start, nextEnd) };
}

/** Equals `createSortedLog(records, log.contactId)`, but a small change needs no sort. */
export function updateSortedLog<T extends LogEntry>(log: SortedLog<T>, records: T[]): SortedLog<T> {
  if (records === log.records) return log;
  const { contactId } = log;
  const { removed, added } = diffRecords(log.records, records);
  if (removed.length + added.length > MAX_INSERTION_COUNT)
    return createSortedLog(records, contactId);

  const belongsToContact = (record: T): boolean => record.contactId === contactId;
  const entries = log.entries.slice();
  for (const entry of removed.filter(belongsToContact)) {
    entries.splice(findSortedIndex(entries, entry), 1);
  }
  for (const entry of added.filter(belongsToContact)) {
    entries.splice(findSortedIndex(entries, entry), 0, entry);
  }
  return { contactId, records, entries };
}
