import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { LockedState } from '@/components/premium/PremiumGate';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipLayout } from '@/components/ui/ChipGroup';
import { CollectionGate } from '@/components/ui/CollectionGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { insightStrings } from '@/constants/strings/insights';
import { useIsContactWritable } from '@/hooks/useContacts';
import { useCurrentTimeSelector } from '@/hooks/useCurrentTime';
import { useIsFeatureAvailable } from '@/hooks/usePremium';
import { useStores } from '@/hooks/useStores';
import { useValueWhileFocused } from '@/hooks/useValueWhileFocused';
import {
  computeInsights,
  getEpochDay,
  INSIGHT_RANGES,
  MIN_URGE_COUNT,
  type InsightRange,
} from '@/lib/insights';
import { toTimestamp } from '@/lib/time';

import { InsightCharts } from './InsightCharts';

export function InsightsView({ contactId }: { contactId: string }): ReactElement {
  const { urges } = useStores();
  const shownContactId = useValueWhileFocused(contactId);
  if (!useIsFeatureAvailable('insights')) return <LockedState feature="insights" />;
  return (
    <CollectionGate store={urges}>
      <ContactInsights key={shownContactId} contactId={shownContactId} />
    </CollectionGate>
  );
}

function ContactInsights({ contactId }: { contactId: string }): ReactElement {
  const strings = insightStrings.notEnoughData;
  const urges = useValueWhileFocused(useStore(useStores().urges, (state) => state.records));
  const today = useCurrentTimeSelector((now) => getEpochDay(toTimestamp(now)));
  const isWritable = useIsContactWritable(contactId);
  const [range, setRange] = useState<InsightRange>('all');
  const insights = useMemo(
    () => computeInsights(urges, contactId, range, today),
    [urges, contactId, range, today],
  );
  const { totalCount, rangeCount } = insights;

  if (totalCount < MIN_URGE_COUNT) {
    return (
      <EmptyState
        icon="stats-chart"
        title={strings.title}
        message={strings.message(MIN_URGE_COUNT - totalCount)}
      >
        {isWritable && (
          <Button label={strings.logUrge} icon="add" onPress={() => router.push('/urges/new')} />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <ChipLayout label={insightStrings.rangeLabel}>
        {INSIGHT_RANGES.map((option) => (
          <Chip
            key={option}
            label={insightStrings.ranges[option]}
            isSelected={option === range}
            onPress={() => setRange(option)}
          />
        ))}
      </ChipLayout>
      {rangeCount < MIN_URGE_COUNT ? (
        <EmptyState
          icon="stats-chart"
          title={strings.title}
          message={strings.rangeMessage(
            insightStrings.ranges[range],
            rangeCount,
            MIN_URGE_COUNT - rangeCount,
          )}
        >
          <Button label={strings.showAll} variant="tonal" onPress={() => setRange('all')} />
        </EmptyState>
      ) : (
        <InsightCharts key={range} insights={insights} today={today} />
      )}
    </>
  );
}
