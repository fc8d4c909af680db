import { Linking } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '@/lib/time';

import { buildContact, buildFocusWindow, buildUrge } from '../support/builders';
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
import { createTestServices, PREMIUM_SETTINGS } from '../support/testServices';

const MONDAY_22_00 = Date.parse('2027-01-11T22:00:00-05:00');
const BANNER_NAME = /^Focus window, Until/;

async function openApp({
  mode = 'granted',
  url = '/focus-windows',
  now = undefined,
  ...data
} = {}) {
  const services = await createTestServices({
    settings: PREMIUM_SETTINGS,
    contacts: [buildContact()],
    ...data,
  });
  services.reminders.mode = mode;
  return renderApp({ services, url, now });
}

function openHomeAt(now, data = {}) {
  return openApp({ url: null, now, focusWindows: [buildFocusWindow()], ...data });
}

async function fillMondayWindow() {
  await press('Add focus window');
  fillField('Name', 'Nights');
  await press('Monday', 'checkbox');
}

async function pickTime(services, controlName, time) {
  await press(controlName);
  await pickDateTime(services, `2027-01-11T${time}:00`);
}

describe('adding', () => {
  test('acceptance 8: Mondays 22:00 to 07:00 reminds at 22:00 and is active on Tuesday at 01:00', async () => {
    const { services } = await openApp();
    await fillMondayWindow();
    await pickTime(services, 'Starts', '22:00');
    await pickTime(services, 'Ends', '07:00');
    await press('Save focus window');
    expect([...services.reminders.scheduledReminders.values()]).toMatchObject([
      { weekday: 1, hour: 22, minute: 0 },
    ]);

    await press('Back');
    await leaveAndReturn(13 * HOUR_MS);
    expect(getControl(/^Focus window, Until 7\sAM/)).toBeOnTheScreen();
  });

  test('an overnight window names both days in the list', async () => {
    await openApp();
    await fillMondayWindow();
    await press('Save focus window');
    expect(screen.getByText('Mon 10 PM to Tue 7 AM')).toBeOnTheScreen();
  });

  test.each(['Enter a name.', 'Choose at least one day.'])(
    'an empty form shows "%s" and saves nothing',
    async (expectedError) => {
      const { stores } = await openApp({ url: '/focus-windows/new' });
      await press('Save focus window');
      expect(screen.getByText(expectedError)).toBeOnTheScreen();
      expect(stores.focusWindows.getState().records).toEqual([]);
    },
  );

  test('equal start and end times are refused', async () => {
    const { services, stores } = await openApp();
    await fillMondayWindow();
    await pickTime(services, 'Ends', '22:00');
    await press('Save focus window');
    expect(screen.getByText(/different from the start/)).toBeOnTheScreen();
    expect(stores.focusWindows.getState().records).toEqual([]);
  });

  test('a new start clears the error about equal times', async () => {
    const { services } = await openApp();
    await fillMondayWindow();
    await pickTime(services, 'Ends', '22:00');
    await press('Save focus window');
    await pickTime(services, 'Starts', '20:00');
    expect(screen.queryAllByRole('alert')).toEqual([]);
  });

  test('a failed write keeps the form and schedules nothing', async () => {
    const { services } = await openApp();
    await fillMondayWindow();
    services.storage.shouldFailWrites = true;
    await press('Save focus window');
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(await services.reminders.getScheduledIds()).toEqual([]);
  });

  test('the hour chart prefills a daily window around the peak hour', async () => {
    await openApp({
      url: '/progress?view=insights',
      urges: Array.from({ length: 5 }, () =>
        buildUrge({ occurredAt: '2027-01-09T00:20:00-05:00' }),
      ),
    });
    await press(/^Set a focus window for 12\sAM/);
    await press('Save focus window');
    expect(getControl(/^Hardest hours, Every day, 11\sPM to 2\sAM next day/)).toBeOnTheScreen();
  });

  test('an hour parameter outside the day is ignored', async () => {
    await openApp({ url: '/focus-windows/new?hour=24' });
    expect(getControl(/^Starts, 10\sPM/)).toBeOnTheScreen();
  });
});

