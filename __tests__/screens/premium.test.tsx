import { buildContact, buildUrge } from '../support/builders';
import {
  advanceTime,
  fireEvent,
  getControl,
  navigateTo,
  press,
  queryControl,
  renderApp,
  screen,
} from '../support/renderApp';
import { createTestServices, PREMIUM_SETTINGS } from '../support/testServices';

const SUBSCRIBE_LABEL = 'Subscribe for $14.99';

async function openPaywall(billing = {}) {
  const app = await renderApp({ data: { contacts: [buildContact()] } });
  await press('No contact with J');
  await press('Add a contact');
  Object.assign(app.services.billing, billing);
  return app;
}

describe('the Paywall', () => {
  test('acceptance 2: adding a second contact on the free tier opens it and creates nothing', async () => {
    const app = await openPaywall();
    expect(app.getPathname()).toBe('/paywall');
    expect(app.stores.contacts.getState().contacts).toHaveLength(1);
  });

  test('lists three plans with their monthly equivalents', async () => {
    await openPaywall();
    expect(screen.getAllByRole('radio').map((plan) => plan.props.accessibilityLabel)).toEqual([
      'Weekly, $2.99, $12.99 a month',
      '90 days, $14.99, $5.07 a month',
      'Yearly, $39.99, $3.33 a month',
    ]);
  });

  test('buys the selected plan', async () => {
    const { services } = await openPaywall();
    const purchase = jest.spyOn(services.billing, 'purchase');
    await press('Yearly', 'radio');
    await press('Subscribe for $39.99');
    expect(purchase).toHaveBeenCalledWith('yearly');
  });

  test('a purchase continues to what the user was doing', async () => {
    const app = await openPaywall();
    await press(SUBSCRIBE_LABEL);
    expect(app.getPathname()).toBe('/contacts/new');
  });

  test('two quick taps start one purchase', async () => {
    const { services } = await openPaywall({ mode: 'slow' });
    const purchase = jest.spyOn(services.billing, 'purchase');
    const button = getControl(SUBSCRIBE_LABEL);
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(3000);
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('a purchase that finishes after it was closed grants Premium without navigating', async () => {
    const app = await openPaywall({ mode: 'slow' });
    await press(SUBSCRIBE_LABEL);
    await press('Close');
    await advanceTime(3000);
    expect(app.stores.settings.getState().entitlementPremium).toBe(true);
    expect(app.getPathname()).toBe('/');
  });

  test('a cancelled purchase shows no error', async () => {
    await openPaywall({ mode: 'cancelled' });
    await press(SUBSCRIBE_LABEL);
    expect(screen.getByText('Nothing was charged.')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([SUBSCRIBE_LABEL, 'Restore purchases'])(
    '"%s" reports an unreachable store',
    async (label) => {
      await openPaywall({ mode: 'unreachable' });
      await press(label);
      expect(screen.getByRole('alert')).toHaveTextContent(/Store unreachable, try again\./);
    },
  );

  test('plans that failed to load appear after a retry', async () => {
    const { services } = await renderApp({ data: { contacts: [buildContact()] } });
    services.billing.mode = 'unreachable';
    await navigateTo('/paywall');
    expect(screen.getByText('Store unreachable, try again.')).toBeOnTheScreen();
    services.billing.mode = 'success';
    await press('Try again');
    expect(getControl(SUBSCRIBE_LABEL)).toBeOnTheScreen();
  });

  test('restoring with no subscription says so', async () => {
    await openPaywall();
    await press('Restore purchases');
    expect(screen.getByText(/no subscription to restore/)).toBeOnTheScreen();
  });

  test('restoring a subscription continues to what the user was doing', async () => {
    const app = await openPaywall({ isPremium: true });
    await press('Restore purchases');
    expect(app.getPathname()).toBe('/contacts/new');
  });
});

test.each(['/contacts/new', '/export', '/grounding', '/focus-windows', '/focus-windows/new'])(
  'a link to %s on the free tier shows a locked state',
  async (url) => {
    await renderApp({ data: { contacts: [buildContact()] }, url });
    expect(getControl('See Premium')).toBeOnTheScreen();
  },
);

test('launch does not wait for a slow store', async () => {
  const services = await createTestServices({ contacts: [buildContact()] });
  services.billing.mode = 'slow';
  await renderApp({ services });
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

describe('a lapse', () => {
  const urge = buildUrge({ contactId: 'j' });

  async function renderLapsedLaunch() {
    const contacts = [buildContact(), buildContact({ id: 'm', nickname: 'M' })];
    const services = await createTestServices({
      contacts,
      urges: [urge],
      settings: PREMIUM_SETTINGS,
    });
    services.billing.isPremium = false;
    return renderApp({ services });
  }

  async function keepContactActive(nickname) {
    await press(nickname, 'radio');
    await press('Keep active');
  }

  test('acceptance 11: the contact that is not chosen becomes read-only with its data intact', async () => {
    const { stores } = await renderLapsedLaunch();
    expect(screen.getByText('Which contact stays active?')).toBeOnTheScreen();
    await keepContactActive('M');
    await press('No contact with M');
    await press('J', 'radio');
    expect(screen.getByText('Read-only')).toBeOnTheScreen();
    expect(queryControl('Log urge')).toBeNull();
    expect(stores.urges.getState().records).toEqual([urge]);
  });

  test('an unanswered choice is asked again after a restart', async () => {
    const app = await renderLapsedLaunch();
    await press('Close');
    await app.restart();
    expect(screen.getByText('Which contact stays active?')).toBeOnTheScreen();
  });

  test('an answered choice survives a restart', async () => {
    const app = await renderLapsedLaunch();
    await keepContactActive('M');
    await app.restart();
    expect(getControl('No contact with M')).toBeOnTheScreen();
    expect(getControl('Log urge')).toBeOnTheScreen();
  });

  test('a notice lists what changed', async () => {
    await renderLapsedLaunch();
    await keepContactActive('M');
    expect(
      screen.getByText(/your own scripts are hidden and focus reminders have stopped/),
    ).toBeOnTheScreen();
  });

  test('subscribing again makes every contact writable', async () => {
    const app = await renderLapsedLaunch();
    await keepContactActive('M');
    app.services.billing.isPremium = true;
    await app.restart();
    await press('No contact with M');
    await press('J', 'radio');
    expect(getControl('Log urge')).toBeOnTheScreen();
  });
});
