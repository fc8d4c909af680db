import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { BAR_OVERLAP, MIN_WINDOW_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { useMaxFontScale } from '@/hooks/useMaxFontScale';

const TABS = [
  { name: 'guides', icon: 'ban' },
  { name: 'log', icon: 'reader' },
  { name: 'index', icon: 'home' },
  { name: 'toolkit', icon: 'leaf' },
  { name: 'progress', icon: 'stats-chart' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const maxFontScale = useMaxFontScale(MIN_WINDOW_WIDTH);
  const activeName = state.routes[state.index]?.name;
  return (
    <View style={[styles.position, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      <Card isFlush role="tablist" style={styles.bar}>
        {TABS.map(({ name, icon }) => {
          const isActive = name === activeName;
          const color = isActive ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={commonStrings.tabs[name]}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name, undefined, { merge: true })}
              style={styles.tab}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText
                variant="captionBold"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScale}
              >
                {commonStrings.tabs[name]}
              </AppText>
            </Touchable>
          );
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { marginTop: -BAR_OVERLAP, paddingHorizontal: SPACING.lg },
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderRadius: RADIUS.bar },
  tab: { flex: 1, minHeight: 62, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
