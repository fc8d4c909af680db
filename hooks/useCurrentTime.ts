import { useStore } from 'zustand';

import { useStores } from './useStores';

/** Returns epoch milliseconds, refreshed on the minute and on return to the foreground. */
export function useCurrentTime(): number {
  return useCurrentTimeSelector((now) => now);
}

/** Returns `select(now)`, which must be a primitive, and re-renders only when it changes. */
export function useCurrentTimeSelector<T>(select: (now: number) => T): T {
  return useStore(useStores().clock, ({ now }) => select(now));
}
