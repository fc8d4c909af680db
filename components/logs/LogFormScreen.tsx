import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { logStrings } from '@/constants/strings/logs';
import { navigateBack } from '@/hooks/navigation';
import type { FormControls } from '@/hooks/useForm';
import { useHaptics } from '@/hooks/useHaptics';
import { useRunAction } from '@/hooks/useRunAction';
import type { LogEntry } from '@/lib/sortedLog';
import type { CollectionStore } from '@/store/collectionStore';

interface LogFormScreenProps<T extends LogEntry> {
  store: CollectionStore<T>;
  /** The entry being edited, or `undefined` for a new one. */
  entry: T | undefined;
  strings: { add: string; form: Record<'editTitle' | 'submit' | 'delete' | 'deleted', string> };
  form: FormControls;
  headerAccessory?: ReactNode;
  children: ReactNode;
}

/** The `FormScreen` of an urge or a red flag. An existing entry can be deleted, with Undo. */
export function LogFormScreen<T extends LogEntry>(props: LogFormScreenProps<T>): ReactElement {
  const { store, entry, strings, form, headerAccessory, children } = props;
  const runAction = useRunAction();
  const playHaptic = useHaptics();
  const [isDeleted, setIsDeleted] = useState(false);

  // Leaving from an effect lets `FormScreen` drop its discard question first.
  useEffect(() => {
    if (isDeleted) navigateBack();
  }, [isDeleted]);

  async function deleteEntry(storedEntry: T): Promise<void> {
    playHaptic('warning');
    const toast = { message: strings.form.deleted, onUndo: () => store.save(storedEntry) };
    if (await runAction(() => store.remove(storedEntry), toast)) setIsDeleted(true);
  }

  return (
    <FormScreen
      title={entry ? strings.form.editTitle : strings.add}
      submitLabel={entry ? logStrings.submitEdit : strings.form.submit}
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !isDeleted }}
      headerAccessory={headerAccessory}
    >
      {children}
      {entry && (
        <Button
          label={strings.form.delete}
          icon="trash-outline"
          variant="text"
          tone="error"
          onPress={() => deleteEntry(entry)}
        />
      )}
    </FormScreen>
  );
}
