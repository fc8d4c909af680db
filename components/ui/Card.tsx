import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface CardProps extends Omit<ViewProps, 'style'> {
  /** Fills the card with the tone's container color. */
  tone?: Tone;
  /** Removes the padding and the gap between children. */
  isFlush?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone, isFlush, onPress, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[`${tone}Container`] : colors.surface;
  const cardStyle = [
    styles.card,
    !isFlush && styles.padded,
    { backgroundColor, borderColor: tone ? backgroundColor : colors.divider },
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
