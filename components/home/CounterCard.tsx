import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContactSwitcher } from '@/components/contacts/ContactSwitcher';
import { Scene } from '@/components/scene/Scene';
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
  return (
    <Card isFlush>
      <View
        style={[styles.sky, isCompact && totalDays >= FIRST_PHASE_DAYS / 2 && styles.compactSky]}
      >
        <Scene progress={Math.min(1, totalDays / FIRST_PHASE_DAYS)} />
        <ContactSwitcher contact={contact} />
        <Counter startAt={contact.startAt} />
      </View>
      <NextMilestoneRow startAt={contact.startAt} />
      <FirstPhaseBar startAt={contact.startAt} />
    </Card>
  );
}

const styles = StyleSheet.create({
  sky: { paddingHorizontal: SPACING.lg, paddingTop: 6, paddingBottom: 86 },
  // Lifts the text above a risen sun, which a narrow or enlarged counter would otherwise cross.
  compactSky: { paddingBottom: 160 },
});
