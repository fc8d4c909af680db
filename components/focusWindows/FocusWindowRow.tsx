import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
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

const strings = focusWindowStrings.status;

function getStatusText(focusWindow: FocusWindow, hasReminderProblem: boolean): string {
  if (!focusWindow.enabled) return strings.off;
  if (!focusWindow.remind) return strings.noReminder;
  const isMissing = hasReminderProblem && focusWindow.notificationIds.length === 0;
  return isMissing ? strings.reminderMissing : strings.reminderOn;
}

/** Two targets: the text opens the form, and the switch turns the window on or off. */
export function FocusWindowRow({ focusWindow }: { focusWindow: FocusWindow }): ReactElement {
  const { id, name, enabled } = focusWindow;
  const { focusWindows } = useStores();
  const formatter = useFormatter();
  const playHaptic = useHaptics();
  const runAction = useRunAction();
  const isActive = useCurrentTimeSelector((now) => isFocusWindowActive(focusWindow, now));
  const hasProblem = useStore(focusWindows.reminders, (state) => state.problem !== undefined);
  const scheduleText = formatSchedule(focusWindow, formatter);
  const statusText = [isActive && strings.active, getStatusText(focusWindow, hasProblem)]
    .filter(Boolean)
    .join(' · ');

  function toggleEnabled(): void {
    playHaptic('selection');
    void runAction(() => focusWindows.save({ ...focusWindow, enabled: !enabled }));
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${name}, ${scheduleText}, ${statusText}`}
        onPress={() => router.push({ pathname: '/focus-windows/[id]', params: { id } })}
        style={styles.summary}
      >
        <AppText variant="bodyBold" color={enabled ? 'text' : 'textMuted'}>
          {name}
        </AppText>
        <AppText variant="detail" color={enabled ? 'text' : 'textMuted'}>
          {scheduleText}
        </AppText>
        <AppText variant="captionBold" color={isActive ? 'script' : 'textMuted'}>
          {statusText}
        </AppText>
      </Touchable>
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
  summary: { flex: 1, gap: 2, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  switch: { justifyContent: 'center', paddingLeft: SPACING.sm, paddingRight: SPACING.lg },
});
