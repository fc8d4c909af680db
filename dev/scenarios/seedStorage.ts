import type { ContactRecord } from '@/lib/schemas/contact';
import type { FocusWindow } from '@/lib/schemas/focusWindow';
import type { JournalEntry } from '@/lib/schemas/journalEntry';
import type { RedFlag } from '@/lib/schemas/redFlag';
import type { Script } from '@/lib/schemas/script';
import type { Settings } from '@/lib/schemas/settings';
import type { Urge } from '@/lib/schemas/urge';
import type { Services } from '@/services/services';
import { createStores } from '@/store/createStores';

export interface SeedData {
  settings?: Partial<Settings>;
  contacts?: ContactRecord[];
  urges?: Urge[];
  redFlags?: RedFlag[];
  scripts?: Script[];
  journal?: JournalEntry[];
  focusWindows?: FocusWindow[];
}

/** Replaces everything in `services.storage` with `data`, through the app's own stores, and drops the snapshot. */
export async function seedStorage(services: Services, data: SeedData): Promise<void> {
  const stores = createStores(services);
  await services.files.removeSnapshot();
  await stores.database.clear();
  if (data.settings) await stores.settings.update(data.settings);
  for (const contact of data.contacts ?? []) await stores.contacts.merge(contact.id, () => contact);
  await stores.urges.merge(data.urges ?? []);
  await stores.redFlags.merge(data.redFlags ?? []);
  await stores.scripts.merge(data.scripts ?? []);
  await stores.journal.merge(data.journal ?? []);
  await stores.focusWindows.merge(data.focusWindows ?? []);
}
