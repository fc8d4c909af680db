import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { SwitchIndicator } from '@/components/ui/SwitchRow';
import { Touchable } from '@/components/ui/Touchable';
import { focusWindowStrings } from '@/constants/strings/focusWindows';
import { SPACING } from '@/constants/theme';
import { useCurrentTimeSelector } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useHaptics } from '@/hooks/useHaptics';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import { formatSchedule } from '@/lib/focusScheduleText';
import { isFocusWindowActive } from '@/lib/focusWindows';
import type { FocusWindow } from '@/lib/schemas/focusWindow';

function useStatusText(focusWindow: FocusWindow): string {
  const strings = focusWindowStrings.status;
  const isActive = useCurrentTimeSelector((now) => isFocusWindowActive(focusWindow, now));
  const problem = useStore(useStores().focusWindows.reminders, (state) => state.problem);
  if (!focusWindow.enabled) return strings.off;

  const isMissing = problem !== undefined && focusWindow.notificationIds.length === 0;
  const requestedStatus = isMissing ? strings.reminderMissing : strings.reminderOn;
  const reminderStatus = focusWindow.remind ? requestedStatus : strings.noReminder;
  return isActive ? `${strings.active} · ${reminderStatus}` : reminderStatus;
}

/** Two targets: the text opens the form, and the switch turns the window on or off. */
export function FocusWindowRow({ focusWindow }: { focusWindow: FocusWindow }): ReactElement {
  const { id, name, enabled } = focusWindow;
  const { focusWindows } = useStores();
  const formatter = useFormatter();
  const playHaptic = useHaptics();
  const runAction = useRunAction();
  const statusText = useStatusText(focusWindow);

  function toggleEnabled(): void {
    playHaptic('selection');
    void runAction(() => focusWindows.save({ ...focusWindow, enabled: !enabled }));
  }

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <ListRow
          title={name}
          titleColor={enabled ? 'text' : 'textMuted'}
          subtitle={`${formatSchedule(focusWindow, formatter)}\n${statusText}`}
          trailing={null}
          onPress={() => router.push({ pathname: '/focus-windows/[id]', params: { id } })}
        />
      </View>
      <Touchable
        role="switch"
        aria-label={focusWindowStrings.switchLabel(name)}
        aria-checked={enabled}
        onPress={toggleEnabled}
        style={styles.switch}
      >
        <SwitchIndicator isOn={enabled} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  text: { flex: 1 },
  switch: { justifyContent: 'center', paddingRight: SPACING.lg },
});
