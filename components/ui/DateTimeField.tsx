import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { formStrings } from '@/constants/strings/forms';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import {
  isDateTimePreset,
  resolveDateTime,
  type DateTimePreset,
  type DateTimeValue,
} from '@/lib/dateTimePresets';
import { toInstant, toTimestamp, type Timestamp } from '@/lib/time';

import { AppText } from './AppText';
import { Chip } from './Chip';
import { ChipLayout } from './ChipGroup';
import { Field } from './Field';
import { SystemPicker } from './SystemPicker';

interface DateTimeFieldProps {
  label: string;
  /** Presets that fall outside `minTimestamp` and the current time are hidden. */
  presets: readonly DateTimePreset[];
  minTimestamp?: Timestamp;
  value: DateTimeValue;
  onChange: (value: DateTimeValue) => void;
  hint?: string;
  error?: string;
}

/** A past date and time, chosen from presets or with the system picker. */
export function DateTimeField({
  label,
  presets,
  minTimestamp,
  value,
  onChange,
  hint,
  error,
}: DateTimeFieldProps): ReactElement {
  const now = useCurrentTime();
  const formatter = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timestamp = resolveDateTime(value, now);
  const minInstant = minTimestamp ? toInstant(minTimestamp) : -Infinity;
  const isPicked = isPickerOpen || !isDateTimePreset(value);

  const availablePresets = presets.filter((preset) => {
    const instant = toInstant(resolveDateTime(preset, now));
    return preset === value || (instant >= minInstant && instant <= now);
  });
  const accessory = (
    <AppText variant="label" color="accent">
      {formatter.formatDateTime(timestamp, now)}
    </AppText>
  );

  return (
    <Field label={label} accessory={accessory} hint={hint} error={error}>
      <ChipLayout label={label}>
        {availablePresets.map((preset) => (
          <Chip
            key={preset}
            label={formStrings.presets[preset]}
            isSelected={!isPicked && preset === value}
            onPress={() => {
              setIsPickerOpen(false);
              onChange(preset);
            }}
          />
        ))}
        <Chip
          label={formStrings.pickDate}
          isSelected={isPicked}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(!isPickerOpen);
          }}
        />
      </ChipLayout>
      {isPickerOpen && (
        <SystemPicker
          label={formStrings.pickerLabel}
          mode="datetime"
          value={new Date(timestamp)}
          minimumDate={minTimestamp ? new Date(minTimestamp) : undefined}
          maximumDate={new Date(now)}
          onChange={(date) => onChange(toTimestamp(date.getTime()))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
