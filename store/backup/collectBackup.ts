import type { Backup } from '@/lib/backup/backup';
import { toTimestamp } from '@/lib/time';
import type { Stores } from '@/store/createStores';

/** Returns what the stores hold now. The collections must have loaded. */
export function collectBackup(stores: Stores): Backup {
  return {
    exportedAt: toTimestamp(Date.now()),
    contacts: stores.contacts.getState().contacts,
    redFlags: stores.redFlags.getState().records,
    urges: stores.urges.getState().records,
    scripts: stores.scripts.getState().records,
    journalEntries: stores.journal.getState().records,
    focusWindows: stores.focusWindows.getState().records,
    settings: stores.settings.getState(),
  };
}
