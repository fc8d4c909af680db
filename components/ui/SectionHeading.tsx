import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';

export function SectionHeading({
  title,
  style,
}: {
  title: string;
  style?: StyleProp<TextStyle>;
}): ReactElement {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      color="textMuted"
      style={[styles.heading, style]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, marginTop: SPACING.xs, marginBottom: -SPACING.xs },
});
