import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { scriptStrings } from '@/constants/strings/scripts';
import { SPACING } from '@/constants/theme';
import { useForm } from '@/hooks/useForm';
import { useRecordId } from '@/hooks/useRecordId';
import { useStores } from '@/hooks/useStores';
import {
  SCRIPT_BODY_MAX_LENGTH,
  SCRIPT_TITLE_MAX_LENGTH,
  scriptInputSchema,
  type Script,
} from '@/lib/schemas/script';
import { isBuiltInScript } from '@/lib/scripts';

import { CategoryTabs } from './CategoryTabs';
import { returnToScriptList, useCategoryParam } from './scriptNavigation';

/** Edits `script` when the user wrote it. Otherwise adds a script, prefilled from `script` if any. */
export function ScriptForm({ script }: { script?: Script }): ReactElement {
  const strings = scriptStrings.form;
  const { scripts, toasts } = useStores();
  const defaultCategory = useCategoryParam();
  const isEditing = script !== undefined && !isBuiltInScript(script);
  const id = useRecordId(isEditing ? script.id : undefined);
  const form = useForm({
    initialValues: {
      category: script?.category ?? defaultCategory,
      title: script?.title ?? '',
      body: script?.body ?? '',
    },
    getSchema: () => scriptInputSchema,
    onSave: (input) => scripts.save({ ...input, id, builtIn: false, premium: true }),
    onSaved({ category }) {
      toasts.show({ message: scriptStrings.saved });
      returnToScriptList(category);
    },
  });

  return (
    <FormScreen
      title={isEditing ? scriptStrings.edit : strings.newTitle}
      submitLabel={strings.submit}
      form={form}
    >
      <CategoryTabs {...form.getFieldProps('category')} />
      <Card style={{ gap: SPACING.lg }}>
        <TextField
          label={strings.title}
          placeholder={strings.titlePlaceholder}
          maxLength={SCRIPT_TITLE_MAX_LENGTH}
          {...form.getFieldProps('title')}
        />
        <TextField
          label={strings.body}
          hint={strings.bodyHint}
          maxLength={SCRIPT_BODY_MAX_LENGTH}
          lineCount={5}
          {...form.getFieldProps('body')}
        />
      </Card>
    </FormScreen>
  );
}
