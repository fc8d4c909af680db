import { createContext, use } from 'react';

import type { Stores } from '@/store/createStores';

export const StoresContext = createContext<Stores | undefined>(undefined);

/** Returns the stores. Call their actions directly, and subscribe with zustand's `useStore`. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}
