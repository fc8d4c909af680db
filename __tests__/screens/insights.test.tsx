import { Path } from 'react-native-svg';

import { buildContact, buildUrge, getTimestampDaysAgo } from '../support/builders';
import { fireEvent, press, queryControl, renderApp, screen } from '../support/renderApp';
import { PREMIUM_SETTINGS } from '../support/testServices';

/** With 8 points of inset on each side, each of 24 columns is 10 points wide. */
const PLOT_WIDTH = 256;

function buildUrges(count, overrides = {}) {
  return Array.from({ length: count }, () => buildUrge(overrides));
}

function openInsights(urges, data = {}) {
  return renderApp({
    data: { settings: PREMIUM_SETTINGS, contacts: [buildContact()], urges, ...data },
    url: '/progress?view=insights',
  });
}

function layOutPlot(name) {
  const plot = screen.getByRole('img', { name });
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: PLOT_WIDTH } } });
  return plot;
}

function tapPlot(name, locationX) {
  fireEvent(layOutPlot(name), 'responderRelease', { nativeEvent: { locationX } });
}

describe('threshold', () => {
  test('acceptance 7: 4 urges are not enough data, and a fifth shows the charts', async () => {
    await openInsights(buildUrges(4));
    expect(screen.getByText('Not enough data yet')).toBeOnTheScreen();

    await press('Log urge');
    await press('Memory', 'radio');
    await press('5', 'radio');
    await press('Save urge');
    expect(screen.queryByText('Not enough data yet')).toBeNull();
    expect(screen.getAllByRole('img', { name: /^(Urges by|7-day average)/ })).toHaveLength(4);
  });

  test('the prompt says how many more urges are needed', async () => {
    await openInsights([...buildUrges(2), ...buildUrges(5, { contactId: 'm' })]);
    expect(screen.getByText(/^After 3 more urges/)).toBeOnTheScreen();
  });

  test('an archived contact is not offered Log urge', async () => {
    await openInsights([], {
      settings: { ...PREMIUM_SETTINGS, selectedContactId: 'j' },
      contacts: [buildContact({ archived: true })],
    });
    expect(screen.getByText('Not enough data yet')).toBeOnTheScreen();
    expect(queryControl('Log urge')).toBeNull();
  });

  test('a range with too few urges offers all of them', async () => {
    await openInsights(buildUrges(5, { occurredAt: getTimestampDaysAgo(8) }));
    await press('7 days', 'radio');
    expect(screen.getByText(/^You logged 0 urges in the last 7 days/)).toBeOnTheScreen();

    await press('Show all urges');
    expect(screen.getByText('Urges peak around 12 PM')).toBeOnTheScreen();
  });
});

describe('charts', () => {
  const urges = [
    ...buildUrges(3, { occurredAt: '2027-01-01T22:15:00-05:00', strength: 8, action: 'walked' }),
    ...buildUrges(2, { occurredAt: '2027-01-10T08:00:00-05:00', strength: 3, trigger: 'other' }),
  ];

  test.each([
    'Urges peak around 10 PM',
    'Strength eased from 8.0 to 3.0',
    'Urges peak on Friday',
    'Top trigger: Memory',
    'What worked most: Walked',
  ])('a headline states the finding "%s"', async (name) => {
    await openInsights(urges);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('a screen reader hears every non-zero value', async () => {
    await openInsights(urges);
    expect(
      screen.getByRole('img', { name: 'Urges by weekday. Sunday: 2 urges. Friday: 3 urges.' }),
    ).toBeOnTheScreen();
  });

  test.each([
    [93, '8 AM: 2 of your 5 urges'],
    [0, '12 AM: 0 of your 5 urges'],
    [PLOT_WIDTH, '11 PM: 0 of your 5 urges'],
  ])('a tap at x = %i on the hour chart shows "%s"', async (locationX, expectedDetail) => {
    await openInsights(urges);
    tapPlot(/^Urges by hour/, locationX);
    expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
  });

  test('a tap in a gap of the strength chart shows the nearest day with a value', async () => {
    await openInsights(urges);
    // The axis spans Jan 1 to Jan 11 at 24 points a day, so this is Jan 8.
    tapPlot(/^7-day average/, 8 + 7 * 24);
    expect(screen.getByText(/^Jan 7: 8.0 out of 10/)).toBeOnTheScreen();
  });

  test('years of history with many gaps draw two paths', async () => {
    await openInsights(
      Array.from({ length: 200 }, (_, index) =>
        buildUrge({ occurredAt: getTimestampDaysAgo(index * 10) }),
      ),
    );
    expect(layOutPlot(/^7-day average/).findAllByType(Path)).toHaveLength(2);
  });

  test('urges logged in Singapore on Tuesday at 07:30 keep that weekday and hour', async () => {
    await openInsights(buildUrges(5, { occurredAt: '2027-01-05T07:30:00+08:00' }));
    expect(screen.getByText('Urges peak around 7 AM')).toBeOnTheScreen();
    expect(screen.getByText('Urges peak on Tuesday')).toBeOnTheScreen();
  });
});

describe('access', () => {
  test('the free tier gets a way to the Paywall in place of the charts', async () => {
    const app = await openInsights(buildUrges(5), { settings: { onboarded: true } });
    expect(screen.queryByText(/^Urges peak/)).toBeNull();
    await press('See Premium');
    expect(app.getPathname()).toBe('/paywall');
  });

  test('Insights is still shown after a visit to another tab', async () => {
    await openInsights([]);
    await press('Home', 'tab');
    await press('Progress', 'tab');
    expect(screen.getByRole('tab', { name: 'Insights' })).toBeSelected();
  });

  test('the next milestone on Home opens Milestones after Insights was shown', async () => {
    await openInsights([]);
    await press('Home', 'tab');
    await press(/^Next milestone/);
    expect(screen.getByRole('tab', { name: 'Milestones' })).toBeSelected();
  });
});
