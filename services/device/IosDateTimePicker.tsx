import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../dateTimePicker';

/** Inline wheels. The compact style opens a popover, which would draw above the Lock Screen. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { label, mode, value, minimumDate, maximumDate, isDark, onChange } = props;
  // The native picker throws when minimumDate is after maximumDate.
  const areBoundsInverted = minimumDate && maximumDate && minimumDate > maximumDate;
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      display="spinner"
      mode={mode}
      value={value}
      minimumDate={areBoundsInverted ? maximumDate : minimumDate}
      maximumDate={maximumDate}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'center', maxWidth: '100%' }}
    />
  );
}
