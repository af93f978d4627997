import { act, screen } from '@testing-library/react-native';

import { addPlace, addTheme, createTestApp, getPlace } from '../../support/factories';
import { FAKE_GEOCODER_RESULTS } from '../../support/fakes/createFakeGeocoder';
import { enterText, press, renderApp } from '../../support/renderApp';

const [FLORE] = FAKE_GEOCODER_RESULTS;
const FLORE_SUGGESTION = `${FLORE.name}, ${FLORE.address}`;
const LOCATED_POSITION = { latitude: 48.8, longitude: 2.3 };

/** Opens the list for a theme whose places without a location are "Flore" and then "Procope". */
async function openNeedsLocation(floreChanges) {
  const storedApp = await createTestApp();
  const theme = await addTheme(storedApp);
  const createdAt = '2024-01-01T00:00:00.000Z';
  const flore = await addPlace(storedApp, theme, { name: 'Flore', createdAt, ...floreChanges });
  await addPlace(storedApp, theme, { name: 'Procope', createdAt });
  await addPlace(storedApp, theme, { name: 'Located', ...LOCATED_POSITION });
  await addPlace(storedApp, await addTheme(storedApp, { name: 'Hikes' }), { name: 'Summit' });

  const { app, services } = await renderApp(storedApp.services);
  await press('Cafés, 3 places');
  await press('More actions');
  await press('Needs a location');
  return { services, getFlore: () => getPlace(app, flore.id) };
}

describe('Needs a location', () => {
  test("counts only the theme's places without a location", async () => {
    await openNeedsLocation();

    expect(screen.getByText('Place 1 of 2')).toBeOnTheScreen();
  });

  test("searches for the name, near the theme's other places", async () => {
    const { services } = await openNeedsLocation();
    await screen.findByText('© OpenStreetMap contributors');

    expect(services.geocoder.searchAddress).toHaveBeenCalledWith('Flore', {
      near: LOCATED_POSITION,
    });
  });

  test('saves a suggestion with one tap and moves on', async () => {
    const { getFlore } = await openNeedsLocation();
    await press(FLORE_SUGGESTION);

    expect(getFlore()).toMatchObject({ ...FLORE, name: 'Flore' });
    expect(screen.getByRole('heading', { name: 'Procope' })).toBeOnTheScreen();
  });

  test('keeps an address that the place already has', async () => {
    const { getFlore } = await openNeedsLocation({ address: 'By the church' });
    await press(FLORE_SUGGESTION);

    expect(getFlore()).toMatchObject({ latitude: FLORE.latitude, address: 'By the church' });
  });

  test('returns to a place whose pin is undone', async () => {
    const { getFlore } = await openNeedsLocation();
    await press(FLORE_SUGGESTION);
    await press('Undo');

    expect(getFlore()).toMatchObject({ latitude: null, address: null });
    expect(screen.getByRole('heading', { name: 'Flore' })).toBeOnTheScreen();
  });

  test('stays on the place when saving fails', async () => {
    const { services } = await openNeedsLocation();
    services.keyValueStore.setWriteFailure(true);
    await press(FLORE_SUGGESTION);

    expect(screen.getByText(/free space/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Flore' })).toBeOnTheScreen();
  });

  test('offers skipped places again at the end', async () => {
    await openNeedsLocation();
    await press('Skip');
    await press(FLORE_SUGGESTION);
    await screen.findByText('1 place skipped');
    await press('Go through them again');

    expect(screen.getByRole('heading', { name: 'Flore' })).toBeOnTheScreen();
  });

  test('says when every place has a location', async () => {
    await openNeedsLocation();
    await press(FLORE_SUGGESTION);
    await press(FLORE_SUGGESTION);

    expect(screen.getByText('All on the map')).toBeOnTheScreen();
  });

  test('says that search needs a connection when offline', async () => {
    const { services } = await openNeedsLocation();
    await act(async () => services.network.setOnline(false));

    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  });

  test('accepts pasted coordinates', async () => {
    const { getFlore } = await openNeedsLocation();
    await enterText('Search for this place', '48.854, 2.333');
    await press(/^Drop a pin here/);

    expect(getFlore()).toMatchObject({ latitude: 48.854, longitude: 2.333 });
  });
});
