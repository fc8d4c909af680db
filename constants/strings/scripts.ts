import { formatCount } from './common';

export const scriptStrings = {
  title: 'Scripts',
  detailTitle: 'Script',
  category: 'Category',
  categories: { decline: 'Decline', assert: 'Assert', pause: 'Pause', end: 'End' },
  audiences: {
    anyone: 'For anyone',
    ex: 'For an ex',
    parent: 'For a parent',
    friend: 'For a friend',
    coworker: 'For a coworker',
    coParent: 'For a co-parent',
    intermediary: 'For a go-between',
  },
  ownHeading: 'Your scripts',
  builtInHeading: 'Ready to use',
  lockedHeading: 'With Premium',
  add: 'Write your own',
  hiddenCount: (count: number) => `${formatCount(count, 'script')} you wrote, hidden and kept`,
  usage: 'When to use it',
  noReplyOwed: {
    title: 'Silence is an answer too',
    subtitle:
      'Unless a court, children or work require it, you owe no reply. If sending could put you in danger, don’t.',
  },
  copy: 'Copy',
  copied: 'Copied. Nothing was sent.',
  copyFailed: 'That wasn’t copied. Try again, or type it out.',
  clipboardNote:
    'Leeward never sends anything. Copied text can stay on your clipboard, and can reach other devices signed in to your account.',
  customize: 'Make it your own',
  edit: 'Edit script',
  delete: 'Delete script',
  deleted: 'Script deleted',
  saved: 'Script saved',
  form: {
    newTitle: 'New script',
    title: 'Title',
    titlePlaceholder: 'When they call at work',
    titleRequired: 'Enter a title.',
    body: 'Script',
    bodyHint: 'Short works best. Say what you will do, and leave out the reasons.',
    bodyRequired: 'Write what you want to say.',
    submit: 'Save script',
  },
};
