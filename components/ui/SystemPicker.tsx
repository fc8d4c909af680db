import type { ReactElement } from 'react';

import { useLocaleSettings } from '@/hooks/useFormatter';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimePickerProps } from '@/services/dateTimePicker';

/** The phone's date or time picker, in the app's theme. It is open while mounted. */
export function SystemPicker(
  props: Omit<DateTimePickerProps, 'isDark' | 'uses24HourClock'>,
): ReactElement {
  const { DateTimePicker } = useStores().services;
  const { isDark } = useTheme();
  const { uses24HourClock } = useLocaleSettings();
  return <DateTimePicker {...props} isDark={isDark} uses24HourClock={uses24HourClock} />;
}
