import { parseTime, type TimeOfDay } from './focusWindows';
import type { FocusWindow } from './schemas/focusWindow';

/** iOS holds 64 pending notifications for an app. */
const MAX_REMINDER_COUNT = 60;

export interface WeeklyReminder extends TimeOfDay {
  /** Depends only on the weekday and the time, so windows that start together share a reminder. */
  id: string;
  /** ISO weekday: 1 is Monday, 7 is Sunday. */
  weekday: number;
}

export function getWeeklyReminders({ weekdays, start }: FocusWindow): WeeklyReminder[] {
  return weekdays.map((weekday) => ({
    id: `weekly-${weekday}-${start}`,
    weekday,
    ...parseTime(start),
  }));
}

export function needsReminders({ enabled, remind }: FocusWindow): boolean {
  return enabled && remind;
}

export interface ReminderPlan {
  /** The windows to schedule. A window gets all of its reminders or none. */
  focusWindows: FocusWindow[];
  reminderIds: string[];
  /** Whether a window was left out to stay within `MAX_REMINDER_COUNT`. */
  isOverLimit: boolean;
}

/** Chooses the windows to schedule. Earlier elements of `focusWindows` take precedence. */
export function planReminders(focusWindows: FocusWindow[]): ReminderPlan {
  const plan: ReminderPlan = { focusWindows: [], reminderIds: [], isOverLimit: false };
  for (const focusWindow of focusWindows.filter(needsReminders)) {
    const windowIds = getWeeklyReminders(focusWindow).map(({ id }) => id);
    const reminderIds = [...new Set([...plan.reminderIds, ...windowIds])];
    if (reminderIds.length > MAX_REMINDER_COUNT) {
      plan.isOverLimit = true;
    } else {
      plan.focusWindows.push(focusWindow);
      plan.reminderIds = reminderIds;
    }
  }
  return plan;
}
