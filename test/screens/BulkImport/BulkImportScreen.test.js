import { screen, waitFor } from '@testing-library/react-native';

import { getCollection } from '../../support/factories';
import { importFiles, joinLines } from '../../support/importing';
import { press, renderApp } from '../../support/renderApp';

const CSV = joinLines(
  'name,lat,lon,theme,Terrace',
  'Aroma,48.5,2.5,Cafés,yes',
  'Aroma,48.5,2.5,Cafés,yes',
  'Bean,148.5,2.5,Cafés,no',
  'Summit,46.5,8.5,Hikes,',
  ',,,Hikes,no',
);
const LARGE_CSV = joinLines('name', ...Array.from({ length: 600 }, (_, index) => `Place ${index}`));

async function openImport(content = CSV) {
  const { app, services } = await renderApp();
  await services.documents.queueFiles([{ name: 'places.csv', content }]);
  await press('Import from another app');
  return { app, services };
}

/** Holds back the third write, by which time the themes and one chunk of places are stored. */
async function startBlockedImport() {
  const { app, services } = await openImport(LARGE_CSV);
  const { multiSet } = services.keyValueStore;
  let releaseWrite;
  const blockedWrite = new Promise((resolve) => {
    releaseWrite = resolve;
  });
  jest
    .spyOn(services.keyValueStore, 'multiSet')
    .mockImplementationOnce(multiSet)
    .mockImplementationOnce(multiSet)
    .mockImplementationOnce((pairs) => blockedWrite.then(() => multiSet(pairs)));
  await press('Import 600 places');
  await screen.findByText(/^[1-5]\d\d of 600 places$/);
  return { app, releaseWrite };
}

describe('the import preview', () => {
  test('shows each theme with its count and new fields', async () => {
    await openImport();

    expect(
      await screen.findByRole('checkbox', { name: 'Cafés, 2 places · New theme' }),
    ).toBeChecked();
    expect(screen.getByText('1 new field: Terrace')).toBeOnTheScreen();
  });

  test.each([
    ['skipped rows', /needs a name, an address or coordinates/, 'Row 6 of places.csv'],
    ['duplicates', /Listed more than once/, 'Aroma'],
    ['values that go to the notes', /out of range go to the notes/, 'Bean'],
  ])('explains and names %s', async (_, reason, itemName) => {
    await openImport();

    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.getByText(itemName)).toBeOnTheScreen();
  });

  test('shows the rest of a long list on request', async () => {
    await openImport(joinLines('name,notes', 'A,', ...Array(5).fill(',No name')));
    await press('Show 2 more');

    expect(screen.getByText('Row 7 of places.csv')).toBeOnTheScreen();
  });

  test('stores nothing when it is closed', async () => {
    const { app } = await openImport();
    await screen.findByText('3 new places');
    await press('Close');

    expect(getCollection(app)).toMatchObject({ places: [], themes: [] });
  });

  test('leaves out a theme that is unticked', async () => {
    const { app } = await openImport();
    await press(/^Cafés, /, 'checkbox');
    await press('Import 1 place');
    await screen.findByText('1 place imported');

    expect(getCollection(app).themes).toMatchObject([{ name: 'Hikes' }]);
  });

  test('says when everything has been imported before', async () => {
    const { app } = await importFiles({ 'places.csv': CSV });
    await app.services.incomingFiles.receiveFile({ name: 'places.csv', content: CSV });
    await renderApp(app.services);

    expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
  });

  test('names the cause when the file is refused', async () => {
    await openImport(Buffer.from('name\nCafé', 'latin1'));

    expect(await screen.findByText(/Windows-1252/)).toBeOnTheScreen();
  });
});

describe('an import', () => {
  test('puts the themes in the list', async () => {
    await openImport();
    await press('Import 3 places');
    await press('Done');

    expect(await screen.findByRole('button', { name: 'Cafés, 2 places' })).toBeOnTheScreen();
  });

  test('leads to the places that need a location', async () => {
    await openImport();
    await press('Import 3 places');
    await press('Add locations');

    expect(await screen.findByRole('heading', { name: 'Bean' })).toBeOnTheScreen();
  });

  test('can be undone from its result', async () => {
    const { app } = await openImport();
    await press('Import 3 places');
    await press('Undo import');
    await press('Remove 3 places');
    await screen.findByText(/^Import undone/);

    expect(getCollection(app)).toMatchObject({ places: [], themes: [] });
  });

  test.each(['Cancel', 'Close'])(
    'is rolled back when %s is pressed halfway',
    async (buttonName) => {
      const { app, releaseWrite } = await startBlockedImport();
      await press(buttonName);
      releaseWrite();
      await screen.findByText(/^Import undone/);

      expect(getCollection(app)).toMatchObject({ places: [], themes: [] });
      await waitFor(() => expect(screen.queryByText('Import places')).toBeNull());
    },
  );

  test('can be tried again after a failed write', async () => {
    const { services } = await openImport();
    services.keyValueStore.setWriteFailure(true);
    await press('Import 3 places');
    await screen.findByText(/free space.*0 of 3 places/);
    services.keyValueStore.setWriteFailure(false);
    await press('Try again');

    expect(await screen.findByText('3 places imported')).toBeOnTheScreen();
  });

  test('says so when undoing it fails', async () => {
    const { services } = await openImport();
    await press('Import 3 places');
    await press('Undo import');
    services.keyValueStore.setWriteFailure(true);
    await press('Remove 3 places');

    expect(await screen.findByText('The import wasn’t undone')).toBeOnTheScreen();
  });
});

describe('a file with the positions of places that have none', () => {
  async function addLocations() {
    const { app: storedApp } = await importFiles({ 'a.csv': 'name,address\nAroma,1 Quay' });
    const { app, services } = await renderApp(storedApp.services);
    const content = 'name,address,lat,lon\nAroma,1 Quay,48.5,2.5';
    await services.documents.queueFiles([{ name: 'b.csv', content }]);
    await press('Settings', 'tab');
    await press('Import');
    await press('Add 1 location');
    await screen.findByText('1 location imported');
    return app;
  }

  test('puts them on the map', async () => {
    expect(getCollection(await addLocations()).places).toMatchObject([{ latitude: 48.5 }]);
  });

  test('takes the positions away again on undo', async () => {
    const app = await addLocations();
    await press('Undo import');
    await press('Remove 1 location');

    await waitFor(() => expect(getCollection(app).places).toMatchObject([{ latitude: null }]));
  });
});
