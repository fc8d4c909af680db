import { DRAFT_WRITE_DELAY_MS } from '@/store/journalDraftStore';

import { buildContact, buildJournalEntry } from '../support/builders';
import {
  advanceTime,
  fillField,
  fireEvent,
  getControl,
  leaveAndReturn,
  press,
  queryControl,
  renderApp,
  screen,
  setAppState,
} from '../support/renderApp';
import { createTestServices, launchStores, PREMIUM_SETTINGS } from '../support/testServices';

const ENTRY = buildJournalEntry({ body: 'Slept well.' });

function openJournal(journal = [], settings = {}) {
  return renderApp({ data: { contacts: [buildContact()], journal, settings }, url: '/journal' });
}

async function startEntry(text) {
  await press('New entry');
  fillField('Your entry', text);
}

async function editEntry(text) {
  await press(/Slept well/);
  fillField('Your entry', text);
}

function getEntries({ stores }) {
  return stores.journal.getState().records;
}

describe('writing', () => {
  test('a saved entry replaces the empty state, and leaves no draft', async () => {
    await openJournal();
    expect(screen.getByText('A page of your own')).toBeOnTheScreen();
    await startEntry('  A quiet day. ');
    await press('Save entry');
    expect(screen.getAllByRole('button', { name: /A quiet day/ })).toHaveLength(1);
    expect(screen.queryByText('Drafts')).toBeNull();
  });

  test('an entry stores its prompt and its contact', async () => {
    const app = await openJournal();
    await startEntry('Not much.');
    await press('Choose a prompt');
    await press('What did they promise, and what did they do?');
    await press('J', 'radio');
    await press('Save entry');
    expect(getEntries(app)).toMatchObject([
      { body: 'Not much.', promptId: 'clarity-words-actions', contactId: 'j', kind: 'journal' },
    ]);
  });

  test('the unsent letter opens with its prompt', async () => {
    await openJournal();
    await press('A letter you never send');
    expect(screen.getByText(/the letter you will never send/)).toBeOnTheScreen();
  });

  test.each([
    [' \n ', 'Write something in your entry first.'],
    ['x'.repeat(20_001), 'Your entry can have up to 20,000 characters.'],
  ])('invalid text shows an error and saves nothing (%#)', async (text, expectedError) => {
    const app = await openJournal();
    await startEntry(text);
    await press('Save entry');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getEntries(app)).toEqual([]);
  });

  test('two quick taps on Save store one entry', async () => {
    const app = await openJournal();
    await startEntry('Once.');
    fireEvent.press(getControl('Save entry'));
    await press('Save entry');
    expect(getEntries(app)).toHaveLength(1);
  });

  test('a failed save shows an error and keeps the text', async () => {
    const { services } = await openJournal();
    await startEntry('Keep me.');
    services.storage.shouldFailWrites = true;
    await press('Save entry');
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Keep me.')).toBeOnTheScreen();
  });
});

