export const errorStrings = {
  byCode: {
    writeFailed:
      'That wasn’t saved. Your phone may be low on storage. Free some space and try again.',
    writesPaused: 'That wasn’t saved, because saving is paused. The notice on Home explains why.',
    contactReadOnly: 'This contact is read-only, so nothing was changed.',
    storeUnreachable: 'Store unreachable, try again.',
    recordMissing: 'That entry is no longer here.',
    premiumRequired: 'That is part of Premium, so nothing was changed.',
  },
  unexpected: 'That didn’t work. Please try again.',
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this phone.',
  },
  loadFailed: {
    title: 'Leeward couldn’t open your data',
    message: 'Nothing was changed. If this keeps happening, restart your phone.',
  },
  notFound: {
    header: 'Not found',
    title: 'Nothing here',
    message: 'This page doesn’t exist, or what it showed was deleted.',
    action: 'Go to Home',
  },
  damaged: {
    title: 'Some saved data couldn’t be opened',
    message:
      'Everything else is here, and the unreadable part was left untouched. If you used a newer Leeward before, update the app.',
    pausedMessage:
      'Saving is paused to protect it. Close Leeward fully and open it again. If you continue instead, that part may be lost.',
    resume: 'Continue saving',
  },
};
