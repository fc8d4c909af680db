import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import type { Tone } from '@/constants/colors';
import { homeStrings } from '@/constants/strings/home';
import { SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

interface QuickAction {
  label: string;
  hint?: string;
  icon: IconName;
  tone: Tone;
  path: string;
}

const LOG_ACTIONS: QuickAction[] = [
  { label: homeStrings.logUrge, icon: 'pulse', tone: 'urge', path: '/urges/new' },
  { label: homeStrings.logRedFlag, icon: 'flag', tone: 'redFlag', path: '/red-flags/new' },
];

const TOOL_ACTIONS: QuickAction[] = [
  {
    label: homeStrings.resetNow,
    hint: homeStrings.resetNowHint,
    icon: 'leaf',
    tone: 'success',
    path: '/breathing',
  },
  { label: homeStrings.scripts, icon: 'chatbubble-ellipses', tone: 'script', path: '/scripts' },
];

export function QuickActions({ canLog }: { canLog: boolean }): ReactElement {
  const isCompact = useIsCompactLayout();
  const actions = canLog ? [...LOG_ACTIONS, ...TOOL_ACTIONS] : TOOL_ACTIONS;
  return (
    <View style={styles.grid}>
      {actions.map(({ label, hint, icon, tone, path }) => (
        <Card
          key={path}
          isFlush
          aria-label={label}
          accessibilityHint={hint}
          onPress={() => router.push(path)}
          style={[styles.action, isCompact && styles.fullWidth]}
        >
          <IconBadge name={icon} tone={tone} />
          <AppText variant="bodyBold" style={styles.label}>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  action: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  fullWidth: { flexBasis: '100%', paddingLeft: SPACING.lg, gap: SPACING.md },
  label: { flex: 1 },
});
