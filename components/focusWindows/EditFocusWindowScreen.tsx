import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { CollectionScreenGate } from '@/components/ui/CollectionScreenGate';
import { focusWindowStrings } from '@/constants/strings/focusWindows';
import { useStores } from '@/hooks/useStores';

import { FocusWindowForm } from './FocusWindowForm';

export function EditFocusWindowScreen({ id }: { id: string }): ReactElement {
  const { focusWindows } = useStores();
  return (
    <CollectionScreenGate store={focusWindows} title={focusWindowStrings.form.editTitle}>
      <StoredWindowForm id={id} />
    </CollectionScreenGate>
  );
}

function StoredWindowForm({ id }: { id: string }): ReactElement {
  const { focusWindows } = useStores();
  // Read once, so that the form stays while it closes after a delete.
  const [focusWindow] = useState(() =>
    focusWindows.getState().records.find((record) => record.id === id),
  );
  return focusWindow ? <FocusWindowForm focusWindow={focusWindow} /> : <NotFoundScreen />;
}
