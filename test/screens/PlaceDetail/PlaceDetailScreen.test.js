import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../../src/domain/AppError';
import { saveDraft } from '../../../src/store/draftActions';
import { deletePlaces } from '../../../src/store/placeActions';
import { selectPlaceTheme } from '../../../src/store/selectors';
import { turnOnSync } from '../../../src/store/syncActions';
import { deleteTheme } from '../../../src/store/themeActions';
import {
  addPlace,
  addTheme,
  createTestApp,
  getCollection,
  getPlace,
} from '../../support/factories';
import { createFakeIdentity } from '../../support/fakes/createFakeIdentity';
import { openPlace, openTheme } from '../../support/navigation';
import { attachPhoto } from '../../support/photos';
import { press, renderApp } from '../../support/renderApp';

const LOCATION = { latitude: 38.7181, longitude: -9.1422, address: 'Rua Garrett 120, Lisbon' };

let storedApp;
let theme;

beforeEach(async () => {
  storedApp = await createTestApp();
  theme = await addTheme(storedApp, {
    fields: { 'Terrace?': 'toggle', Price: 'number', Website: 'link', Visited: 'date' },
  });
});

/** Saves a place, lets `arrange(place)` change it, and shows it in a newly started app. */
async function renderPlace(properties, arrange) {
  const place = await addPlace(storedApp, theme, properties);
  await arrange?.(place);
  const { app, services } = await renderApp(storedApp.services);
  await openTheme(selectPlaceTheme(getCollection(app), place).name);
  await openPlace(place.name);
  return { app, services, place };
}

describe('content', () => {
  test('shows the address and a map with the pin', async () => {
    await renderPlace(LOCATION);

    expect(screen.getByText(LOCATION.address)).toBeOnTheScreen();
    expect(screen.getByTestId('map-view').props.markers).toMatchObject([
      { latitude: 38.7181, longitude: -9.1422 },
    ]);
  });

  test('shows false and 0 as values', async () => {
    await renderPlace({ values: { 'Terrace?': false, Price: 0 } });

    expect(screen.getByText('No')).toBeOnTheScreen();
    expect(screen.getByText('0')).toBeOnTheScreen();
  });

  test('omits empty sections', async () => {
    await renderPlace();

    expect(screen.queryByRole('heading', { name: /^(Notes|Details)$/ })).toBeNull();
  });

  test('shows the values of a place whose theme was deleted elsewhere', async () => {
    await deleteTheme(storedApp, theme.id);

    await renderPlace({ values: { Visited: '2026-05-01' } });

    expect(screen.getByText('Unsorted')).toBeOnTheScreen();
    expect(screen.getByText('1 May 2026')).toBeOnTheScreen();
  });

  test('shows no edit that is dated before the place was added', async () => {
    await renderPlace({ createdAt: '2099-01-03T12:00:00.000Z' });

    expect(screen.getByText('Added 3 Jan 2099')).toBeOnTheScreen();
  });

  test('says so when the place is deleted elsewhere', async () => {
    const { app, place } = await renderPlace();

    await act(() => deletePlaces(app, [place.id]));

    expect(screen.getByRole('heading', { name: 'This place was deleted' })).toBeOnTheScreen();
  });
});

describe('photo', () => {
  test('opens in the viewer', async () => {
    await renderPlace({}, (place) => attachPhoto(storedApp, place));

    await press('View photo');

    expect(screen.getByLabelText('Photo of Fábrica')).toBeOnTheScreen();
  });

  test('has a badge while it is not on this device', async () => {
    await renderPlace({ photoId: storedApp.services.crypto.createUuid() });

    expect(screen.getByText('Photo not on this device yet')).toBeOnTheScreen();
  });

  test('has a badge after its upload has failed', async () => {
    const { app, services } = await renderPlace({}, (place) => attachPhoto(storedApp, place));
    jest.spyOn(services.mediaStore, 'put').mockRejectedValue(new Error('Upload failed'));
    Object.assign(services.identity, createFakeIdentity('collector'));

    await act(() => turnOnSync(app));

    expect(await screen.findByText('Upload failed, will retry')).toBeOnTheScreen();
  });

  test('has no upload badge while sync is off', async () => {
    await renderPlace({}, (place) => attachPhoto(storedApp, place));

    expect(screen.queryByText('Photo waiting to upload')).toBeNull();
  });
});

