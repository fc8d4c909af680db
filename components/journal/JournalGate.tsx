import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CollectionGate } from '@/components/ui/CollectionGate';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/hooks/useStores';

/** Renders the screen in `children` once the journal has loaded, and a screen of `title` until then. */
export function JournalGate({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { journal } = useStores();
  const isReady = useStore(journal, ({ status }) => status === 'ready');
  if (isReady) return children;
  return (
    <Screen header={<Header title={title} />}>
      <CollectionGate store={journal}>{null}</CollectionGate>
    </Screen>
  );
}
