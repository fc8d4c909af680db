import { useCallback } from 'react';

import { reportError } from '@/lib/errors';
import type { Toast } from '@/store/toastStore';

import { useStores } from './useStores';

/** Resolves to whether `action` succeeded. Shows `successToast` if so, and the error otherwise. */
type RunAction = (action: () => Promise<unknown>, successToast?: Toast) => Promise<boolean>;

export function useRunAction(): RunAction {
  const { toasts } = useStores();
  return useCallback(
    async (action, successToast) => {
      try {
        await action();
      } catch (error) {
        toasts.show({ message: reportError(error), isError: true });
        return false;
      }
      if (successToast) toasts.show(successToast);
      return true;
    },
    [toasts],
  );
}
