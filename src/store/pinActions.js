import { hasLocation } from '../domain/geo';
import { isLive } from '../domain/recordStates';

/**
 * Gives each of `pins`, `{id, latitude, longitude, address}`, to its place if that has no location.
 * A place keeps its own address and its draft. Resolves with the argument of `undoPins`.
 */
export function addPins({ database }, pins) {
  return database.transact(async (transaction, scheduler) => {
    const placesBefore = [];
    await scheduler.forEach(pins, ({ id, latitude, longitude, address }) => {
      const place = transaction.getRecord('place', { id });
      if (!isLive(place) || hasLocation(place)) return;
      transaction.editRecord('place', {
        id,
        latitude,
        longitude,
        address: place.address ?? (address || null),
      });
      placesBefore.push(place);
    });
    return placesBefore;
  });
}

export function undoPins({ database }, placesBefore) {
  return database.transact((transaction, scheduler) =>
    scheduler.forEach(placesBefore, ({ id, address }) => {
      if (!isLive(transaction.getRecord('place', { id }))) return;
      transaction.editRecord('place', { id, latitude: null, longitude: null, address });
    }),
  );
}
