export const focusWindowStrings = {
  title: 'Focus windows',
  add: 'Add focus window',
  empty: {
    title: 'Plan for the hard hours',
    message:
      'Pick the times when it’s hardest to stay away. You get a gentle reminder, and a way to breathe is one tap away.',
  },
  scopeNote:
    'A focus window shows a calm banner in Leeward. It doesn’t block anyone or change your phone’s settings.',
  yourWeek: 'Your week',
  switchLabel: (name: string) => `Use ${name}`,
  status: {
    off: 'Off',
    active: 'Active now',
    reminderOn: 'Reminder on',
    reminderMissing: 'Reminder not set',
    noReminder: 'No reminder',
  },
  schedule: {
    everyDay: 'Every day',
    midnight: 'midnight',
    range: (start: string, end: string) => `${start} to ${end}`,
    nextDay: (time: string) => `${time} next day`,
  },
  form: {
    newTitle: 'New focus window',
    editTitle: 'Edit focus window',
    submit: 'Save focus window',
    delete: 'Delete focus window',
    deleted: 'Focus window deleted',
    name: 'Name',
    namePlaceholder: 'Late evenings',
    nameHint: 'It never appears in a reminder or on the banner.',
    nameMissing: 'Enter a name.',
    peakName: 'Hardest hours',
    weekdays: 'Days it starts on',
    allDays: 'All',
    allDaysLabel: 'All days',
    weekdaysMissing: 'Choose at least one day.',
    hours: 'Hours',
    start: 'Starts',
    end: 'Ends',
    pickerLabels: { start: 'Start time', end: 'End time' },
    equalTimes: 'Choose an end time that’s different from the start.',
    remind: 'Remind me around the start',
    remindHint: (notificationTitle: string) => `It only says “${notificationTitle}.”`,
    enabled: 'Use this window',
  },
  banner: {
    title: 'Focus window',
    until: (time: string) => `Until ${time}`,
    allWeek: 'On all week',
    breathe: 'Breathe',
  },
  reminderProblems: {
    denied: {
      title: 'Reminders are off',
      message:
        'Your windows are saved, and the banner still shows. For reminders, allow notifications for Leeward.',
    },
    failed: {
      title: 'Reminders couldn’t be updated',
      message: 'Your windows are saved, and the banner still shows.',
    },
    overLimit: {
      title: 'Some reminders aren’t set',
      message:
        'Leeward can set up to 60 reminders a week. Turn some off to make room for the rest.',
    },
  },
  openSettings: 'Open phone settings',
  openSettingsFailed: 'Settings didn’t open. Look for Leeward under your phone’s notifications.',
  /** Anyone near the phone can read these, so they name no one and say nothing about the app. */
  notification: { title: 'A quiet moment', channelName: 'Reminders' },
};
