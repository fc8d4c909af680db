// Metro inlines these imports. Using them only inside functions keeps the module out of the launch.
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { focusWindowStrings } from '@/constants/strings/focusWindows';
import { getWeeklyReminders } from '@/lib/reminderPlan';

import type { Reminders } from '../reminders';

const CHANNEL_ID = 'reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: focusWindowStrings.notification.channelName,
    importance: AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

/** Android users can switch one channel off while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return (await getNotificationChannelAsync(CHANNEL_ID))?.importance === AndroidImportance.NONE;
}

/** Without a handler, a reminder that arrives while the app is open is dropped. */
function registerForegroundHandler(): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}

export function createDeviceReminders(): Reminders {
  return {
    async schedule(focusWindow) {
      registerForegroundHandler();
      await createChannel();
      const ids: string[] = [];
      // Sequential, so that no request is still in flight when the caller cleans up a failure.
      for (const { id, weekday, hour, minute } of getWeeklyReminders(focusWindow)) {
        const scheduledId = await scheduleNotificationAsync({
          identifier: id,
          content: { title: focusWindowStrings.notification.title, sound: true },
          trigger: {
            type: SchedulableTriggerInputTypes.WEEKLY,
            channelId: CHANNEL_ID,
            // expo-notifications numbers Sunday as 1.
            weekday: (weekday % 7) + 1,
            hour,
            minute,
          },
        });
        ids.push(scheduledId);
      }
      return ids;
    },
    async cancel(ids) {
      await Promise.all(ids.map((id) => cancelScheduledNotificationAsync(id)));
    },
    async permission() {
      // On Android 13, `granted` stays true while notifications are switched off; `status` does not.
      const { status } = await getPermissionsAsync();
      return status === 'granted' && !(await isChannelBlocked()) ? 'granted' : 'denied';
    },
    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await createChannel();
      const { granted, canAskAgain } = await getPermissionsAsync();
      if (granted || !canAskAgain) return;
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    getScheduledIds: async () =>
      (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  };
}
