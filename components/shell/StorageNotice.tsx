import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { errorStrings } from '@/constants/strings/errors';
import { recoveryStrings } from '@/constants/strings/recovery';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import { acknowledgeDamage, hasUnresolvedDamage } from '@/store/backup/storageDamage';

/** Tells the user about stored values that could not be read, and offers the recovery snapshot. */
export function StorageNotice(): ReactElement | null {
  const { database, settings } = useStores();
  const currentSettings = useStore(settings);
  const isVisible = useStore(database.status, (status) =>
    hasUnresolvedDamage(status, currentSettings),
  );
  return isVisible ? <DamageNotice /> : null;
}

function DamageNotice(): ReactElement {
  const stores = useStores();
  const runAction = useRunAction();
  const isWritePaused = useStore(stores.database.status, (status) => status.isWritePaused);
  const [hasSnapshot, setHasSnapshot] = useState<boolean>();
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, message, pausedMessage, resume } = errorStrings.damaged;

  useEffect(() => {
    void runAction(async () => setHasSnapshot(await stores.services.files.hasSnapshot()));
  }, [runAction, stores]);

  const continueWithoutRestore = (): void => void runAction(() => acknowledgeDamage(stores));
  // Continuing lets the next snapshot replace one that may hold the unreadable records.
  const requestContinue =
    hasSnapshot === false ? continueWithoutRestore : () => setIsConfirming(true);

  return (
    <Notice
      icon="warning"
      tone="urge"
      title={title}
      message={isWritePaused ? pausedMessage : message}
      onDismiss={isWritePaused ? undefined : requestContinue}
    >
      {hasSnapshot && (
        <Button
          label={recoveryStrings.useSnapshot}
          tone="urge"
          isSmall
          onPress={() => router.push('/restore?source=snapshot')}
        />
      )}
      {isWritePaused && (
        <Button
          label={resume}
          variant={hasSnapshot ? 'text' : 'filled'}
          tone="urge"
          isSmall
          onPress={requestContinue}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          {...recoveryStrings.skipSnapshot}
          isDestructive
          onConfirm={continueWithoutRestore}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}
