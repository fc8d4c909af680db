export const recoveryStrings = {
  header: 'Recovery',
  title: 'Let’s get your record back',
  withSnapshot: 'This phone couldn’t open what you saved. Leeward kept a recovery copy.',
  withoutSnapshot:
    'This phone couldn’t open some of what you saved. If you exported a backup, you can restore it.',
  paused: {
    title: 'Try this first',
    message:
      'Close Leeward fully and open it again. If you go on instead, the unreadable part may be lost.',
  },
  useSnapshot: 'Use the recovery copy',
  useFile: 'Restore from a file',
  otherOptions: 'Other options',
  keepReadable: { title: 'Continue without restoring', subtitle: 'Keep what still opens' },
  skipSnapshot: {
    title: 'Continue without restoring?',
    message:
      'Leeward will replace its recovery copy with what still opens. After that, it can’t bring the rest back.',
    confirmLabel: 'Continue',
  },
  startFresh: { title: 'Start fresh', subtitle: 'Delete everything and begin again' },
  confirmFreshStart: {
    title: 'Start fresh?',
    message:
      'This deletes everything Leeward has on this phone, including any recovery copy. You can’t undo it.',
    confirmLabel: 'Delete and start fresh',
  },
};
