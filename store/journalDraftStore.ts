import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '@/lib/errors';
import { journalDraftSchema, type JournalDraft } from '@/lib/schemas/journalEntry';
import type { Database, Writer } from '@/storage/database';
import { getDocumentKey, readDocuments } from '@/storage/documents';

const DOCUMENT_NAME = 'journalDraft';

/** The longest that a change waits for its write. Further typing does not extend it. */
export const DRAFT_WRITE_DELAY_MS = 500;

interface JournalDraftState {
  drafts: JournalDraft[];
  /** Set while the last `flush` has left a change unwritten. */
  hasWriteError: boolean;
}

/**
 * One document per draft. Unlike the other stores, this one changes memory first, so that typed
 * text outlives a failed write.
 */
export interface JournalDraftStore extends StoreApi<JournalDraftState> {
  /** Reads the documents once. A call after a failure reads again. */
  load: () => Promise<void>;
  find: (id: string) => JournalDraft | undefined;
  /** Adds or replaces the draft with `draft.id`, and schedules a `flush`. */
  put: (draft: JournalDraft) => void;
  /** Forgets the draft with `id`, if there is one, and schedules a `flush`. */
  remove: (id: string) => void;
  /** Writes pending changes now. A failed write sets `hasWriteError` and stays pending. */
  flush: () => Promise<void>;
  /** Removes the draft with `id` from storage first, and rejects if that fails. */
  discard: (id: string) => Promise<void>;
}

export function createJournalDraftStore(database: Database): JournalDraftStore {
  const store = createStore<JournalDraftState>(() => ({ drafts: [], hasWriteError: false }));
  const pendingIds = new Set<string>();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;
  let loadResult: Promise<void> | undefined;

  database.onClear(() => {
    pendingIds.clear();
    store.setState({ drafts: [], hasWriteError: false });
  });

  const getKey = (id: string): string => getDocumentKey(database, `${DOCUMENT_NAME}:${id}`);
  const findDraft = (id: string): JournalDraft | undefined =>
    store.getState().drafts.find((draft) => draft.id === id);
  const getOtherDrafts = (id: string): JournalDraft[] =>
    store.getState().drafts.filter((draft) => draft.id !== id);

  // Each draft is read when its write starts, so a queued flush cannot restore a removed one.
  async function writePendingDrafts(writer: Writer): Promise<void> {
    let hasWriteError = false;
    for (const id of [...pendingIds]) {
      pendingIds.delete(id);
      const draft = findDraft(id);
      try {
        await (draft ? writer.write(getKey(id), draft) : writer.remove(getKey(id)));
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        pendingIds.add(id);
        hasWriteError = true;
      }
    }
    store.setState({ hasWriteError });
  }

  function flush(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    return database.enqueue(writePendingDrafts);
  }

  function scheduleWrite(id: string): void {
    pendingIds.add(id);
    flushTimer ??= setTimeout(flush, DRAFT_WRITE_DELAY_MS);
  }

  async function readDrafts(): Promise<void> {
    try {
      store.setState({ drafts: await readDocuments(database, DOCUMENT_NAME, journalDraftSchema) });
    } catch (error) {
      loadResult = undefined;
      throw error;
    }
  }

  return {
    ...store,
    flush,
    find: findDraft,
    load: () => (loadResult ??= database.enqueue(readDrafts)),
    put(draft) {
      store.setState({ drafts: [draft, ...getOtherDrafts(draft.id)] });
      scheduleWrite(draft.id);
    },
    remove(id) {
      if (!findDraft(id)) return;
      store.setState({ drafts: getOtherDrafts(id) });
      scheduleWrite(id);
    },
    discard: (id) =>
      database.enqueue(async (writer) => {
        await writer.remove(getKey(id));
        pendingIds.delete(id);
        store.setState(({ hasWriteError }) => ({
          drafts: getOtherDrafts(id),
          hasWriteError: hasWriteError && pendingIds.size > 0,
        }));
      }),
  };
}