describe('saved entries', () => {
  test('an edit keeps the id and the date', async () => {
    const app = await openJournal([ENTRY]);
    await editEntry('Slept badly.');
    await press('Save entry');
    expect(getEntries(app)).toEqual([{ ...ENTRY, body: 'Slept badly.' }]);
  });

  test('an entry with an unknown promptId opens, and keeps that id', async () => {
    const app = await openJournal([{ ...ENTRY, promptId: 'retired' }]);
    await editEntry('Still here.');
    await press('Save entry');
    expect(getEntries(app)).toMatchObject([{ body: 'Still here.', promptId: 'retired' }]);
  });

  test('Undo restores a deleted entry', async () => {
    await openJournal([ENTRY]);
    await press(/Slept well/);
    await press('Delete entry');
    expect(queryControl(/Slept well/)).toBeNull();
    await press('Undo');
    expect(getControl(/Slept well/)).toBeOnTheScreen();
  });

  test('two quick taps on Delete close only the entry', async () => {
    const { getPathname } = await openJournal([ENTRY]);
    await press(/Slept well/);
    fireEvent.press(getControl('Delete entry'));
    await press('Delete entry');
    expect(getPathname()).toBe('/journal');
  });

  test('search narrows the list', async () => {
    await openJournal([ENTRY, buildJournalEntry({ body: 'Called my sister.' })]);
    fillField('Search your journal', 'SISTER');
    await advanceTime();
    expect(getControl(/Called my sister/)).toBeOnTheScreen();
    expect(queryControl(/Slept well/)).toBeNull();
  });

  test('an unknown id shows Not found', async () => {
    await renderApp({ data: { contacts: [buildContact()] }, url: '/journal/missing' });
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  test('a draft survives the app being killed', async () => {
    const app = await openJournal();
    await startEntry('Half a thought');
    await advanceTime(DRAFT_WRITE_DELAY_MS);
    // A killed app runs no cleanup, so the new launch gets a copy of storage from before unmount.
    const services = await createTestServices();
    services.storage.values = new Map(app.services.storage.values);
    await app.restart({ services, url: '/journal' });
    await press('Draft');
    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('backgrounding writes the draft without waiting for the timer', async () => {
    const { services } = await openJournal();
    await startEntry('Last words');
    await setAppState('background');
    const { journal } = await launchStores(services);
    expect(journal.drafts.getState().drafts).toMatchObject([{ body: 'Last words' }]);
  });

  test('the text is still there after the app locks', async () => {
    await openJournal([], { ...PREMIUM_SETTINGS, lockEnabled: true });
    await startEntry('Before the lock');
    await leaveAndReturn(120_000);
    expect(screen.getByDisplayValue('Before the lock')).toBeOnTheScreen();
  });

  test('a new entry does not replace an earlier draft', async () => {
    await openJournal();
    for (const text of ['First', 'Second']) {
      await startEntry(text);
      await press('Close');
    }
    expect(screen.getAllByRole('button', { name: /^Draft,/ })).toHaveLength(2);
  });

  test('an unsaved edit stays beside its entry, which is unchanged', async () => {
    const app = await openJournal([ENTRY]);
    await editEntry('Rewritten');
    await press('Close');
    expect(getControl('Unsaved changes')).toHaveTextContent(/Rewritten/);
    expect(getEntries(app)).toEqual([ENTRY]);
  });

  test('discarding an edit removes its draft and keeps the entry', async () => {
    await openJournal([ENTRY]);
    await editEntry('Rewritten');
    await press('Discard changes');
    await press('Discard');
    expect(queryControl('Unsaved changes')).toBeNull();
    expect(getControl(/Slept well/)).toBeOnTheScreen();
  });

  test('a discarded draft is gone after a restart', async () => {
    const app = await openJournal();
    await startEntry('Never mind');
    await advanceTime(DRAFT_WRITE_DELAY_MS);
    await press('Discard draft');
    await press('Discard');
    await app.restart({ url: '/journal' });
    expect(screen.getByText('A page of your own')).toBeOnTheScreen();
  });

  test('reading an entry leaves no draft', async () => {
    await openJournal([ENTRY]);
    await press(/Slept well/);
    await press('Close');
    expect(screen.queryByText('Drafts')).toBeNull();
  });

  test('closing at once does not claim that an unstored draft was kept', async () => {
    const { services } = await openJournal();
    services.storage.shouldFailWrites = true;
    await startEntry('No room');
    await press('Close');
    expect(screen.getByRole('alert')).toHaveTextContent('Your draft isn’t stored yet');
  });

  test('a draft that cannot be stored shows a notice', async () => {
    const { services } = await openJournal();
    services.storage.shouldFailWrites = true;
    await startEntry('No room');
    await advanceTime(DRAFT_WRITE_DELAY_MS);
    expect(screen.getByText('Your draft isn’t stored yet')).toBeOnTheScreen();
  });
});
