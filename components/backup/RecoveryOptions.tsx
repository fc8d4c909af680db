import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { HeaderPill } from '@/components/ui/HeaderPill';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { commonStrings } from '@/constants/strings/common';
import { recoveryStrings as strings } from '@/constants/strings/recovery';
import { useIsOnboarded } from '@/hooks/useContacts';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import { deleteAllData } from '@/store/deleteAllData';

import { BackupSourceCard, type BackupSource } from './BackupSummary';

interface RecoveryOptionsProps {
  onRestore: (source: BackupSource) => void;
  onOpenSafety: () => void;
}

export function RecoveryOptions({ onRestore, onOpenSafety }: RecoveryOptionsProps): ReactElement {
  const stores = useStores();
  const runAction = useRunAction();
  const { snapshot, snapshotError } = useStore(stores.recovery);
  const { damagedKeys, isWritePaused } = useStore(stores.database.status);
  const hasStoredData = useIsOnboarded() || damagedKeys.length > 0;
  const [openSheet, setOpenSheet] = useState<'skipSnapshot' | 'freshStart'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const continueWithoutRestore = (): void => void runAction(stores.recovery.continueWithoutRestore);

  return (
    <Screen
      header={
        <Header title={strings.header} leftAction="none">
          <HeaderPill icon="shield-checkmark" label={commonStrings.safety} onPress={onOpenSafety} />
        </Header>
      }
      footer={
        <Button
          label={snapshot ? strings.useSnapshot : strings.useFile}
          onPress={() => onRestore(snapshot ? 'snapshot' : 'file')}
        />
      }
    >
      <EmptyState
        icon="help-buoy-outline"
        title={strings.title}
        message={snapshot ? strings.withSnapshot : strings.withoutSnapshot}
      />
      {isWritePaused && <Notice icon="warning" tone="urge" {...strings.paused} />}
      {snapshotError && <Notice icon="warning" tone="urge" message={snapshotError.userMessage} />}
      {snapshot && <BackupSourceCard source="snapshot" exportedAt={snapshot.exportedAt} />}
      <SectionHeading title={strings.otherOptions} />
      <RowGroup>
        {snapshot && (
          <ListRow
            icon="folder-open-outline"
            title={strings.useFile}
            onPress={() => onRestore('file')}
          />
        )}
        {hasStoredData && (
          <ListRow
            icon="arrow-forward-outline"
            tone="script"
            {...strings.keepReadable}
            onPress={
              snapshot || snapshotError
                ? () => setOpenSheet('skipSnapshot')
                : continueWithoutRestore
            }
          />
        )}
        <ListRow
          icon="trash-outline"
          tone="error"
          {...strings.startFresh}
          onPress={() => setOpenSheet('freshStart')}
        />
      </RowGroup>
      {openSheet === 'skipSnapshot' && (
        <ConfirmSheet
          {...strings.skipSnapshot}
          isDestructive
          onConfirm={continueWithoutRestore}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'freshStart' && (
        <ConfirmSheet
          {...strings.confirmFreshStart}
          isDestructive
          onConfirm={() => runAction(() => deleteAllData(stores))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
