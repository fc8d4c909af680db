import {
  buildContact,
  buildRedFlag,
  buildUrge,
  getTimestampDaysAgo,
  NOW,
} from '../support/builders';
import {
  act,
  getControl,
  leaveAndReturn,
  press,
  queryControl,
  renderApp,
  screen,
} from '../support/renderApp';
import { PREMIUM_SETTINGS } from '../support/testServices';

const renderLog = (data, now = NOW) =>
  renderApp({ data: { contacts: [buildContact()], ...data }, url: '/log', now });

const getUrgeRows = () => screen.getAllByRole('button', { name: /strength/ });

describe('the Log tab', () => {
  test('urges are listed newest first under their day', async () => {
    await renderLog({
      urges: [
        buildUrge({ trigger: 'memory', occurredAt: '2027-01-10T23:59:00-05:00' }),
        buildUrge({ trigger: 'loneliness', occurredAt: '2027-01-11T00:00:00-05:00' }),
        buildUrge({ trigger: 'anniversary', occurredAt: '2027-01-10T08:00:00-05:00' }),
      ],
    });
    const texts = screen.getAllByText(/^(Today|Yesterday|Memory|Loneliness|Anniversary)$/);
    expect(texts.map((text) => text.props.children)).toEqual([
      'Today',
      'Loneliness',
      'Yesterday',
      'Memory',
      'Anniversary',
    ]);
  });

  test('an urge logged in Singapore keeps its day and time in another time zone', async () => {
    const urges = [buildUrge({ occurredAt: '2027-01-12T07:30:00+08:00' })];
    await renderLog({ urges }, Date.parse('2027-01-15T12:00:00-08:00'));
    expect(screen.getByText('Tuesday, January 12')).toBeOnTheScreen();
    expect(getControl('Memory')).toHaveAccessibleName(/7:30\sAM/);
  });

  test('Today becomes Yesterday after midnight', async () => {
    await renderLog({ urges: [buildUrge({ occurredAt: getTimestampDaysAgo(0) })] });
    await leaveAndReturn(13 * 3_600_000);
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  test('the summary counts the urges without contact', async () => {
    await renderLog({ urges: [buildUrge(), buildUrge(), buildUrge({ contacted: true })] });
    expect(screen.getByText('You rode out 2 of 3 urges')).toBeOnTheScreen();
  });

  test('switching contact shows only that contact’s entries', async () => {
    await renderLog({
      settings: PREMIUM_SETTINGS,
      contacts: [buildContact(), buildContact({ id: 'm', nickname: 'M' })],
      urges: [buildUrge(), buildUrge({ contactId: 'm', trigger: 'loneliness' })],
    });
    await press('No contact with J');
    await press('M', 'radio');
    expect(getUrgeRows()).toEqual([getControl('Loneliness')]);
  });

  test('a long log mounts only the first rows', async () => {
    await renderLog({ urges: Array.from({ length: 500 }, () => buildUrge()) });
    expect(getUrgeRows().length).toBeLessThan(50);
  });

  test('a save on another tab reaches the list only on return', async () => {
    const { stores } = await renderLog({ urges: [buildUrge()] });
    await press('Home', 'tab');
    await act(() => stores.urges.save(buildUrge({ trigger: 'loneliness' })));
    expect(screen.queryByText('Loneliness', { includeHiddenElements: true })).toBeNull();
    await press('Log', 'tab');
    expect(getControl('Loneliness')).toBeOnTheScreen();
  });

  test('without a contact it offers to add one', async () => {
    await renderLog({ contacts: [], settings: { onboarded: true } });
    expect(getControl('Add a contact')).toBeOnTheScreen();
  });
});

describe('a read-only contact', () => {
  const data = {
    settings: { onboarded: true, selectedContactId: 'j' },
    contacts: [buildContact({ archived: true })],
    urges: [buildUrge({ actionNote: 'Around the block' })],
    redFlags: [buildRedFlag()],
  };

  test('the list has no add button', async () => {
    await renderLog(data);
    expect(getUrgeRows()).toHaveLength(1);
    expect(queryControl('Log urge')).toBeNull();
  });

  test.each([
    ['Urges', 'Memory', 'Around the block'],
    ['Red flags', 'Gaslighting', 'Said it never happened.'],
  ])('an entry of %s opens without Save or Delete', async (view, row, expectedText) => {
    await renderLog(data);
    await press(view, 'tab');
    await press(row);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(queryControl(/^(Save|Delete)/)).toBeNull();
  });

  test.each(['/urges/new', '/red-flags/new'])('%s shows a notice and no form', async (url) => {
    await renderApp({ data, url });
    expect(screen.getByText('Read-only')).toBeOnTheScreen();
    expect(queryControl(/^Save/)).toBeNull();
  });
});
