import { isRestorable } from '../domain/recordStates';
import { assertPlaceCapacity } from './placeActions';
import { assertThemeCapacity } from './themeActions';

function restoreRecords(app, transaction, scheduler, { themeIds, placeIds }) {
  const places = placeIds.map((id) => transaction.getRecord('place', { id })).filter(isRestorable);
  const themes = [...new Set(themeIds)]
    .map((id) => transaction.getRecord('theme', { id }))
    .filter(isRestorable);

  assertThemeCapacity(app, themes.length);
  assertPlaceCapacity(app, places.length);
  for (const { id } of themes) transaction.editRecord('theme', { id, deleted: false });
  return scheduler.forEach(places, ({ id }) => {
    transaction.editRecord('place', { id, deleted: false, deletionCause: null });
  });
}

/** Restores deleted places to where they were, which is "Unsorted" if their theme is deleted. */
export function undoPlaceDeletion(app, placeIds) {
  return app.database.transact((transaction, scheduler) =>
    restoreRecords(app, transaction, scheduler, { themeIds: [], placeIds }),
  );
}

/** Restores deleted places, and their themes if those are deleted too. */
export function restorePlaces(app, placeIds) {
  return app.database.transact((transaction, scheduler) => {
    const places = placeIds.map((id) => transaction.getRecord('place', { id }));
    const themeIds = places.filter(isRestorable).map(({ themeId }) => themeId);
    return restoreRecords(app, transaction, scheduler, { themeIds, placeIds });
  });
}

/** Restores a deleted theme with the places that were deleted along with it. */
export function restoreTheme(app, themeId) {
  return app.database.transact((transaction, scheduler) => {
    const placeIds = [...transaction.snapshot.placeEntries.values()]
      .filter(({ place }) => place?.themeId === themeId && place.deletionCause === 'theme')
      .map(({ id }) => id);
    return restoreRecords(app, transaction, scheduler, { themeIds: [themeId], placeIds });
  });
}
