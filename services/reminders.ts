import type { FocusWindow } from '@/lib/schemas/focusWindow';

export type ReminderPermission = 'granted' | 'denied';

/** Local weekly reminders for focus windows. */
export interface Reminders {
  /**
   * Schedules `getWeeklyReminders(focusWindow)` in the current time zone, replacing reminders with
   * the same ids, and resolves to those ids. A rejection can leave some of them scheduled.
   */
  schedule: (focusWindow: FocusWindow) => Promise<string[]>;
  cancel: (ids: string[]) => Promise<void>;
  /** Never prompts. A permission that was not requested yet is `denied`. */
  permission: () => Promise<ReminderPermission>;
  /** Prompts, unless the permission is granted or the system allows no further prompt. */
  requestPermission: () => Promise<void>;
  getScheduledIds: () => Promise<string[]>;
}