describe('changing', () => {
  test('an edit shows in the list', async () => {
    const { services } = await openApp({ focusWindows: [buildFocusWindow()] });
    await press('Late evenings');
    await pickTime(services, 'Starts', '21:30');
    await press('Save focus window');
    expect(getControl(/^Late evenings, Mon 9:30\sPM/)).toBeOnTheScreen();
  });

  test('a window that is switched off stays off after a restart', async () => {
    const app = await openApp({ focusWindows: [buildFocusWindow()] });
    await press('Use Late evenings', 'switch');
    await app.restart({ url: '/focus-windows' });
    expect(getControl('Use Late evenings', 'switch')).not.toBeChecked();
  });

  test('deleting an edited window does not ask to discard', async () => {
    await openApp({ focusWindows: [buildFocusWindow()] });
    await press('Late evenings');
    fillField('Name', 'Nights');
    await press('Delete focus window');
    expect(screen.getByText('Plan for the hard hours')).toBeOnTheScreen();
  });

  test('Undo brings back a deleted window with its reminder', async () => {
    const { services } = await openApp({ focusWindows: [buildFocusWindow()] });
    await press('Late evenings');
    await press('Delete focus window');
    await press('Undo');
    expect(getControl('Late evenings')).toBeOnTheScreen();
    expect(await services.reminders.getScheduledIds()).toHaveLength(1);
  });
});

describe('reminder notices', () => {
  test.each([
    ['denied', 'Reminders are off'],
    ['error', 'Reminders couldn’t be updated'],
  ])('in mode "%s" the window saves under the notice "%s"', async (mode, expectedTitle) => {
    await openApp({ mode });
    await fillMondayWindow();
    await press('Save focus window');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(/Reminder not set/)).toBeOnTheScreen();
  });

  test('the denied notice opens the phone’s settings', async () => {
    await openApp({ mode: 'denied', focusWindows: [buildFocusWindow()] });
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await press('Open phone settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('permission granted in the phone’s settings takes effect on return', async () => {
    const { services } = await openApp({ mode: 'denied', focusWindows: [buildFocusWindow()] });
    services.reminders.mode = 'granted';
    await leaveAndReturn(MINUTE_MS);
    expect(screen.queryByText('Reminders are off')).toBeNull();
    expect(await services.reminders.getScheduledIds()).toHaveLength(1);
  });

  test('Try again schedules the reminder after a failure', async () => {
    const { services } = await openApp({ mode: 'error', focusWindows: [buildFocusWindow()] });
    services.reminders.mode = 'granted';
    await press('Try again');
    expect(screen.getByText(/Reminder on/)).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  test('it appears on the start minute', async () => {
    await openHomeAt(MONDAY_22_00 - 30_000);
    await advanceTime(29_000);
    expect(queryControl(BANNER_NAME)).toBeNull();
    await advanceTime(1000);
    expect(getControl(BANNER_NAME)).toBeOnTheScreen();
  });

  test('it goes on the end minute', async () => {
    await openHomeAt(MONDAY_22_00 + 9 * HOUR_MS - 1000);
    expect(getControl(BANNER_NAME)).toBeOnTheScreen();
    await advanceTime(1000);
    expect(queryControl(BANNER_NAME)).toBeNull();
  });

  test.each(['Guides', 'Log', 'Toolkit', 'Progress'])('it shows on the %s tab', async (tab) => {
    await openHomeAt(MONDAY_22_00);
    await press(tab, 'tab');
    expect(getControl(BANNER_NAME)).toBeOnTheScreen();
  });

  test('it omits the window’s name', async () => {
    await openHomeAt(MONDAY_22_00);
    expect(getControl(BANNER_NAME)).not.toHaveTextContent(/Late evenings/);
  });

  test('Breathe opens the breathing reset', async () => {
    const app = await openHomeAt(MONDAY_22_00);
    await press('Breathe');
    expect(app.getPathname()).toBe('/breathing');
  });

  test('it is hidden on the free tier', async () => {
    await openHomeAt(MONDAY_22_00, { settings: { onboarded: true } });
    expect(queryControl(BANNER_NAME)).toBeNull();
  });
});

test.each(['/focus-windows', '/focus-windows/new', '/focus-windows/nights'])(
  '%s is locked on the free tier',
  async (url) => {
    const focusWindows = [buildFocusWindow({ id: 'nights' })];
    await openApp({ url, settings: { onboarded: true }, focusWindows });
    expect(getControl('See Premium')).toBeOnTheScreen();
  },
);
