import { createStore, type StoreApi } from 'zustand/vanilla';

import { lockStrings } from '@/constants/strings/lock';
import { assertFeatureAvailable } from '@/lib/premium';

import type { StoreContext } from './storeContext';

const LOCK_TIMEOUT_MS = 60_000;

export interface LockState {
  /** The Lock Screen shows while this is `false` and the `lockEnabled` setting is on. */
  isAuthenticated: boolean;
  isQuickExitActive: boolean;
  isAppActive: boolean;
  /** When the app entered the background, in epoch milliseconds. Unset once it is active again. */
  backgroundedAt: number | undefined;
}

export interface LockStore extends StoreApi<LockState> {
  handleAppStatus: (status: string) => void;
  /** Prompts once. Opens without a prompt, and with a notice, if the phone has no passcode. */
  unlock: () => Promise<void>;
  /** Prompts, and changes the setting only on success. */
  setLockEnabled: (lockEnabled: boolean) => Promise<void>;
  startQuickExit: () => void;
  endQuickExit: () => void;
}

export function createLockStore({ services, settings, toasts }: StoreContext): LockStore {
  const store = createStore<LockState>(() => ({
    isAuthenticated: false,
    isQuickExitActive: false,
    isAppActive: true,
    backgroundedAt: undefined,
  }));

  function markAuthenticated(): void {
    // Android's passcode prompt backgrounds the app. The time spent in it must not count as away.
    store.setState(({ backgroundedAt }) => ({
      isAuthenticated: true,
      backgroundedAt: backgroundedAt === undefined ? undefined : Date.now(),
    }));
  }

  function handleReturn(): void {
    const { backgroundedAt, isAuthenticated } = store.getState();
    const awayMs = backgroundedAt === undefined ? 0 : Date.now() - backgroundedAt;
    // A negative duration means that the clock was set back.
    const hasTimedOut = awayMs < 0 || awayMs >= LOCK_TIMEOUT_MS;
    if (hasTimedOut) toasts.dismiss();
    store.setState({
      isAppActive: true,
      backgroundedAt: undefined,
      isAuthenticated: isAuthenticated && !hasTimedOut,
    });
  }

  return {
    ...store,
    handleAppStatus(status) {
      if (status === 'active') return handleReturn();
      store.setState(({ backgroundedAt }) => ({
        isAppActive: false,
        backgroundedAt: backgroundedAt ?? (status === 'background' ? Date.now() : undefined),
      }));
    },
    async unlock() {
      if (!(await services.authenticator.isAvailable())) {
        markAuthenticated();
        toasts.show({ message: lockStrings.passcodeRemoved, isError: true });
      } else if (await services.authenticator.authenticate(lockStrings.unlockPrompt)) {
        markAuthenticated();
      }
    },
    async setLockEnabled(lockEnabled) {
      if (lockEnabled) assertFeatureAvailable('lock', settings.getState());
      const prompt = lockEnabled ? lockStrings.enablePrompt : lockStrings.disablePrompt;
      if (!(await services.authenticator.authenticate(prompt))) return;
      markAuthenticated();
      await settings.update({ lockEnabled, lockDisabledByLapse: false });
    },
    startQuickExit() {
      toasts.dismiss();
      store.setState({ isQuickExitActive: true, isAuthenticated: false });
    },
    endQuickExit: () => store.setState({ isQuickExitActive: false }),
  };
}
