import { act, screen } from '@testing-library/react-native';
import { createFakeCloudServer } from '../../support/fakes/createFakeCloudServer';
import { createFakeCloudServices } from '../../support/fakes/createFakeCloudServices';
import { createFakeFiles } from '../../support/fakes/createFakeFiles';
import { createFakeIdentity } from '../../support/fakes/createFakeIdentity';
import { createManualClock } from '../../support/fakes/createManualClock';
import { addPlace, addTheme, createTestApp, getCollection } from '../../support/factories';
import { press, renderApp } from '../../support/renderApp';

const SYNC_DURATION_MS = 2000;

/** Opens Settings on a signed-out device with one place. */
async function openSettings(serviceOverrides) {
  const clock = createManualClock(new Date(2026, 5, 1, 14, 32).getTime());
  const server = createFakeCloudServer({ now: clock.now });
  const files = createFakeFiles();
  const cloudServices = createFakeCloudServices({ files, server });
  const storedApp = await createTestApp({
    clock,
    files,
    identity: createFakeIdentity(),
    ...cloudServices,
    ...serviceOverrides,
  });
  const theme = await addTheme(storedApp);
  const place = await addPlace(storedApp, theme);
  const { app, services } = await renderApp(storedApp.services);
  const runSync = () => act(() => clock.advanceTime(SYNC_DURATION_MS));
  await runSync();
  await press('Settings', 'tab');

  async function signIn() {
    await press('Sign in with Apple');
    await runSync();
  }

  return { app, services, server, theme, place, runSync, signIn };
}

async function signOut() {
  await press('Sign out');
  await press('Sign out and stop syncing');
}

test('shows "Cloud unavailable" before sign-in', async () => {
  await openSettings();

  expect(screen.getByText('Cloud unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
});

test('names the provider of the device', async () => {
  await openSettings({ identity: { ...createFakeIdentity(), providerName: 'Google' } });

  expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
});

test('offers no sign-in in a build without a cloud', async () => {
  await openSettings({ cloud: { isConfigured: false } });

  expect(screen.getByText('Sync isn’t available in this version of Pinfolio.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Sign in/ })).toBeNull();
});

test('shows "Synced" with the time after sign-in', async () => {
  const { signIn } = await openSettings();

  await signIn();

  expect(screen.getByText('Synced')).toBeOnTheScreen();
  expect(screen.getByText('Last synced 14:32')).toBeOnTheScreen();
});

test('stays signed out when the system’s sheet is cancelled', async () => {
  const { signIn } = await openSettings({
    identity: { providerName: 'Apple', requestIdToken: async () => null },
  });

  await signIn();

  expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeEnabled();
});

test('explains a sign-in that fails', async () => {
  const { services } = await openSettings();
  services.cloud.setReachable(false);

  await press('Sign in with Apple');

  expect(screen.getByText(/Can’t reach the cloud/)).toBeOnTheScreen();
});

test('counts the changes that are uploading', async () => {
  const { app, services, theme, signIn } = await openSettings();
  await signIn();
  services.cloud.setReachable(false);

  await act(() => addPlace(app, theme));

  expect(screen.getByText('Syncing')).toBeOnTheScreen();
  expect(screen.getByText('1 change to upload.')).toBeOnTheScreen();
});

test('counts the changes that wait for a connection', async () => {
  const { app, services, theme, signIn } = await openSettings();
  await signIn();
  act(() => services.network.setOnline(false));

  await act(() => addPlace(app, theme));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('1 change will sync when you reconnect.')).toBeOnTheScreen();
});

test('names a rejected place', async () => {
  const { server, place, signIn } = await openSettings();
  server.refusedIds.add(place.id);

  await signIn();

  expect(screen.getByText(/didn’t accept your changes to “Fábrica”/)).toBeOnTheScreen();
});

test('uploads a rejected place on retry', async () => {
  const { server, place, signIn, runSync } = await openSettings();
  server.refusedIds.add(place.id);
  await signIn();
  server.refusedIds.clear();

  await press('Try again');
  await runSync();

  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('keeps the places after sign-out', async () => {
  const { app, signIn } = await openSettings();
  await signIn();

  await signOut();

  expect(screen.getByText('Cloud unavailable')).toBeOnTheScreen();
  expect(getCollection(app).places).toHaveLength(1);
});

describe('deleting cloud data', () => {
  async function openDialog() {
    const settings = await openSettings();
    await settings.signIn();
    await press('Delete cloud data');
    return settings;
  }

  test('erases the account and keeps the places on the device', async () => {
    const { app, server, runSync } = await openDialog();

    await press('Delete from the cloud');
    await runSync();

    expect(server.getProfile('collector')).toBeNull();
    expect(getCollection(app).places).toHaveLength(1);
  });

  test('erases nothing when cancelled', async () => {
    const { server, runSync } = await openDialog();

    await press('Cancel');
    await runSync();

    expect(server.getProfile('collector')).not.toBeNull();
  });

  test('says that it needs a connection', async () => {
    const { services } = await openDialog();
    act(() => services.network.setOnline(false));

    await press('Delete from the cloud');

    expect(screen.getByText(/Can’t reach the cloud/)).toBeOnTheScreen();
  });
});

describe('signing in with another account', () => {
  async function switchAccount() {
    const settings = await openSettings();
    await settings.signIn();
    await signOut();
    Object.assign(settings.services.identity, createFakeIdentity('other'));
    await settings.signIn();
    return settings;
  }

  test('uploads the places once the user agrees', async () => {
    const { server, runSync } = await switchAccount();

    await press('Add to this account');
    await runSync();

    expect(server.listRecords('other', 'place')).toHaveLength(1);
  });

  test('uploads nothing and signs out when the user cancels', async () => {
    const { server, runSync } = await switchAccount();

    await press('Cancel and sign out');
    await runSync();

    expect(server.listRecords('other', 'place')).toEqual([]);
    expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeOnTheScreen();
  });
});
