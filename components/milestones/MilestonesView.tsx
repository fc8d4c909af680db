import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StatRow } from '@/components/ui/StatRow';
import { formatDuration, milestoneStrings } from '@/constants/strings/milestones';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { getPeriodMilestones } from '@/lib/milestones';
import { getCurrentPeriod, getDayTotals, getEarlierPeriods } from '@/lib/periods';
import type { ContactRecord } from '@/lib/schemas/contact';
import { splitDuration } from '@/lib/time';

import { MilestoneGrid } from './MilestoneGrid';

export function MilestonesView({ contact }: { contact: ContactRecord }): ReactElement {
  const now = useCurrentTime();
  const { formatDate } = useFormatter();
  const { currentDays, longestDays, totalDays } = getDayTotals(contact, now);
  const earlierPeriods = getEarlierPeriods(contact, now).reverse();

  return (
    <>
      <Card>
        <StatRow
          stats={[
            { label: milestoneStrings.current, value: currentDays },
            { label: milestoneStrings.longest, value: longestDays },
            { label: milestoneStrings.total, value: totalDays },
          ]}
        />
      </Card>
      <MilestoneGrid contact={contact} period={getCurrentPeriod(contact, now)} now={now} />
      {earlierPeriods.length > 0 && (
        <>
          <SectionHeading title={milestoneStrings.earlier} />
          <RowGroup>
            {earlierPeriods.map((period) => {
              const dateRange = milestoneStrings.dateRange(
                formatDate(period.startAt, now),
                formatDate(period.relapse.occurredAt, now),
              );
              return (
                <ListRow
                  key={period.relapse.id}
                  icon="ribbon-outline"
                  tone="urge"
                  title={`${formatDuration(splitDuration(period.durationMs), 1)} · ${dateRange}`}
                  subtitle={milestoneStrings.earnedSummary(
                    getPeriodMilestones(contact, period).map(({ days }) => days),
                  )}
                  onPress={() =>
                    router.push({ pathname: '/periods/[id]', params: { id: period.relapse.id } })
                  }
                />
              );
            })}
          </RowGroup>
        </>
      )}
    </>
  );
}
