import { backupStrings } from '@/constants/strings/backup';
import type { ContactRecord } from '@/lib/schemas/contact';
import type { Timestamp } from '@/lib/time';

import type { Backup } from './backup';

/** Marks a placeholder. No contact that a user adds has this creation time. */
const PLACEHOLDER_CREATED_AT = '1970-01-01T00:00:00Z';

function createPlaceholderContact(id: string, startAt: Timestamp): ContactRecord {
  return {
    id,
    nickname: backupStrings.placeholderNickname,
    relationship: 'other',
    startAt,
    createdAt: PLACEHOLDER_CREATED_AT,
    archived: true,
    relapses: [],
    milestones: [],
    guideProgress: [],
    celebratedDays: 0,
  };
}

/** Whether `contact` is a placeholder that the user has not taken into use. */
export function isUnusedPlaceholder(contact: ContactRecord): boolean {
  return (
    contact.createdAt === PLACEHOLDER_CREATED_AT &&
    contact.archived &&
    contact.nickname === backupStrings.placeholderNickname &&
    contact.relapses.length === 0
  );
}

/**
 * Makes every `contactId` in `backup` resolve, even when a contact's stored value is damaged.
 * Its urges and red flags get an archived placeholder; other journal entries are unlinked.
 */
export function resolveOrphanedRecords(backup: Backup): Backup {
  const contactsById = new Map(backup.contacts.map((contact) => [contact.id, contact]));
  for (const { contactId } of [...backup.redFlags, ...backup.urges]) {
    if (!contactsById.has(contactId))
      contactsById.set(contactId, createPlaceholderContact(contactId, backup.exportedAt));
  }
  return {
    ...backup,
    contacts: [...contactsById.values()],
    journalEntries: backup.journalEntries.map((entry) =>
      entry.contactId && !contactsById.has(entry.contactId)
        ? { ...entry, contactId: undefined }
        : entry,
    ),
  };
}
