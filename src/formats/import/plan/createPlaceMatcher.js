import { computeDistanceKm, hasLocation } from '../../../domain/geo';
import { canImportOver } from '../../../domain/importRules';
import { getNameKey } from '../../../domain/names';
import { hasContent, isLive } from '../../../domain/recordStates';
import { placeSchema } from '../../../domain/schemas';
import { derivePlaceId, getPositionKey } from './duplicateKeys';

// How far a pin that the user has chosen for an address can be from another app's.
const MAX_PIN_DISTANCE_KM = 1;

function isExportOf(place, { name, position }) {
  if (!isLive(place)) return false;
  if (!position) return name === place.name;
  return hasLocation(place) && getPositionKey(place) === getPositionKey(position);
}

/** Groups the live places by their position key and by their address. */
async function indexPlaces(placeEntries, scheduler) {
  const placesByKey = new Map();
  const addPlace = (key, place) => {
    if (placesByKey.has(key)) placesByKey.get(key).push(place);
    else placesByKey.set(key, [place]);
  };
  await scheduler.forEach(placeEntries.values(), ({ place }) => {
    if (!isLive(place)) return;
    if (hasLocation(place)) addPlace(getPositionKey(place), place);
    if (place.address) addPlace(place.address, place);
  });
  return placesByKey;
}

/** A row that was copied in a spreadsheet to add a place still carries the original's id. */
async function findUniqueExportedIds(candidates, scheduler) {
  const isUniqueById = new Map();
  await scheduler.forEach(candidates, ({ exportedId }) => {
    if (exportedId && placeSchema.shape.id.safeParse(exportedId).success) {
      isUniqueById.set(exportedId, !isUniqueById.has(exportedId));
    }
  });
  return new Set([...isUniqueById.keys()].filter((id) => isUniqueById.get(id)));
}

/**
 * Returns a function from a candidate and its derived id to `{id, place}`: the id to import it
 * under, and the stored record, if any, that stands for the same place.
 */
export async function createPlaceMatcher(candidates, placeEntries, scheduler) {
  const placesByKey = await indexPlaces(placeEntries, scheduler);
  const uniqueExportedIds = await findUniqueExportedIds(candidates, scheduler);
  // Of two branches at one address, only the first can be the place that has no position.
  const matchedIds = new Set();
  const getPlace = (id) => placeEntries.get(id)?.place;

  // Under its own id, the place meets its original in a later sync or restore.
  function canKeepExportedId(candidate) {
    if (!uniqueExportedIds.has(candidate.exportedId)) return false;
    const place = getPlace(candidate.exportedId);
    if (!hasContent(place) || place.importedFrom) return true;
    return isLive(place) && place.name === candidate.name;
  }

  function listSameNamePlaces(key, { name }) {
    return (placesByKey.get(key) ?? []).filter(
      (place) => getNameKey(place.name) === getNameKey(name),
    );
  }

  function findLivePlace(candidate) {
    const { position, address, exportedId } = candidate;
    if (isExportOf(getPlace(exportedId), candidate)) return getPlace(exportedId);
    return listSameNamePlaces(position ? getPositionKey(position) : address, candidate)[0];
  }

  /** Finds the place that was stored with only its address, as from Mapstr's CSV. */
  function findAddressOnlyPlace(candidate) {
    const { position, address } = candidate;
    if (!position || !address || placeEntries.size === 0) return undefined;

    const importedPlace = getPlace(derivePlaceId({ ...candidate, position: null }));
    const isNearby = (place) =>
      !isLive(place) ||
      !hasLocation(place) ||
      computeDistanceKm(place, position) <= MAX_PIN_DISTANCE_KM;
    return [
      ...listSameNamePlaces(address, candidate).filter((place) => !hasLocation(place)),
      ...[importedPlace].filter((place) => place && isNearby(place)),
    ].find(({ id }) => !matchedIds.has(id));
  }

  return function matchPlace(derivedId, candidate) {
    const id = canKeepExportedId(candidate) ? candidate.exportedId : derivedId;
    const ownPlace = getPlace(id);
    const livePlace = isLive(ownPlace) ? ownPlace : findLivePlace(candidate);
    const place =
      livePlace ?? (canImportOver(ownPlace) ? findAddressOnlyPlace(candidate) : ownPlace);
    if (place) matchedIds.add(place.id);
    return { id, place };
  };
}
