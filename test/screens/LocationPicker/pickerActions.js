import { act } from '@testing-library/react-native';

import { addTheme, createTestApp, getCollection } from '../../support/factories';
import { createManualClock } from '../../support/fakes/createManualClock';
import { openNewPlaceForm } from '../../support/navigation';
import { enterText, press, renderApp } from '../../support/renderApp';

export const SEARCH_LABEL = 'Search an address or name';
export const OFFLINE_MESSAGE = 'Search needs a connection';

/** Opens the location picker for a new place, on a manual clock. Resolves like `renderApp`. */
export async function openPicker(serviceOverrides) {
  const storedApp = await createTestApp({ clock: createManualClock(), ...serviceOverrides });
  await addTheme(storedApp, { name: 'Cafés' });
  const view = await renderApp(storedApp.services);
  await openNewPlaceForm('Cafés');
  await enterText('Name', 'Favourite');
  await press('Search or drop a pin');
  return view;
}

export function finishDebounce({ services }) {
  return act(() => services.clock.advanceTime(300));
}

export async function searchAddress(app, text) {
  await enterText(SEARCH_LABEL, text);
  await finishDebounce(app);
}

export function setOnline({ services }, isOnline) {
  return act(async () => services.network.setOnline(isOnline));
}

/** Confirms the pin and saves the place, and resolves with that place. */
export async function savePinnedPlace(app) {
  await press('Confirm location');
  await press('Save place');
  return getCollection(app).places[0];
}
