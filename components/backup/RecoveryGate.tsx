import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';

interface RecoveryGateProps {
  fallback?: ReactNode;
  children: ReactNode;
}

/** Renders `fallback` in place of `children` until the user has answered a storage fault. */
export function RecoveryGate({ fallback, children }: RecoveryGateProps): ReactNode {
  return useStore(useStores().recovery, (state) => state.isPending) ? fallback : children;
}
