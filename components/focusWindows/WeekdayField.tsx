import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipLayout } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { focusWindowStrings } from '@/constants/strings/focusWindows';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import type { FieldProps } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { ISO_WEEKDAYS } from '@/lib/focusWindows';

/** Chooses ISO weekdays. The chips follow the phone's calendar; the value is ascending. */
export function WeekdayField({ value, onChange, error }: FieldProps<number[]>): ReactElement {
  const strings = focusWindowStrings.form;
  const { weekdays, formatWeekday } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const isEveryDay = ISO_WEEKDAYS.every((weekday) => value.includes(weekday));
  const cellStyle: ViewStyle = {
    flexGrow: 1,
    flexBasis: '22%',
    minWidth: MIN_TOUCH_SIZE * fontScale,
  };

  function toggleWeekday(toggledWeekday: number): void {
    onChange(
      ISO_WEEKDAYS.filter((weekday) =>
        weekday === toggledWeekday ? !value.includes(weekday) : value.includes(weekday),
      ),
    );
  }

  return (
    <Field label={strings.weekdays} error={error}>
      <ChipLayout role="group" label={strings.weekdays}>
        {weekdays.map((weekday) => (
          <View key={weekday} style={cellStyle}>
            <Chip
              role="checkbox"
              label={formatWeekday(weekday, 'short')}
              accessibilityLabel={formatWeekday(weekday, 'long')}
              isSelected={value.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          </View>
        ))}
        <View style={cellStyle}>
          <Chip
            role="checkbox"
            label={strings.allDays}
            accessibilityLabel={strings.allDaysLabel}
            isSelected={isEveryDay}
            onPress={() => onChange(isEveryDay ? [] : ISO_WEEKDAYS)}
          />
        </View>
      </ChipLayout>
    </Field>
  );
}
