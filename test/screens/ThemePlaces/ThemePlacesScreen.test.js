import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { deleteTheme } from '../../../src/store/themeActions';
import { addPlace, addTheme, createTestApp } from '../../support/factories';
import { createFakeLocation } from '../../support/fakes/createFakeLocation';
import { openTheme } from '../../support/navigation';
import { enterText, press, renderApp } from '../../support/renderApp';

async function renderCafes(serviceOverrides) {
  const app = await createTestApp(serviceOverrides);
  const cafes = await addTheme(app, { fields: { 'Terrace?': 'toggle', Price: 'number' } });
  await addTheme(app, { name: 'Trips' });
  const places = [
    { name: 'Far', rating: 5, latitude: 41.15, longitude: -8.61, values: { 'Terrace?': true } },
    { name: 'Near', rating: 4, latitude: 38.73, longitude: -9.14, values: { 'Terrace?': true } },
    { name: 'Unpinned', rating: 4, values: { Price: 2.5 } },
  ];
  for (const [index, place] of places.entries()) {
    await addPlace(app, cafes, { ...place, createdAt: `2026-01-0${index + 1}T00:00:00.000Z` });
  }
  const view = await renderApp(app.services);
  await openTheme('Cafés');
  return { ...view, cafes };
}

// FlashList recycles rows, so their order in the tree is not their order on the screen.
function listRowNames() {
  const list = screen.UNSAFE_getAllByType(FlashList).at(-1);
  return list.props.data.map(({ name }) => name);
}

test('places are listed newest first', async () => {
  await renderCafes();
  expect(listRowNames()).toEqual(['Unpinned', 'Near', 'Far']);
});

test('a theme remembers its sort order across a restart', async () => {
  const { services } = await renderCafes();
  await press('Sort by name');
  screen.unmount();
  await renderApp(services);
  await openTheme('Cafés');
  expect(listRowNames()).toEqual(['Far', 'Near', 'Unpinned']);
});

test('no distance is shown while the location is unknown', async () => {
  await renderCafes();
  expect(screen.queryByText(/km/)).toBeNull();
});

test('sorting by distance asks for the location and shows distances', async () => {
  await renderCafes();
  await press('Sort by distance');
  expect(listRowNames()).toEqual(['Near', 'Far', 'Unpinned']);
  expect(screen.getByRole('button', { name: 'Near, 4 of 5 stars, 0.9 km' })).toBeOnTheScreen();
});

test('sorting by distance without permission links to the system settings', async () => {
  const { services } = await renderCafes({
    location: createFakeLocation({ permission: 'denied' }),
  });
  await press('Sort by distance');
  await press('Open settings');
  expect(services.links.openSystemSettings).toHaveBeenCalled();
});

test('a toggle and minimum stars filter together', async () => {
  await renderCafes();
  await press('Filter');
  fireEvent.press(screen.getByLabelText('5 stars'));
  await press('Yes', 'tab');
  await press('Show 1 place');
  expect(listRowNames()).toEqual(['Far']);
});

test('a number range takes a decimal comma', async () => {
  await renderCafes();
  await press('Filter');
  await enterText('Price to', '2,5');
  expect(listRowNames()).toEqual(['Unpinned']);
});

test('a filter that leaves nothing can be cleared', async () => {
  await renderCafes();
  await press('Filter');
  await enterText('Price from', '100');
  await press('Show 0 places');
  await press('Clear filter');
  expect(listRowNames()).toHaveLength(3);
});

describe('multi-select', () => {
  beforeEach(async () => {
    await renderCafes();
    fireEvent(screen.getByRole('button', { name: /^Far, / }), 'longPress');
    await press(/^Near, /, 'checkbox');
  });

  test('moves the selected places', async () => {
    await press('Move');
    await press('Trips', 'radio');
    expect(listRowNames()).toEqual(['Unpinned']);
    expect(screen.getByText('2 places moved to Trips')).toBeOnTheScreen();
  });

  test('deletes the selected places', async () => {
    await press('Delete');
    await press('Delete 2 places');
    expect(listRowNames()).toEqual(['Unpinned']);
  });

  test('Undo brings deleted places back', async () => {
    await press('Delete');
    await press('Delete 2 places');
    await press('Undo');
    expect(listRowNames()).toEqual(['Unpinned', 'Near', 'Far']);
  });
});

test('the screen closes when its theme is deleted elsewhere', async () => {
  const { app, cafes } = await renderCafes();
  await act(() => deleteTheme(app, cafes.id));
  expect(screen.getByText('This theme was deleted on another device.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Themes' })).toBeOnTheScreen();
});
