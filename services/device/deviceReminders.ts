import * as Notifications from 'expo-notifications';

import type { Reminders } from '../reminders';

export function createDeviceReminders(): Reminders {
  return {
    schedule: ({ weekdays, start }) =>
      Promise.all(
        weekdays.map((isoWeekday) =>
          Notifications.scheduleNotificationAsync({
            content: { title: 'A quiet moment' },
            trigger: {
              type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
              weekday: (isoWeekday % 7) + 1,
              hour: Number(start.slice(0, 2)),
              minute: Number(start.slice(3)),
            },
          }),
        ),
      ),
    async cancel(ids) {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },
    permission: async () =>
      (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied',
  };
}
