import type * as v from 'valibot';

import type { Database } from './database';

/**
 * A document is one value under one key. When that key is damaged, the document moves to
 * `<key>:alt`, and so on, which leaves the damaged value in place.
 */
export function getDocumentKey(database: Database, baseKey: string): string {
  const { damagedKeys } = database.status.getState();
  let key = baseKey;
  while (damagedKeys.includes(key)) key += ':alt';
  return key;
}

/** Reads the documents under `name` and `name:*`, skipping values that `getDocumentKey` does not select. */
export async function readDocuments<T>(
  database: Database,
  name: string,
  schema: v.GenericSchema<unknown, T>,
): Promise<T[]> {
  const values = await database.read(await database.listKeys(name), schema);
  return [...values]
    .filter(([key]) => key === getDocumentKey(database, key.replace(/(:alt)+$/, '')))
    .map(([, value]) => value);
}
