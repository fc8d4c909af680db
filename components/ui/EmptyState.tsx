import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

/** Centers an illustration and a prompt in the free space of a screen. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const ripple = { stroke: colors[tone], strokeWidth: 3, strokeLinecap: 'round' } as const;
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <Svg width={160} height={128} style={StyleSheet.absoluteFill}>
          <Circle cx={80} cy={52} r={52} fill={colors.surface} opacity={0.55} />
          <Circle cx={80} cy={52} r={40} fill={colors[`${tone}Container`]} />
          <Path d="M14 106H146" {...ripple} opacity={0.45} />
          <Path d="M44 116H116" {...ripple} opacity={0.3} />
          <Path d="M66 126H94" {...ripple} opacity={0.18} />
        </Svg>
        <Icon name={icon} size={38} color={tone} />
      </View>
      <AppText role="heading" aria-level={2} variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  illustration: {
    width: 160,
    height: 128,
    paddingBottom: SPACING.xl,
    marginBottom: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 320 },
  actions: { marginTop: SPACING.md, minWidth: 200, maxWidth: '100%', gap: SPACING.xs },
});
