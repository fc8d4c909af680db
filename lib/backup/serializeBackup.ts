import { EXPORT_FORMAT, EXPORT_VERSION, type ExportLists } from '@/lib/schemas/exportFile';

import type { Backup } from './backup';

/** Flattens `backup` into the lists of an export file. */
export function getExportLists(backup: Backup): ExportLists {
  const { contacts, redFlags, urges, scripts, journalEntries, focusWindows } = backup;
  return {
    contacts: contacts.map(({ relapses, milestones, guideProgress, ...contact }) => contact),
    relapses: contacts.flatMap((contact) => contact.relapses),
    milestones: contacts.flatMap((contact) => contact.milestones),
    guideProgress: contacts.flatMap((contact) => contact.guideProgress),
    redFlags,
    urges,
    scripts,
    journalEntries,
    focusWindows,
  };
}

/** Returns the text of an export file or a recovery snapshot. */
export function serializeBackup(backup: Backup): string {
  return JSON.stringify({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: backup.exportedAt,
    ...getExportLists(backup),
    settings: backup.settings,
  });
}
