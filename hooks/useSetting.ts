import { useStore } from 'zustand';

import type { Settings } from '@/lib/schemas/settings';

import { useStores } from './useStores';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settings, (settings) => settings[name]);
}
