import { PLACE_CONTENT_KEYS } from '../domain/placeContent';
import { isLive } from '../domain/recordStates';
import { assertPlaceCapacity, writePlace } from './placeActions';

/** Saves this device's edit that lost to a concurrent one again, except for `skippedKeys`. */
export function restoreKeptVersion(app, placeId, skippedKeys = []) {
  return app.database.transact((transaction) => {
    const { place, keptVersion } = transaction.getEntry('placeEntries', placeId);
    if (!keptVersion) return;

    assertPlaceCapacity(app, isLive(place) ? 0 : 1);
    const keys = PLACE_CONTENT_KEYS.filter((key) => !skippedKeys.includes(key));
    const changes = Object.fromEntries(keys.map((key) => [key, keptVersion[key]]));
    writePlace(transaction, { id: placeId, changes });
    transaction.removeKeptVersion(placeId);
  });
}

export function dismissKeptVersion({ database }, placeId) {
  return database.transact((transaction) => transaction.removeKeptVersion(placeId));
}
