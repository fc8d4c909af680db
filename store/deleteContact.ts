import type { Stores } from './createStores';

/**
 * Deletes a contact with its urges and red flags, and unlinks its journal entries.
 * The contact goes last, so an interrupted call leaves no dangling reference and can be repeated.
 */
export async function deleteContact(stores: Stores, contactId: string): Promise<void> {
  const isLinked = (record: { contactId?: string }): boolean => record.contactId === contactId;
  await stores.urges.removeWhere(isLinked);
  await stores.redFlags.removeWhere(isLinked);
  await stores.journal.updateWhere(isLinked, (entry) => ({ ...entry, contactId: undefined }));
  await stores.contacts.remove(contactId);
}
