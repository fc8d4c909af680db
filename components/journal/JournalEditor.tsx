import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { formStrings } from '@/constants/strings/forms';
import { journalStrings } from '@/constants/strings/journal';
import { SPACING } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useForm } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useDeleteJournalEntry } from '@/hooks/useJournalEntries';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import { hasDraftChanges } from '@/lib/journal';
import {
  JOURNAL_BODY_MAX_LENGTH,
  journalInputSchema,
  type JournalDraft,
  type JournalEntry,
} from '@/lib/schemas/journalEntry';

import { ContactLinkField } from './ContactLinkField';
import { DraftErrorNotice } from './DraftErrorNotice';
import { PromptField } from './PromptField';
import { useDraftSync } from './useDraftSync';

interface JournalEditorProps {
  initialDraft: JournalDraft;
  /** The saved entry that `initialDraft` edits. */
  entry?: JournalEntry;
}

export function JournalEditor({ initialDraft, entry }: JournalEditorProps): ReactElement {
  const strings = journalStrings.editor;
  const { id, createdAt } = initialDraft;
  const { journal, toasts } = useStores();
  const runAction = useRunAction();
  const deleteEntry = useDeleteJournalEntry(journalStrings.deleted);
  const formatter = useFormatter();
  const now = useCurrentTime();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isRemoved, setIsRemoved] = useState(false);

  // Navigating from state keeps a double tap on Delete from closing two screens.
  useEffect(() => {
    if (isRemoved) navigateBack();
  }, [isRemoved]);

  const form = useForm({
    initialValues: initialDraft,
    getSchema: () => journalInputSchema,
    async onSave(input) {
      await journal.save({ ...input, id, createdAt, kind: 'journal' });
      stopDraftSync();
    },
    onSaved() {
      toasts.show({ message: journalStrings.saved });
      navigateBack();
    },
  });
  const stopDraftSync = useDraftSync(form.values, entry);
  const hasChanges = hasDraftChanges(form.values, entry);

  async function closeOnSuccess(removal: Promise<boolean>): Promise<void> {
    if (!(await removal)) return;
    stopDraftSync();
    setIsRemoved(true);
  }

  const deleteButton = (entry || hasChanges) && (
    <IconButton
      icon="trash-outline"
      label={entry ? strings.delete : strings.discardDraft}
      onPress={() => (entry ? closeOnSuccess(deleteEntry(entry)) : setIsConfirmingDiscard(true))}
    />
  );

  return (
    <FormScreen
      title={entry ? strings.editTitle : journalStrings.newEntry}
      submitLabel={strings.submit}
      // Leaving discards nothing, because the draft stays.
      form={{ ...form, hasUnsavedChanges: false }}
      headerAccessory={deleteButton}
    >
      <PromptField {...form.getFieldProps('promptId')} />
      <Card>
        <TextField
          label={strings.body}
          placeholder={strings.bodyPlaceholder}
          hint={
            entry ? strings.writtenAt(formatter.formatDateTime(createdAt, now)) : strings.draftHint
          }
          maxLength={JOURNAL_BODY_MAX_LENGTH}
          lineCount={9}
          {...form.getFieldProps('body')}
        />
      </Card>
      <DraftErrorNotice />
      {entry && hasChanges && (
        <Notice icon="create-outline" tone="urge" message={strings.hasDraft}>
          <Button
            label={strings.discardChanges}
            variant="text"
            tone="urge"
            isSmall
            onPress={() => setIsConfirmingDiscard(true)}
            style={{ marginVertical: -SPACING.sm }}
          />
        </Notice>
      )}
      <ContactLinkField {...form.getFieldProps('contactId')} />
      {isConfirmingDiscard && (
        <ConfirmSheet
          {...formStrings.discard}
          {...(entry ? journalStrings.discardChanges : journalStrings.discardDraft)}
          isDestructive
          onConfirm={() => closeOnSuccess(runAction(() => journal.drafts.discard(id)))}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </FormScreen>
  );
}
