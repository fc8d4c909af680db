import { useState, type ReactElement } from 'react';
import * as v from 'valibot';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { settingsStrings } from '@/constants/strings/settings';
import { useForm } from '@/hooks/useForm';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/hooks/useStores';
import { deleteAllData } from '@/store/deleteAllData';

const strings = settingsStrings.deleteAll;

const confirmationSchema = v.object({
  keyword: v.pipe(v.string(), v.trim(), v.value(strings.keyword, strings.mismatch)),
});

export function DeleteAllRow(): ReactElement {
  const playHaptic = useHaptics();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    playHaptic('warning');
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="error"
        titleColor="error"
        title={strings.label}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title={strings.title} onClose={() => setIsOpen(false)}>
          <DeleteAllForm onDeleted={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

function DeleteAllForm({ onDeleted }: { onDeleted: () => void }): ReactElement {
  const stores = useStores();
  const form = useForm({
    initialValues: { keyword: '' },
    getSchema: () => confirmationSchema,
    onSave: () => deleteAllData(stores),
    onSaved: onDeleted,
  });
  const keywordProps = form.getFieldProps('keyword');
  return (
    <>
      <AppText>{strings.message}</AppText>
      <TextField
        label={strings.fieldLabel}
        autoCapitalize="characters"
        autoCorrect={false}
        {...keywordProps}
      />
      {form.submitError && !keywordProps.error && <ErrorText message={form.submitError} />}
      <Button label={strings.confirm} tone="error" isBusy={form.isSaving} onPress={form.submit} />
    </>
  );
}
