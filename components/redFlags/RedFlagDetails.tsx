import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useStartOfToday } from '@/hooks/useStartOfToday';
import type { RedFlag } from '@/lib/schemas/redFlag';

import { RedFlagCard } from './RedFlagCard';
import { RedFlagHistory } from './RedFlagHistory';

/** Every field of a red flag that cannot be edited. */
export function RedFlagDetails({ entry }: { entry: RedFlag }): ReactElement {
  const dateTime = useFormatter().formatDateTime(entry.occurredAt, useStartOfToday());
  return (
    <>
      <RedFlagCard redFlag={entry} timeLabel={dateTime} />
      <RedFlagHistory redFlag={entry} />
    </>
  );
}
