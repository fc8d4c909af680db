import { buildFullData, exportText, getRecords, launchWithData } from '../support/backupSupport';
import { buildContact } from '../support/builders';
import { pressAndFinish } from '../support/pressAndFinish';
import { fireEvent, getControl, press, renderApp, screen } from '../support/renderApp';

describe('export', () => {
  const openExport = (settings) => renderApp({ data: buildFullData(settings), url: '/export' });

  test('warns that anyone can read the file', async () => {
    await openExport();
    expect(screen.getByText('Anyone who gets a file can read it')).toBeVisible();
  });

  test.each([
    ['Share backup', 'application/json'],
    ['Share spreadsheet', 'text/csv'],
  ])('%s shares one file, even when it is tapped twice', async (name, mimeType) => {
    const { services } = await openExport();
    fireEvent.press(getControl(name));
    await pressAndFinish(name);
    expect(services.files.exportedFiles).toMatchObject([{ mimeType }]);
  });

  test('a failure is shown', async () => {
    const { services } = await openExport();
    jest.spyOn(services.files, 'shareExport').mockRejectedValue(new Error('ENOSPC'));
    await pressAndFinish('Share backup');
    expect(screen.getByText(/The file wasn’t shared/)).toBeVisible();
  });

  test('the route is locked on the free tier', async () => {
    await openExport({ entitlementPremium: false });
    expect(getControl('See Premium')).toBeVisible();
  });

  test('old files are removed at the next launch', async () => {
    const app = await openExport();
    await pressAndFinish('Share backup');
    await app.restart();
    expect(app.services.files.exportedFiles).toEqual([]);
  });
});

describe('restore', () => {
  async function chooseExport({ data = buildFullData(), format = 'json' } = {}) {
    const app = await renderApp();
    app.services.files.pickedContent = await exportText(await launchWithData(data), format);
    await press('Restore from a file');
    await pressAndFinish('Choose a file');
    return app;
  }

  test('previews the counts before anything changes', async () => {
    const { stores } = await chooseExport();
    expect(screen.getByLabelText('Urges: 2')).toBeVisible();
    expect(getRecords(stores).contacts).toEqual([]);
  });

  test('from Welcome ends on Home with the restored counter', async () => {
    await chooseExport();
    await pressAndFinish('Restore');
    await press('Done');
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^10 days/);
  });

  test('shows progress while it writes', async () => {
    const { services } = await chooseExport();
    jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => undefined));
    await pressAndFinish('Restore');
    expect(screen.getByRole('progressbar', { name: 'Restoring your record' })).toBeVisible();
  });

  test('the CSV gets a message that names the JSON file', async () => {
    await chooseExport({ format: 'csv' });
    expect(screen.getByText(/Choose the JSON backup/)).toBeVisible();
  });

  test('canceling the picker shows no error', async () => {
    await renderApp({ url: '/restore' });
    await pressAndFinish('Choose a file');
    expect(screen.getByText('Bring your record back')).toBeVisible();
  });

  test('a failed write is shown, and Restore then completes', async () => {
    const { services } = await chooseExport();
    services.storage.shouldFailWrites = true;
    await pressAndFinish('Restore');
    expect(screen.getByText('Restore didn’t finish')).toBeVisible();

    services.storage.shouldFailWrites = false;
    await pressAndFinish('Restore');
    expect(screen.getByText('Your record is back')).toBeVisible();
  });

  test('several contacts on the free tier lead to the choice of the active one', async () => {
    const contacts = [buildContact(), buildContact({ id: 'm', nickname: 'M' })];
    await chooseExport({ data: { ...buildFullData(), contacts } });
    await pressAndFinish('Restore');
    await press('Done');
    expect(screen.getByText('Which contact stays active?')).toBeVisible();
  });
});
