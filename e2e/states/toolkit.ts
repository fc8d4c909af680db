import type { ScreenState } from '../screenState';
import { fillField, getControl, getVisibleText, NOW, press } from '../support';

const LETTER =
  'You always said I was too sensitive. I think I was paying attention.\n\nI keep wanting to explain it one more time.';

const ANSWERS = [
  'Made soup, and ate it at the table.',
  'A bit lonely, mostly calm.',
  'The long way home through the park.',
  'Sleep, and a glass of water.',
];

/** Starts `exerciseName` from the Toolkit, with motion on, and holds the clock at `elapsedSeconds`. */
async function holdBreathingAt(page, elapsedSeconds, exerciseName = 'Begin breathing reset') {
  await getControl(page, exerciseName).waitFor();
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.clock.setFixedTime(NOW);
  await page.reload();
  await press(page, exerciseName);
  await getControl(page, 'Settle in', 'timer').waitFor();
  await page.clock.setFixedTime(NOW.getTime() + elapsedSeconds * 1000);
  await page.clock.runFor(2500);
}

async function skipSenses(page, senseCount) {
  for (let index = 0; index < senseCount; index += 1) await press(page, 'Skip');
}

async function saveAnswers(page) {
  for (const answer of ANSWERS) {
    await fillField(page, 'Your answer', answer);
    await press(page, 'Save answer');
    await getVisibleText(page, answer).waitFor();
    await page.getByRole('textbox').and(page.locator('[value=""]')).waitFor();
  }
}

async function failStorageWrites(page) {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('setItem is disabled by the test');
    };
  });
}

export const states: ScreenState[] = [
  { name: 'toolkit-free', url: '/toolkit?scenario=free', expectedText: 'Boundaries' },
  { name: 'toolkit-premium', url: '/toolkit?scenario=premium', expectedText: 'Boundaries' },
  ...[
    { name: 'breathing-settle', elapsedSeconds: 2, expectedText: 'Settle in' },
    { name: 'breathing-inhale', elapsedSeconds: 37, expectedText: 'Breathe in' },
    { name: 'breathing-hold', elapsedSeconds: 43, expectedText: 'Hold' },
    { name: 'breathing-exhale', elapsedSeconds: 48, expectedText: 'Breathe out' },
    { name: 'breathing-ending', elapsedSeconds: 120, expectedText: 'two minutes' },
  ].map(({ elapsedSeconds, ...state }) => ({
    ...state,
    url: '/toolkit?scenario=free',
    prepare: (page) => holdBreathingAt(page, elapsedSeconds),
  })),
  {
    name: 'breathing-box-rest',
    url: '/toolkit?scenario=premium',
    prepare: (page) => holdBreathingAt(page, 22, 'Box breathing'),
    expectedText: 'Breath 1 of 7',
  },
  {
    name: 'breathing-paused-still',
    url: '/breathing?scenario=free',
    async prepare(page) {
      await press(page, 'Pause');
      await press(page, 'Tones', 'switch');
    },
    expectedText: 'on silent',
  },
  { name: 'grounding-locked', url: '/grounding?scenario=free', expectedText: 'See Premium' },
  {
    name: 'grounding-sight',
    url: '/grounding?scenario=premium',
    async prepare(page) {
      await press(page, 'Something close to you', 'checkbox');
      await press(page, 'Something far away', 'checkbox');
    },
    expectedText: '2 of 5 noticed',
  },
  {
    name: 'grounding-taste',
    url: '/grounding?scenario=premium',
    async prepare(page) {
      await skipSenses(page, 4);
      await press(page, 'Whatever taste is there now', 'checkbox');
    },
    expectedText: 'Finish',
  },
  {
    name: 'grounding-ending',
    url: '/grounding?scenario=premium',
    prepare: (page) => skipSenses(page, 5),
    expectedText: 'You’re here',
  },
  { name: 'journal-list', url: '/journal?scenario=free', expectedText: 'Slept through' },
  {
    name: 'journal-empty',
    url: '/journal?scenario=large&records=1',
    expectedText: 'A page of your own',
  },
  {
    name: 'journal-no-matches',
    url: '/journal?scenario=free',
    prepare: (page) => page.getByRole('searchbox').fill('birthday'),
    expectedText: 'No entries match',
  },
  {
    name: 'journal-prompts',
    url: '/journal?scenario=free',
    prepare: (page) => press(page, 'Start from a prompt'),
    expectedText: 'When you want to reach out',
  },
  { name: 'journal-blank', url: '/journal/new?scenario=free', expectedText: 'Choose a prompt' },
  {
    name: 'journal-letter',
    url: '/journal/new?promptId=unsent-letter&scenario=premium',
    prepare: (page) => fillField(page, 'Your entry', LETTER),
    expectedText: 'never sends it',
  },
  {
    name: 'journal-invalid',
    url: '/journal/new?scenario=free',
    prepare: (page) => press(page, 'Save entry'),
    expectedText: 'Write something',
  },
  {
    name: 'journal-write-failed',
    url: '/journal/new?scenario=free',
    async prepare(page) {
      await fillField(page, 'Your entry', LETTER);
      await failStorageWrites(page);
      await fillField(page, 'Your entry', `${LETTER} I won’t.`);
      await press(page, 'Save entry');
    },
    expectedText: 'That wasn’t saved',
  },
  {
    name: 'journal-draft',
    url: '/journal?scenario=free',
    async prepare(page) {
      await press(page, 'A letter you never send');
      await fillField(page, 'Your entry', LETTER);
      await press(page, 'Close');
    },
    expectedText: 'Kept as a draft',
  },
  {
    name: 'journal-discard-draft',
    url: '/journal/new?scenario=free',
    async prepare(page) {
      await fillField(page, 'Your entry', LETTER);
      await press(page, 'Discard draft');
    },
    expectedText: 'Discard this draft?',
  },
  {
    name: 'journal-edit',
    url: '/journal/j-journal-0?scenario=free',
    prepare: (page) => fillField(page, 'Your entry', 'Slept through the night. Twice now.'),
    expectedText: 'aren’t saved yet',
  },
  {
    name: 'journal-deleted',
    url: '/journal?scenario=free',
    async prepare(page) {
      await getVisibleText(page, 'Slept through').click();
      await press(page, 'Delete entry');
    },
    expectedText: 'Entry deleted',
  },
  { name: 'reflection-locked', url: '/reflection?scenario=free', expectedText: 'See Premium' },
  { name: 'reflection-empty', url: '/reflection?scenario=premium', expectedText: 'No answers yet' },
  {
    name: 'reflection-too-long',
    url: '/reflection?scenario=premium',
    async prepare(page) {
      await fillField(page, 'Your answer', ANSWERS.join(' ').repeat(2));
      await press(page, 'Save answer');
    },
    expectedText: 'up to 200 characters',
  },
  {
    name: 'reflection-answered',
    url: '/reflection?scenario=premium',
    prepare: saveAnswers,
    expectedText: 'See all 4 answers',
  },
  {
    name: 'reflection-answers-empty',
    url: '/reflection/answers?scenario=premium',
    expectedText: 'No answers yet',
  },
  {
    name: 'reflection-lapsed',
    url: '/reflection?scenario=premium',
    async prepare(page) {
      await saveAnswers(page);
      await page.goto('/?premium=0');
      await press(page, 'J', 'radio');
      await press(page, 'Keep active');
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
      await page.goto('/reflection');
    },
    expectedText: 'still yours to read',
  },
];
