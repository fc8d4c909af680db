import type * as v from 'valibot';

import { createCollectionStore, type CollectionStore } from './collectionStore';
import type { StoreContext } from './storeContext';

/** A collection whose records belong to a contact, and change only while it is writable. */
export function createContactLogStore<T extends { id: string; contactId: string }>(
  { database, contacts }: StoreContext,
  name: string,
  schema: v.GenericSchema<unknown, T>,
): CollectionStore<T> {
  const assertContactWritable = (record: T): void => contacts.assertWritable(record.contactId);
  return createCollectionStore({
    database,
    name,
    schema,
    assertCanSave: assertContactWritable,
    assertCanRemove: assertContactWritable,
  });
}
