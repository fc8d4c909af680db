import type { Reminders } from '@/services/reminders';

export const REMINDER_MODES = ['granted', 'denied', 'error'] as const;

export interface RemindersFake extends Reminders {
  mode: (typeof REMINDER_MODES)[number];
  scheduledIds: Set<string>;
}

export function createRemindersFake(mode: RemindersFake['mode'] = 'granted'): RemindersFake {
  const fake: RemindersFake = {
    mode,
    scheduledIds: new Set(),
    async schedule({ weekdays, start }) {
      if (fake.mode === 'error') throw new Error('reminders fake is in mode "error"');
      const ids = weekdays.map((weekday) => `${weekday}-${start}`);
      ids.forEach((id) => fake.scheduledIds.add(id));
      return ids;
    },
    cancel: async (ids) => ids.forEach((id) => fake.scheduledIds.delete(id)),
    permission: async () => (fake.mode === 'denied' ? 'denied' : 'granted'),
  };
  return fake;
}
