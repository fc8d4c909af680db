import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { formatDuration, milestoneStrings } from '@/constants/strings/milestones';
import { resetStrings } from '@/constants/strings/reset';
import { SPACING } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigation';
import { useIsContactWritable } from '@/hooks/useContacts';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import { getPeriodMilestones } from '@/lib/milestones';
import { getEarlierPeriods } from '@/lib/periods';
import type { ContactRecord } from '@/lib/schemas/contact';
import { splitDuration } from '@/lib/time';

import { MilestoneGrid } from './MilestoneGrid';

interface EarlierPeriodScreenProps {
  contact: ContactRecord;
  /** The relapse that ended the period. */
  relapseId: string;
}

export function EarlierPeriodScreen({
  contact,
  relapseId,
}: EarlierPeriodScreenProps): ReactElement {
  const now = useCurrentTime();
  const { formatDateTime } = useFormatter();
  const { contacts } = useStores();
  const runAction = useRunAction();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  // Held in state so that the screen keeps its content while it closes after an undo.
  const [period] = useState(() =>
    getEarlierPeriods(contact, now).find(({ relapse }) => relapse.id === relapseId),
  );
  const canUndo = useIsContactWritable(contact.id) && contact.relapses.at(-1)?.id === relapseId;
  if (!period) return <NotFoundScreen />;

  async function undoReset(): Promise<void> {
    if (
      await runAction(() => contacts.undoReset(contact.id, relapseId), {
        message: resetStrings.undone,
      })
    )
      navigateBack();
  }

  return (
    <Screen
      header={<Header title={milestoneStrings.earlierTitle} />}
      footer={
        canUndo && (
          <Button
            label={resetStrings.undo}
            variant="tonal"
            icon="arrow-undo"
            onPress={() => setIsConfirmingUndo(true)}
          />
        )
      }
    >
      <Card tone="urge" style={{ gap: SPACING.xs }}>
        <AppText variant="figure">{formatDuration(splitDuration(period.durationMs), 2)}</AppText>
        <AppText variant="detail">
          {milestoneStrings.dateRange(
            formatDateTime(period.startAt, now),
            formatDateTime(period.relapse.occurredAt, now),
          )}
        </AppText>
      </Card>
      {getPeriodMilestones(contact, period).length > 0 && (
        <MilestoneGrid contact={contact} period={period} now={now} />
      )}
      {period.relapse.note && (
        <>
          <SectionHeading title={milestoneStrings.yourNote} />
          <Card>
            <AppText>{period.relapse.note}</AppText>
          </Card>
        </>
      )}
      {isConfirmingUndo && (
        <ConfirmSheet
          title={resetStrings.undoTitle}
          message={resetStrings.undoMessage}
          confirmLabel={resetStrings.undo}
          onConfirm={undoReset}
          onClose={() => setIsConfirmingUndo(false)}
        />
      )}
    </Screen>
  );
}
