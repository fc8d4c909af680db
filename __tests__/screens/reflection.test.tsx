import { findPrompt } from '@/lib/prompts';

import { buildContact, buildJournalEntry } from '../support/builders';
import { fillField, getControl, press, renderApp, screen } from '../support/renderApp';
import { PREMIUM_SETTINGS } from '../support/testServices';

function buildAnswer(overrides = {}) {
  return buildJournalEntry({
    kind: 'reflection',
    promptId: 'went-right',
    body: 'Made soup.',
    ...overrides,
  });
}

async function openReflection({ journal = [], settings = PREMIUM_SETTINGS } = {}) {
  const data = { contacts: [buildContact()], journal, settings };
  const app = await renderApp({ data, url: '/toolkit' });
  await press('Micro-reflection');
  return app;
}

function getQuestion() {
  return getControl(/\?$/, 'heading').props.children;
}

async function saveAnswer(text) {
  fillField('Your answer', text);
  await press('Save answer');
}

describe('with Premium', () => {
  test('an answer is stored with the question that was showing', async () => {
    const { stores } = await openReflection();
    const expectedQuestion = getQuestion();
    await saveAnswer('Made soup.');
    const [answer] = stores.journal.getState().records;
    expect(answer).toMatchObject({ kind: 'reflection', body: 'Made soup.' });
    expect(findPrompt(answer.promptId).text).toBe(expectedQuestion);
  });

  test('two answers in a row are both listed', async () => {
    await openReflection();
    await saveAnswer('First');
    await saveAnswer('Second');
    expect(screen.getByText('First')).toBeOnTheScreen();
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('"Another question" changes the question', async () => {
    await openReflection();
    const firstQuestion = getQuestion();
    await press('Another question');
    expect(getQuestion()).not.toBe(firstQuestion);
  });

  test.each([
    ['  ', 'Write a few words first.'],
    ['x'.repeat(201), 'Your answer can have up to 200 characters.'],
  ])('invalid text shows an error and stays in the field (%#)', async (text, expectedError) => {
    const { stores } = await openReflection();
    await saveAnswer(text);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByPlaceholderText('One line is enough.').props.value).toBe(text);
    expect(stores.journal.getState().records).toEqual([]);
  });

  test('"See all" lists the answers beyond the recent ones', async () => {
    const bodies = ['Oldest', 'Second', 'Third', 'Newest'];
    await openReflection({ journal: bodies.map((body) => buildAnswer({ body })) });
    expect(screen.queryByText('Oldest')).toBeNull();
    await press('See all 4 answers');
    expect(screen.getByText('Oldest')).toBeOnTheScreen();
  });

  test('an answer with an unknown promptId is listed', async () => {
    await openReflection({ journal: [buildAnswer({ promptId: 'retired' })] });
    expect(screen.getByText('Made soup.')).toBeOnTheScreen();
  });
});

describe('after a lapse', () => {
  const lapsedData = { journal: [buildAnswer()], settings: {} };

  test('earlier answers can be read, and no new one can be written', async () => {
    await openReflection(lapsedData);
    expect(screen.getByText('Made soup.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your answer')).toBeNull();
  });

  test('an answer can be deleted, and Undo restores it', async () => {
    await openReflection(lapsedData);
    await press(/^Delete answer/);
    expect(screen.queryByText('Made soup.')).toBeNull();
    await press('Undo');
    expect(screen.getByText('Made soup.')).toBeOnTheScreen();
  });
});
