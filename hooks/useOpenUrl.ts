import * as Linking from 'expo-linking';

import { useStores } from './useStores';

/** Returns a function that opens `url` in another app, and shows `failureMessage` if none can. */
export function useOpenUrl(): (url: string, failureMessage: string) => Promise<void> {
  const { toasts } = useStores();
  return async (url, failureMessage) => {
    try {
      await Linking.openURL(url);
    } catch {
      toasts.show({ message: failureMessage, isError: true });
    }
  };
}
