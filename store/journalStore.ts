import { hasDraftChanges } from '@/lib/journal';
import { assertFeatureAvailable } from '@/lib/premium';
import { journalEntrySchema, type JournalEntry } from '@/lib/schemas/journalEntry';

import { createCollectionStore, type CollectionStore } from './collectionStore';
import { createJournalDraftStore, type JournalDraftStore } from './journalDraftStore';
import type { StoreContext } from './storeContext';

/** Journal entries and micro-reflections. `load` also reads the drafts; `save` removes the entry's. */
export interface JournalStore extends CollectionStore<JournalEntry> {
  drafts: JournalDraftStore;
  find: (id: string) => JournalEntry | undefined;
  /** Removes `entry` with its draft. Resolves to a function that restores both, on any tier. */
  removeWithUndo: (entry: JournalEntry) => Promise<() => Promise<void>>;
}

export function createJournalStore({ database, settings, contacts }: StoreContext): JournalStore {
  const drafts = createJournalDraftStore(database);
  const entries = createCollectionStore<JournalEntry>({
    database,
    name: 'journalEntries',
    schema: journalEntrySchema,
    assertCanSave: (entry) => {
      if (entry.kind === 'reflection') assertFeatureAvailable('reflection', settings.getState());
    },
  });

  const findEntry = (id: string): JournalEntry | undefined =>
    entries.getState().records.find((entry) => entry.id === id);

  /** A draft or a pending Undo can outlive the contact that it links to. */
  function unlinkDeletedContact(entry: JournalEntry): JournalEntry {
    const hasContact = contacts.getState().contacts.some(({ id }) => id === entry.contactId);
    return hasContact ? entry : { ...entry, contactId: undefined };
  }

  async function removeDraft(id: string): Promise<void> {
    drafts.remove(id);
    await drafts.flush();
  }

  return {
    ...entries,
    drafts,
    find: findEntry,
    async load() {
      // Drafts load first: an editor that opened without its draft would overwrite it.
      await drafts.load().catch((error: unknown) => {
        entries.setState({ status: 'failed' });
        throw error;
      });
      await entries.load();
      // A draft equals its entry when the app was killed between the two writes of `save`.
      for (const draft of drafts.getState().drafts) {
        if (!hasDraftChanges(draft, findEntry(draft.id))) drafts.remove(draft.id);
      }
    },
    async save(entry) {
      await drafts.flush();
      await entries.save(unlinkDeletedContact(entry));
      await removeDraft(entry.id);
    },
    async removeWithUndo(entry) {
      const draft = drafts.find(entry.id);
      await entries.remove(entry);
      await removeDraft(entry.id);
      return async () => {
        await entries.merge([unlinkDeletedContact(entry)]);
        if (draft) drafts.put(draft);
      };
    },
  };
}
