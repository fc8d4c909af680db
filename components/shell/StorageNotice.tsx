import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { errorStrings } from '@/constants/strings/errors';
import { useRunAction } from '@/hooks/useRunAction';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';

/** Tells the user about stored values that could not be read. */
export function StorageNotice(): ReactElement | null {
  const { database, settings } = useStores();
  const damagedKeys = useStore(database.status, (status) => status.damagedKeys);
  const isWritePaused = useStore(database.status, (status) => status.isWritePaused);
  const acknowledgedKeys = useSetting('acknowledgedDamagedKeys');
  const runAction = useRunAction();
  const { title, message, pausedMessage, resume } = errorStrings.damaged;

  function acknowledgeDamage(): void {
    database.resumeWrites();
    void runAction(() => settings.update({ acknowledgedDamagedKeys: damagedKeys }));
  }

  if (isWritePaused) {
    return (
      <Notice icon="warning" tone="urge" title={title} message={pausedMessage}>
        <Button label={resume} tone="urge" isSmall onPress={acknowledgeDamage} />
      </Notice>
    );
  }
  if (damagedKeys.every((key) => acknowledgedKeys.includes(key))) return null;
  return (
    <Notice
      icon="warning"
      tone="urge"
      title={title}
      message={message}
      onDismiss={acknowledgeDamage}
    />
  );
}
