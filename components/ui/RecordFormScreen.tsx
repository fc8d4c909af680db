import { useEffect, useState, type ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useHaptics } from '@/hooks/useHaptics';
import { useRunAction } from '@/hooks/useRunAction';
import type { CollectionStore } from '@/store/collectionStore';

import { Button } from './Button';
import { FormScreen, type FormScreenProps } from './FormScreen';

interface RecordFormScreenProps<T extends { id: string }> extends FormScreenProps {
  store: CollectionStore<T>;
  /** The record being edited, or `undefined` for a new one. */
  record: T | undefined;
  deleteStrings: { delete: string; deleted: string };
}

/** A `FormScreen` for one record of a collection. An existing record can be deleted, with Undo. */
export function RecordFormScreen<T extends { id: string }>(
  props: RecordFormScreenProps<T>,
): ReactElement {
  const { store, record, deleteStrings, form, children, ...screenProps } = props;
  const runAction = useRunAction();
  const playHaptic = useHaptics();
  const [isDeleted, setIsDeleted] = useState(false);

  // Leaving from an effect lets `FormScreen` drop its discard question first.
  useEffect(() => {
    if (isDeleted) navigateBack();
  }, [isDeleted]);

  async function deleteRecord(storedRecord: T): Promise<void> {
    playHaptic('warning');
    const toast = { message: deleteStrings.deleted, onUndo: () => store.save(storedRecord) };
    if (await runAction(() => store.remove(storedRecord), toast)) setIsDeleted(true);
  }

  return (
    <FormScreen
      {...screenProps}
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !isDeleted }}
    >
      {children}
      {record && (
        <Button
          label={deleteStrings.delete}
          icon="trash-outline"
          variant="text"
          tone="error"
          onPress={() => deleteRecord(record)}
        />
      )}
    </FormScreen>
  );
}
