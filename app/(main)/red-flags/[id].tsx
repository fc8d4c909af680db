import type { ReactElement } from 'react';

import { LogEntryScreen } from '@/components/logs/LogEntryScreen';
import { RedFlagDetails } from '@/components/redFlags/RedFlagDetails';
import { RedFlagForm } from '@/components/redFlags/RedFlagForm';
import { redFlagStrings } from '@/constants/strings/redFlags';
import { useStores } from '@/hooks/useStores';

export default function RedFlagRoute(): ReactElement {
  return (
    <LogEntryScreen
      store={useStores().redFlags}
      title={redFlagStrings.detailTitle}
      Form={RedFlagForm}
      Details={RedFlagDetails}
    />
  );
}
