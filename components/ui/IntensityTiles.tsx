import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';
import { getIntensityColor } from '@/lib/color';

import { AppText } from './AppText';
import { Field } from './Field';
import { Touchable } from './Touchable';

interface IntensityTilesProps {
  label: string;
  maxLevel: number;
  /** Returns the word for a level, such as "Strong". */
  getLevelName: (level: number) => string;
  value: number | undefined;
  onChange: (level: number) => void;
  error?: string;
}

export function IntensityTiles({
  label,
  maxLevel,
  getLevelName,
  value,
  onChange,
  error,
}: IntensityTilesProps): ReactElement {
  const { colors } = useTheme();
  const playHaptic = useHaptics();
  const levels = Array.from({ length: maxLevel }, (_, index) => index + 1);
  const accessory = value !== undefined && (
    <AppText variant="bodyBold" color="accent">{`${value} · ${getLevelName(value)}`}</AppText>
  );
  return (
    <Field label={label} accessory={accessory} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {levels.map((level) => (
          <Touchable
            key={level}
            role="radio"
            aria-label={`${level}, ${getLevelName(level)}`}
            aria-checked={level === value}
            onPress={() => {
              playHaptic('selection');
              onChange(level);
            }}
            style={styles.target}
          >
            <View
              style={[
                styles.tile,
                {
                  backgroundColor:
                    level === value ? colors.accent : getIntensityColor(colors, level, maxLevel),
                },
              ]}
            >
              <AppText
                variant="bodyBold"
                color={level === value ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
              >
                {level}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  target: { width: '20%', minHeight: MIN_TOUCH_SIZE + 2, padding: 3 },
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
});
