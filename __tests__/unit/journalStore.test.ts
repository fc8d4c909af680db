import { createStores } from '@/store/createStores';
import { deleteAllData } from '@/store/deleteAllData';
import { deleteContact } from '@/store/deleteContact';
import { DRAFT_WRITE_DELAY_MS } from '@/store/journalDraftStore';

import { buildContact, buildJournalEntry, getTimestampDaysAgo, NOW } from '../support/builders';
import { createTestServices, launchStores, PREMIUM_SETTINGS } from '../support/testServices';

const DRAFT = { id: 'a', createdAt: getTimestampDaysAgo(0), body: 'Half a thought ' };
const ENTRY = buildJournalEntry({ id: 'a', body: 'Half a thought' });

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function launchJournal(data = {}) {
  const services = await createTestServices(data);
  const stores = await launchStores(services);
  return { services, stores, journal: stores.journal };
}

function waitForDraftWrite() {
  return jest.advanceTimersByTimeAsync(DRAFT_WRITE_DELAY_MS);
}

async function getDraftsAfterRestart(services) {
  return (await launchStores(services)).journal.drafts.getState().drafts;
}

describe('drafts', () => {
  test('a draft survives a restart exactly as typed', async () => {
    const { services, journal } = await launchJournal();
    journal.drafts.put(DRAFT);
    await waitForDraftWrite();
    expect(await getDraftsAfterRestart(services)).toEqual([DRAFT]);
  });

  test('continuous typing does not postpone the write', async () => {
    const { services, journal } = await launchJournal();
    journal.drafts.put(DRAFT);
    await jest.advanceTimersByTimeAsync(DRAFT_WRITE_DELAY_MS - 1);
    journal.drafts.put({ ...DRAFT, body: 'More' });
    await jest.advanceTimersByTimeAsync(1);
    expect(await getDraftsAfterRestart(services)).toMatchObject([{ body: 'More' }]);
  });

  test('a pending write does not bring a draft back after Delete all data', async () => {
    const { services, stores, journal } = await launchJournal();
    journal.drafts.put(DRAFT);
    await deleteAllData(stores);
    await waitForDraftWrite();
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  test('a write that is queued behind Delete all data stores nothing', async () => {
    const { services, stores, journal } = await launchJournal();
    journal.drafts.put(DRAFT);
    await Promise.all([deleteAllData(stores), journal.drafts.flush()]);
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  test('a pending write does not bring a draft back after its entry is saved', async () => {
    const { services, journal } = await launchJournal();
    journal.drafts.put(DRAFT);
    await journal.save(ENTRY);
    await waitForDraftWrite();
    expect(await services.storage.getAllKeys()).toEqual(['journalEntries:0']);
  });

  test('a pending write does not bring a discarded draft back', async () => {
    const { services, journal } = await launchJournal();
    journal.drafts.put(DRAFT);
    await journal.drafts.discard(DRAFT.id);
    await waitForDraftWrite();
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  test('a stored draft that equals its entry is dropped at launch', async () => {
    const { services, journal } = await launchJournal({ journal: [ENTRY] });
    journal.drafts.put(DRAFT);
    await waitForDraftWrite();
    expect(await getDraftsAfterRestart(services)).toEqual([]);
  });

  test('the next flush retries a failed write', async () => {
    const { services, journal } = await launchJournal();
    services.storage.shouldFailWrites = true;
    journal.drafts.put(DRAFT);
    await waitForDraftWrite();
    services.storage.shouldFailWrites = false;
    await journal.drafts.flush();
    expect(await getDraftsAfterRestart(services)).toEqual([DRAFT]);
  });

  test('the journal is not ready until a failed read of the drafts is retried', async () => {
    const services = await createTestServices();
    const { journal } = createStores(services);
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('read failed'));
    await expect(journal.load()).rejects.toThrow('read failed');
    expect(journal.getState().status).toBe('failed');
    await journal.load();
    expect(journal.getState().status).toBe('ready');
  });

  test('a damaged draft is not overwritten', async () => {
    const services = await createTestServices();
    services.storage.values.set('journalDraft:a', '{"version":1,"da');
    const { journal } = await launchStores(services);
    journal.drafts.put(DRAFT);
    await waitForDraftWrite();
    expect(services.storage.values.get('journalDraft:a')).toBe('{"version":1,"da');
    expect(await getDraftsAfterRestart(services)).toEqual([DRAFT]);
  });
});

describe('entries', () => {
  test('Undo restores an entry with its draft', async () => {
    const { journal } = await launchJournal({ journal: [ENTRY] });
    journal.drafts.put({ ...DRAFT, body: 'Edited' });
    const undoRemoval = await journal.removeWithUndo(ENTRY);
    await undoRemoval();
    expect(journal.find('a')).toEqual(ENTRY);
    expect(journal.drafts.find('a').body).toBe('Edited');
  });

  test('a link to a deleted contact is not saved', async () => {
    const { stores, journal } = await launchJournal({ contacts: [buildContact()] });
    await deleteContact(stores, 'j');
    await journal.save({ ...ENTRY, contactId: 'j' });
    expect(journal.find('a').contactId).toBeUndefined();
  });

  test('a reflection needs Premium', async () => {
    const { journal } = await launchJournal();
    await expect(journal.save({ ...ENTRY, kind: 'reflection' })).rejects.toMatchObject({
      code: 'premiumRequired',
    });
  });

  test.each([
    ['reflection', 200],
    ['journal', 20_000],
  ])('a %s holds up to %i characters', async (kind, maxLength) => {
    const { journal } = await launchJournal({ settings: PREMIUM_SETTINGS });
    await journal.save({ ...ENTRY, kind, body: 'x'.repeat(maxLength) });
    await expect(journal.save({ ...ENTRY, kind, body: 'x'.repeat(maxLength + 1) })).rejects.toThrow(
      'can have up to',
    );
  });
});
