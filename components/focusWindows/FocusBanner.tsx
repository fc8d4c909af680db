import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { focusWindowStrings } from '@/constants/strings/focusWindows';
import { CHROME_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useCurrentTimeSelector } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsFeatureAvailable } from '@/hooks/usePremium';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { formatFocusEnd } from '@/lib/focusScheduleText';
import { getFocusEnd } from '@/lib/focusWindows';

/** Shown while any window is active. It omits the window's name, which may be private. */
export function FocusBanner(): ReactElement | null {
  const strings = focusWindowStrings.banner;
  const { colors } = useTheme();
  const formatter = useFormatter();
  const isAvailable = useIsFeatureAvailable('focusWindows');
  const focusWindows = useStore(useStores().focusWindows, (state) => state.records);
  const endText = useCurrentTimeSelector((now) => {
    const focusEnd = getFocusEnd(focusWindows, now);
    return focusEnd && formatFocusEnd(focusEnd, formatter);
  });
  if (!isAvailable || !endText) return null;

  return (
    <Card isFlush tone="script" style={styles.banner}>
      <Touchable
        aria-label={`${strings.title}, ${endText}`}
        onPress={() => router.push('/focus-windows')}
        style={styles.summary}
      >
        <Icon name="moon" color="script" />
        <View style={styles.text}>
          <AppText variant="label" color="script" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
            {strings.title}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
            {endText}
          </AppText>
        </View>
      </Touchable>
      <Button
        label={strings.breathe}
        variant="text"
        tone="script"
        isSmall
        onPress={() => router.push('/breathing')}
        style={[
          styles.button,
          { backgroundColor: colors.surface, borderColor: colors.scriptContainer },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderRadius: RADIUS.bar },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
  // The border insets the pill while the touch target keeps the banner's height.
  button: { borderWidth: SPACING.xs, borderRadius: RADIUS.bar, paddingVertical: 0 },
});
