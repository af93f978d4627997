import { screen } from '@testing-library/react-native';
import { renderTab } from '../../support/navigation';
import { press } from '../../support/renderApp';

async function openAbout() {
  const view = await renderTab('Settings');
  await press('About Pinfolio');
  return view;
}

test('says that synced data is on a server', async () => {
  await openAbout();

  expect(
    screen.getByText(/stored in Pinfolio’s database on Google’s Firebase servers/),
  ).toBeOnTheScreen();
});

test('links to the OpenStreetMap licence', async () => {
  const { services } = await openAbout();

  await press('OpenStreetMap copyright', 'link');

  expect(services.links.openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
