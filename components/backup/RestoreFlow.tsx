import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { restoreStrings } from '@/constants/strings/backup';
import { useStores } from '@/hooks/useStores';
import { pickBackup, readSnapshot } from '@/store/backup/readBackup';
import { previewRestore, type Restore } from '@/store/backup/restoreBackup';

import type { BackupSource } from './BackupSummary';
import { RestoreConfirmation, type RestoreCandidate } from './RestoreConfirmation';
import { TaskProgress } from './TaskProgress';
import { useBackupTask } from './useBackupTask';

const BACKUP_READERS = { file: pickBackup, snapshot: readSnapshot };

interface RestoreFlowProps {
  /** A snapshot is read at once. A file waits for the user to choose it. */
  initialSource: BackupSource;
  restore: Restore;
  onBack: () => void;
  onDone: () => void;
}

/** Reads and validates a backup, then hands it to `RestoreConfirmation`. Needs no navigator. */
export function RestoreFlow({
  initialSource,
  restore,
  onBack,
  onDone,
}: RestoreFlowProps): ReactElement {
  const stores = useStores();
  const { progress, errorMessage, run } = useBackupTask();
  const [candidate, setCandidate] = useState<RestoreCandidate>();

  function readCandidate(source: BackupSource): void {
    void run(async (reportProgress) => {
      const backup = await BACKUP_READERS[source](stores.services.files, reportProgress);
      if (backup) setCandidate({ source, backup, preview: await previewRestore(stores, backup) });
    });
  }

  const readInitialSource = useEffectEvent(() => {
    if (initialSource === 'snapshot') readCandidate('snapshot');
  });
  useEffect(() => readInitialSource(), []);

  if (candidate) {
    return (
      <RestoreConfirmation
        candidate={candidate}
        restore={restore}
        onBack={candidate.source === 'file' ? () => setCandidate(undefined) : onBack}
        onDone={onDone}
      />
    );
  }

  const header = <Header title={restoreStrings.title} onLeftAction={onBack} />;
  if (progress !== undefined) {
    return (
      <Screen header={header}>
        <EmptyState icon="search-outline" {...restoreStrings.reading}>
          <TaskProgress label={restoreStrings.reading.title} progress={progress} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={restoreStrings.chooseFile}
          icon="folder-open-outline"
          onPress={() => readCandidate('file')}
        />
      }
    >
      {errorMessage ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="urge"
          title={restoreStrings.unreadableTitle}
          message={errorMessage}
        />
      ) : (
        <EmptyState icon="archive-outline" {...restoreStrings.intro} />
      )}
    </Screen>
  );
}
