import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { Field } from './Field';

interface ChipLayoutProps {
  label: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

/** Wraps chips into justified lines. */
export function ChipLayout({
  label,
  role = 'radiogroup',
  children,
}: ChipLayoutProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.chips}>
      {children}
    </View>
  );
}

interface ChipGroupProps<Option extends string> {
  label: string;
  options: readonly Option[];
  optionLabels: Record<Option, string>;
  value: Option | undefined;
  onChange: (value: Option) => void;
  hint?: string;
  error?: string;
}

/** A single-choice form field. */
export function ChipGroup<Option extends string>(props: ChipGroupProps<Option>): ReactElement {
  const { label, options, optionLabels, value, onChange, hint, error } = props;
  return (
    <Field label={label} hint={hint} error={error}>
      <ChipLayout label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            label={optionLabels[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipLayout>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -3 },
});
