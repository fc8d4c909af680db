import { useState, type ReactElement, type ReactNode } from 'react';

import { useIsLocked } from '@/hooks/useLock';

import { Concealable } from './Concealable';
import { LockScreen } from './LockScreen';

/** Mounts `children` only after the first unlock, and conceals them whenever the app locks again. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useIsLocked();
  const [hasOpened, setHasOpened] = useState(!isLocked);
  if (!isLocked && !hasOpened) setHasOpened(true);
  return <Concealable overlay={isLocked && <LockScreen />}>{hasOpened && children}</Concealable>;
}
