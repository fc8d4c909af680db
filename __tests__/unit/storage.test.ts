import {
  buildContact,
  buildJournalEntry,
  buildRedFlag,
  buildUrge,
  getTimestampDaysAgo,
  NOW,
} from '../support/builders';
import { createTestServices, launchStores } from '../support/testServices';

const TRUNCATED_JSON = '{"version":1,"data":[{"id":"ur';

const buildUrges = (count) => Array.from({ length: count }, () => buildUrge());
const createServices = (data = {}) => createTestServices({ contacts: [buildContact()], ...data });
const getKeys = (services, name) =>
  [...services.storage.values.keys()].filter((key) => key.startsWith(name));

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('pages', () => {
  test('1,200 red flags of 2,000 characters load when reads over 2 MB are refused', async () => {
    const redFlags = Array.from({ length: 1200 }, () =>
      buildRedFlag({ description: '妈'.repeat(2000) }),
    );
    const stores = await launchStores(await createServices({ redFlags }));
    expect(stores.redFlags.getState().records).toEqual(redFlags);
  });

  test('a page closes at 100 records', async () => {
    expect(getKeys(await createServices({ urges: buildUrges(201) }), 'urges')).toEqual([
      'urges:0',
      'urges:1',
      'urges:2',
    ]);
  });

  test('a page closes at 64,000 characters', async () => {
    const journal = Array.from({ length: 5 }, () =>
      buildJournalEntry({ body: 'x'.repeat(20_000) }),
    );
    expect(getKeys(await createServices({ journal }), 'journalEntries')).toHaveLength(2);
  });

  test('an edit rewrites only the page of its record', async () => {
    const urges = buildUrges(250);
    const services = await createServices({ urges });
    const stores = await launchStores(services);
    const setItem = jest.spyOn(services.storage, 'setItem');
    await stores.urges.save({ ...urges[150], strength: 9 });
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['urges:1']);
  });

  test('edits that outgrow their page all survive a restart', async () => {
    const journal = Array.from({ length: 40 }, () => buildJournalEntry());
    const services = await createServices({ journal });
    const stores = await launchStores(services);
    for (const entry of journal) await stores.journal.save({ ...entry, body: 'x'.repeat(20_000) });
    const { records } = (await launchStores(services)).journal.getState();
    expect(records.map(({ body }) => body.length)).toEqual(Array(40).fill(20_000));
  });

  describe('with a record left on two pages by an interrupted move', () => {
    const urge = buildUrge({ strength: 1 });

    async function createInterruptedServices() {
      const services = await createServices({ urges: [urge] });
      services.storage.values.set(
        'urges:1',
        JSON.stringify({ version: 1, data: [{ ...urge, strength: 9 }] }),
      );
      return services;
    }

    test('the later copy loads', async () => {
      const stores = await launchStores(await createInterruptedServices());
      expect(stores.urges.getState().records).toEqual([{ ...urge, strength: 9 }]);
    });

    test('deleting it removes both copies', async () => {
      const services = await createInterruptedServices();
      await (await launchStores(services)).urges.remove(urge);
      expect(getKeys(services, 'urges')).toEqual([]);
    });
  });
});

describe('the write queue', () => {
  test('concurrent saves all persist', async () => {
    const services = await createServices();
    const stores = await launchStores(services);
    const urges = buildUrges(20);
    await Promise.all(urges.map(stores.urges.save));
    expect((await launchStores(services)).urges.getState().records).toEqual(urges);
  });

  test('a failed write leaves the state unchanged', async () => {
    const services = await createServices();
    const stores = await launchStores(services);
    services.storage.shouldFailWrites = true;
    await expect(stores.urges.save(buildUrge())).rejects.toMatchObject({ code: 'writeFailed' });
    expect(stores.urges.getState().records).toEqual([]);
  });

  test('a write after a failed one succeeds', async () => {
    const services = await createServices();
    const stores = await launchStores(services);
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    const results = await Promise.allSettled(buildUrges(2).map(stores.urges.save));
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  test('a reset is one write', async () => {
    const services = await createServices();
    const stores = await launchStores(services);
    const setItem = jest.spyOn(services.storage, 'setItem');
    await stores.contacts.resetCounter('j', 'relapse', { occurredAt: getTimestampDaysAgo(1) });
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['contact:j']);
  });
});

describe.each([
  ['truncated JSON', TRUNCATED_JSON],
  ['a newer version', '{"version":2,"data":[]}'],
  ['an invalid record', '{"version":1,"data":[{"id":"urge"}]}'],
])('a page that holds %s', (_name, damagedText) => {
  async function launchWithDamagedLastPage() {
    const services = await createServices({ urges: buildUrges(150) });
    services.storage.values.set('urges:1', damagedText);
    return { services, stores: await launchStores(services) };
  }

  test('does not stop the other pages from loading', async () => {
    const { stores } = await launchWithDamagedLastPage();
    expect(stores.urges.getState().records).toHaveLength(100);
    expect(stores.database.status.getState().damagedKeys).toEqual(['urges:1']);
  });

  test('is not overwritten by a later save', async () => {
    const { services, stores } = await launchWithDamagedLastPage();
    await stores.urges.save(buildUrge());
    expect(services.storage.values.get('urges:1')).toBe(damagedText);
    expect((await launchStores(services)).urges.getState().records).toHaveLength(101);
  });
});

test('damaged settings stay in place while new settings persist beside them', async () => {
  const services = await createServices();
  services.storage.values.set('settings', TRUNCATED_JSON);
  await (await launchStores(services)).settings.update({ theme: 'dark' });
  expect(services.storage.values.get('settings')).toBe(TRUNCATED_JSON);
  expect((await launchStores(services)).settings.getState().theme).toBe('dark');
});

describe('after a read error', () => {
  async function launchWithUnreadablePage() {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const services = await createServices({ urges: buildUrges(150) });
    services.storage.values.set('urges:0', 'x'.repeat(2_000_001));
    return launchStores(services);
  }

  test('the other keys of the batch load', async () => {
    expect((await launchWithUnreadablePage()).urges.getState().records).toHaveLength(50);
  });

  test('every write is refused', async () => {
    const stores = await launchWithUnreadablePage();
    await expect(stores.settings.update({ theme: 'dark' })).rejects.toMatchObject({
      code: 'writesPaused',
    });
  });

  test('writes succeed again once the user resumes them', async () => {
    const stores = await launchWithUnreadablePage();
    stores.database.resumeWrites();
    await stores.urges.save(buildUrge());
    expect(stores.urges.getState().records).toHaveLength(51);
  });
});

test('a contact whose id resembles a fallback key survives a restart', async () => {
  const stores = await launchStores(
    await createServices({ contacts: [buildContact({ id: 'j:alt' })] }),
  );
  expect(stores.contacts.getState().contacts.map(({ id }) => id)).toEqual(['j:alt']);
});
