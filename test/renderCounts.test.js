import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { Thumbnail } from '../src/components/places/Thumbnail';
import { savePlace } from '../src/store/placeActions';
import { addManyPlaces } from './support/addManyPlaces';
import { addPlace, addTheme, createTestApp, getCollection } from './support/factories';
import { createFakeViews } from './support/fakes/createFakeViews';
import { createManualClock } from './support/fakes/createManualClock';
import { openPlaceForm, openTheme } from './support/navigation';
import { attachPhoto } from './support/photos';
import { enterText, press, renderApp } from './support/renderApp';

// Each row renders one Thumbnail, so its calls count the renders of rows.
jest.mock('../src/components/places/Thumbnail', () => ({
  Thumbnail: jest.fn(jest.requireActual('../src/components/places/Thumbnail').Thumbnail),
}));

async function renderThreeCafes(serviceOverrides) {
  const app = await createTestApp(serviceOverrides);
  const cafes = await addTheme(app);
  for (const name of ['First', 'Second', 'Third']) {
    await attachPhoto(app, await addPlace(app, cafes, { name, latitude: 1, longitude: 1 }));
  }
  return renderApp(app.services);
}

test('editing one place re-renders one row', async () => {
  const { app } = await renderThreeCafes();
  await openTheme('Cafés');
  Thumbnail.mockClear();
  await act(() => savePlace(app, { id: getCollection(app).places[0].id, changes: { rating: 5 } }));
  expect(Thumbnail).toHaveBeenCalledTimes(1);
});

test('typing in the editor, with its draft being stored, re-renders no list or map', async () => {
  const views = createFakeViews();
  const MapView = jest.fn(views.MapView);
  const clock = createManualClock();
  const { app } = await renderThreeCafes({ clock, views: { ...views, MapView } });
  await press('Map', 'tab');
  await press('Themes', 'tab');
  await openPlaceForm('Cafés', 'First');
  Thumbnail.mockClear();
  MapView.mockClear();

  await enterText('Name', 'First!');
  await enterText('Notes', 'Quiet');
  await act(() => clock.advanceTime(2000));

  expect(getCollection(app).draftById.size).toBe(1);
  expect(Thumbnail.mock.calls.length).toBe(0);
  expect(MapView.mock.calls.length).toBe(0);
});

test('a theme of 10,000 places mounts at most 40 rows', async () => {
  const app = await createTestApp();
  await addManyPlaces(app, await addTheme(app), 10000);
  await renderApp(app.services);
  await openTheme('Cafés');
  const rowCount = screen.UNSAFE_getAllByType(Thumbnail).length;
  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThanOrEqual(40);
});

test('rows and theme cards load thumbnails only', async () => {
  await renderThreeCafes();
  await press('Search', 'tab');
  const uris = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
  expect(uris).toEqual(Array(6).fill(expect.stringMatching(/\.thumbnail\.jpg$/)));
});
