import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Option extends string> {
  label: string;
  options: readonly Option[];
  optionLabels: Record<Option, string>;
  value: Option;
  onChange: (value: Option) => void;
}

export function SegmentedControl<Option extends string>(
  props: SegmentedControlProps<Option>,
): ReactElement {
  const { label, options, optionLabels, value, onChange } = props;
  const { colors } = useTheme();
  const playHaptic = useHaptics();
  return (
    <Card isFlush role="tablist" aria-label={label} style={styles.control}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => {
            playHaptic('selection');
            onChange(option);
          }}
          style={styles.target}
        >
          <View
            style={[
              styles.segment,
              option === value && { backgroundColor: colors.accentContainer },
            ]}
          >
            <AppText
              variant="label"
              color={option === value ? 'accent' : 'textMuted'}
              isCentered
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            >
              {optionLabels[option]}
            </AppText>
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.card - SPACING.xs },
});
