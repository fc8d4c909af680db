import { useLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { buildContact } from '../support/builders';
import { getControl, press, queryControl, renderApp, screen } from '../support/renderApp';

async function openSafety(regionCode = 'US') {
  useLocales.mockReturnValue([{ languageTag: 'en-US', regionCode }]);
  const app = await renderApp();
  await press('Safety');
  return app;
}

test.each(['Guides', 'Log', 'Home', 'Toolkit', 'Progress'])(
  'Safety is one tap from the %s tab',
  async (tabName) => {
    await renderApp({ data: { contacts: [buildContact()] } });
    await press(tabName, 'tab');
    await press('Safety');
    expect(screen.getByText('In danger right now?')).toBeOnTheScreen();
  },
);

test('it shows the numbers of the phone’s region as text', async () => {
  await openSafety('AU');
  expect(screen.getByText('Emergency services: 000')).toBeOnTheScreen();
  expect(screen.getByText('1800 737 732')).toBeOnTheScreen();
  expect(screen.getByText('13 11 14')).toBeOnTheScreen();
});

test.each(['JP', null])('region %s gets general advice and no call button', async (regionCode) => {
  await openSafety(regionCode);
  expect(screen.getByText(/Call your local emergency number\. In Europe/)).toBeOnTheScreen();
  expect(queryControl(/^Call/)).toBeNull();
});

test('a chosen country is kept after a restart', async () => {
  const app = await openSafety();
  await press('United States');
  await press('United Kingdom', 'radio');
  await app.restart({ url: '/safety' });
  expect(getControl('Call 999')).toBeOnTheScreen();
});

test('a chosen country shows even when it cannot be saved', async () => {
  const { services } = await openSafety();
  services.storage.shouldFailWrites = true;
  await press('United States');
  await press('United Kingdom', 'radio');
  expect(getControl('Call 999')).toBeOnTheScreen();
});

test('a call button opens the dialer', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openSafety();
  await press('Call National Domestic Violence Hotline');
  expect(openUrl).toHaveBeenCalledWith('tel:18007997233');
});

test('a phone that cannot call is told the number to dial', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler'));
  await openSafety();
  await press('Call 911');
  expect(screen.getByText(/Dial 911 from any phone/)).toBeOnTheScreen();
});
