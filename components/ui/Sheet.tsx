import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS } from '@/constants/motion';
import { commonStrings } from '@/constants/strings/common';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Portal } from './Portal';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keep the state of any text input in a child component, which renders inside the portal. */
  children: ReactNode;
}

/**
 * A bottom sheet that is open while mounted. It stays in the view tree, under the Lock Screen.
 * Its backdrop covers the header, so it takes over the header's quick exit.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const { lock } = useStores();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(DURATION_MS.sheetIn)}
        exiting={FadeOut.duration(DURATION_MS.sheetOut)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          onLongPress={lock.startQuickExit}
          style={styles.fill}
        />
      </Animated.View>
      <Animated.View
        entering={SlideInDown.duration(DURATION_MS.sheetIn).easing(Easing.bezier(0.22, 1, 0.36, 1))}
        exiting={SlideOutDown.duration(DURATION_MS.sheetOut).easing(Easing.ease)}
        style={[StyleSheet.absoluteFill, styles.passThrough]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.position, styles.passThrough, { paddingTop: insets.top + SPACING.xl }]}
        >
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              { backgroundColor: colors.surfaceMuted, borderColor: colors.divider },
            ]}
          >
            <View style={styles.titleLine}>
              <AppText role="heading" aria-level={2} variant="heading" style={styles.fill}>
                {title}
              </AppText>
              <IconButton icon="close" label={commonStrings.close} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.lg },
              ]}
            >
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  position: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.bar,
    borderTopRightRadius: RADIUS.bar,
  },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
