import type { ContactRecord } from '@/lib/schemas/contact';
import type { FocusWindow } from '@/lib/schemas/focusWindow';
import type { JournalEntry } from '@/lib/schemas/journalEntry';
import type { RedFlag } from '@/lib/schemas/redFlag';
import type { Script } from '@/lib/schemas/script';
import type { Settings } from '@/lib/schemas/settings';
import type { Urge } from '@/lib/schemas/urge';
import type { Timestamp } from '@/lib/time';

/** Everything that the user saved, in the shape that the stores hold it. */
export interface Backup {
  exportedAt: Timestamp;
  contacts: ContactRecord[];
  redFlags: RedFlag[];
  urges: Urge[];
  scripts: Script[];
  journalEntries: JournalEntry[];
  focusWindows: FocusWindow[];
  settings: Settings;
}

/** A failure of export or restore. `message` is technical; the user sees `userMessage`. */
export class BackupError extends Error {
  constructor(
    readonly userMessage: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'BackupError';
  }
}
