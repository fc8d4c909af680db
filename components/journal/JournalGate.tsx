import type { ReactElement, ReactNode } from 'react';

import { CollectionScreenGate } from '@/components/ui/CollectionScreenGate';
import { useStores } from '@/hooks/useStores';

export function JournalGate(props: { title: string; children: ReactNode }): ReactElement {
  return <CollectionScreenGate store={useStores().journal} {...props} />;
}
