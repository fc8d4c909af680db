/** Props of the system picker, which is open for as long as it is mounted. */
export interface DateTimePickerProps {
  label: string;
  mode: 'datetime' | 'time';
  value: Date;
  /** A hint only: Android ignores the bounds when picking a time, so callers validate the result. */
  minimumDate?: Date;
  maximumDate?: Date;
  isDark: boolean;
  uses24HourClock: boolean | undefined;
  onChange: (date: Date) => void;
  /** Called when a dialog picker closes. An inline picker stays until it is unmounted. */
  onClose: () => void;
}
