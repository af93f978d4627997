import { screen } from '@testing-library/react-native';

import { addPlace, addTheme, createTestApp } from '../../support/factories';
import { press, renderApp } from '../../support/renderApp';

async function renderWithFailingReads() {
  const app = await createTestApp();
  await addPlace(app, await addTheme(app));
  app.services.keyValueStore.setReadFailure(true);
  return renderApp(app.services);
}

test('a failed read shows an error instead of an empty collection', async () => {
  await renderWithFailingReads();
  expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
  expect(screen.queryByText('Create your first theme')).toBeNull();
});

test('"Try again" opens the collection once it can be read', async () => {
  const { services } = await renderWithFailingReads();
  services.keyValueStore.setReadFailure(false);
  await press('Try again');
  expect(await screen.findByRole('button', { name: 'Cafés, 1 place' })).toBeOnTheScreen();
});

test('the splash screen does not cover a failed read', async () => {
  const { services } = await renderWithFailingReads();
  expect(services.splashScreen.hide).toHaveBeenCalled();
});
