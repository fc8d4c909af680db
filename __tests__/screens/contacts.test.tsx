import { buildContact, buildJournalEntry, buildRedFlag, buildUrge, NOW } from '../support/builders';
import {
  advanceTime,
  fillField,
  fireEvent,
  getControl,
  pickDateTime,
  press,
  queryControl,
  renderApp,
  screen,
} from '../support/renderApp';
import { PREMIUM_SETTINGS } from '../support/testServices';

async function openFirstContactForm() {
  const app = await renderApp();
  await press('Start');
  fillField('Nickname', 'J');
  await press('Ex', 'radio');
  return app;
}

async function openContactActions(data) {
  const app = await renderApp({ data, url: '/contacts' });
  await press('J');
  return app;
}

describe('adding a contact', () => {
  test('acceptance 1: a start 3 days ago shows 3 days and earns two milestones', async () => {
    const app = await openFirstContactForm();
    await press('3 days ago', 'radio');
    await press('Start counting');
    expect(screen.getByRole('timer')).toHaveAccessibleName('3 days, 0 hours, 0 minutes');

    await app.restart();
    await press('Progress', 'tab');
    expect(screen.getAllByLabelText(/earned/).map((cell) => cell.props['aria-label'])).toEqual([
      '1 day, earned Jan 9',
      '3 days, earned Jan 11',
    ]);
  });

  test('a start saved between two clock ticks shows its full days', async () => {
    await openFirstContactForm();
    await advanceTime(40_000);
    await press('3 days ago', 'radio');
    await press('Start counting');
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^3 days/);
  });

  test.each([
    ['Nickname', '   ', 'Enter a nickname.'],
    ['Nickname', 'x'.repeat(41), 'Nickname can have up to 40 characters.'],
    [
      'Why are you stepping away?',
      'x'.repeat(1001),
      'Your reason can have up to 1,000 characters.',
    ],
  ])(
    'invalid text in %s shows an inline error and saves nothing (%#)',
    async (label, text, expectedError) => {
      const { services } = await openFirstContactForm();
      fillField(label, text);
      await press('Start counting');
      expect(screen.getByText(expectedError)).toBeOnTheScreen();
      expect(await services.storage.getAllKeys()).toEqual(['settings']);
    },
  );

  test('a start in the future is refused', async () => {
    const { services } = await openFirstContactForm();
    await press('Pick a date', 'radio');
    await pickDateTime(services, NOW + 60_000);
    await press('Start counting');
    expect(screen.getByText('The start date can’t be in the future.')).toBeOnTheScreen();
  });

  test('two quick taps on the button add one contact', async () => {
    const { stores } = await openFirstContactForm();
    fireEvent.press(getControl('Start counting'));
    await press('Start counting');
    expect(stores.contacts.getState().contacts).toHaveLength(1);
  });

  test('a failed write shows an error and keeps the typed text', async () => {
    const { services, stores } = await openFirstContactForm();
    services.storage.shouldFailWrites = true;
    await press('Start counting');
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('J')).toBeOnTheScreen();
    expect(stores.contacts.getState().contacts).toEqual([]);
  });

  test('closing an edited form asks first and can keep the text', async () => {
    await openFirstContactForm();
    await press('Close');
    await press('Keep editing');
    expect(screen.getByDisplayValue('J')).toBeOnTheScreen();
  });

  test('discarding an edited form closes it', async () => {
    const app = await openFirstContactForm();
    await press('Close');
    await press('Discard');
    expect(app.getPathname()).toBe('/welcome');
  });
});

describe('managing contacts', () => {
  test('the switcher changes the contact that Home shows', async () => {
    const contacts = [buildContact(), buildContact({ id: 'm', nickname: 'M', dayCount: 2 })];
    await renderApp({ data: { contacts, settings: PREMIUM_SETTINGS } });
    await press('No contact with J');
    await press('M', 'radio');
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^2 days/);
  });

  test('an edited nickname shows on Home', async () => {
    await renderApp({ data: { contacts: [buildContact()] } });
    await press('No contact with J');
    await press('Edit this contact');
    fillField('Nickname', 'Jo');
    await press('Save changes');
    expect(getControl('No contact with Jo')).toBeOnTheScreen();
  });

  test('an archived contact is read-only on Home', async () => {
    await openContactActions({ contacts: [buildContact()] });
    await press('Archive');
    await press('J');
    await press('Show on Home');
    expect(screen.getByText(/This contact is archived/)).toBeOnTheScreen();
    expect(queryControl('Broke contact')).toBeNull();
  });

  test('an unarchived contact accepts changes again', async () => {
    await openContactActions({ contacts: [buildContact({ archived: true })] });
    await press('Unarchive');
    await press('Back');
    expect(getControl('Broke contact')).toBeOnTheScreen();
  });

  test('unarchiving a second contact on the free tier opens the Paywall', async () => {
    const app = await openContactActions({
      contacts: [buildContact({ archived: true }), buildContact({ id: 'm', nickname: 'M' })],
    });
    await press('Unarchive');
    expect(app.getPathname()).toBe('/paywall');
  });

  test('deleting a contact first names what goes with it', async () => {
    await openContactActions({
      contacts: [buildContact()],
      urges: [buildUrge(), buildUrge()],
      redFlags: [buildRedFlag()],
    });
    await press('Delete contact');
    expect(screen.getByText(/2 urges and 1 red flag\. Journal entries stay/)).toBeOnTheScreen();
  });

  test('deleting a contact removes its logs and keeps its journal entries', async () => {
    const app = await openContactActions({
      contacts: [buildContact()],
      urges: [buildUrge()],
      journal: [buildJournalEntry({ contactId: 'j' })],
    });
    await press('Delete contact');
    await press('Delete contact');
    const { stores } = await app.restart();
    expect(stores.contacts.getState().contacts).toEqual([]);
    expect(stores.urges.getState().records).toEqual([]);
    expect(
      stores.journal.getState().records.map(({ body, contactId }) => [body, contactId]),
    ).toEqual([['Slept well.', undefined]]);
  });
});

test('a form opened with no contact invites adding one', async () => {
  await renderApp({ data: { settings: { onboarded: true } }, url: '/urges/new' });
  expect(getControl('Add a contact')).toBeOnTheScreen();
});
