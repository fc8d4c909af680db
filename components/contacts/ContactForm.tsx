import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { contactStrings } from '@/constants/strings/contacts';
import { SPACING } from '@/constants/theme';
import { navigateHome } from '@/hooks/navigation';
import { useForm } from '@/hooks/useForm';
import { useRecordId } from '@/hooks/useRecordId';
import { useStores } from '@/hooks/useStores';
import {
  createContactInputSchema,
  NICKNAME_MAX_LENGTH,
  RELATIONSHIPS,
  type ContactRecord,
} from '@/lib/schemas/contact';
import { NOTE_MAX_LENGTH } from '@/lib/schemas/fields';

const START_PRESETS = ['now', 'yesterday', 'threeDaysAgo', 'weekAgo'] as const;

/** Edits `contact`, or adds a contact without one. */
export function ContactForm({ contact }: { contact?: ContactRecord }): ReactElement {
  const strings = contactStrings.form;
  const { contacts } = useStores();
  const contactId = useRecordId(contact?.id);
  const form = useForm({
    initialValues: {
      nickname: contact?.nickname ?? '',
      relationship: contact?.relationship,
      startAt: contact?.startAt ?? 'now',
      reason: contact?.reason ?? '',
    },
    getSchema: (now) => createContactInputSchema(now, contact),
    onSave: (input) => (contact ? contacts.edit(contactId, input) : contacts.add(contactId, input)),
    onSaved: navigateHome,
  });

  return (
    <FormScreen
      title={contact ? strings.editTitle : contactStrings.add}
      submitLabel={contact ? strings.submitEdit : strings.submitNew}
      form={form}
    >
      <Card style={{ gap: SPACING.lg }}>
        <TextField
          label={strings.nickname}
          hint={strings.nicknameHint}
          maxLength={NICKNAME_MAX_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          {...form.getFieldProps('nickname')}
        />
        <ChipGroup
          label={strings.relationship}
          options={RELATIONSHIPS}
          optionLabels={contactStrings.relationships}
          {...form.getFieldProps('relationship')}
        />
      </Card>
      <Card>
        <DateTimeField
          label={strings.start}
          presets={START_PRESETS}
          minTimestamp={contact?.relapses.at(-1)?.occurredAt}
          {...form.getFieldProps('startAt')}
        />
      </Card>
      <Card>
        <TextField
          label={strings.reason}
          placeholder={strings.reasonPlaceholder}
          maxLength={NOTE_MAX_LENGTH}
          lineCount={3}
          isOptional
          {...form.getFieldProps('reason')}
        />
      </Card>
    </FormScreen>
  );
}
