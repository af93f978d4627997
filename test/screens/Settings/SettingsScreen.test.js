import { screen, waitFor } from '@testing-library/react-native';
import { createBackupFile, createPopulatedApp, restoreBytes } from '../../support/backups';
import { createTestApp, getCollection } from '../../support/factories';
import { renderTab } from '../../support/navigation';
import { press } from '../../support/renderApp';
import { readSharedFile } from '../../support/sharing';

function openSettings(storedApp) {
  return renderTab('Settings', storedApp?.services);
}

async function openPopulatedSettings() {
  const { app, place } = await createPopulatedApp();
  return { ...(await openSettings(app)), place };
}

test('stores the chosen photo quality', async () => {
  const { services } = await openSettings();

  await press('Smaller, 1280 px', 'radio');

  expect(screen.getByRole('radio', { name: 'Smaller, 1280 px' })).toBeChecked();
  expect(getCollection(await createTestApp(services)).photoQuality).toBe('small');
});

test('has nothing to export or back up in an empty collection', async () => {
  await openSettings();

  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Back up' })).toBeDisabled();
});

test('hides "Needs a location" while no place needs one', async () => {
  await openSettings();

  expect(screen.queryByText('Needs a location')).toBeNull();
});

test('counts the places that need a location', async () => {
  await openPopulatedSettings();

  expect(screen.getByRole('button', { name: 'Needs a location, 1' })).toBeOnTheScreen();
});

test('exports the whole collection', async () => {
  await openPopulatedSettings();

  await press('Export');

  expect(screen.getByText('Export everything')).toBeOnTheScreen();
});

test('takes a backup that is picked for import to the restore', async () => {
  const content = await createBackupFile();
  const { services } = await openSettings();
  await services.documents.queueFiles([{ name: 'backup.zip', content }]);

  await press('Import');

  expect(await screen.findByText('1 place to add')).toBeOnTheScreen();
});

test('links to Google Takeout from the import help', async () => {
  const { services } = await openSettings();
  await press('Moving from another app?');

  await press('Open Google Takeout', 'link');

  expect(services.links.openUrl).toHaveBeenCalledWith('https://takeout.google.com');
});

describe('Back up', () => {
  test('shares a file that restores', async () => {
    const { services } = await openPopulatedSettings();
    const emptyApp = await createTestApp();

    await press('Back up');
    await press('Save backup');

    await restoreBytes(emptyApp, await readSharedFile(services));
    expect(getCollection(emptyApp).places).toMatchObject([{ name: 'Fábrica' }]);
  });

  test('names a place whose photo the device lacks', async () => {
    const { services, place } = await openPopulatedSettings();
    await services.files.remove(services.files.getDocumentUri(place.photo.localUri));

    await press('Back up');

    expect(await screen.findByText(/1 photo is not on this device.*“Fábrica”/)).toBeOnTheScreen();
  });

  test('can be repeated after the disk was full', async () => {
    const { services } = await openPopulatedSettings();
    services.files.setWriteFailure(true);
    await press('Back up');
    await screen.findByText(/Check that your device has free space/);
    services.files.setWriteFailure(false);

    await press('Try again');

    expect(await screen.findByText('Your backup is ready')).toBeOnTheScreen();
  });

  test('discards the partial file when cancelled', async () => {
    const { files } = (await openPopulatedSettings()).services;
    const backupsUri = files.getCacheUri('backups');
    let finishRead;
    jest
      .spyOn(files, 'readBytes')
      .mockReturnValueOnce(new Promise((resolve) => (finishRead = resolve)));
    await press('Back up');
    await waitFor(async () => expect(await files.exists(backupsUri)).toBe(true));

    await press('Cancel');
    await waitFor(() =>
      expect(screen.queryByText('Making your backup', { includeHiddenElements: true })).toBeNull(),
    );
    finishRead(Uint8Array.of(1));

    await waitFor(async () => expect(await files.exists(backupsUri)).toBe(false));
  });
});
