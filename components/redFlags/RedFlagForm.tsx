import type { ReactElement } from 'react';

import { LogTimeField } from '@/components/logs/LogTimeField';
import { SafetyButton } from '@/components/safety/SafetyButton';
import { Card } from '@/components/ui/Card';
import { IntensityTiles } from '@/components/ui/IntensityTiles';
import { RecordFormScreen } from '@/components/ui/RecordFormScreen';
import { TextField } from '@/components/ui/TextField';
import { logStrings } from '@/constants/strings/logs';
import { redFlagStrings } from '@/constants/strings/redFlags';
import { SPACING } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigation';
import { useForm } from '@/hooks/useForm';
import { useRecordId } from '@/hooks/useRecordId';
import { useStores } from '@/hooks/useStores';
import { editRedFlag } from '@/lib/redFlags';
import type { ContactRecord } from '@/lib/schemas/contact';
import {
  createRedFlagInputSchema,
  DESCRIPTION_MAX_LENGTH,
  MAX_SEVERITY,
  type RedFlag,
} from '@/lib/schemas/redFlag';
import { toTimestamp } from '@/lib/time';

import { CategoryField } from './CategoryField';
import { RedFlagHistory } from './RedFlagHistory';

/** Edits `entry`, or logs a new red flag without one. */
export function RedFlagForm({
  contact,
  entry,
}: {
  contact: ContactRecord;
  entry?: RedFlag;
}): ReactElement {
  const strings = redFlagStrings.form;
  const { redFlags, toasts } = useStores();
  const id = useRecordId(entry?.id);
  const form = useForm({
    initialValues: {
      description: entry?.description ?? '',
      severity: entry?.severity,
      category: entry?.category,
      occurredAt: entry?.occurredAt ?? 'justNow',
    },
    getSchema: createRedFlagInputSchema,
    onSave: (input) =>
      redFlags.save(
        entry
          ? editRedFlag(entry, input, Date.now())
          : { ...input, id, contactId: contact.id, createdAt: toTimestamp(Date.now()) },
      ),
    onSaved() {
      toasts.show({ message: strings.saved });
      navigateBack();
    },
  });

  return (
    <RecordFormScreen
      store={redFlags}
      record={entry}
      title={entry ? strings.editTitle : redFlagStrings.add}
      submitLabel={entry ? logStrings.submitEdit : strings.submit}
      deleteStrings={strings}
      form={form}
      headerAccessory={<SafetyButton />}
    >
      <Card style={{ gap: SPACING.lg }}>
        <TextField
          label={strings.description}
          placeholder={strings.descriptionPlaceholder}
          maxLength={DESCRIPTION_MAX_LENGTH}
          lineCount={4}
          {...form.getFieldProps('description')}
        />
        <IntensityTiles
          label={strings.severity}
          maxLevel={MAX_SEVERITY}
          getLevelName={redFlagStrings.severityName}
          {...form.getFieldProps('severity')}
        />
      </Card>
      <CategoryField {...form.getFieldProps('category')} />
      <Card>
        <LogTimeField {...form.getFieldProps('occurredAt')} />
      </Card>
      {entry && <RedFlagHistory redFlag={entry} />}
    </RecordFormScreen>
  );
}
