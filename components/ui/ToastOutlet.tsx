import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { commonStrings } from '@/constants/strings/common';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { Toast } from '@/store/toastStore';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 10_000;

/** Shows the current toast at the bottom of its parent while the screen is focused. */
export function ToastOutlet({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const toast = useStore(useStores().toasts, (state) => state.toast);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;
  return (
    <View style={[styles.position, { bottom: bottomOffset + SPACING.sm }]}>
      <ToastCard toast={toast} />
    </View>
  );
}

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { message, isError, onUndo } = toast;
  const { colors } = useTheme();
  const { toasts } = useStores();
  const runAction = useRunAction();
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(
      toasts.dismiss,
      toast.isError || toast.onUndo ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  return (
    <View style={[styles.toast, { backgroundColor: isError ? colors.error : colors.text }]}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={20} color="surface" />
      <AppText role="alert" variant="label" color="surface" style={styles.message}>
        {message}
      </AppText>
      {(onUndo || isError) && (
        <Touchable
          onPress={() => {
            toasts.dismiss();
            if (onUndo) void runAction(onUndo);
          }}
          style={styles.action}
        >
          <AppText variant="bodyBold" color={isError ? 'surface' : 'accentContainer'}>
            {onUndo ? commonStrings.undo : commonStrings.dismiss}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    marginRight: -SPACING.md,
  },
});
