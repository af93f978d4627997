import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { addPlace, addTheme, createTestApp } from '../support/factories';
import { openNewPlaceForm, openPlaceForm, openTheme } from '../support/navigation';
import { enterText, press, renderApp } from '../support/renderApp';
import { createEmulatorServices, startEmulatorProxy } from '../support/sync/createEmulatorServices';
import { expectConvergence, recordStatuses, waitForStatus } from '../support/sync/devices';

const SYNC_TIMEOUT = { timeout: 30000 };

/** Renders an app and turns sync on. `screen` and `press` address the app rendered last. */
async function renderSyncedApp(services) {
  const device = await renderApp(services);
  await press('Settings', 'tab');
  await press(/^Sign in with/);
  await screen.findByText('Synced', {}, SYNC_TIMEOUT);
  await press('Themes', 'tab');
  return device;
}

/** The tablet shows the theme "Cafés" with the place "Fábrica". The phone shows its themes. */
async function renderTwoDevices(phonePorts) {
  const subject = randomUUID();
  const storedApp = await createTestApp(createEmulatorServices({ subject }));
  await addPlace(storedApp, await addTheme(storedApp));

  const tablet = await renderSyncedApp(storedApp.services);
  await openTheme('Cafés');
  const phone = await renderSyncedApp(createEmulatorServices({ subject, ports: phonePorts }));
  return { phone, tablet };
}

test('5: a name edited on one device shows on the other', async () => {
  const { tablet } = await renderTwoDevices();

  await openPlaceForm('Cafés', 'Fábrica');
  await enterText('Name', 'Fábrica Coffee Roasters');
  await press('Save place');

  expect(await tablet.findByText('Fábrica Coffee Roasters', {}, SYNC_TIMEOUT)).toBeTruthy();
});

describe.each([
  ['the device reports it', ({ phone }, isOnline) => phone.services.network.setOnline(isOnline)],
  ['a proxy cuts it', ({ proxy }, isOnline) => proxy.setMode(isOnline ? 'forward' : 'reset')],
])('6: when the connection is lost and %s', (_, setOnline) => {
  test('a new place goes from offline through syncing to synced, and reaches the other device', async () => {
    const proxy = await startEmulatorProxy('firestore');
    const { phone, tablet } = await renderTwoDevices({ firestore: proxy.port });

    setOnline({ phone, proxy }, false);
    await openNewPlaceForm('Cafés');
    await enterText('Name', 'Copenhagen Coffee Lab');
    await press('Save place');
    await press('Back');
    await press('Back');
    await press('Settings', 'tab');
    await screen.findByText('Offline', {}, SYNC_TIMEOUT);
    expect(tablet.queryByText('Copenhagen Coffee Lab')).toBeNull();

    const statuses = recordStatuses(phone.app);
    setOnline({ phone, proxy }, true);
    await screen.findByText('Synced', {}, SYNC_TIMEOUT);

    expect(statuses.slice(0, 3)).toEqual(['offline', 'syncing', 'synced']);
    expect(await tablet.findByText('Copenhagen Coffee Lab', {}, SYNC_TIMEOUT)).toBeTruthy();
    await Promise.all([phone, tablet].map(({ app }) => waitForStatus(app, 'synced')));
    expectConvergence([phone.app, tablet.app]);
  });
});
