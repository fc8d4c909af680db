import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { restoreStrings as strings } from '@/constants/strings/backup';
import { commonStrings } from '@/constants/strings/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHaptics } from '@/hooks/useHaptics';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useStores } from '@/hooks/useStores';
import type { Backup } from '@/lib/backup/backup';
import type { RestorePreview } from '@/lib/backup/restorePreview';
import type { Restore } from '@/store/backup/restoreBackup';

import { BackupCounts, BackupSourceCard, type BackupSource } from './BackupSummary';
import { TaskProgress } from './TaskProgress';
import { useBackupTask } from './useBackupTask';

/** A validated backup that has not been applied. */
export interface RestoreCandidate {
  source: BackupSource;
  backup: Backup;
  preview: RestorePreview;
}

interface RestoreConfirmationProps {
  candidate: RestoreCandidate;
  restore: Restore;
  onBack: () => void;
  onDone: () => void;
}

/** Previews `candidate`, applies it on Restore, and shows the outcome. */
export function RestoreConfirmation(props: RestoreConfirmationProps): ReactElement {
  const { candidate, restore, onBack, onDone } = props;
  const { source, backup, preview } = candidate;
  const stores = useStores();
  const playHaptic = useHaptics();
  const { progress, errorMessage, run } = useBackupTask();
  const [isRestored, setIsRestored] = useState(false);

  function applyBackup(): void {
    void run(async (reportProgress) => {
      await restore(stores, backup, reportProgress);
      playHaptic('success');
      setIsRestored(true);
    });
  }

  if (isRestored) return <RestoredScreen source={source} onDone={onDone} />;
  if (progress !== undefined) return <RestoringScreen progress={progress} />;
  return (
    <Screen
      header={<Header title={strings.title} onLeftAction={onBack} />}
      footer={<Button label={strings.restore} onPress={applyBackup} />}
    >
      {errorMessage && (
        <Notice
          icon="alert-circle"
          tone="error"
          title={strings.interruptedTitle}
          message={strings.interrupted(errorMessage)}
        />
      )}
      <BackupSourceCard source={source} exportedAt={backup.exportedAt} />
      <RestoreNotices candidate={candidate} />
      <SectionHeading title={strings.countsHeading} />
      <BackupCounts listCounts={preview.listCounts} />
      <Footnote text={strings.mergeNote} />
    </Screen>
  );
}

function RestoreNotices({ candidate }: { candidate: RestoreCandidate }): ReactElement {
  const { skippedRelapseCount, exceedsContactLimit, hasHiddenRecords } = candidate.preview;
  const isSnapshotOffered = useStore(useStores().recovery, (state) => state.snapshot !== undefined);
  const notes = [
    skippedRelapseCount > 0 && strings.skippedResets(skippedRelapseCount),
    exceedsContactLimit && strings.contactLimit,
    hasHiddenRecords && strings.hiddenRecords,
  ].filter(Boolean);
  return (
    <>
      {isSnapshotOffered && candidate.source === 'file' && (
        <Notice icon="warning" tone="urge" message={strings.replacesSnapshot} />
      )}
      {notes.length > 0 && <Notice icon="information-circle" message={notes.join(' ')} />}
    </>
  );
}

/** Cannot be left, so that nothing is deleted between two batches of the restore. */
function RestoringScreen({ progress }: { progress: number }): ReactElement {
  usePreventRemove(true, () => undefined);
  useHardwareBack(() => undefined);
  return (
    <Screen header={<Header title={strings.title} leftAction="none" />}>
      <EmptyState icon="download-outline" {...strings.restoring}>
        <TaskProgress label={strings.restoring.title} progress={progress} />
      </EmptyState>
    </Screen>
  );
}

function RestoredScreen({
  source,
  onDone,
}: {
  source: BackupSource;
  onDone: () => void;
}): ReactElement {
  useAnnouncement(strings.done.title);
  useHardwareBack(onDone);
  return (
    <Screen
      header={<Header title={strings.title} leftAction="close" onLeftAction={onDone} />}
      footer={<Button label={commonStrings.done} onPress={onDone} />}
    >
      <EmptyState icon="checkmark" tone="success" {...strings.done} />
      {source === 'file' && (
        <Notice icon="eye-outline" tone="urge" message={strings.fileReminder} />
      )}
    </Screen>
  );
}
