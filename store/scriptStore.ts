import { assertFeatureAvailable } from '@/lib/premium';
import { scriptSchema, type Script } from '@/lib/schemas/script';

import { createCollectionStore, type CollectionStore } from './collectionStore';
import type { StoreContext } from './storeContext';

/** Holds only the user's own scripts. Without the entitlement they are kept unchanged. */
export type ScriptStore = CollectionStore<Script>;

export function createScriptStore({ database, settings }: StoreContext): ScriptStore {
  const assertCanChange = (): void => assertFeatureAvailable('customScripts', settings.getState());
  return createCollectionStore({
    database,
    name: 'scripts',
    schema: scriptSchema,
    assertCanSave: assertCanChange,
    assertCanRemove: assertCanChange,
  });
}
