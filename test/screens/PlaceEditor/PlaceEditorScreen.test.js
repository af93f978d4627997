import { act, fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '../../../src/domain/AppError';
import { savePlace } from '../../../src/store/placeActions';
import {
  addPlace,
  addTheme,
  createTestApp,
  getCollection,
  getValueByLabel,
} from '../../support/factories';
import { openNewPlaceForm, openPlaceForm } from '../../support/navigation';
import { enterText, flushUpdates, press, renderApp } from '../../support/renderApp';

const FIELDS = { 'Terrace?': 'toggle', Price: 'number', Visited: 'date' };
const GERMAN = { languageTag: 'de-DE', usesMiles: false, decimalSeparator: ',', paperSize: 'A4' };

let app;

async function renderEditor({ place, ...serviceOverrides } = {}) {
  const storedApp = await createTestApp(serviceOverrides);
  const cafes = await addTheme(storedApp, { fields: FIELDS });
  await addTheme(storedApp, { name: 'Trips', fields: { price: 'number' } });
  if (place) await addPlace(storedApp, cafes, place);
  ({ app } = await renderApp(storedApp.services));

  if (place) return openPlaceForm('Cafés', 'Fábrica');
  await openNewPlaceForm('Cafés');
  return enterText('Name', 'Fábrica');
}

async function saveAndReadPlace() {
  await press('Save place');
  const [place] = getCollection(app).places;
  return { ...place, values: getValueByLabel(app, place.id) };
}

async function chooseTheme(name) {
  await press(/^Theme, /);
  await press(name, 'radio');
}

describe('saving', () => {
  test('a blank name blocks the save', async () => {
    await renderEditor();
    await enterText('Name', '  ');
    await press('Save place');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('a double tap creates one place', async () => {
    await renderEditor();
    const button = screen.getByRole('button', { name: 'Save place' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    expect(getCollection(app).places).toHaveLength(1);
  });

  test('a failed write keeps the form open with an error', async () => {
    await renderEditor();
    app.services.keyValueStore.setWriteFailure(true);
    await press('Save place');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fábrica');
  });

  test('an edit that arrived while the editor was open stays', async () => {
    await renderEditor({ place: {} });
    await act(() =>
      savePlace(app, { id: getCollection(app).places[0].id, changes: { rating: 5 } }),
    );
    await enterText('Notes', 'Quiet');
    expect(await saveAndReadPlace()).toMatchObject({ rating: 5, notesMarkdown: 'Quiet' });
  });
});

describe('leaving', () => {
  test('without changes the editor closes at once', async () => {
    await renderEditor({ place: { values: { Price: 3 } } });
    await press('Close');
    expect(screen.queryByText('Save place')).toBeNull();
  });

  test('"Keep editing" keeps the input', async () => {
    await renderEditor();
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fábrica');
  });

  test('"Discard" leaves neither a place nor a draft', async () => {
    await renderEditor();
    await act(async () => app.services.lifecycle.setForeground(false));
    await press('Close');
    await press('Discard');
    expect(screen.queryByText('Save place')).toBeNull();
    expect(getCollection(app)).toMatchObject({ places: [], draftById: new Map() });
  });
});

describe('custom fields', () => {
  test("a number takes the locale's decimal comma", async () => {
    await renderEditor({ locale: GERMAN });
    await enterText('Price', '3,50');
    expect((await saveAndReadPlace()).values.Price).toBe(3.5);
  });

  test('0 and false are stored as values', async () => {
    await renderEditor({ place: { values: { 'Terrace?': true } } });
    await enterText('Price', '0');
    await press('Terrace?', 'switch');
    expect((await saveAndReadPlace()).values).toMatchObject({ Price: 0, 'Terrace?': false });
  });

  test('a date is stored as the chosen calendar day', async () => {
    await renderEditor();
    await press(/^Visited, /);
    fireEvent(screen.getByTestId('date-picker'), 'confirm', '2026-05-01');
    expect((await saveAndReadPlace()).values.Visited).toBe('2026-05-01');
  });
});

describe('changing the theme', () => {
  const place = { values: { 'Terrace?': true, Price: 3 } };

  test('values move to the same label, and the rest to the notes', async () => {
    await renderEditor({ place });
    await chooseTheme('Trips');
    expect(await saveAndReadPlace()).toMatchObject({
      values: { price: 3 },
      notesMarkdown: 'Terrace?: Yes',
    });
  });

  test('changing it back leaves the notes as they were', async () => {
    await renderEditor({ place });
    await chooseTheme('Trips');
    await chooseTheme('Cafés');
    expect(await saveAndReadPlace()).toMatchObject({ values: place.values, notesMarkdown: '' });
  });

  test('notes that would pass their limit refuse the change', async () => {
    await renderEditor({ place: { ...place, notesMarkdown: 'x'.repeat(20000) } });
    await chooseTheme('Trips');
    expect(screen.getByText(/The notes are too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Theme, Cafés' })).toBeOnTheScreen();
  });

  test('a theme created from the picker is selected', async () => {
    await renderEditor();
    await press(/^Theme, /);
    await press('New theme');
    await enterText('Name', 'Bakeries');
    await press('Create theme');
    expect(await screen.findByRole('button', { name: 'Theme, Bakeries' })).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('"Use current location" pins the position of the device', async () => {
    await renderEditor();
    await press('Use current location');
    expect(await saveAndReadPlace()).toMatchObject({ latitude: 38.7223, longitude: -9.1393 });
  });

  test('a dragged pin drops the address of its previous position', async () => {
    const geocoder = { reverseGeocode: jest.fn().mockRejectedValue(new Error('offline')) };
    await renderEditor({ geocoder, place: { latitude: 1, longitude: 1, address: 'Old Street' } });
    fireEvent(screen.getByTestId('map-marker-pin'), 'dragEnd', { latitude: 0, longitude: 0 });
    expect(await saveAndReadPlace()).toMatchObject({ latitude: 0, longitude: 0, address: null });
  });

  test('"Remove location" clears the pin and the address', async () => {
    await renderEditor({ place: { latitude: 1, longitude: 1, address: 'Old Street' } });
    await press('Remove location');
    expect(await saveAndReadPlace()).toMatchObject({
      latitude: null,
      longitude: null,
      address: null,
    });
  });
});

describe('photo', () => {
  test('a removed photo is not saved with the place', async () => {
    await renderEditor();
    await app.services.photoPicker.queuePhoto();
    await press('Take photo');
    await press('Remove photo');
    expect((await saveAndReadPlace()).photo).toBeNull();
  });

  test('a denied camera links to the system settings', async () => {
    await renderEditor();
    const { photoPicker, links } = app.services;
    photoPicker.takePhoto.mockRejectedValueOnce(new AppError('device/camera-denied', 'denied'));
    await press('Take photo');
    await press('Open settings');
    expect(links.openSystemSettings).toHaveBeenCalled();
  });

  test('a device without a camera offers only the library', async () => {
    await renderEditor({ photoPicker: { canTakePhoto: () => false } });
    expect(screen.getByRole('button', { name: 'Choose photo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });
});

test('the Preview tab renders the notes', async () => {
  await renderEditor();
  await enterText('Notes', '*quiet*');
  await press('Preview', 'tab');
  expect((await screen.findByTestId('html-view')).props.html).toContain('<em>quiet</em>');
});
