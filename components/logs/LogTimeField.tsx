import type { ReactElement } from 'react';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { logStrings } from '@/constants/strings/logs';
import type { FieldProps } from '@/hooks/useForm';
import type { DateTimeValue } from '@/lib/dateTimePresets';

const TIME_PRESETS = ['justNow', 'hourAgo', 'thisMorning', 'lastNight'] as const;

export function LogTimeField(props: FieldProps<DateTimeValue>): ReactElement {
  return <DateTimeField label={logStrings.time} presets={TIME_PRESETS} {...props} />;
}
