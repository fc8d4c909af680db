import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { reflectionStrings } from '@/constants/strings/reflection';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useForm } from '@/hooks/useForm';
import { useRecordId } from '@/hooks/useRecordId';
import { useStores } from '@/hooks/useStores';
import type { Prompt } from '@/lib/prompts';
import { REFLECTION_MAX_LENGTH, reflectionInputSchema } from '@/lib/schemas/journalEntry';
import { toTimestamp } from '@/lib/time';

interface ReflectionFormProps {
  prompt: Prompt;
  onSkip: () => void;
  onSaved: () => void;
  /** Shown under the answer field. */
  children: ReactNode;
}

export function ReflectionForm(props: ReflectionFormProps): ReactElement {
  const { prompt, onSkip, onSaved, children } = props;
  const { journal, toasts } = useStores();
  const id = useRecordId();
  useAnnouncement(prompt.text);
  const form = useForm({
    initialValues: { body: '' },
    getSchema: () => reflectionInputSchema,
    onSave: ({ body }) =>
      journal.save({
        id,
        body,
        promptId: prompt.id,
        createdAt: toTimestamp(Date.now()),
        kind: 'reflection',
      }),
    onSaved() {
      toasts.show({ message: reflectionStrings.saved });
      onSaved();
    },
  });

  return (
    <FormScreen title={reflectionStrings.title} submitLabel={reflectionStrings.submit} form={form}>
      <Card tone="urge" style={styles.promptCard}>
        <AppText role="heading" aria-level={2} variant="quote">
          {prompt.text}
        </AppText>
        <Button
          label={reflectionStrings.anotherQuestion}
          icon="shuffle"
          variant="text"
          tone="urge"
          isSmall
          onPress={onSkip}
          style={styles.skip}
        />
      </Card>
      <Card>
        <TextField
          label={reflectionStrings.answer}
          placeholder={reflectionStrings.answerPlaceholder}
          maxLength={REFLECTION_MAX_LENGTH}
          returnKeyType="done"
          onSubmitEditing={form.submit}
          {...form.getFieldProps('body')}
        />
      </Card>
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  promptCard: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  skip: { alignSelf: 'flex-start', marginLeft: -SPACING.lg },
});
