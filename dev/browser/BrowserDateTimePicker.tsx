import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';

/** Stands in for the system picker with the browser's own input. */
export function BrowserDateTimePicker({
  label,
  mode,
  value,
  isDark,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  const datePrefix = mode === 'time' ? lightFormat(value, "yyyy-MM-dd'T'") : '';
  return (
    <input
      aria-label={label}
      type={mode === 'time' ? 'time' : 'datetime-local'}
      defaultValue={lightFormat(value, mode === 'time' ? 'HH:mm' : "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => {
        const date = new Date(datePrefix + target.value);
        if (!Number.isNaN(date.getTime())) onChange(date);
      }}
      style={{
        minHeight: MIN_TOUCH_SIZE,
        paddingInline: SPACING.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS.tile,
        background: colors.surface,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: TYPOGRAPHY.body.fontFamily,
        fontSize: TYPOGRAPHY.body.fontSize,
      }}
    />
  );
}
