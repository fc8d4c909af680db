import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { formatCount } from '@/constants/strings/common';
import { formatDuration, milestoneStrings } from '@/constants/strings/milestones';
import { CHROME_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { getNextMilestone, getPeriodMilestones, MILESTONE_DAYS } from '@/lib/milestones';
import type { Period } from '@/lib/periods';
import type { ContactRecord } from '@/lib/schemas/contact';

import { Medal, MEDAL_SIZE } from './Medal';

interface MilestoneGridProps {
  contact: ContactRecord;
  period: Period;
  now: number;
}

/** The earned milestones of `period`, followed by the locked ones if it is the current period. */
export function MilestoneGrid({ contact, period, now }: MilestoneGridProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const earnedMilestones = getPeriodMilestones(contact, period);
  const [nextDays, ...laterDays] = period.relapse
    ? []
    : MILESTONE_DAYS.slice(earnedMilestones.length);
  const { progress, remainingTime } = getNextMilestone(period.startAt, now);

  return (
    <Card style={styles.grid}>
      {earnedMilestones.map(({ days, earnedAt }) => {
        const date = formatter.formatDate(earnedAt, now);
        return (
          <MilestoneCell
            key={days}
            days={days}
            caption={date}
            spokenCaption={milestoneStrings.earnedOn(date)}
          >
            <Medal days={days} />
          </MilestoneCell>
        );
      })}
      {nextDays && (
        <MilestoneCell
          days={nextDays}
          caption={milestoneStrings.dueIn(formatDuration(remainingTime, 1))}
        >
          <ProgressRing progress={progress} label={String(nextDays)} size={MEDAL_SIZE} />
        </MilestoneCell>
      )}
      {laterDays.map((days) => (
        <MilestoneCell key={days} days={days} caption={milestoneStrings.locked}>
          <View style={[styles.padlock, { backgroundColor: colors.surfaceMuted }]}>
            <Icon name="lock-closed" size={18} color="textMuted" />
          </View>
        </MilestoneCell>
      ))}
    </Card>
  );
}

interface MilestoneCellProps {
  days: number;
  caption: string;
  spokenCaption?: string;
  children: ReactNode;
}

function MilestoneCell({
  days,
  caption,
  spokenCaption = caption,
  children,
}: MilestoneCellProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const name = formatCount(days, 'day');
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${spokenCaption}`}
      style={[styles.cell, fontScale > CHROME_MAX_FONT_SCALE && styles.wideCell]}
    >
      {children}
      <AppText variant="label" isCentered style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.sm },
  cell: { width: '33.3%', alignItems: 'center', paddingVertical: SPACING.sm },
  wideCell: { width: '50%' },
  name: { marginTop: SPACING.xs },
  padlock: {
    width: MEDAL_SIZE,
    height: MEDAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