describe('links', () => {
  test('a link value opens in the browser', async () => {
    const { services } = await renderPlace({ values: { Website: 'https://example.com/menu' } });

    await press('Website, example.com/menu', 'link');

    expect(services.links.openUrl).toHaveBeenCalledWith('https://example.com/menu');
  });

  test('a link in the notes opens in the browser', async () => {
    const { services } = await renderPlace({ notesMarkdown: 'https://example.com' });

    fireEvent(await screen.findByTestId('html-view'), 'linkPress', 'https://example.com/');

    expect(services.links.openUrl).toHaveBeenCalledWith('https://example.com/');
  });

  test('a place at latitude and longitude 0 opens in the maps app', async () => {
    const { services } = await renderPlace({ latitude: 0, longitude: 0 });

    await press('Open in maps app');

    expect(services.links.openInMapsApp).toHaveBeenCalledWith({
      latitude: 0,
      longitude: 0,
      name: 'Fábrica',
    });
  });
});

test('notes that fail to load can be tried again', async () => {
  const getWebFontCss = jest.spyOn(storedApp.services.fonts, 'getWebFontCss');
  getWebFontCss.mockRejectedValueOnce(new Error('Font asset unavailable'));
  await renderPlace({ notesMarkdown: '**great**' });

  await press('Try again');

  expect((await screen.findByTestId('html-view')).props.html).toContain('<strong>great</strong>');
});

describe('sharing', () => {
  test('the PDF gets the snapshot of the map', async () => {
    const { services } = await renderPlace(LOCATION);
    services.views.mapHandle.takeSnapshot.mockResolvedValue('data:image/jpeg;base64,SNAPSHOT');

    await press('Export PDF');

    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
    expect(services.printer.printToPdf.mock.lastCall[0]).toContain('base64,SNAPSHOT');
  });

  test('a failed export shows an error', async () => {
    const { services } = await renderPlace();
    services.printer.printToPdf.mockRejectedValue(
      new AppError('device/print-failed', 'No printer'),
    );

    await press('Export PDF');

    expect(await screen.findByText('Couldn’t create the PDF. Please try again.')).toBeOnTheScreen();
  });

  test('sending without a photo that has not arrived says so', async () => {
    await renderPlace({ photoId: storedApp.services.crypto.createUuid() });

    await press('Send place');

    expect(await screen.findByText(/so it was left out/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('a place without a location offers to add one', async () => {
    await renderPlace();

    await press('Add a location');

    expect(await screen.findByRole('button', { name: 'Use current location' })).toBeOnTheScreen();
  });

  test('a draft is offered for editing', async () => {
    await renderPlace({}, ({ id }) =>
      saveDraft(storedApp, { id, isNewPlace: false, photoId: null, formJson: '{}' }),
    );

    expect(screen.getByRole('button', { name: 'Continue editing' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function confirmDeletion() {
    await press('Delete place');
    await press('Delete');
  }

  test('cancelling keeps the place', async () => {
    const { app, place } = await renderPlace();

    await press('Delete place');
    await press('Cancel');

    expect(getPlace(app, place.id)).toBeDefined();
  });

  test('confirming deletes the place and goes back', async () => {
    const { app, place } = await renderPlace();

    await confirmDeletion();

    expect(getPlace(app, place.id)).toBeUndefined();
    expect(screen.getByRole('heading', { name: 'No places yet' })).toBeOnTheScreen();
  });

  test('Undo brings the place back', async () => {
    const { app, place } = await renderPlace();
    await confirmDeletion();

    await press('Undo');

    expect(getPlace(app, place.id)).toBeDefined();
  });

  test('a failed write stays on the place and shows an error', async () => {
    const { services } = await renderPlace();
    services.keyValueStore.setWriteFailure(true);

    await confirmDeletion();

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Fábrica' })).toBeOnTheScreen();
  });
});
