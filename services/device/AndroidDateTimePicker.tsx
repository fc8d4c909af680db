import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';

/** Android has no combined dialog, so `datetime` asks for the date and then the time. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const closePicker = useEffectEvent(() => props.onClose());

  const openDialogs = useEffectEvent(() => {
    const { mode, value, minimumDate, maximumDate, uses24HourClock, onChange, onClose } = props;
    function openTimeDialog(date: Date): void {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        is24Hour: uses24HourClock,
        onDismiss: onClose,
        onValueChange(_event, dateTime) {
          onChange(dateTime);
          onClose();
        },
      });
    }
    if (mode === 'time') return openTimeDialog(value);
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onDismiss: onClose,
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  });

  useEffect(() => {
    openDialogs();
    // A dialog left open in the background would reappear above the Lock Screen.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') closePicker();
    });
    return () => {
      subscription.remove();
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
