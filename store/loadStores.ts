import type { Stores } from './createStores';

/** Loads what the first screen needs. */
export async function loadStartupStores(stores: Stores): Promise<void> {
  await Promise.all([stores.settings.load(), stores.contacts.load()]);
  await stores.recovery.detectFault();
}

/** Loads every paged collection. Repeating the call is free. */
export async function loadCollections(stores: Stores): Promise<void> {
  for (const store of [
    stores.focusWindows,
    stores.redFlags,
    stores.urges,
    stores.journal,
    stores.scripts,
  ]) {
    await store.load();
  }
}
