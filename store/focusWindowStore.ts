import { assertFeatureAvailable } from '@/lib/premium';
import { needsReminders } from '@/lib/reminderPlan';
import { focusWindowSchema, type FocusWindow } from '@/lib/schemas/focusWindow';

import { createCollectionStore, type CollectionStore } from './collectionStore';
import { createReminderStore, type ReminderStore } from './reminderStore';
import type { StoreContext } from './storeContext';

export interface FocusWindowStore extends CollectionStore<FocusWindow> {
  reminders: ReminderStore;
}

/** `save` also asks for notification permission when the saved window needs reminders. */
export function createFocusWindowStore(context: StoreContext): FocusWindowStore {
  const { database, settings } = context;
  const collection = createCollectionStore({
    database,
    name: 'focusWindows',
    schema: focusWindowSchema,
    assertCanSave: () => assertFeatureAvailable('focusWindows', settings.getState()),
  });
  const reminders = createReminderStore(context, collection);

  return {
    ...collection,
    reminders,
    async save(focusWindow) {
      await collection.save(focusWindow);
      if (needsReminders(focusWindow)) await reminders.requestPermission();
    },
  };
}
