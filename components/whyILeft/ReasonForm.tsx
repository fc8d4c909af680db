import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ErrorText } from '@/components/ui/Field';
import { ScrollViewportContext } from '@/components/ui/ScreenScrollView';
import { TextField } from '@/components/ui/TextField';
import { contactStrings } from '@/constants/strings/contacts';
import { whyILeftStrings } from '@/constants/strings/whyILeft';
import { useForm } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import { NOTE_MAX_LENGTH } from '@/lib/schemas/fields';
import { reasonInputSchema } from '@/lib/schemas/reason';

/** A list does not scroll to its fields, so this one stays short enough to clear the keyboard. */
const FIELD_VIEWPORT = { height: 180, setFocusedField: () => undefined };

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
      <ScrollViewportContext value={FIELD_VIEWPORT}>
        <TextField
          label={contactStrings.form.reason}
          placeholder={contactStrings.form.reasonPlaceholder}
          hint={whyILeftStrings.reasonHint}
          maxLength={NOTE_MAX_LENGTH}
          lineCount={3}
          {...reasonField}
        />
      </ScrollViewportContext>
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
