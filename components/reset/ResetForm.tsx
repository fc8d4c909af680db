import type { ReactElement } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { resetStrings } from '@/constants/strings/reset';
import { SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useForm } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import { resetCounter } from '@/lib/contactChanges';
import { createResetInputSchema, type ContactRecord } from '@/lib/schemas/contact';
import { NOTE_MAX_LENGTH } from '@/lib/schemas/fields';
import type { Timestamp } from '@/lib/time';

import { KeptTotals } from './KeptTotals';

const TIME_PRESETS = ['justNow', 'thisMorning', 'lastNight', 'yesterday', 'threeDaysAgo'] as const;

interface ResetFormProps {
  contact: ContactRecord;
  relapseId: string;
  occurredAt: Timestamp | undefined;
  onSaved: () => void;
}

export function ResetForm({
  contact,
  relapseId,
  occurredAt,
  onSaved,
}: ResetFormProps): ReactElement {
  const { contacts } = useStores();
  const now = useCurrentTime();
  const form = useForm({
    initialValues: { occurredAt: occurredAt ?? 'justNow', note: '' },
    getSchema: (submittedAt) => createResetInputSchema(submittedAt, contact),
    onSave: (input) => contacts.resetCounter(contact.id, relapseId, input),
    onSaved,
  });

  // Backdating shortens the period that ends, so the totals follow the chosen time.
  const preview = v.safeParse(createResetInputSchema(now, contact), {
    occurredAt: form.values.occurredAt,
  });
  const previewContact = preview.success
    ? resetCounter(contact, relapseId, preview.output, now)
    : contact;

  return (
    <FormScreen title={resetStrings.title} submitLabel={resetStrings.title} form={form}>
      <Card tone="success">
        <View style={{ gap: 2 }}>
          <AppText role="heading" aria-level={2} variant="heading">
            {resetStrings.introTitle}
          </AppText>
          <AppText variant="detail">{resetStrings.intro}</AppText>
        </View>
        <KeptTotals contact={previewContact} now={now} />
      </Card>
      <Notice icon="information-circle" message={resetStrings.needNotCount} />
      <Card style={{ gap: SPACING.lg }}>
        <DateTimeField
          label={resetStrings.time}
          presets={TIME_PRESETS}
          minTimestamp={contact.startAt}
          {...form.getFieldProps('occurredAt')}
        />
        <TextField
          label={resetStrings.note}
          placeholder={resetStrings.notePlaceholder}
          maxLength={NOTE_MAX_LENGTH}
          lineCount={3}
          isOptional
          {...form.getFieldProps('note')}
        />
      </Card>
    </FormScreen>
  );
}
