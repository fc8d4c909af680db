import { buildContact, buildUrge, getTimestampDaysAgo, NOW } from '../support/builders';
import {
  advanceTime,
  fillField,
  fireEvent,
  getControl,
  navigateTo,
  pickDateTime,
  press,
  queryControl,
  renderApp,
  screen,
} from '../support/renderApp';

const getUrges = ({ stores }) => stores.urges.getState().records;
const getContact = ({ stores }) => stores.contacts.getState().contacts[0];

/** Takes three taps from Home. */
async function fillUrgeForm() {
  const app = await renderApp({ data: { contacts: [buildContact({ dayCount: 10 })] } });
  await press('Log urge');
  await press('Loneliness', 'radio');
  await press('7', 'radio');
  return app;
}

async function saveContactedUrge(date = undefined) {
  const app = await fillUrgeForm();
  await press('I contacted them', 'switch');
  if (date) await pickUrgeTime(app, date);
  await press('Save urge');
  return app;
}

async function pickUrgeTime({ services }, date) {
  await press('Time and notes');
  await press('Pick a date', 'radio');
  await pickDateTime(services, date);
}

async function openStoredUrge(urge) {
  const app = await renderApp({ data: { contacts: [buildContact()], urges: [urge] }, url: '/log' });
  await press('Memory');
  return app;
}

describe('logging an urge', () => {
  test('four taps from Home save an urge with the defaults', async () => {
    const app = await fillUrgeForm();
    await press('Save urge');
    expect(app.getPathname()).toBe('/');
    expect(getUrges(await app.restart())).toEqual([
      {
        id: expect.any(String),
        contactId: 'j',
        occurredAt: '2027-01-11T12:00:00-05:00',
        trigger: 'loneliness',
        strength: 7,
        action: 'none',
        contacted: false,
      },
    ]);
  });

  test('the action, the time and both notes are stored', async () => {
    const app = await fillUrgeForm();
    await press('Walked', 'radio');
    await press('Time and notes');
    await press('Last night', 'radio');
    fillField('More about what set it off', ' Our song ');
    fillField('More about what you did', 'Around the block');
    await press('Save urge');
    expect(getUrges(app)).toMatchObject([
      {
        action: 'walked',
        occurredAt: '2027-01-10T22:00:00-05:00',
        triggerNote: 'Our song',
        actionNote: 'Around the block',
      },
    ]);
  });

  test('pressing the selected action clears it', async () => {
    const app = await fillUrgeForm();
    await press('Walked', 'radio');
    await press('Walked', 'radio');
    await press('Save urge');
    expect(getUrges(app)).toMatchObject([{ action: 'none' }]);
  });

  test('a missing trigger and strength show inline errors and save nothing', async () => {
    const app = await renderApp({ data: { contacts: [buildContact()] }, url: '/urges/new' });
    await press('Save urge');
    expect(screen.getByText('Choose what set it off.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a strength from 1 to 10.')).toBeOnTheScreen();
    expect(getUrges(app)).toEqual([]);
  });

  test('an error in a collapsed field expands it', async () => {
    const app = await fillUrgeForm();
    await pickUrgeTime(app, NOW + 60_000);
    await press('Time and notes');
    await press('Save urge');
    expect(screen.getByText('The time can’t be in the future.')).toBeOnTheScreen();
  });

  test('pressing Save twice quickly stores one record', async () => {
    const app = await fillUrgeForm();
    const saveButton = getControl('Save urge');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(getUrges(app)).toHaveLength(1);
  });

  test('the draft is intact after Why I left', async () => {
    await fillUrgeForm();
    await press('Why I left');
    await press('Back');
    expect(getControl('Loneliness', 'radio')).toBeChecked();
    expect(getControl('7', 'radio')).toBeChecked();
  });

  test.each([[['Breathe first']], [['Why I left', 'Breathe for 2 minutes']]])(
    'Log urge after breathing through %j returns to the draft',
    async (buttonNames) => {
      await fillUrgeForm();
      for (const name of buttonNames) await press(name);
      await advanceTime(121_000);
      await press('Log urge');
      expect(getControl('7', 'radio')).toBeChecked();
    },
  );
});

describe('an urge that ended in contact', () => {
  test('acceptance 3: accepting the reset shows 0 days, stores a relapse and keeps milestones', async () => {
    const app = await saveContactedUrge();
    await press('Reset counter');
    await press('Reset counter');
    await press('Done');
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^0 days/);

    const restartedApp = await app.restart();
    expect(getUrges(restartedApp)).toMatchObject([{ contacted: true }]);
    expect(getContact(restartedApp).relapses).toMatchObject([
      { previousStartAt: getTimestampDaysAgo(10) },
    ]);
    await press('Progress', 'tab');
    expect(screen.getByText('Earned 1, 3 and 7 days')).toBeOnTheScreen();
  });

  test('the reset takes the urge’s time, including a positive UTC offset', async () => {
    const occurredAt = '2027-01-10T07:30:00+08:00';
    const app = await openStoredUrge(buildUrge({ occurredAt }));
    await press('I contacted them', 'switch');
    await press('Save changes');
    await press('Reset counter');
    await press('Reset counter');
    expect(getContact(app).startAt).toBe(occurredAt);
  });

  test('declining keeps the urge and the counter', async () => {
    const app = await saveContactedUrge();
    await press('Keep my counter');
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^10 days/);
    expect(getUrges(app)).toMatchObject([{ contacted: true }]);
  });

  test('a time before the current start saves without an offer', async () => {
    const app = await saveContactedUrge(getTimestampDaysAgo(11));
    expect(queryControl('Reset counter')).toBeNull();
    expect(getUrges(app)).toHaveLength(1);
  });
});

describe('an existing urge', () => {
  test('an edit shows in the list and keeps the recorded time', async () => {
    const urge = buildUrge({ occurredAt: '2027-01-10T07:30:00+08:00' });
    const app = await openStoredUrge(urge);
    await press('9', 'radio');
    await press('Save changes');
    expect(getControl('Memory, strength 9 of 10')).toBeOnTheScreen();
    expect(getUrges(app)).toEqual([{ ...urge, strength: 9 }]);
  });

  test('its notes are shown without expanding', async () => {
    await openStoredUrge(buildUrge({ triggerNote: 'Our song' }));
    expect(screen.getByDisplayValue('Our song')).toBeOnTheScreen();
  });

  test('a delete returns to the list without asking about unsaved changes', async () => {
    const app = await openStoredUrge(buildUrge());
    await press('9', 'radio');
    await press('Delete urge');
    expect(screen.getByText('No urges logged')).toBeOnTheScreen();
    expect(getUrges(app)).toEqual([]);
  });

  test('Undo restores the deleted urge', async () => {
    const urge = buildUrge();
    const app = await openStoredUrge(urge);
    await press('Delete urge');
    await press('Undo');
    expect(getControl('Memory')).toBeOnTheScreen();
    expect(getUrges(await app.restart())).toEqual([urge]);
  });

  test('a failed delete shows the error and stays on the form', async () => {
    const { services } = await openStoredUrge(buildUrge());
    services.storage.shouldFailWrites = true;
    await press('Delete urge');
    expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
    expect(getControl('Save changes')).toBeOnTheScreen();
  });

  test('an unknown id shows Not found', async () => {
    await renderApp({ data: { contacts: [buildContact()] } });
    await navigateTo('/urges/missing');
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});
