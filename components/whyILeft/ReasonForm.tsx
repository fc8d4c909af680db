import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ErrorText } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { contactStrings } from '@/constants/strings/contacts';
import { whyILeftStrings } from '@/constants/strings/whyILeft';
import { useForm } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import { NOTE_MAX_LENGTH } from '@/lib/schemas/fields';
import { reasonInputSchema } from '@/lib/schemas/reason';

/** Asks for a missing reason. Once it is stored, the parent shows the reason instead. */
export function ReasonForm({ contactId }: { contactId: string }): ReactElement {
  const { contacts } = useStores();
  const form = useForm({
    initialValues: { reason: '' },
    getSchema: () => reasonInputSchema,
    onSave: ({ reason }) => contacts.update(contactId, (contact) => ({ ...contact, reason })),
    onSaved: () => undefined,
  });
  const reasonField = form.getFieldProps('reason');

  return (
    <Card>
      <TextField
        label={contactStrings.form.reason}
        placeholder={contactStrings.form.reasonPlaceholder}
        hint={whyILeftStrings.reasonHint}
        maxLength={NOTE_MAX_LENGTH}
        lineCount={3}
        {...reasonField}
      />
      {form.submitError && !reasonField.error && <ErrorText message={form.submitError} />}
      <Button
        label={whyILeftStrings.saveReason}
        variant="tonal"
        isSmall
        isBusy={form.isSaving}
        onPress={form.submit}
      />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Card>
  );
}
