import { useStore } from 'zustand';

import { useSetting } from './useSetting';
import { useStores } from './useStores';

export function useIsLocked(): boolean {
  const isAuthenticated = useStore(useStores().lock, (state) => state.isAuthenticated);
  return useSetting('lockEnabled') && !isAuthenticated;
}

/** Whether the privacy cover or the quick exit scene is showing. */
export function useIsCovered(): boolean {
  return useStore(useStores().lock, (state) => state.isQuickExitActive || !state.isAppActive);
}

/** Whether the user can see the app's screens: it is in the foreground, unlocked and uncovered. */
export function useIsContentVisible(): boolean {
  const isLocked = useIsLocked();
  return !useIsCovered() && !isLocked;
}
