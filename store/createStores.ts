import { redFlagSchema, type RedFlag } from '@/lib/schemas/redFlag';
import { urgeSchema, type Urge } from '@/lib/schemas/urge';
import type { Services } from '@/services/services';
import { createDatabase } from '@/storage/database';

import { createRecoveryStore, type RecoveryStore } from './backup/recoveryStore';
import { createClockStore, type ClockStore } from './clockStore';
import type { CollectionStore } from './collectionStore';
import { createContactLogStore } from './contactLogStore';
import { createContactStore } from './contactStore';
import { createFocusWindowStore, type FocusWindowStore } from './focusWindowStore';
import { createJournalStore, type JournalStore } from './journalStore';
import { createLockStore, type LockStore } from './lockStore';
import { createScriptStore, type ScriptStore } from './scriptStore';
import { createSettingsStore } from './settingsStore';
import type { StoreContext } from './storeContext';
import { createSubscription, type Subscription } from './subscription';
import { createToastStore } from './toastStore';

export interface Stores extends StoreContext {
  clock: ClockStore;
  lock: LockStore;
  recovery: RecoveryStore;
  subscription: Subscription;
  urges: CollectionStore<Urge>;
  redFlags: CollectionStore<RedFlag>;
  scripts: ScriptStore;
  journal: JournalStore;
  focusWindows: FocusWindowStore;
}

export function createStores(services: Services): Stores {
  const database = createDatabase(services.storage);
  const settings = createSettingsStore(database);
  const contacts = createContactStore(database, settings);
  const context: StoreContext = {
    services,
    database,
    settings,
    contacts,
    toasts: createToastStore(),
  };

  const clock = createClockStore();
  // A start saved between two ticks would otherwise be compared with an earlier instant.
  contacts.subscribe(clock.refresh);

  const lock = createLockStore(context);
  const focusWindows = createFocusWindowStore(context);

  const recovery = createRecoveryStore(context);
  // No background task watches the focus windows while a recovery changes them.
  recovery.subscribe(({ isPending }, previous) => {
    if (previous.isPending && !isPending) void focusWindows.reminders.reconcile();
  });

  return {
    ...context,
    clock,
    lock,
    recovery,
    subscription: createSubscription(context, lock),
    urges: createContactLogStore(context, 'urges', urgeSchema),
    redFlags: createContactLogStore(context, 'redFlags', redFlagSchema),
    scripts: createScriptStore(context),
    journal: createJournalStore(context),
    focusWindows,
  };
}
