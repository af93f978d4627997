import { useState } from 'react';

import { hasLocation } from '../../domain/geo';
import { createPlaceSorter } from '../../domain/placeSorting';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useApp, useCollection } from '../../store/AppContext';
import { addPins, undoPins } from '../../store/pinActions';
import { selectListedThemes, selectThemePlaces } from '../../store/selectors';

/** Theme by theme and newest first, since consecutive places are then often near each other. */
function listUnlocatedPlaceIds(collection, themeId) {
  const themeIds = themeId ? [themeId] : selectListedThemes(collection).map(({ id }) => id);
  return themeIds.flatMap((id) => {
    const sortNewestFirst = createPlaceSorter('newest', {});
    const places = selectThemePlaces(collection, id).filter((place) => !hasLocation(place));
    return sortNewestFirst(places).map((place) => place.id);
  });
}

/**
 * Steps through the places that had no location when the screen opened. A place that gets one
 * elsewhere, or is deleted, drops out by itself.
 */
export function useLocationQueue(themeId) {
  const app = useApp();
  const { runTask } = useExclusiveTask();
  const placeById = useCollection((collection) => collection.placeById);
  const [placeIds] = useState(() => listUnlocatedPlaceIds(app.collectionStore.getState(), themeId));
  const [skippedIds, setSkippedIds] = useState(new Set());
  const [lastPin, setLastPin] = useState(null);

  const places = placeIds.map((id) => placeById.get(id)).filter(Boolean);
  const unlocatedPlaces = places.filter((place) => !hasLocation(place));
  const pendingPlaces = unlocatedPlaces.filter(({ id }) => !skippedIds.has(id));
  const [place] = pendingPlaces;

  function acceptLocation({ latitude, longitude, address }) {
    runTask('accept', async () => {
      await addPins(app, [{ id: place.id, latitude, longitude, address }]);
      setLastPin({ placeBefore: place, position: { latitude, longitude } });
      app.services.haptics.playImpact();
    });
  }

  function undoLastPin() {
    runTask('undo', async () => {
      await undoPins(app, [lastPin.placeBefore]);
      setLastPin(null);
    });
  }

  return {
    place,
    totalCount: places.length,
    pendingCount: pendingPlaces.length,
    locatedCount: places.length - unlocatedPlaces.length,
    lastPin: placeById.has(lastPin?.placeBefore.id) ? lastPin : null,
    acceptLocation,
    undoLastPin,
    skipPlace: () => setSkippedIds(new Set(skippedIds).add(place.id)),
    reviewSkipped: () => setSkippedIds(new Set()),
  };
}
