import { Socket } from 'node:net';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addTheme, createTestApp } from '../support/factories';
import { openNewPlaceForm } from '../support/navigation';
import { enterText, press, renderApp } from '../support/renderApp';
import { createEmulatorServices } from '../support/sync/createEmulatorServices';

const REMOTE_URL = 'https://example.invalid/photo.png';
const KML = `<kml><Document><Placemark><name>Sé</name>
  <description><![CDATA[<img src="${REMOTE_URL}">]]></description></Placemark>
  <NetworkLink><Link><href>${REMOTE_URL}</href></Link></NetworkLink></Document></kml>`;

async function collectAndSharePlace(services) {
  await openNewPlaceForm('Cafés');
  await press('Search or drop a pin');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'Brasileira');
  await press(/^A Brasileira/);
  await press('Confirm location');
  await services.photoPicker.queuePhoto();
  await press('Choose photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await enterText('Notes', `![photo](${REMOTE_URL})`);
  await press('Save place');
  await press('Export PDF');
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledTimes(1));
  await press('Send place');
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledTimes(2));
}

test('sign-in, sync, address search, sharing and import contact only Firebase', async () => {
  // Every HTTP and gRPC request in Node goes through this method.
  const connect = jest.spyOn(Socket.prototype, 'connect');
  const storedApp = await createTestApp(createEmulatorServices());
  await addTheme(storedApp);
  const { app, services } = await renderApp(storedApp.services);

  await press('Settings', 'tab');
  await press(/^Sign in with/);
  await screen.findByText('Synced');
  await press('Themes', 'tab');
  await collectAndSharePlace(services);
  await services.incomingFiles.receiveFile({ name: 'trip.kml', content: KML });
  await press('Import 1 place');
  await screen.findByRole('button', { name: /^Undo/ });
  await waitFor(() => expect(app.syncStore.getState().status).toBe('synced'));

  const endpoints = connect.mock.calls.map((call) => {
    const [{ host, port }] = call.flat();
    return `${host}:${port}`;
  });
  expect(new Set(endpoints)).toEqual(
    new Set(['127.0.0.1:5001', '127.0.0.1:8080', '127.0.0.1:9099']),
  );
});
