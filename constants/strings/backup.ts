import { formatCount } from './common';

/** Singular and plural names of the lists in an export file. */
const RECORD_NAMES = {
  contacts: ['Contact', 'Contacts'],
  relapses: ['Reset', 'Resets'],
  milestones: ['Milestone', 'Milestones'],
  guideProgress: ['Guide mark', 'Guide marks'],
  redFlags: ['Red flag', 'Red flags'],
  urges: ['Urge', 'Urges'],
  scripts: ['Script', 'Your scripts'],
  journalEntries: ['Journal entry', 'Journal entries'],
  focusWindows: ['Focus window', 'Focus windows'],
} as const;

type ListName = keyof typeof RECORD_NAMES;

const USE_ORIGINAL = 'Use the file as Leeward saved it, or export again.';

function formatRecordName(listName: ListName, index: number): string {
  return `${RECORD_NAMES[listName][0]} ${index + 1}`;
}

export const backupStrings = {
  listName: (listName: ListName) => RECORD_NAMES[listName][1],
  placeholderNickname: 'Recovered contact',
  percent: (progress: number) => `${Math.round(progress * 100)}%`,
};

export const exportStrings = {
  title: 'Export',
  warningTitle: 'Anyone who gets a file can read it',
  warning:
    'It has no password, and the app lock doesn’t cover it. Keep it out of any email, cloud drive or device that they can open.',
  json: {
    title: 'Full backup',
    subtitle: 'JSON file',
    message: 'Everything you saved. Use it to restore your record or move to a new phone.',
    action: 'Share backup',
  },
  csv: {
    title: 'Urges and red flags',
    subtitle: 'CSV file',
    message: 'A spreadsheet to read, print or show someone you trust. It can’t be restored.',
    action: 'Share spreadsheet',
  },
  preparing: 'Preparing your file',
  footnote: 'Leeward uploads nothing. You choose where each file goes.',
  incomplete: 'Some saved data couldn’t be opened, so it may be missing from these files.',
  shareFailed:
    'The file wasn’t shared. Your phone may be low on storage. Free some space and try again.',
};

export const csvStrings = {
  columns: {
    type: 'Type',
    date: 'Date',
    time: 'Time',
    timeZone: 'Time zone',
    contact: 'Contact',
    category: 'Category',
    severity: 'Severity (1-5)',
    description: 'Description',
    trigger: 'Trigger',
    triggerNote: 'Trigger note',
    strength: 'Strength (1-10)',
    action: 'Did instead',
    actionNote: 'Did instead note',
    contacted: 'Contacted them',
  },
  urge: 'Urge',
  redFlag: 'Red flag',
  yes: 'Yes',
  no: 'No',
};

export const restoreStrings = {
  title: 'Restore',
  intro: {
    title: 'Bring your record back',
    message:
      'Choose the backup that you exported from Leeward. Its name ends in .json. You see what’s in it before anything changes.',
  },
  chooseFile: 'Choose a file',
  reading: { title: 'Checking your record', message: 'Nothing has changed yet.' },
  unreadableTitle: 'Nothing was changed',
  sources: { file: 'Backup file', snapshot: 'Recovery copy' },
  savedAt: (dateTime: string) => `Saved ${dateTime}`,
  countsHeading: 'What it holds',
  existingCount: (count: number) => `${count.toLocaleString()} already here`,
  allExisting: 'Already here',
  mergeNote:
    'Nothing on this phone is replaced. Anything you deleted after this was saved comes back.',
  skippedResets: (count: number) =>
    `The counter on this phone stays as it is, so ${formatCount(count, 'reset')} that it doesn’t have won’t be added.`,
  contactLimit: 'The free plan keeps one contact active. The others are kept, read-only.',
  hiddenRecords: 'Your own scripts and focus windows are kept, and show with Premium.',
  replacesSnapshot:
    'This phone also has a recovery copy, which may be newer. Restoring a file instead replaces it.',
  restore: 'Restore',
  restoring: { title: 'Restoring your record', message: 'Keep Leeward open for a moment.' },
  interruptedTitle: 'Restore didn’t finish',
  interrupted: (reason: string) => `${reason} It picks up where it stopped.`,
  done: { title: 'Your record is back', message: 'You can pick up where you left off.' },
  fileReminder: 'Anyone can still read the file. Delete it, or keep it somewhere safe.',
};

export const fileErrorStrings = {
  tooLarge: (maxMegabytes: number) =>
    `This file is over ${maxMegabytes} MB, which is too large to restore. Choose the backup whose name ends in .json.`,
  unreadable: 'This file couldn’t be opened. Save it to this phone first, then choose it again.',
  encoding:
    'This file is cut off, or isn’t UTF-8 text. Choose the backup whose name ends in .json. If you edited it, save it as UTF-8.',
  empty: `This file is empty. ${USE_ORIGINAL}`,
  csv: 'This is the spreadsheet, which can’t be restored. Choose the JSON backup, whose name ends in .json.',
  wrongFile: 'This isn’t a Leeward backup. Choose the JSON file that you exported from Leeward.',
  truncated: `This file is cut off or damaged. ${USE_ORIGINAL}`,
  newerVersion: 'This backup comes from a newer Leeward. Update the app, then try again.',
  invalidSection: (field: string) =>
    `The “${field}” part of this file is missing or invalid. ${USE_ORIGINAL}`,
  invalidRecord: (listName: ListName, index: number, field: string) =>
    `${formatRecordName(listName, index)} in this file has a missing or invalid “${field}”. ${USE_ORIGINAL}`,
  duplicate: (listName: ListName, index: number) =>
    `${formatRecordName(listName, index)} in this file has the same ID as an earlier one. ${USE_ORIGINAL}`,
  danglingReference: (listName: ListName, index: number) =>
    `${formatRecordName(listName, index)} belongs to a contact that isn’t in this file. ${USE_ORIGINAL}`,
  overlappingPeriods: (index: number) =>
    `${formatRecordName('contacts', index)} in this file has resets whose dates overlap. ${USE_ORIGINAL}`,
  snapshotUnreadable:
    'The recovery copy couldn’t be opened. If you used a newer Leeward before, update the app.',
};
