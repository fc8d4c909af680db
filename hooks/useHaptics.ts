import * as Haptics from 'expo-haptics';
import { useCallback } from 'react';

import { useStores } from './useStores';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  breath: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
};

type HapticIntent = keyof typeof HAPTIC_EFFECTS;

/** Plays a haptic regardless of the `hapticsEnabled` setting. A failure is only logged. */
export function playHapticEffect(intent: HapticIntent): void {
  HAPTIC_EFFECTS[intent]().catch((error: unknown) =>
    console.warn(`haptic "${intent}" failed`, error),
  );
}

/** Returns a function that plays a haptic when the `hapticsEnabled` setting allows it. */
export function useHaptics(): (intent: HapticIntent) => void {
  const { settings } = useStores();
  return useCallback(
    (intent) => {
      if (settings.getState().hapticsEnabled) playHapticEffect(intent);
    },
    [settings],
  );
}
