import type { FocusWindow } from '@/lib/schemas/focusWindow';

export type ReminderPermission = 'granted' | 'denied';

/** Local weekly reminders for focus windows. */
export interface Reminders {
  /** Resolves to the ids of the scheduled notifications. */
  schedule: (focusWindow: FocusWindow) => Promise<string[]>;
  cancel: (ids: string[]) => Promise<void>;
  permission: () => Promise<ReminderPermission>;
}
