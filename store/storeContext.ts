import type { Services } from '@/services/services';
import type { Database } from '@/storage/database';

import type { ContactStore } from './contactStore';
import type { SettingsStore } from './settingsStore';
import type { ToastStore } from './toastStore';

/** What every domain store is built from. */
export interface StoreContext {
  services: Services;
  database: Database;
  settings: SettingsStore;
  contacts: ContactStore;
  toasts: ToastStore;
}
