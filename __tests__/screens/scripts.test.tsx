import * as Clipboard from 'expo-clipboard';

import { BUILT_IN_SCRIPTS } from '@/lib/scripts';

import { buildContact, buildScript } from '../support/builders';
import {
  fillField,
  getControl,
  press,
  queryControl,
  renderApp,
  screen,
} from '../support/renderApp';
import { PREMIUM_SETTINGS } from '../support/testServices';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function openAsFreeUser({ url = '/scripts', scripts = [] } = {}) {
  return renderApp({ data: { contacts: [buildContact()], scripts }, url });
}

function openAsPremiumUser(scripts = []) {
  const data = { settings: PREMIUM_SETTINGS, contacts: [buildContact()], scripts };
  return renderApp({ data, url: '/scripts' });
}

async function fillNewScript(title, body) {
  await press('Write your own');
  fillField('Title', title);
  fillField('Script', body);
}

describe('on the free tier', () => {
  test.each(['Decline', 'Assert', 'Pause', 'End'])(
    'acceptance 6: %s has 3 usable scripts and the rest are locked',
    async (label) => {
      await openAsFreeUser();
      await press(label, 'tab');
      const scripts = BUILT_IN_SCRIPTS.filter(({ category }) => category === label.toLowerCase());
      expect(scripts.filter(({ body }) => screen.queryByText(body))).toHaveLength(3);
      expect(screen.getAllByRole('button', { name: /, For .*, Premium$/ })).toHaveLength(
        scripts.length - 3,
      );
    },
  );

  test('acceptance 6: Copy puts exactly the body on the clipboard and confirms it', async () => {
    await openAsFreeUser();
    await press('Not meeting up');
    await press('Copy');
    expect(Clipboard.setStringAsync.mock.calls).toEqual([
      ['I’m not going to meet. Please don’t ask again.'],
    ]);
    expect(screen.getByText('Copied. Nothing was sent.')).toBeVisible();
  });

  test('a refused copy shows an error', async () => {
    Clipboard.setStringAsync.mockResolvedValueOnce(false);
    await openAsFreeUser({ url: '/scripts/decline-meeting' });
    await press('Copy');
    expect(screen.getByText(/^That wasn’t copied/)).toBeVisible();
  });

  test.each(['One last talk', 'Write your own'])('%s opens the Paywall', async (title) => {
    const app = await openAsFreeUser();
    await press(title);
    expect(app.getPathname()).toBe('/paywall');
  });

  test('a purchase continues to the script that was locked', async () => {
    await openAsFreeUser();
    await press('One last talk');
    await press(/^Subscribe for/);
    expect(screen.getByText(/^I won’t be having another conversation/)).toBeVisible();
    expect(getControl('Copy')).toBeVisible();
  });

  test.each([
    '/scripts/decline-last-talk',
    '/scripts/own',
    '/scripts/editor',
    '/scripts/editor?id=decline-last-talk',
  ])('%s is locked', async (url) => {
    await openAsFreeUser({ url, scripts: [buildScript({ id: 'own' })] });
    expect(getControl('See Premium')).toBeVisible();
  });

  test('an invalid category parameter shows Decline', async () => {
    await openAsFreeUser({ url: '/scripts?category=unknown' });
    expect(getControl('Decline', 'tab')).toBeSelected();
  });
});

describe('with Premium', () => {
  test('a new script is listed under its category', async () => {
    await openAsPremiumUser();
    await fillNewScript('  At the gate ', 'Not here.');
    await press('End', 'tab');
    await press('Save script');
    expect(getControl('End', 'tab')).toBeSelected();
    expect(getControl('At the gate')).toHaveAccessibleName('At the gate, Not here.');
  });

  test('the editor starts in the selected category', async () => {
    await openAsPremiumUser();
    await press('Pause', 'tab');
    await press('Write your own');
    expect(getControl('Pause', 'tab')).toBeSelected();
  });

  test('a script at both length limits is saved', async () => {
    const { stores } = await openAsPremiumUser();
    await fillNewScript('t'.repeat(60), 'b'.repeat(1000));
    await press('Save script');
    expect(stores.scripts.getState().records).toHaveLength(1);
  });

  test.each([
    ['Enter a title.', ' ', 'No.'],
    ['Write what you want to say.', 'No', ' '],
    ['Title can have up to 60 characters.', 't'.repeat(61), 'No.'],
    ['Script can have up to 1,000 characters.', 'No', 'b'.repeat(1001)],
  ])('invalid input shows "%s" and saves nothing', async (expectedError, title, body) => {
    const { stores } = await openAsPremiumUser();
    await fillNewScript(title, body);
    await press('Save script');
    expect(screen.getByText(expectedError)).toBeVisible();
    expect(stores.scripts.getState().records).toEqual([]);
  });

  test('a copy of a built-in script is saved beside the original', async () => {
    await openAsPremiumUser();
    await press('A plain no');
    await press('Make it your own');
    fillField('Title', 'My no');
    await press('Save script');
    expect(screen.getAllByText('No, that doesn’t work for me.')).toHaveLength(2);
  });

  test('an edit replaces the script', async () => {
    const script = buildScript();
    const { stores } = await openAsPremiumUser([script]);
    await press('Sunday dinner');
    await press('Edit script');
    fillField('Script', 'Not this week.');
    await press('Save script');
    expect(stores.scripts.getState().records).toEqual([{ ...script, body: 'Not this week.' }]);
  });

  test('a deleted script leaves the list, and Undo restores it', async () => {
    await openAsPremiumUser([buildScript()]);
    await press('Sunday dinner');
    await press('Delete script');
    expect(queryControl('Sunday dinner')).toBeNull();
    await press('Undo');
    expect(getControl('Sunday dinner')).toBeVisible();
  });

  test('a lapse hides own scripts until the next subscription', async () => {
    const app = await openAsPremiumUser([buildScript()]);
    app.services.billing.isPremium = false;
    await app.restart({ url: '/scripts' });
    expect(queryControl('Sunday dinner')).toBeNull();

    await press('Write your own');
    await press(/^Subscribe for/);
    expect(getControl('Sunday dinner')).toBeVisible();
  });
});
