import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { RadioRow } from '@/components/ui/RadioRow';
import { Divider } from '@/components/ui/RowGroup';
import { redFlagStrings } from '@/constants/strings/redFlags';
import { SPACING } from '@/constants/theme';
import type { FieldProps } from '@/hooks/useForm';
import { useHaptics } from '@/hooks/useHaptics';
import { RED_FLAG_CATEGORIES, type RedFlagCategory } from '@/lib/schemas/redFlag';

/** Each category with its explanation. The error precedes the rows, whose end is often offscreen. */
export function CategoryField({
  value,
  onChange,
  error,
}: FieldProps<RedFlagCategory | undefined>): ReactElement {
  const label = redFlagStrings.form.category;
  const playHaptic = useHaptics();
  return (
    <Card isFlush>
      <View style={styles.label}>
        <Field label={label} error={error}>
          {null}
        </Field>
      </View>
      <View role="radiogroup" aria-label={label}>
        {RED_FLAG_CATEGORIES.map((category, index) => (
          <Fragment key={category}>
            {index > 0 && <Divider />}
            <RadioRow
              title={redFlagStrings.categories[category]}
              subtitle={redFlagStrings.categoryExplanations[category]}
              isSelected={category === value}
              onPress={() => {
                playHaptic('selection');
                onChange(category);
              }}
            />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
