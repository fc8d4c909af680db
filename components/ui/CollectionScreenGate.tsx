import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { CollectionStore } from '@/store/collectionStore';

import { CollectionGate } from './CollectionGate';
import { Header } from './Header';
import { Screen } from './Screen';

interface CollectionScreenGateProps<T extends { id: string }> {
  store: CollectionStore<T>;
  /** Header of the loading and failed states. */
  title: string;
  children: ReactNode;
}

/** A `CollectionGate` around a whole screen. */
export function CollectionScreenGate<T extends { id: string }>({
  store,
  title,
  children,
}: CollectionScreenGateProps<T>): ReactNode {
  const isReady = useStore(store, ({ status }) => status === 'ready');
  if (isReady) return children;
  return (
    <Screen header={<Header title={title} />}>
      <CollectionGate store={store}>{null}</CollectionGate>
    </Screen>
  );
}
