import * as Location from 'expo-location';

import { raceWithTimeout } from './raceWithTimeout';
import { rethrowAs } from './rethrowAs';

const POSITION_TIMEOUT_MS = 15000;

function getCurrentPosition() {
  return rethrowAs('device/location-unavailable', 'No current position', async () => {
    const request = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Lists ask for the position too, and must not open Android's location settings dialog.
      mayShowUserSettingsDialog: false,
    });
    const { coords } = await raceWithTimeout(request, POSITION_TIMEOUT_MS);
    return { latitude: coords.latitude, longitude: coords.longitude };
  });
}

export function createLocation() {
  let wasRequestRefused = false;

  // Android also reports an expired "Only this time" as denied. Only a new request restores it.
  async function getPermission() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain && !wasRequestRefused ? 'undetermined' : 'denied';
  }

  async function requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    wasRequestRefused = !granted;
    return granted ? 'granted' : 'denied';
  }

  return { getPermission, requestPermission, getCurrentPosition };
}
