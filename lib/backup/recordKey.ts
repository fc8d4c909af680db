import type { ExportListName, ExportLists } from '@/lib/schemas/exportFile';

export type ExportRecord = ExportLists[ExportListName][number];

/** Identifies `record` within its list: by id, or by contact and platform for guide progress. */
export function getRecordKey(record: ExportRecord): string {
  return 'id' in record ? record.id : JSON.stringify([record.contactId, record.platformId]);
}

/** Returns the `records` whose keys are absent from `existingRecords`. */
export function getNewRecords<T extends ExportRecord>(records: T[], existingRecords: T[]): T[] {
  const existingKeys = new Set(existingRecords.map(getRecordKey));
  return records.filter((record) => !existingKeys.has(getRecordKey(record)));
}
