import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { commonStrings } from '@/constants/strings/common';
import { errorStrings } from '@/constants/strings/errors';
import { useRunAction } from '@/hooks/useRunAction';
import type { CollectionStore } from '@/store/collectionStore';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface CollectionGateProps<T extends { id: string }> {
  store: CollectionStore<T>;
  children: ReactNode;
}

/** Renders `children` once `store` has loaded, and its loading or failed state until then. */
export function CollectionGate<T extends { id: string }>({
  store,
  children,
}: CollectionGateProps<T>): ReactNode {
  const status = useStore(store, (state) => state.status);
  const runAction = useRunAction();
  if (status === 'ready') return children;
  if (status === 'loading') return <LoadingState />;
  return (
    <EmptyState icon="alert-circle-outline" tone="error" {...errorStrings.loadFailed}>
      <Button label={commonStrings.retry} onPress={() => runAction(store.load)} />
    </EmptyState>
  );
}
