import { fireEvent, screen } from '@testing-library/react-native';

import { addPlace, addTheme, createTestApp, getCollection } from '../support/factories';
import { createFakeLocation } from '../support/fakes/createFakeLocation';
import { fireMapEvent } from '../support/mapView';
import { openNewPlaceForm, openPlaceForm, openTheme } from '../support/navigation';
import { enterText, press, renderApp } from '../support/renderApp';

const PIN = { latitude: 38.7107, longitude: -9.1421 };

async function dropPin(position) {
  await press('Search or drop a pin');
  await fireMapEvent('longPress', position);
  await press('Confirm location');
}

test('1: a fresh install offers to create the first theme', async () => {
  await renderApp();
  await press('Create your first theme');
  expect(screen.getByRole('heading', { name: 'New theme' })).toBeOnTheScreen();
});

test('2: a new theme shows 0 places, and its toggle in the place form', async () => {
  await renderApp();
  await press('Create your first theme');
  await enterText('Name', 'Cafés');
  await press('Add field');
  await enterText('Label', 'Terrace?');
  await press('Toggle', 'radio');
  await press('Done');
  await press('Create theme');

  await press('Cafés, 0 places');
  await press('Add place');
  expect(screen.getByRole('switch', { name: 'Terrace?' })).toBeOnTheScreen();
});

test('3: a new place shows its stars, pin, photo and bold notes', async () => {
  const app = await createTestApp();
  await addTheme(app);
  await app.services.photoPicker.queuePhoto();
  await renderApp(app.services);

  await openNewPlaceForm('Cafés');
  await enterText('Name', 'Fábrica');
  fireEvent.press(screen.getByLabelText('4 stars'));
  await dropPin(PIN);
  await press('Choose photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await enterText('Notes', 'A **great** espresso');
  await press('Save place');

  expect(await screen.findByLabelText('4 of 5 stars')).toBeOnTheScreen();
  expect(screen.getByTestId('map-view').props.markers).toMatchObject([PIN]);
  expect(screen.getByRole('button', { name: /photo/i })).toBeOnTheScreen();
  expect((await screen.findByTestId('html-view')).props.html).toContain('<strong>great</strong>');
});

test('4: "example" in a link field blocks the save', async () => {
  const storedApp = await createTestApp();
  await addPlace(storedApp, await addTheme(storedApp, { fields: { Website: 'link' } }));
  const { app } = await renderApp(storedApp.services);

  await openPlaceForm('Cafés', 'Fábrica');
  await enterText('Website', 'example');
  await press('Save place');

  expect(screen.getByText('Enter a link starting with http:// or https://')).toBeOnTheScreen();
  expect(getCollection(app).places[0].fieldValues).toEqual([]);
});

describe('9: with location permission denied', () => {
  beforeEach(async () => {
    const app = await createTestApp({ location: createFakeLocation({ permission: 'denied' }) });
    await addTheme(app);
    await renderApp(app.services);
    await openNewPlaceForm('Cafés');
  });

  test('the current-location button is disabled and explained', () => {
    expect(screen.getByRole('button', { name: 'Use current location' })).toBeDisabled();
    expect(screen.getByText(/Location access is off/)).toBeOnTheScreen();
  });

  test('address search sets the location', async () => {
    await press('Search or drop a pin');
    fireEvent.changeText(await screen.findByRole('searchbox'), 'Flore');
    await press(/Café de Flore/);
    await press('Confirm location');
    expect(screen.getByTestId('map-marker-pin')).toBeOnTheScreen();
  });

  test('a manual pin sets the location', async () => {
    await dropPin(PIN);
    expect(screen.getByText('38.71070° N, 9.14210° W')).toBeOnTheScreen();
  });
});

test('10: deleting a theme moves its 3 places to Trips', async () => {
  const app = await createTestApp();
  const cafes = await addTheme(app);
  await addTheme(app, { name: 'Bars' });
  await addTheme(app, { name: 'Trips' });
  for (const name of ['One', 'Two', 'Three']) await addPlace(app, cafes, { name });
  await renderApp(app.services);

  await press('More actions for Cafés');
  await press('Delete theme');
  await press('Move to Trips', 'radio');
  await press('Move 3 places and delete theme');

  expect(await screen.findByRole('button', { name: 'Trips, 3 places' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Cafés, / })).toBeNull();
});

test('11: a minimum of 4 stars leaves only the 5-star place', async () => {
  const app = await createTestApp();
  const cafes = await addTheme(app);
  await addPlace(app, cafes, { name: 'Mediocre', rating: 2 });
  await addPlace(app, cafes, { name: 'Superb', rating: 5 });
  await renderApp(app.services);

  await openTheme('Cafés');
  await press('Filter');
  fireEvent.press(screen.getByLabelText('4 stars'));
  await press('Show 1 place');

  expect(await screen.findByText('Superb')).toBeOnTheScreen();
  expect(screen.queryByText('Mediocre')).toBeNull();
});
