import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { DARK_COLORS } from '@/constants/colors';

import {
  buildContact,
  buildFocusWindow,
  buildJournalEntry,
  buildRedFlag,
  buildScript,
  buildUrge,
} from '../support/builders';
import { fillField, press, renderApp, screen } from '../support/renderApp';
import { PREMIUM_SETTINGS } from '../support/testServices';

const contacts = [buildContact()];

test('the chosen theme applies after a restart', async () => {
  const app = await renderApp({ data: { contacts }, url: '/settings' });
  await press('Dark', 'tab');
  await app.restart();
  expect(screen.getByRole('heading', { name: 'Home' })).toHaveStyle({ color: DARK_COLORS.text });
});

test('with haptics off a choice plays none', async () => {
  await renderApp({ data: { contacts, settings: { hapticsEnabled: false } }, url: '/settings' });
  await press('Dark', 'tab');
  expect(Haptics.selectionAsync).not.toHaveBeenCalled();
});

test('Restore purchases turns Premium on', async () => {
  const { services } = await renderApp({ data: { contacts }, url: '/settings' });
  services.billing.isPremium = true;
  await press('Restore purchases');
  expect(screen.getByText('Premium is on')).toBeOnTheScreen();
});

test('Manage subscription opens the store’s subscription page', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ data: { contacts }, url: '/settings' });
  await press('Manage subscription');
  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/\/account\/subscriptions$/));
});

describe('Delete all data', () => {
  async function openDeleteSheet() {
    const app = await renderApp({
      url: '/settings',
      data: {
        contacts,
        settings: PREMIUM_SETTINGS,
        urges: [buildUrge()],
        redFlags: [buildRedFlag()],
        journal: [buildJournalEntry()],
        scripts: [buildScript()],
        focusWindows: [buildFocusWindow()],
      },
    });
    await press('Delete all data');
    return app;
  }

  async function confirmDeletion(keyword = 'DELETE') {
    fillField('Type DELETE to confirm', keyword);
    await press('Delete everything');
  }

  test('acceptance 10: typing DELETE returns to Welcome with empty lists', async () => {
    const { stores, getPathname } = await openDeleteSheet();
    await confirmDeletion();
    expect(getPathname()).toBe('/welcome');
    const { urges, redFlags, journal, scripts, focusWindows } = stores;
    expect(
      [urges, redFlags, journal, scripts, focusWindows].flatMap(
        (store) => store.getState().records,
      ),
    ).toEqual([]);
  });

  test('only the entitlement stays in storage', async () => {
    const app = await openDeleteSheet();
    await confirmDeletion();
    expect(await app.services.storage.getAllKeys()).toEqual(['settings']);
    app.services.billing.mode = 'unreachable';
    expect((await app.restart()).stores.settings.getState()).toMatchObject({
      onboarded: false,
      entitlementPremium: true,
    });
  });

  test('the navigation history holds no way back', async () => {
    await openDeleteSheet();
    await confirmDeletion();
    expect(router.canGoBack()).toBe(false);
  });

  test('any other text deletes nothing', async () => {
    const { stores } = await openDeleteSheet();
    await confirmDeletion('delete');
    expect(screen.getByText('Type DELETE in capital letters.')).toBeOnTheScreen();
    expect(stores.urges.getState().records).toHaveLength(1);
  });

  test('a failed deletion is shown and keeps the data', async () => {
    const { services, stores } = await openDeleteSheet();
    services.storage.shouldFailWrites = true;
    await confirmDeletion();
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(stores.urges.getState().records).toHaveLength(1);
  });
});
