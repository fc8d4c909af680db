import { useStore } from 'zustand';

import {
  canAddContact,
  getSelectedContact,
  isContactChoicePending,
  isContactWritable,
} from '@/lib/contactAccess';
import type { ContactRecord } from '@/lib/schemas/contact';

import { useStores } from './useStores';

export function useContacts(): ContactRecord[] {
  return useStore(useStores().contacts, (state) => state.contacts);
}

export function useSelectedContact(): ContactRecord | undefined {
  const contacts = useContacts();
  return useStore(useStores().settings, (settings) => getSelectedContact(contacts, settings));
}

export function useIsContactWritable(contactId: string): boolean {
  const contacts = useContacts();
  return useStore(useStores().settings, (settings) =>
    isContactWritable(contactId, contacts, settings),
  );
}

export function useCanAddContact(): boolean {
  const contacts = useContacts();
  return useStore(useStores().settings, (settings) => canAddContact(contacts, settings));
}

export function useIsContactChoicePending(): boolean {
  const contacts = useContacts();
  return useStore(useStores().settings, (settings) => isContactChoicePending(contacts, settings));
}

/** Whether the user is past Welcome. A stored contact counts even if the settings were lost. */
export function useIsOnboarded(): boolean {
  const { contacts, settings } = useStores();
  const hasContacts = useStore(contacts, (state) => state.contacts.length > 0);
  return useStore(settings, (state) => state.onboarded) || hasContacts;
}
