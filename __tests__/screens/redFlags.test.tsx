import { buildContact, buildRedFlag, getTimestampDaysAgo } from '../support/builders';
import { fillField, getControl, press, renderApp, screen } from '../support/renderApp';

const getRedFlags = ({ stores }) => stores.redFlags.getState().records;

async function openRedFlagList(redFlags = []) {
  const app = await renderApp({ data: { contacts: [buildContact()], redFlags }, url: '/log' });
  await press('Red flags', 'tab');
  return app;
}

async function fillRedFlagForm(description) {
  const app = await openRedFlagList();
  await press('Log red flag');
  fillField('What happened?', description);
  await press('4', 'radio');
  await press('Guilt-tripping', 'radio');
  return app;
}

describe('logging a red flag', () => {
  test('acceptance 5: an empty description shows an inline error and saves nothing', async () => {
    const app = await fillRedFlagForm('');
    await press('Save red flag');
    expect(screen.getByText('Describe what happened. A few words are enough.')).toBeOnTheScreen();
    expect(getRedFlags(await app.restart())).toEqual([]);
  });

  test('every field is stored', async () => {
    const app = await fillRedFlagForm(' Blamed me. ');
    await press('This morning', 'radio');
    await press('Save red flag');
    expect(getRedFlags(await app.restart())).toEqual([
      {
        id: expect.any(String),
        contactId: 'j',
        category: 'guiltTripping',
        description: 'Blamed me.',
        severity: 4,
        occurredAt: '2027-01-11T08:00:00-05:00',
        createdAt: '2027-01-11T12:00:00-05:00',
      },
    ]);
  });

  test('the list shows the red flag after the save', async () => {
    await fillRedFlagForm('Blamed me.');
    await press('Save red flag');
    expect(getControl('Guilt-tripping, severity 4 of 5')).toHaveTextContent(/Blamed me\./);
  });

  test('Safety opens in one tap and the draft is intact afterwards', async () => {
    const app = await fillRedFlagForm('Blamed me.');
    await press('Safety');
    expect(app.getPathname()).toBe('/safety');
    await press('Back');
    expect(screen.getByDisplayValue('Blamed me.')).toBeOnTheScreen();
  });

  test('leaving a 2,000-character draft asks first', async () => {
    const description = 'x'.repeat(2000);
    await fillRedFlagForm(description);
    await press('Close');
    await press('Keep editing');
    expect(screen.getByDisplayValue(description)).toBeOnTheScreen();
  });

  test('a failed write shows an error, keeps the text and leaves the list unchanged', async () => {
    const app = await fillRedFlagForm('Blamed me.');
    app.services.storage.shouldFailWrites = true;
    await press('Save red flag');
    expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Blamed me.')).toBeOnTheScreen();
    expect(getRedFlags(app)).toEqual([]);
  });
});

describe('an existing red flag', () => {
  const redFlag = buildRedFlag({ createdAt: getTimestampDaysAgo(1) });

  test('an edit stores the change and its time', async () => {
    const app = await openRedFlagList([redFlag]);
    await press('Gaslighting');
    fillField('What happened?', 'Denied it twice.');
    await press('Save changes');
    expect(getRedFlags(app)).toEqual([
      { ...redFlag, description: 'Denied it twice.', updatedAt: '2027-01-11T12:00:00-05:00' },
    ]);
  });

  test('Undo restores it unchanged after a delete', async () => {
    const app = await openRedFlagList([redFlag]);
    await press('Gaslighting');
    await press('Delete red flag');
    expect(getRedFlags(app)).toEqual([]);
    await press('Undo');
    expect(getRedFlags(app)).toEqual([redFlag]);
  });
});

describe('filtering red flags', () => {
  const redFlags = [
    buildRedFlag({ category: 'gaslighting', description: 'Lied about the café.' }),
    buildRedFlag({ category: 'manipulation', description: 'Promised to change.' }),
  ];

  test('search ignores case and accents', async () => {
    await openRedFlagList(redFlags);
    fillField('Search red flags', 'CAFE');
    expect(screen.getByText('Lied about the café.')).toBeOnTheScreen();
    expect(screen.queryByText('Promised to change.')).toBeNull();
  });

  test('a category hides the others', async () => {
    await openRedFlagList(redFlags);
    await press('Manipulation', 'checkbox');
    expect(screen.getByText('Promised to change.')).toBeOnTheScreen();
    expect(screen.queryByText('Lied about the café.')).toBeNull();
  });

  test('the no-result state clears the search and the category', async () => {
    await openRedFlagList(redFlags);
    await press('Manipulation', 'checkbox');
    fillField('Search red flags', 'cafe');
    await press('Show all red flags');
    expect(screen.getAllByRole('button', { name: /severity/ })).toHaveLength(2);
  });
});
