import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSpotFile } from '../../support/createSpotFile';
import { addPlace, addTheme, createTestApp, getCollection } from '../../support/factories';
import { createJpegBytes } from '../../support/fakes/createFakeImages';
import { openPlaceForm } from '../../support/navigation';
import { enterText, press, renderApp } from '../../support/renderApp';

let storedApp;

beforeEach(async () => {
  storedApp = await createTestApp();
});

async function receiveFile(content, name = 'Fábrica.spot') {
  await act(async () =>
    storedApp.services.incomingFiles.receiveFile({ name, content: await content }),
  );
}

async function renderPreview(content = createSpotFile(), name) {
  const view = await renderApp(storedApp.services);
  await receiveFile(content, name);
  return view;
}

async function importPlace() {
  await press('Import');
  await screen.findByText('Imported');
}

const findSelectedChoice = () => screen.findByRole('radio', { checked: true });

describe('opening', () => {
  test('a file that starts the app shows its summary', async () => {
    await receiveFile(createSpotFile());

    await renderApp(storedApp.services);

    expect(await screen.findByRole('heading', { name: 'Fábrica' })).toBeOnTheScreen();
    expect(screen.getByText('The flat white is great.')).toBeOnTheScreen();
    expect(screen.getByText('Terrace? · Yes')).toBeOnTheScreen();
  });

  test('a file with a .zip extension opens too', async () => {
    await renderPreview(createSpotFile(), 'Archive.zip');

    expect(await screen.findByRole('heading', { name: 'Fábrica' })).toBeOnTheScreen();
  });

  test('a file picked with Import in Settings opens too', async () => {
    const { services } = await renderApp(storedApp.services);
    await services.documents.queueFiles([
      { name: 'Fábrica.spot', content: await createSpotFile() },
    ]);

    await press('Settings', 'tab');
    await press('Import');

    expect(await screen.findByRole('heading', { name: 'Fábrica' })).toBeOnTheScreen();
  });

  test('an open editor keeps its text through an import', async () => {
    await addPlace(storedApp, await addTheme(storedApp), { name: 'Lello' });
    await renderApp(storedApp.services);
    await openPlaceForm('Cafés', 'Lello');
    await enterText('Name', 'Livraria Lello');

    await receiveFile(createSpotFile());
    await importPlace();
    await press('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Livraria Lello');
  });

  test('closing the preview changes nothing and leaves no file', async () => {
    const { app, services } = await renderPreview(createSpotFile({}, await createJpegBytes()));
    await findSelectedChoice();

    await press('Close');

    expect(getCollection(app)).toMatchObject({ places: [], themes: [] });
    expect([...services.files.contents.keys()]).toEqual([]);
  });

  test('a file from a newer version is refused', async () => {
    await renderPreview(createSpotFile({ version: 2 }));

    expect(
      await screen.findByRole('heading', { name: "This file can't be read" }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });
});

describe('theme choice', () => {
  test('without themes, creating one is the only choice', async () => {
    await renderPreview();

    expect(await screen.findByRole('radio')).toHaveAccessibleName('Create theme Cafés');
  });

  test('a theme with the same name is preselected', async () => {
    await addTheme(storedApp, { name: 'cafés' });

    await renderPreview();

    expect(await findSelectedChoice()).toHaveAccessibleName('Use your theme cafés');
  });

  test('a matching theme that would overflow the notes is not preselected', async () => {
    await addTheme(storedApp);

    await renderPreview(createSpotFile({ place: { notesMarkdown: 'x'.repeat(20000) } }));

    expect(await findSelectedChoice()).toHaveAccessibleName('Create theme Cafés');
  });

  test('names the values that will go to the notes', async () => {
    await addTheme(storedApp);

    await renderPreview();

    expect(
      await screen.findByText('Terrace? and Website will be added to the notes.'),
    ).toBeOnTheScreen();
  });

  test('another theme can be chosen', async () => {
    const trips = await addTheme(storedApp, { name: 'Trips' });
    const { app } = await renderPreview();

    await press('Choose another theme', 'radio');
    await press('Trips', 'radio');
    await importPlace();

    expect(getCollection(app)).toMatchObject({
      places: [{ themeId: trips.id }],
      themes: [{ name: 'Trips' }],
    });
  });
});

describe('importing', () => {
  test('a double tap makes one place with one photo', async () => {
    const { app } = await renderPreview(createSpotFile({}, await createJpegBytes()));
    const importButton = await screen.findByRole('button', { name: 'Import' });

    await act(async () => {
      fireEvent.press(importButton);
      fireEvent.press(importButton);
    });
    await screen.findByText('Imported');

    expect([...app.database.getSnapshot().placeEntries.values()]).toMatchObject([
      { photos: { length: 1 } },
    ]);
  });

  test('a damaged photo is announced, and the place is imported without it', async () => {
    const { app } = await renderPreview(createSpotFile({}, 'not an image'));

    expect(await screen.findByText(/The photo in this file is damaged/)).toBeOnTheScreen();
    await importPlace();

    expect(getCollection(app).places).toMatchObject([{ name: 'Fábrica', photoId: null }]);
  });

  test('a failed write shows an error and changes nothing', async () => {
    const { app, services } = await renderPreview(createSpotFile({}, await createJpegBytes()));
    const snapshot = app.database.getSnapshot();
    services.keyValueStore.setWriteFailure(true);

    await press('Import');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(app.database.getSnapshot()).toBe(snapshot);
  });

  test('an import can be repeated after a failed write', async () => {
    const { app, services } = await renderPreview(createSpotFile({}, await createJpegBytes()));
    services.keyValueStore.setWriteFailure(true);
    await press('Import');
    await screen.findByText(/Couldn’t save/);

    services.keyValueStore.setWriteFailure(false);
    await importPlace();

    expect(getCollection(app).places).toMatchObject([{ photo: { width: 640 } }]);
  });
});
