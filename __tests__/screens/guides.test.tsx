import Ionicons from '@expo/vector-icons/Ionicons';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { GUIDES } from '@/lib/guides';

import { buildContact } from '../support/builders';
import {
  advanceTime,
  fillField,
  fireEvent,
  getControl,
  press,
  queryControl,
  renderApp,
  screen,
} from '../support/renderApp';
import { PREMIUM_SETTINGS } from '../support/testServices';

const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

const GUIDE_COUNT = GUIDES.length;

function openGuides(data = { contacts: [buildContact()] }) {
  return renderApp({ data, url: '/guides' });
}

describe('guide progress', () => {
  test('acceptance 4: marking Instagram done adds 1 to the summary and survives a restart', async () => {
    const app = await openGuides();
    expect(screen.getByText(`0 of ${GUIDE_COUNT} done`)).toBeVisible();
    await press('Instagram');
    await press('Mark done');
    expect(screen.getByText(`1 of ${GUIDE_COUNT} done`)).toBeVisible();

    await app.restart({ url: '/guides' });
    expect(screen.getByText(`1 of ${GUIDE_COUNT} done`)).toBeVisible();
    expect(getControl('Instagram done', 'checkbox')).toBeChecked();
  });

  test('Not applicable removes the guide from the total', async () => {
    await openGuides();
    await press('Instagram');
    await press('Not applicable');
    expect(screen.getByText(`0 of ${GUIDE_COUNT - 1} done`)).toBeVisible();
    expect(screen.getByText('For J · 1 not applicable')).toBeVisible();
  });

  test.each(['Mark done', 'Not applicable'])('%s can be reversed in the guide', async (action) => {
    await openGuides();
    await press('Instagram');
    await press(action);
    await press('Instagram');
    await press('Mark not started');
    await press('Back');
    expect(screen.getByText(`0 of ${GUIDE_COUNT} done`)).toBeVisible();
  });

  test('Undo reverses a mark', async () => {
    await openGuides();
    await press('Instagram');
    await press('Mark done');
    await press('Undo');
    expect(getControl('Instagram done', 'checkbox')).not.toBeChecked();
  });

  test('the checkbox in the list toggles the mark', async () => {
    await openGuides();
    await press('WhatsApp done', 'checkbox');
    expect(getControl('WhatsApp done', 'checkbox')).toBeChecked();
    await press('WhatsApp done', 'checkbox');
    expect(getControl('WhatsApp done', 'checkbox')).not.toBeChecked();
  });

  test('a double tap on Mark done goes back only once', async () => {
    const app = await openGuides();
    await press('Instagram');
    const button = getControl('Mark done');
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();
    expect(app.getPathname()).toBe('/guides');
  });

  test('each contact has separate progress', async () => {
    const contacts = [buildContact(), buildContact({ id: 'm', nickname: 'M' })];
    await openGuides({ settings: PREMIUM_SETTINGS, contacts });
    await press('Instagram done', 'checkbox');
    await press('No contact with J');
    await press('M', 'radio');
    expect(getControl('Instagram done', 'checkbox')).not.toBeChecked();
    await press('No contact with M');
    await press('J', 'radio');
    expect(getControl('Instagram done', 'checkbox')).toBeChecked();
  });

  test('a failed write shows an error and keeps the guide open', async () => {
    const { services } = await openGuides();
    await press('Instagram');
    services.storage.shouldFailWrites = true;
    await press('Mark done');
    expect(screen.getByText(/^That wasn’t saved/)).toBeVisible();
    expect(getControl('Mark done')).toBeVisible();
  });

  test('a read-only contact has disabled checkboxes', async () => {
    await openGuides({
      settings: { selectedContactId: 'j' },
      contacts: [buildContact({ archived: true })],
    });
    expect(getControl('Instagram done', 'checkbox')).toBeDisabled();
  });
});

describe('the list', () => {
  test('every guide names an icon that the font has', () => {
    expect(GUIDES.filter(({ icon }) => !(icon in Ionicons.glyphMap))).toEqual([]);
  });

  test('a search shows only the matching guides', async () => {
    await openGuides();
    fillField('Search apps', 'venmo');
    expect(getControl('Venmo')).toBeVisible();
    expect(queryControl('Instagram')).toBeNull();
  });

  test('a search without a match offers the full list', async () => {
    await openGuides();
    fillField('Search apps', 'pager');
    await press('Show all guides');
    expect(getControl('Instagram')).toBeVisible();
  });
});

describe('a guide', () => {
  test.each([
    ['no contact', { settings: { onboarded: true } }],
    [
      'a read-only contact',
      { settings: { selectedContactId: 'j' }, contacts: [buildContact({ archived: true })] },
    ],
  ])('is readable but cannot be marked with %s', async (_description, data) => {
    await openGuides(data);
    await press('Instagram');
    expect(screen.getByText('Open their profile.')).toBeVisible();
    expect(queryControl('Mark done')).toBeNull();
  });

  test('starts with the steps for this phone', async () => {
    await openGuides();
    await press('Messages');
    const expectedStep =
      Platform.OS === 'android' ? /^Open Google Messages/ : /^Open the conversation/;
    expect(screen.getByText(expectedStep)).toBeVisible();
  });

  test('shows the steps for the other phone on request', async () => {
    await openGuides();
    await press('Messages');
    await press(Platform.OS === 'android' ? 'iPhone' : 'Android', 'tab');
    const expectedStep =
      Platform.OS === 'android' ? /^Open the conversation/ : /^Open Google Messages/;
    expect(screen.getByText(expectedStep)).toBeVisible();
  });

  test('Open app opens the link of the platform', async () => {
    await openGuides();
    await press('Instagram');
    await press('Open app');
    expect(openUrl.mock.calls).toEqual([['instagram://']]);
  });

  test('Open app says so when the link cannot open', async () => {
    openUrl.mockRejectedValueOnce(new Error('no handler for url'));
    await openGuides();
    await press('Instagram');
    await press('Open app');
    expect(screen.getByText(/^Instagram couldn’t be opened/)).toBeVisible();
  });

  test('has no Open app button without a link', async () => {
    await openGuides();
    await press('Phone calls');
    expect(queryControl('Open app')).toBeNull();
  });

  test('with an unknown id shows Not found', async () => {
    await renderApp({ data: { contacts: [buildContact()] }, url: '/guides/pager' });
    expect(screen.getByText('Nothing here')).toBeVisible();
  });
});

describe('Before you block', () => {
  test('a tick made before any contact exists survives a restart', async () => {
    const app = await renderApp();
    await press('Not ready yet?');
    await press('Save messages first', 'checkbox');
    await app.restart();
    await press('Not ready yet?');
    expect(getControl('Save messages first', 'checkbox')).toBeChecked();
  });

  test('a second press clears only that tick', async () => {
    const settings = { checkedPreparationIds: ['messages', 'money'] };
    const { stores } = await openGuides({ settings, contacts: [buildContact()] });
    await press('Before you block');
    await press('Save messages first', 'checkbox');
    expect(stores.settings.getState().checkedPreparationIds).toEqual(['money']);
  });

  test('opens Safety before any contact exists', async () => {
    await renderApp();
    await press('Not ready yet?');
    await press('Safety');
    expect(screen.getByText('In danger right now?')).toBeVisible();
  });
});
