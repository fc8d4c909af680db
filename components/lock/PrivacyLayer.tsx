import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';

import { Scene } from '@/components/scene/Scene';
import { lockStrings } from '@/constants/strings/lock';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useIsCovered } from '@/hooks/useLock';
import { useStores } from '@/hooks/useStores';

import { Concealable } from './Concealable';
import { useInputBarrier } from './useInputBarrier';

/** Covers the whole app in the app switcher and after a quick exit. */
export function PrivacyLayer({ children }: { children: ReactNode }): ReactElement {
  const { lock, services } = useStores();
  const isCovered = useIsCovered();
  const isQuickExitActive = useStore(lock, (state) => state.isQuickExitActive);
  useAppStateChange(lock.handleAppStatus);

  useEffect(() => {
    services.screenProtection
      .enable()
      .catch((error: unknown) => console.error('screenProtection.enable failed', error));
  }, [services]);

  return (
    <Concealable
      overlay={isCovered && (isQuickExitActive ? <QuickExitScene /> : <Scene isFullScreen />)}
    >
      {children}
    </Concealable>
  );
}

function QuickExitScene(): ReactElement {
  const { lock } = useStores();
  useInputBarrier();
  return (
    <Pressable
      role="button"
      aria-label={lockStrings.sceneLabel}
      accessibilityHint={lockStrings.sceneHint}
      accessibilityActions={[{ name: 'longpress' }]}
      onAccessibilityAction={lock.endQuickExit}
      onLongPress={lock.endQuickExit}
      style={{ flex: 1 }}
    >
      <Scene isFullScreen />
    </Pressable>
  );
}
