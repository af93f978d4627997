import { act, screen, waitFor } from '@testing-library/react-native';

import { addTheme, createTestApp, getCollection } from '../../support/factories';
import { createFakeKeyValueStore } from '../../support/fakes/createFakeKeyValueStore';
import { createManualClock } from '../../support/fakes/createManualClock';
import { openNewPlaceForm } from '../../support/navigation';
import { enterText, press, renderApp } from '../../support/renderApp';

let services;

beforeEach(async () => {
  const app = await createTestApp({ clock: createManualClock() });
  await addTheme(app, { fields: { Website: 'link' } });
  ({ services } = await renderApp(app.services));
  await openNewPlaceForm('Cafés');
  await enterText('Name', 'Half written');
});

/** Starts the app from what is stored at this moment, as after a crash. */
async function relaunchAfterCrash() {
  const storedEntries = Object.fromEntries(services.keyValueStore.entries);
  screen.unmount();
  return renderApp({ ...services, keyValueStore: createFakeKeyValueStore(storedEntries) });
}

test('input that is not valid yet is offered again after a crash', async () => {
  await enterText('Website', 'examp');
  await act(() => services.clock.advanceTime(2000));
  await relaunchAfterCrash();
  await press('Continue editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half written');
  expect(screen.getByLabelText('Website')).toHaveDisplayValue('examp');
});

test('going to the background stores the draft at once', async () => {
  await act(async () => services.lifecycle.setForeground(false));
  await relaunchAfterCrash();
  expect(screen.getByText('“Half written” isn’t saved yet.')).toBeOnTheScreen();
});

test('saving a continued draft makes the place and ends the draft', async () => {
  await act(() => services.clock.advanceTime(2000));
  const { app } = await relaunchAfterCrash();
  await press('Continue editing');
  await press('Save place');
  await act(() => services.clock.advanceTime(2000));
  expect(getCollection(app)).toMatchObject({
    places: [{ name: 'Half written' }],
    draftById: new Map(),
  });
});

test('a photo taken while Android destroyed the app is added to the draft', async () => {
  services.photoPicker.takePhoto.mockReturnValueOnce(new Promise(() => {}));
  await press('Take photo');
  await services.photoPicker.queuePendingPhoto();
  const { app } = await relaunchAfterCrash();
  await waitFor(() => expect([...getCollection(app).draftById.values()][0].photoId).not.toBeNull());
  await press('Continue editing');
  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('opening the camera from an untouched form keeps a draft for the photo', async () => {
  await enterText('Name', '');
  await act(() => services.clock.advanceTime(2000));
  services.photoPicker.takePhoto.mockReturnValueOnce(new Promise(() => {}));
  await press('Take photo');
  await act(async () => services.lifecycle.setForeground(false));
  const { app } = await relaunchAfterCrash();
  expect(getCollection(app).draftById.size).toBe(1);
});
