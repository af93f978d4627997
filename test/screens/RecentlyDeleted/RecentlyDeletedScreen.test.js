import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { deletePlaces } from '../../../src/store/placeActions';
import { deleteTheme } from '../../../src/store/themeActions';
import { createPopulatedApp } from '../../support/backups';
import { addPlace, getCollection, getPlace } from '../../support/factories';
import { createManualClock } from '../../support/fakes/createManualClock';
import { renderTab } from '../../support/navigation';
import { press } from '../../support/renderApp';

async function openRecentlyDeleted(storedApp) {
  const view = await renderTab('Settings', storedApp.services);
  await press('Recently deleted');
  return view;
}

async function openDaysAfterDeletion(dayCount) {
  const clock = createManualClock();
  const { app, place } = await createPopulatedApp({ clock });
  clock.setTime(clock.now() + millisecondsInDay);
  await deletePlaces(app, [place.id]);
  clock.setTime(clock.now() + dayCount * millisecondsInDay);
  return { ...(await openRecentlyDeleted(app)), place };
}

async function openWithDeletedTheme() {
  const { app, theme } = await createPopulatedApp();
  await addPlace(app, theme, { name: 'Majestic' });
  await deleteTheme(app, theme.id);
  return openRecentlyDeleted(app);
}

const listRestoreButtons = () => screen.queryAllByRole('button', { name: /^Restore (?!a backup)/ });

test.each([
  [0, '30 days left'],
  [29.5, '1 day left'],
])('%d days after a deletion it shows "%s"', async (dayCount, expectedText) => {
  await openDaysAfterDeletion(dayCount);

  expect(screen.getByLabelText(`Fábrica, Cafés, ${expectedText}`)).toBeOnTheScreen();
});

test('is empty 30 days after a deletion', async () => {
  await openDaysAfterDeletion(30);

  expect(screen.getByText('Nothing deleted lately')).toBeOnTheScreen();
});

test('restores a place with its value and photo', async () => {
  const { app, place } = await openDaysAfterDeletion(29);

  await press('Restore Fábrica');

  expect(getPlace(app, place.id)).toMatchObject({
    fieldValues: place.fieldValues,
    photo: place.photo,
  });
  expect(screen.getByText('Nothing deleted lately')).toBeOnTheScreen();
});

test('lists the latest deletion first', async () => {
  const clock = createManualClock();
  const { app, theme, place } = await createPopulatedApp({ clock });
  const laterPlace = await addPlace(app, theme, { name: 'Majestic' });
  await deletePlaces(app, [place.id]);
  clock.setTime(clock.now() + millisecondsInDay);
  await deletePlaces(app, [laterPlace.id]);

  await openRecentlyDeleted(app);

  expect(listRestoreButtons()[0]).toHaveAccessibleName('Restore Majestic');
});

test('groups the places that were deleted with a theme under it', async () => {
  await openWithDeletedTheme();

  expect(screen.getByText('Theme with 2 places')).toBeOnTheScreen();
  expect(listRestoreButtons()).toHaveLength(1);
});

test('restores a theme with its places', async () => {
  const { app } = await openWithDeletedTheme();

  await press('Restore Cafés');

  expect(getCollection(app).themes).toHaveLength(1);
  expect(getCollection(app).places).toHaveLength(2);
});

test('restores one place of a deleted theme and goes on listing the others', async () => {
  const { app } = await openWithDeletedTheme();
  await press(/^Cafés, Theme with 2 places/);

  await press('Restore Majestic');

  expect(getCollection(app).places).toMatchObject([{ name: 'Majestic' }]);
  expect(screen.getByRole('button', { name: 'Restore Fábrica' })).toBeOnTheScreen();
});

test('leaves out the places and the theme of an undone import', async () => {
  const { app, theme, place } = await createPopulatedApp();
  await deletePlaces(app, [place.id], 'importUndo');
  await deleteTheme(app, theme.id);

  await openRecentlyDeleted(app);

  expect(screen.getByText('Nothing deleted lately')).toBeOnTheScreen();
});

test('mounts only the visible rows of a long list', async () => {
  const { app, theme } = await createPopulatedApp();
  for (let index = 0; index < 200; index += 1) await addPlace(app, theme);
  await deletePlaces(app, [...getCollection(app).placeById.keys()]);

  await openRecentlyDeleted(app);

  expect(screen.getAllByText('Restore').length).toBeLessThanOrEqual(40);
});
