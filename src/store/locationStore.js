import { createStore } from 'zustand/vanilla';

/** `permission` is 'undetermined', 'granted' or 'denied'. `position` is null until known. */
export function createLocationStore() {
  return createStore(() => ({ permission: 'undetermined', position: null }));
}

async function updatePosition({ services, locationStore }, permission) {
  if (permission !== 'granted') {
    locationStore.setState({ permission, position: null });
    return null;
  }
  locationStore.setState({ permission });
  const position = await services.location.getCurrentPosition();
  locationStore.setState({ position });
  return position;
}

/** Reads the permission and the position without asking the user for anything. */
export async function refreshLocation(app) {
  try {
    await updatePosition(app, await app.services.location.getPermission());
  } catch {
    // The user did not request this position, so a failure only hides the distances.
    app.locationStore.setState({ position: null });
  }
}

/** Asks for permission if needed. Resolves with the position, or null if it was denied. */
export async function requestCurrentPosition(app) {
  return updatePosition(app, await app.services.location.requestPermission());
}
