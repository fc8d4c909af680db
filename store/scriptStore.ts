import { assertFeatureAvailable } from '@/lib/premium';
import { scriptSchema, type Script } from '@/lib/schemas/script';

import { createCollectionStore, type CollectionStore } from './collectionStore';
import type { StoreContext } from './storeContext';

export type ScriptStore = CollectionStore<Script>;

export function createScriptStore({ database, settings }: StoreContext): ScriptStore {
  return createCollectionStore({
    database,
    name: 'scripts',
    schema: scriptSchema,
    assertCanSave: () => assertFeatureAvailable('customScripts', settings.getState()),
  });
}
