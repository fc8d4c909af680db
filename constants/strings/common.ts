export const commonStrings = {
  appName: 'Leeward',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  undo: 'Undo',
  delete: 'Delete',
  dismiss: 'Dismiss',
  retry: 'Try again',
  loading: 'Loading',
  safety: 'Safety',
  settings: 'Settings',
  premium: 'Premium',
  seePremium: 'See Premium',
  clearSearch: 'Clear search',
  today: 'Today',
  yesterday: 'Yesterday',
  tabs: { guides: 'Guides', log: 'Log', index: 'Home', toolkit: 'Toolkit', progress: 'Progress' },
  disclaimer:
    'For personal reflection, not medical, legal, safety or mental-health help. In danger? Call emergency services.',
};

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins `items` as "a, b and c". */
export function formatList(items: readonly (string | number)[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
