import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { formatCount } from '@/constants/strings/common';
import { homeStrings } from '@/constants/strings/home';
import { formatDuration } from '@/constants/strings/milestones';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getNextMilestone, YEAR_DAYS } from '@/lib/milestones';
import type { Timestamp } from '@/lib/time';

export function NextMilestoneRow({ startAt }: { startAt: Timestamp }): ReactElement {
  const { days, progress, remainingTime } = getNextMilestone(startAt, useCurrentTime());
  const name = days > YEAR_DAYS ? formatCount(days / YEAR_DAYS, 'year') : formatCount(days, 'day');
  return (
    <ListRow
      leading={<ProgressRing progress={progress} label={String(days)} />}
      title={homeStrings.nextMilestone(name)}
      subtitle={homeStrings.timeToGo(formatDuration(remainingTime, 2))}
      onPress={() => router.navigate({ pathname: '/progress', params: { view: 'milestones' } })}
    />
  );
}
