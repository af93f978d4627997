import { screen } from '@testing-library/react-native';
import { savePlace } from '../../../src/store/placeActions';
import { addPlace, addTheme, createTestApp, getPlace } from '../../support/factories';
import { openPlace, openTheme } from '../../support/navigation';
import { press, renderApp } from '../../support/renderApp';

/** Opens the sheet of a place whose notes lost to an edit from a tablet. */
async function viewKeptVersion(tabletChanges) {
  const storedApp = await createTestApp();
  const place = await addPlace(storedApp, await addTheme(storedApp), { notesMarkdown: 'My notes' });
  const keptVersion = storedApp.database.getSnapshot().placeEntries.get(place.id).place;
  const changes = { notesMarkdown: 'Notes from the tablet', ...tabletChanges };
  await savePlace(storedApp, { id: place.id, changes });
  await storedApp.database.transact((transaction) =>
    transaction.addKeptVersion(place.id, keptVersion),
  );
  const { app } = await renderApp(storedApp.services);
  await openTheme('Cafés');
  await openPlace(place.name);
  await press('View your version');
  return { app, place };
}

test('shows only what differs', async () => {
  await viewKeptVersion();

  expect(screen.getByText('My notes')).toBeOnTheScreen();
  expect(screen.getAllByText('Yours')).toHaveLength(1);
});

test('the kept version can be restored', async () => {
  const { app, place } = await viewKeptVersion();

  await press('Restore my version');

  expect(getPlace(app, place.id).notesMarkdown).toBe('My notes');
});

test('the kept version can be mixed with the current version', async () => {
  const { app, place } = await viewKeptVersion({ address: '1 Quay' });

  await press('Current: 1 Quay', 'radio');
  await press('Save these choices');

  expect(getPlace(app, place.id)).toMatchObject({ address: '1 Quay', notesMarkdown: 'My notes' });
});

test('the kept version can be discarded', async () => {
  const { app, place } = await viewKeptVersion();

  await press('Discard my version');

  expect(getPlace(app, place.id)).toMatchObject({
    notesMarkdown: 'Notes from the tablet',
    keptVersion: null,
  });
});
