import { screen, waitFor } from '@testing-library/react-native';
import { addPlace, addTheme, createTestApp, getCollection } from '../support/factories';
import { openPlace, openTheme } from '../support/navigation';
import { attachPhoto } from '../support/photos';
import { flushUpdates, press, renderApp } from '../support/renderApp';
import { readSharedFile } from '../support/sharing';

async function sendPlaceFromAnotherInstall() {
  const sender = await createTestApp();
  const theme = await addTheme(sender, { name: 'Cafés', fields: { 'Terrace?': 'toggle' } });
  await attachPhoto(
    sender,
    await addPlace(sender, theme, { rating: 4, values: { 'Terrace?': true } }),
  );
  const { services, unmount } = await renderApp(sender.services);

  await openTheme('Cafés');
  await openPlace('Fábrica');
  await press('Send place');
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  await flushUpdates();
  unmount();
  return { name: 'Fábrica.spot', content: await readSharedFile(services) };
}

test('8: a received place file creates both its theme and the place', async () => {
  const { services } = await createTestApp();
  await services.incomingFiles.receiveFile(await sendPlaceFromAnotherInstall());
  const { app } = await renderApp(services);

  expect(await screen.findByRole('radio', { name: 'Create theme Cafés' })).toBeChecked();
  await press('Import');

  expect(await screen.findByText('Imported')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Fábrica' })).toBeOnTheScreen();
  expect(screen.getByLabelText('4 of 5 stars')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'View photo' })).toBeOnTheScreen();
  expect(screen.getByText('Yes')).toBeOnTheScreen();
  expect(getCollection(app).themes).toMatchObject([
    { name: 'Cafés', fields: [{ label: 'Terrace?' }] },
  ]);
});
