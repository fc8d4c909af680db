import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { SystemPicker } from '@/components/ui/SystemPicker';
import { Touchable } from '@/components/ui/Touchable';
import { focusWindowStrings } from '@/constants/strings/focusWindows';
import { RADIUS, SPACING } from '@/constants/theme';
import type { FieldProps } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { formatStoredTime } from '@/lib/focusScheduleText';
import { serializeTime } from '@/lib/focusWindows';

const BOUNDS = ['start', 'end'] as const;
type Bound = (typeof BOUNDS)[number];

/** The picker needs a full date. This one has no daylight saving transition to skip an hour. */
const PICKER_DATE = '2024-01-10';

interface TimeRangeFieldProps extends Record<Bound, FieldProps<string>> {
  hint: string | undefined;
}

/** Two `HH:mm` values that share one system picker. */
export function TimeRangeField(props: TimeRangeFieldProps): ReactElement {
  const strings = focusWindowStrings.form;
  const { colors } = useTheme();
  const formatter = useFormatter();
  const [openBound, setOpenBound] = useState<Bound>();
  const error = props.start.value === props.end.value ? strings.equalTimes : undefined;

  function changeTime(bound: Bound, date: Date): void {
    // The form records equal times as an error of `end`, which a new `start` must clear as well.
    props.end.onChange(props.end.value);
    props[bound].onChange(serializeTime(date.getHours(), date.getMinutes()));
  }

  return (
    <Field label={strings.hours} hint={props.hint} error={error}>
      <View style={styles.tiles}>
        {BOUNDS.map((bound) => {
          const timeText = formatStoredTime(props[bound].value, formatter);
          const isOpen = bound === openBound;
          return (
            <Touchable
              key={bound}
              aria-label={`${strings[bound]}, ${timeText}`}
              aria-expanded={isOpen}
              onPress={() => {
                Keyboard.dismiss();
                setOpenBound(isOpen ? undefined : bound);
              }}
              style={[
                styles.tile,
                isOpen
                  ? { borderColor: colors.accent, backgroundColor: colors.accentContainer }
                  : { borderColor: error ? colors.error : colors.outline },
              ]}
            >
              <AppText variant="caption" color="textMuted">
                {strings[bound]}
              </AppText>
              <AppText variant="heading" color="accent">
                {timeText}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {openBound && (
        <SystemPicker
          key={openBound}
          label={strings.pickerLabels[openBound]}
          mode="time"
          value={new Date(`${PICKER_DATE}T${props[openBound].value}:00`)}
          onChange={(date) => changeTime(openBound, date)}
          onClose={() => setOpenBound(undefined)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
});
