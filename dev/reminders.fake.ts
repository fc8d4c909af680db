import { getWeeklyReminders, type WeeklyReminder } from '@/lib/reminderPlan';
import type { Reminders } from '@/services/reminders';

export const REMINDER_MODES = ['granted', 'denied', 'error'] as const;

interface RemindersFake extends Reminders {
  /** In mode `error`, `schedule` records a window's first reminder and then rejects. */
  mode: (typeof REMINDER_MODES)[number];
  scheduledReminders: Map<string, WeeklyReminder>;
  permissionRequestCount: number;
}

export function createRemindersFake(mode: RemindersFake['mode'] = 'granted'): RemindersFake {
  const fake: RemindersFake = {
    mode,
    scheduledReminders: new Map(),
    permissionRequestCount: 0,
    schedule: async (focusWindow) =>
      getWeeklyReminders(focusWindow).map((reminder) => {
        fake.scheduledReminders.set(reminder.id, reminder);
        if (fake.mode === 'error') throw new Error('reminders fake is in mode "error"');
        return reminder.id;
      }),
    cancel: async (ids) => ids.forEach((id) => fake.scheduledReminders.delete(id)),
    permission: async () => (fake.mode === 'denied' ? 'denied' : 'granted'),
    async requestPermission() {
      fake.permissionRequestCount += 1;
    },
    getScheduledIds: async () => [...fake.scheduledReminders.keys()],
  };
  return fake;
}
