import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { canAddContact, isContactWritable } from '@/lib/contactAccess';
import { createContact, editContact, resetCounter, undoReset } from '@/lib/contactChanges';
import { AppError } from '@/lib/errors';
import { backfillMilestones, getHighestMilestoneDays } from '@/lib/milestones';
import {
  contactRecordSchema,
  type ContactInput,
  type ContactRecord,
  type ResetInput,
} from '@/lib/schemas/contact';
import { toInstant } from '@/lib/time';
import type { Database, Writer } from '@/storage/database';
import { getDocumentKey, readDocuments } from '@/storage/documents';

import type { SettingsStore } from './settingsStore';

const KEY_PREFIX = 'contact';

export interface ContactState {
  /** Oldest first. */
  contacts: ContactRecord[];
}

type ContactChange = (contact: ContactRecord, now: number) => ContactRecord;

export interface ContactStore extends StoreApi<ContactState> {
  load: () => Promise<void>;
  /** Throws when the contact is missing, archived or read-only on the free tier. */
  assertWritable: (contactId: string) => void;
  /** Creates the contact and selects it. Repeating a call with the same `contactId` is safe. */
  add: (contactId: string, input: ContactInput) => Promise<void>;
  /** Applies `change` to a writable contact in one atomic write. */
  update: (contactId: string, change: ContactChange) => Promise<void>;
  /** Stores `build(existing)` under `contactId`. Skips access checks. */
  merge: (
    contactId: string,
    build: (existing: ContactRecord | undefined) => ContactRecord,
  ) => Promise<void>;
  edit: (contactId: string, input: ContactInput) => Promise<void>;
  resetCounter: (contactId: string, relapseId: string, input: ResetInput) => Promise<void>;
  undoReset: (contactId: string, relapseId: string) => Promise<void>;
  setArchived: (contactId: string, archived: boolean) => Promise<void>;
  backfillMilestones: () => Promise<void>;
  markCelebrated: (contactId: string) => Promise<void>;
  /** Removes only the contact's own key. `deleteContact` also removes its logs. */
  remove: (contactId: string) => Promise<void>;
}

export function createContactStore(database: Database, settings: SettingsStore): ContactStore {
  const store = createStore<ContactState>(() => ({ contacts: [] }));
  database.onClear(() => store.setState({ contacts: [] }));

  const getKey = (contactId: string): string =>
    getDocumentKey(database, `${KEY_PREFIX}:${encodeURIComponent(contactId)}`);
  const findContact = (contactId: string): ContactRecord | undefined =>
    store.getState().contacts.find(({ id }) => id === contactId);
  const getOtherContacts = (contactId: string): ContactRecord[] =>
    store.getState().contacts.filter(({ id }) => id !== contactId);

  function setContacts(contacts: ContactRecord[]): void {
    contacts.sort(
      (a, b) => toInstant(a.createdAt) - toInstant(b.createdAt) || (a.id < b.id ? -1 : 1),
    );
    store.setState({ contacts });
  }

  async function writeContact(writer: Writer, contact: ContactRecord): Promise<void> {
    if (contact === findContact(contact.id)) return;
    const validContact = v.parse(contactRecordSchema, contact);
    await writer.write(getKey(contact.id), validContact);
    setContacts([...getOtherContacts(contact.id), validContact]);
  }

  const merge: ContactStore['merge'] = (contactId, build) =>
    database.enqueue((writer) => writeContact(writer, build(findContact(contactId))));

  function changeContact(contactId: string, change: ContactChange): Promise<void> {
    return merge(contactId, (contact) => {
      if (!contact) throw new AppError('recordMissing', `contactId "${contactId}" does not exist`);
      return change(contact, Date.now());
    });
  }

  function assertWritable(contactId: string): void {
    if (!isContactWritable(contactId, store.getState().contacts, settings.getState())) {
      throw new AppError('contactReadOnly', `contactId "${contactId}" is not writable`);
    }
  }

  function assertWithinContactLimit(contactId: string): void {
    if (!canAddContact(getOtherContacts(contactId), settings.getState())) {
      throw new AppError(
        'premiumRequired',
        `contactId "${contactId}" exceeds the free contact limit`,
      );
    }
  }

  const update: ContactStore['update'] = (contactId, change) =>
    changeContact(contactId, (contact, now) => {
      assertWritable(contactId);
      return change(contact, now);
    });

  return {
    ...store,
    assertWritable,
    merge,
    update,
    load: async () => setContacts(await readDocuments(database, KEY_PREFIX, contactRecordSchema)),
    async add(contactId, input) {
      await merge(contactId, () => {
        assertWithinContactLimit(contactId);
        return createContact(contactId, input, Date.now());
      });
      await settings.update({ onboarded: true, selectedContactId: contactId });
    },
    edit: (contactId, input) =>
      update(contactId, (contact, now) => editContact(contact, input, now)),
    resetCounter: (contactId, relapseId, input) =>
      update(contactId, (contact, now) => resetCounter(contact, relapseId, input, now)),
    undoReset: (contactId, relapseId) =>
      update(contactId, (contact, now) => undoReset(contact, relapseId, now)),
    async setArchived(contactId, archived) {
      await changeContact(contactId, (contact) => {
        if (!archived) assertWithinContactLimit(contactId);
        return { ...contact, archived };
      });
      if (archived && settings.getState().selectedContactId === contactId) {
        await settings.update({ selectedContactId: undefined });
      }
    },
    backfillMilestones: () =>
      database.enqueue(async (writer) => {
        for (const contact of store.getState().contacts) {
          await writeContact(writer, backfillMilestones(contact, Date.now()));
        }
      }),
    markCelebrated: (contactId) =>
      changeContact(contactId, (contact, now) => ({
        ...contact,
        celebratedDays: getHighestMilestoneDays(contact, now),
      })),
    remove: (contactId) =>
      database.enqueue(async (writer) => {
        await writer.remove(getKey(contactId));
        setContacts(getOtherContacts(contactId));
      }),
  };
}
