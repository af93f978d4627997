import { AppError } from '../domain/AppError';
import { readFieldValues } from '../domain/fieldValues';
import { isLive } from '../domain/recordStates';
import { transferValues } from '../domain/valueTransfer';
import { writePlace } from './placeActions';
import { selectFields } from './selectors';

function movePlace(transaction, collection, place, targetTheme) {
  const { valueByFieldId, notesMarkdown, exceedsNotesLimit } = transferValues(
    readFieldValues(place.fieldValues, selectFields(collection, place.themeId)),
    targetTheme.fields,
    place.notesMarkdown,
  );
  if (exceedsNotesLimit) {
    throw new AppError('collection/notes-overflow', `notesMarkdown of ${place.id} would overflow`, {
      details: { placeName: place.name },
    });
  }

  const changes = { themeId: targetTheme.id, notesMarkdown };
  writePlace(transaction, { id: place.id, changes, valueByFieldId });
  return { placeBefore: place, changes };
}

/**
 * Moves places to another theme, carrying their values over. If one place cannot move, none does.
 * Resolves with the moves, which `undoMoves` takes.
 */
export function movePlaces({ database, collectionStore }, placeIds, targetThemeId) {
  return database.transact(async (transaction, scheduler) => {
    const collection = collectionStore.getState();
    const targetTheme = collection.themeById.get(targetThemeId);
    if (!targetTheme) {
      throw new AppError('collection/theme-missing', `targetThemeId ${targetThemeId} is not live`);
    }

    const moves = [];
    await scheduler.forEach(placeIds, (id) => {
      const place = collection.placeById.get(id);
      if (!place || place.themeId === targetThemeId) return;
      moves.push(movePlace(transaction, collection, place, targetTheme));
    });
    return moves;
  });
}

/** Moves the places back. Notes that were edited since the move keep that edit. */
export function undoMoves({ database }, moves) {
  return database.transact((transaction, scheduler) =>
    scheduler.forEach(moves, ({ placeBefore, changes }) => {
      const place = transaction.getRecord('place', placeBefore);
      if (!isLive(place) || place.themeId !== changes.themeId) return;

      const { notesMarkdown } = place.notesMarkdown === changes.notesMarkdown ? placeBefore : place;
      transaction.editRecord('place', {
        id: place.id,
        themeId: placeBefore.themeId,
        notesMarkdown,
      });
    }),
  );
}
