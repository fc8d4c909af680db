import { memo, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import type { RedFlag } from '@/lib/schemas/redFlag';

import { getRedFlagLabel, RedFlagContent } from './RedFlagContent';

/** A red flag with its whole description. */
export const RedFlagCard = memo(function RedFlagCard({
  redFlag,
  timeLabel,
}: {
  redFlag: RedFlag;
  timeLabel: string;
}): ReactElement {
  return (
    <Card isFlush accessible role="group" aria-label={getRedFlagLabel(redFlag, timeLabel)}>
      <RedFlagContent redFlag={redFlag} timeLabel={timeLabel} />
    </Card>
  );
});
