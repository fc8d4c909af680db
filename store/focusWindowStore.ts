import { assertFeatureAvailable } from '@/lib/premium';
import { focusWindowSchema, type FocusWindow } from '@/lib/schemas/focusWindow';

import { createCollectionStore, type CollectionStore } from './collectionStore';
import type { StoreContext } from './storeContext';

export type FocusWindowStore = CollectionStore<FocusWindow>;

export function createFocusWindowStore({ database, settings }: StoreContext): FocusWindowStore {
  return createCollectionStore({
    database,
    name: 'focusWindows',
    schema: focusWindowSchema,
    assertCanSave: () => assertFeatureAvailable('focusWindows', settings.getState()),
  });
}
