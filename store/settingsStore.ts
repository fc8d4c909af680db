import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/lib/schemas/settings';
import type { Database } from '@/storage/database';
import { getDocumentKey, readDocuments } from '@/storage/documents';

const SETTINGS_KEY = 'settings';

type SettingsPatch = Partial<Settings> | ((settings: Settings) => Partial<Settings>);

export interface SettingsStore extends StoreApi<Settings> {
  load: () => Promise<void>;
  /** A function `patch` receives the settings as they are when its write starts. */
  update: (patch: SettingsPatch) => Promise<void>;
}

export function createSettingsStore(database: Database): SettingsStore {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  database.onClear(() => store.setState(DEFAULT_SETTINGS, true));

  return {
    ...store,
    async load() {
      const [settings = DEFAULT_SETTINGS] = await readDocuments(
        database,
        SETTINGS_KEY,
        settingsSchema,
      );
      store.setState(settings, true);
    },
    update: (patch) =>
      database.enqueue(async (writer) => {
        const current = store.getState();
        const settings = { ...current, ...(typeof patch === 'function' ? patch(current) : patch) };
        await writer.write(getDocumentKey(database, SETTINGS_KEY), settings);
        store.setState(settings, true);
      }),
  };
}
