import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import type { RedFlag } from '@/lib/schemas/redFlag';

import { getRedFlagLabel, RedFlagContent } from './RedFlagContent';

export const RedFlagRow = memo(function RedFlagRow({ entry }: { entry: RedFlag }): ReactElement {
  const time = useFormatter().formatTime(entry.occurredAt);
  return (
    <Touchable
      aria-label={getRedFlagLabel(entry, time)}
      onPress={() => router.push({ pathname: '/red-flags/[id]', params: { id: entry.id } })}
    >
      <RedFlagContent redFlag={entry} timeLabel={time} lineCount={3} />
    </Touchable>
  );
});
