import * as Haptics from 'expo-haptics';

import * as quickActions from '@/components/home/QuickActions';
import { resetCounter } from '@/lib/contactChanges';
import { DAY_MS, MINUTE_MS } from '@/lib/time';

import { buildContact, getTimestampDaysAgo, NOW } from '../support/builders';
import {
  advanceTime,
  fillField,
  getControl,
  leaveAndReturn,
  pickDateTime,
  press,
  queryControl,
  renderApp,
  screen,
} from '../support/renderApp';

const renderHome = (contact = buildContact()) => renderApp({ data: { contacts: [contact] } });
const getCounter = () => screen.getByRole('timer');
const getStoredContact = (stores) => stores.contacts.getState().contacts[0];

describe('the counter', () => {
  test('advances on the minute', async () => {
    await renderHome();
    await advanceTime(MINUTE_MS);
    expect(getCounter()).toHaveAccessibleName('10 days, 0 hours, 1 minute');
  });

  test('does not re-render the rest of Home when it ticks', async () => {
    const renderQuickActions = jest.spyOn(quickActions, 'QuickActions');
    await renderHome();
    expect(renderQuickActions).toHaveBeenCalled();
    renderQuickActions.mockClear();
    await advanceTime(MINUTE_MS);
    expect(renderQuickActions).not.toHaveBeenCalled();
  });

  test('catches up on return to the foreground', async () => {
    await renderHome();
    await leaveAndReturn(2 * DAY_MS);
    expect(getCounter()).toHaveAccessibleName(/^12 days/);
  });

  test('past 90 days the bar is complete', async () => {
    await renderHome(buildContact({ dayCount: 91 }));
    expect(getControl('First 90 days, Complete')).toBeOnTheScreen();
  });

  test('past 365 days the ring counts to the next full year', async () => {
    await renderHome(buildContact({ dayCount: 400 }));
    expect(getControl('Next milestone: 2 years, 330 days to go')).toBeOnTheScreen();
  });
});

describe('milestones', () => {
  test('those passed while the app was closed are stored at launch', async () => {
    const { stores } = await (await renderHome()).restart({ now: NOW + 25 * DAY_MS });
    expect(getStoredContact(stores).milestones.map(({ days }) => days)).toEqual([1, 3, 7, 14, 30]);
  });

  test('those passed in the background are stored on return', async () => {
    const { stores } = await renderHome();
    await leaveAndReturn(5 * DAY_MS);
    expect(getStoredContact(stores).milestones.at(-1).days).toBe(14);
  });

  test('several that arrive together get one celebration', async () => {
    await renderHome();
    await leaveAndReturn(25 * DAY_MS);
    expect(screen.getByText(/You reached/)).toHaveTextContent('You reached 30 days');
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('a celebration is not repeated after a restart', async () => {
    const app = await renderHome();
    await leaveAndReturn(25 * DAY_MS);
    await app.restart();
    expect(screen.queryByText(/You reached/)).toBeNull();
  });

  test('all nine are listed as earned, next or locked', async () => {
    await renderHome();
    await press('Next milestone: 14 days');
    expect(screen.getAllByLabelText(/^\d+ days?, earned/)).toHaveLength(3);
    expect(screen.getByLabelText('14 days, In 4 days')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/days, Locked/)).toHaveLength(5);
  });
});

describe('resetting', () => {
  async function openResetForm() {
    const app = await renderHome();
    await press('Broke contact');
    return app;
  }

  test('a reset at now shows zero after a restart', async () => {
    const app = await openResetForm();
    await press('Reset counter');
    await app.restart();
    expect(getCounter()).toHaveAccessibleName('0 days, 0 hours, 0 minutes');
  });

  test('the form previews what a backdated reset keeps', async () => {
    await openResetForm();
    await press('3 days ago', 'radio');
    expect(screen.getByLabelText('Longest: 7')).toBeOnTheScreen();
    expect(screen.getByLabelText('All days: 10')).toBeOnTheScreen();
  });

  test('milestones that a backdated reset brings are not celebrated', async () => {
    await openResetForm();
    await press('3 days ago', 'radio');
    await press('Reset counter');
    await press('Done');
    expect(screen.queryByText(/You reached/)).toBeNull();
  });

  test('a time before the start is refused', async () => {
    const { services, stores } = await openResetForm();
    await press('Pick a date', 'radio');
    await pickDateTime(services, NOW - 11 * DAY_MS);
    await press('Reset counter');
    expect(screen.getByText('The time can’t be before this stretch began.')).toBeOnTheScreen();
    expect(getStoredContact(stores).relapses).toEqual([]);
  });

  test('the earlier period keeps its milestones and the note', async () => {
    await openResetForm();
    fillField('Note', 'Answered a call.');
    await press('Reset counter');
    await press('Done');
    await press('Progress', 'tab');
    await press(/Earned 1, 3 and 7 days/);
    expect(screen.getByText('Answered a call.')).toBeOnTheScreen();
  });

  test('the confirmation can undo it', async () => {
    await openResetForm();
    await press('Reset counter');
    await press('Undo reset');
    expect(getCounter()).toHaveAccessibleName(/^10 days/);
  });

  describe('from the history', () => {
    const onceResetContact = resetCounter(
      buildContact(),
      'first',
      { occurredAt: getTimestampDaysAgo(6) },
      NOW,
    );
    const contacts = [
      resetCounter(onceResetContact, 'second', { occurredAt: getTimestampDaysAgo(1) }, NOW),
    ];

    test('the latest reset can be undone', async () => {
      await renderApp({ data: { contacts }, url: '/periods/second' });
      await press('Undo reset');
      await press('Undo reset');
      expect(getCounter()).toHaveAccessibleName(/^6 days/);
    });

    test('an older reset offers no undo', async () => {
      await renderApp({ data: { contacts }, url: '/periods/first' });
      expect(screen.getByText('4 days')).toBeOnTheScreen();
      expect(queryControl('Undo reset')).toBeNull();
    });
  });
});
