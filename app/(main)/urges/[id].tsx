import type { ReactElement } from 'react';

import { LogEntryScreen } from '@/components/logs/LogEntryScreen';
import { UrgeDetails } from '@/components/urges/UrgeDetails';
import { UrgeFlow } from '@/components/urges/UrgeFlow';
import { urgeStrings } from '@/constants/strings/urges';
import { useStores } from '@/hooks/useStores';

export default function UrgeRoute(): ReactElement {
  return (
    <LogEntryScreen
      store={useStores().urges}
      title={urgeStrings.detailTitle}
      Form={UrgeFlow}
      Details={UrgeDetails}
    />
  );
}
