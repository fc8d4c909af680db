import * as v from 'valibot';

import { fileErrorStrings } from '@/constants/strings/backup';
import { createBatchRunner, type ReportProgress } from '@/lib/batches';
import { getHighestMilestoneDays } from '@/lib/milestones';
import type { ContactRecord } from '@/lib/schemas/contact';
import {
  EXPORT_LIST_NAMES,
  EXPORT_RECORD_SCHEMAS,
  type ExportEnvelope,
  type ExportListName,
  type ExportLists,
} from '@/lib/schemas/exportFile';
import { toInstant } from '@/lib/time';

import { BackupError, type Backup } from './backup';
import { parseEnvelope } from './parseEnvelope';
import { getRecordKey, type ExportRecord } from './recordKey';

function parseRecord(listName: ExportListName, index: number, input: unknown): ExportRecord {
  const result = v.safeParse(EXPORT_RECORD_SCHEMAS[listName], input, { abortEarly: true });
  if (result.success) return result.output;
  // A value that is not an object has no path, and lacks an id like every other field.
  const field = v.getDotPath(result.issues[0]) ?? 'id';
  throw new BackupError(
    fileErrorStrings.invalidRecord(listName, index, field),
    `${listName}[${index}].${field} fails its schema`,
  );
}

async function parseLists(
  envelope: ExportEnvelope,
  reportProgress: ReportProgress,
): Promise<ExportLists> {
  const totalCount = EXPORT_LIST_NAMES.reduce((sum, name) => sum + envelope[name].length, 0);
  const runInBatches = createBatchRunner(totalCount, reportProgress);
  const lists: Partial<Record<ExportListName, ExportRecord[]>> = {};
  for (const listName of EXPORT_LIST_NAMES) {
    const records: ExportRecord[] = [];
    await runInBatches(envelope[listName], (batch) => {
      for (const input of batch) records.push(parseRecord(listName, records.length, input));
    });
    lists[listName] = records;
  }
  return lists as ExportLists;
}

function assertUniqueKeys(listName: ExportListName, records: ExportRecord[]): void {
  const seenKeys = new Set<string>();
  records.forEach((record, index) => {
    const key = getRecordKey(record);
    if (seenKeys.has(key)) {
      throw new BackupError(
        fileErrorStrings.duplicate(listName, index),
        `${listName}[${index}] repeats key "${key}"`,
      );
    }
    seenKeys.add(key);
  });
}

function assertContactsExist(
  listName: ExportListName,
  records: ExportRecord[],
  contactIds: Set<string>,
): void {
  records.forEach((record, index) => {
    if ('contactId' in record && record.contactId && !contactIds.has(record.contactId)) {
      throw new BackupError(
        fileErrorStrings.danglingReference(listName, index),
        `${listName}[${index}].contactId "${record.contactId}" is not in contacts`,
      );
    }
  });
}

/** Overlapping periods would count the same days twice. */
function assertPeriodsInOrder(contact: ContactRecord, index: number): void {
  const boundaries = contact.relapses.flatMap((relapse) => [
    relapse.previousStartAt,
    relapse.occurredAt,
  ]);
  let previousInstant = -Infinity;
  for (const instant of [...boundaries, contact.startAt].map(toInstant)) {
    if (instant < previousInstant) {
      throw new BackupError(
        fileErrorStrings.overlappingPeriods(index),
        `contacts[${index}] has overlapping periods`,
      );
    }
    previousInstant = instant;
  }
}

function assembleContacts(lists: ExportLists, now: number): ContactRecord[] {
  const contactsById = new Map<string, ContactRecord>();
  for (const { celebratedDays, ...fields } of lists.contacts) {
    const contact = { ...fields, relapses: [], milestones: [], guideProgress: [] };
    contactsById.set(contact.id, {
      ...contact,
      celebratedDays:
        celebratedDays ?? getHighestMilestoneDays({ ...contact, celebratedDays: 0 }, now),
    });
  }
  const sortedRelapses = [...lists.relapses].sort(
    (a, b) =>
      toInstant(a.occurredAt) - toInstant(b.occurredAt) ||
      toInstant(a.previousStartAt) - toInstant(b.previousStartAt),
  );
  for (const relapse of sortedRelapses) contactsById.get(relapse.contactId)?.relapses.push(relapse);
  for (const milestone of lists.milestones)
    contactsById.get(milestone.contactId)?.milestones.push(milestone);
  for (const progress of lists.guideProgress)
    contactsById.get(progress.contactId)?.guideProgress.push(progress);
  return [...contactsById.values()];
}

/** Validates all of an export file or a recovery snapshot. Throws a `BackupError` at the first fault. */
export async function parseBackup(
  text: string,
  now: number,
  reportProgress: ReportProgress,
): Promise<Backup> {
  const envelope = parseEnvelope(text);
  const lists = await parseLists(envelope, reportProgress);
  const contactIds = new Set(lists.contacts.map(({ id }) => id));
  for (const listName of EXPORT_LIST_NAMES) {
    assertUniqueKeys(listName, lists[listName]);
    assertContactsExist(listName, lists[listName], contactIds);
  }
  const contacts = assembleContacts(lists, now);
  contacts.forEach(assertPeriodsInOrder);
  return {
    exportedAt: envelope.exportedAt,
    contacts,
    redFlags: lists.redFlags,
    urges: lists.urges,
    scripts: lists.scripts,
    journalEntries: lists.journalEntries,
    focusWindows: lists.focusWindows,
    settings: envelope.settings,
  };
}
