import { isFeatureAvailable } from '@/lib/premium';
import type { ExportListName } from '@/lib/schemas/exportFile';

import type { Backup } from './backup';
import { mergeContact } from './mergeRules';
import { getNewRecords, type ExportRecord } from './recordKey';
import { getExportLists } from './serializeBackup';

const PREVIEW_LIST_NAMES = [
  'contacts',
  'redFlags',
  'urges',
  'journalEntries',
  'scripts',
  'focusWindows',
] as const satisfies ExportListName[];

export type PreviewListName = (typeof PREVIEW_LIST_NAMES)[number];

export interface ListCount {
  listName: PreviewListName;
  totalCount: number;
  /** How many of `totalCount` the phone already has. */
  existingCount: number;
}

export interface RestorePreview {
  listCounts: ListCount[];
  /** Relapses left out because the phone has its own timeline for their contact. */
  skippedRelapseCount: number;
  exceedsContactLimit: boolean;
  hasHiddenRecords: boolean;
}

/** Describes what restoring `restored` would do to a phone that holds `existing`. */
export function getRestorePreview(existing: Backup, restored: Backup): RestorePreview {
  const contactsById = new Map(existing.contacts.map((contact) => [contact.id, contact]));
  for (const contact of restored.contacts)
    contactsById.set(contact.id, mergeContact(contactsById.get(contact.id), contact));
  const contacts = [...contactsById.values()];
  const { settings } = existing;

  return {
    listCounts: PREVIEW_LIST_NAMES.map((listName) => {
      const totalCount = restored[listName].length;
      const newCount = getNewRecords<ExportRecord>(restored[listName], existing[listName]).length;
      return { listName, totalCount, existingCount: totalCount - newCount };
    }),
    skippedRelapseCount: getNewRecords(
      getExportLists(restored).relapses,
      contacts.flatMap((contact) => contact.relapses),
    ).length,
    exceedsContactLimit:
      !isFeatureAvailable('multipleContacts', settings) &&
      contacts.filter((contact) => !contact.archived).length > 1,
    hasHiddenRecords:
      (restored.scripts.length > 0 && !isFeatureAvailable('customScripts', settings)) ||
      (restored.focusWindows.length > 0 && !isFeatureAvailable('focusWindows', settings)),
  };
}
