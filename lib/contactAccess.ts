import { isFeatureAvailable } from './premium';
import type { Contact } from './schemas/contact';
import type { Settings } from './schemas/settings';

/** Returns the contacts that accept changes: every unarchived one, or one on the free tier. */
function getWritableContacts<T extends Contact>(contacts: T[], settings: Settings): T[] {
  const unarchivedContacts = contacts.filter((contact) => !contact.archived);
  if (unarchivedContacts.length <= 1 || isFeatureAvailable('multipleContacts', settings)) {
    return unarchivedContacts;
  }
  return unarchivedContacts.filter((contact) => contact.id === settings.activeContactId);
}

export function isContactWritable(
  contactId: string,
  contacts: Contact[],
  settings: Settings,
): boolean {
  return getWritableContacts(contacts, settings).some((contact) => contact.id === contactId);
}

/** Whether the free tier holds several contacts and the user has yet to pick the active one. */
export function isContactChoicePending(contacts: Contact[], settings: Settings): boolean {
  return (
    contacts.some((contact) => !contact.archived) &&
    getWritableContacts(contacts, settings).length === 0
  );
}

/** Whether one more unarchived contact fits the tier. */
export function canAddContact(contacts: Contact[], settings: Settings): boolean {
  return (
    isFeatureAvailable('multipleContacts', settings) ||
    contacts.every((contact) => contact.archived)
  );
}

/** Returns the contact that the tabs show, or `undefined` when there is none to show. */
export function getSelectedContact<T extends Contact>(
  contacts: T[],
  settings: Settings,
): T | undefined {
  return (
    contacts.find((contact) => contact.id === settings.selectedContactId) ??
    getWritableContacts(contacts, settings)[0] ??
    contacts.find((contact) => !contact.archived)
  );
}
