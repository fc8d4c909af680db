import type { ScreenState } from '../screenState';
import { fillField, getVisibleText, press } from '../support';

const LONG_TITLE = 'When they turn up at the school gate and ask to talk alone';
const LONG_BODY = 'I won’t talk here. Please put anything about the children in writing. '.repeat(
  14,
);

export const states: ScreenState[] = [
  { name: 'scripts-free', url: '/scripts?scenario=free', expectedText: 'With Premium' },
  {
    name: 'scripts-lapsed-end',
    url: '/scripts?scenario=lapsed',
    prepare: (page) => getVisibleText(page, 'hidden and kept').scrollIntoViewIfNeeded(),
    expectedText: '1 script you wrote, hidden and kept',
  },
  { name: 'scripts-premium', url: '/scripts?scenario=premium', expectedText: 'Your scripts' },
  { name: 'script', url: '/scripts/end-no-contact?scenario=free', expectedText: 'When to use it' },
  {
    name: 'script-copied',
    url: '/scripts/assert-children-only?scenario=premium',
    prepare: (page) => press(page, 'Copy'),
    expectedText: 'Copied. Nothing was sent.',
  },
  { name: 'script-own', url: '/scripts/own-script?scenario=premium', expectedText: 'Edit script' },
  {
    name: 'script-long',
    url: '/scripts/editor?scenario=premium',
    async prepare(page) {
      await fillField(page, 'Title', LONG_TITLE);
      await fillField(page, 'Script', LONG_BODY);
      await press(page, 'Save script');
      await getVisibleText(page, 'Script saved').waitFor();
      await press(page, LONG_TITLE);
    },
    expectedText: 'Edit script',
  },
  {
    name: 'script-locked',
    url: '/scripts/decline-last-talk?scenario=free',
    expectedText: 'Every script',
  },
  {
    name: 'script-editor',
    url: '/scripts/pause-space?scenario=premium',
    prepare: (page) => press(page, 'Make it your own'),
    expectedText: 'New script',
  },
  {
    name: 'script-editor-errors',
    url: '/scripts/editor?scenario=premium',
    prepare: (page) => press(page, 'Save script'),
    expectedText: 'Enter a title.',
  },
  {
    name: 'script-editor-locked',
    url: '/scripts/editor?scenario=free',
    expectedText: 'Your own scripts',
  },
];
