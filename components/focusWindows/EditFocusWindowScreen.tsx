import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { CollectionGate } from '@/components/ui/CollectionGate';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { focusWindowStrings } from '@/constants/strings/focusWindows';
import { useStores } from '@/hooks/useStores';

import { FocusWindowForm } from './FocusWindowForm';

export function EditFocusWindowScreen({ id }: { id: string }): ReactElement {
  const { focusWindows } = useStores();
  const isLoaded = useStore(focusWindows, (state) => state.status === 'ready');
  if (isLoaded) return <StoredWindowForm id={id} />;
  return (
    <Screen header={<Header title={focusWindowStrings.form.editTitle} />}>
      <CollectionGate store={focusWindows}>{null}</CollectionGate>
    </Screen>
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
