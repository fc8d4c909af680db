import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { commonStrings } from '@/constants/strings/common';
import { focusWindowStrings } from '@/constants/strings/focusWindows';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStores } from '@/hooks/useStores';

/** Says why reminders are missing, with the step that can fix it. */
export function ReminderNotice(): ReactElement | null {
  const { focusWindows, toasts } = useStores();
  const { reminders } = focusWindows;
  const problem = useStore(reminders, (state) => state.problem);
  const strings = problem && focusWindowStrings.reminderProblems[problem];
  useAnnouncement(strings?.title);

  async function openPhoneSettings(): Promise<void> {
    // iOS lists no notification setting until the app has asked once, as after a restore.
    await reminders.requestPermission();
    if (reminders.getState().problem !== 'denied') return;
    try {
      await Linking.openSettings();
    } catch {
      toasts.show({ message: focusWindowStrings.openSettingsFailed, isError: true });
    }
  }

  if (!strings) return null;
  return (
    <Notice icon="notifications-off-outline" tone="urge" {...strings}>
      {problem === 'denied' && (
        <Button
          label={focusWindowStrings.openSettings}
          tone="urge"
          isSmall
          onPress={openPhoneSettings}
        />
      )}
      {problem === 'failed' && (
        <Button
          label={commonStrings.retry}
          tone="urge"
          isSmall
          onPress={reminders.requestPermission}
        />
      )}
    </Notice>
  );
}
