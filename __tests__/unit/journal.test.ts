import { getEntriesOfKind, getExcerpt, hasDraftChanges, searchEntries } from '@/lib/journal';

import { buildJournalEntry } from '../support/builders';

describe('getEntriesOfKind', () => {
  test('orders by instant, whatever the recorded offset', () => {
    const later = buildJournalEntry({ createdAt: '2027-01-10T20:00:00-08:00' });
    const earlier = buildJournalEntry({ createdAt: '2027-01-11T07:00:00+08:00' });
    expect(getEntriesOfKind([later, earlier], 'journal')).toEqual([later, earlier]);
  });

  test('puts the last stored entry of one second first', () => {
    const [first, second] = [buildJournalEntry(), buildJournalEntry()];
    expect(getEntriesOfKind([first, second], 'journal')).toEqual([second, first]);
  });

  test('leaves out the other kind', () => {
    expect(getEntriesOfKind([buildJournalEntry({ kind: 'reflection' })], 'journal')).toEqual([]);
  });
});

describe('searchEntries', () => {
  const entries = [
    buildJournalEntry({ id: 'cafe', body: 'Walked past the Café.' }),
    buildJournalEntry({ id: 'letter', body: 'Goodbye.', promptId: 'unsent-letter' }),
  ];

  test.each([
    ['cafe walked', ['cafe']],
    ['letter', ['letter']],
    ['  ', ['cafe', 'letter']],
    ['.*', []],
  ])('"%s" finds %j', (query, expectedIds) => {
    expect(searchEntries(entries, query).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('hasDraftChanges', () => {
  const entry = buildJournalEntry({ body: 'Slept well.' });

  test.each([
    [{ body: 'Slept badly.' }, true],
    [{ promptId: 'unsent-letter' }, true],
    [{ contactId: 'j' }, true],
    [{ body: 'Slept well.\n' }, false],
    [{ body: ' ' }, false],
  ])('an edit of %j gives %s', (change, expected) => {
    expect(hasDraftChanges({ ...entry, ...change }, entry)).toBe(expected);
  });
});

describe('getExcerpt', () => {
  test('joins lines', () => {
    expect(getExcerpt('One.\n\nTwo.\n')).toBe('One. Two.');
  });

  test('shortens long text without splitting a surrogate pair', () => {
    expect(getExcerpt(`a${'💔'.repeat(500)}`)).toBe(`a${'💔'.repeat(239)}…`);
  });
});
