import { buildContact, buildRedFlag, buildUrge } from '../support/builders';
import { createTestServices, launchStores } from '../support/testServices';

const READ_ONLY_DATA = {
  archived: { contacts: [buildContact({ archived: true })] },
  'over the free limit': {
    contacts: [buildContact(), buildContact({ id: 'm' })],
    settings: { onboarded: true, activeContactId: 'm' },
  },
};

describe.each([
  ['urges', buildUrge],
  ['redFlags', buildRedFlag],
])('%s', (name, buildRecord) => {
  describe.each(Object.entries(READ_ONLY_DATA))('of a contact that is %s', (_reason, data) => {
    const record = buildRecord();

    test.each([
      ['add', (store) => store.save(buildRecord())],
      ['edit', (store) => store.save({ ...record, occurredAt: '2027-01-01T00:00:00Z' })],
      ['delete', (store) => store.remove(record)],
    ])('refuse to %s', async (_operation, applyChange) => {
      const stores = await launchStores(await createTestServices({ ...data, [name]: [record] }));
      await expect(applyChange(stores[name])).rejects.toMatchObject({ code: 'contactReadOnly' });
      expect(stores[name].getState().records).toEqual([record]);
    });
  });
});
