import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsContentVisible } from './useLock';

/** Has screen readers speak `message` whenever it changes, unless the app is locked or covered. */
export function useAnnouncement(message: string | undefined): void {
  const isContentVisible = useIsContentVisible();
  const announce = useEffectEvent((text: string) => {
    if (isContentVisible) AccessibilityInfo.announceForAccessibility(text);
  });
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
