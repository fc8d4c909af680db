import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContactSwitcher } from '@/components/contacts/ContactSwitcher';
import { Scene } from '@/components/scene/Scene';
import { getSunAltitude } from '@/components/scene/Seascape';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import { useCurrentTimeSelector } from '@/hooks/useCurrentTime';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { FIRST_PHASE_DAYS } from '@/lib/milestones';
import { getDayTotals } from '@/lib/periods';
import type { ContactRecord } from '@/lib/schemas/contact';

import { Counter } from './Counter';
import { FirstPhaseBar } from './FirstPhaseBar';
import { NextMilestoneRow } from './NextMilestoneRow';

export function CounterCard({ contact }: { contact: ContactRecord }): ReactElement {
  const totalDays = useCurrentTimeSelector((now) => getDayTotals(contact, now).totalDays);
  const isCompact = useIsCompactLayout();
  const progress = Math.min(1, totalDays / FIRST_PHASE_DAYS);
  // A narrow or enlarged counter would cross the sun, so it stays above it.
  const paddingBottom = isCompact ? getSunAltitude(progress) + SPACING.sm : 86;
  return (
    <Card isFlush>
      <View style={[styles.sky, { paddingBottom }]}>
        <Scene progress={progress} />
        <ContactSwitcher contact={contact} />
        <Counter startAt={contact.startAt} />
      </View>
      <NextMilestoneRow startAt={contact.startAt} />
      <FirstPhaseBar startAt={contact.startAt} />
    </Card>
  );
}

const styles = StyleSheet.create({
  sky: { paddingHorizontal: SPACING.lg, paddingTop: 6 },
});
