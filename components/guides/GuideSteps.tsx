import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CHROME_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { InstructionText } from './InstructionText';

export function GuideSteps({ steps }: { steps: string[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible role="listitem" style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.accentContainer }]}>
            <AppText variant="label" color="accent" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
              {index + 1}
            </AppText>
          </View>
          <View style={styles.text}>
            <InstructionText text={step} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingVertical: SPACING.xs },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  text: { flex: 1, paddingTop: 2 },
});
