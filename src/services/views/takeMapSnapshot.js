import { Platform } from 'react-native';

import { raceWithTimeout } from '../raceWithTimeout';

const SNAPSHOT_TIMEOUT_MS = 4000;

/**
 * Returns a data URI, or null when `map` delivers none in time. iOS renders `region` at the given
 * size. Android captures the mounted view and would stretch it, so there it keeps its own size.
 */
export async function takeMapSnapshot(map, { region, width, height }) {
  const size = Platform.OS === 'ios' ? { width, height } : {};
  const options = { region, ...size, format: 'jpg', quality: 0.9, result: 'base64' };
  try {
    const base64 = await raceWithTimeout(map.takeSnapshot(options), SNAPSHOT_TIMEOUT_MS);
    return `data:image/jpeg;base64,${base64}`;
  } catch {
    return null;
  }
}
