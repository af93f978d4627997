import { AppError } from '../domain/AppError';
import { findStoredValue } from '../domain/fieldValues';
import { IMPORT_LIMITS } from '../domain/importRules';
import { isLive } from '../domain/recordStates';
import { createTaskScheduler } from '../domain/taskScheduler';
import { chunkByShard } from '../storage/shards';
import { writeImportedPlace, writeImportedThemes } from './importRecords';
import { assertPlaceCapacity, deletePlaces } from './placeActions';
import { selectThemePlaces } from './selectors';
import { assertThemeCapacity } from './themeActions';

// Each chunk is one step of the progress bar, and one update of the screens.
const PLACES_PER_CHUNK = 500;

async function readBoundedBytes(files, uri) {
  const size = await files.getSize(uri);
  if (size > IMPORT_LIMITS.fileBytes) {
    throw new AppError('import/file-too-large', `size ${size} exceeds ${IMPORT_LIMITS.fileBytes}`);
  }
  return files.readBytes(uri);
}

export function countPlannedPlaces(plannedThemes) {
  return plannedThemes.reduce((sum, { places }) => sum + places.length, 0);
}

function assertCapacity(app, plannedThemes) {
  assertPlaceCapacity(app, countPlannedPlaces(plannedThemes));
  assertThemeCapacity(app, plannedThemes.filter(({ isNew }) => isNew).length);
}

/** Reads `files`, each `{uri, name}`, and resolves with the ImportPlan. Nothing is stored. */
export async function planImport(app, files, { signal } = {}) {
  const { readImportFiles } = await import('../formats/import/readImportFiles');
  const { createImportPlan } = await import('../formats/import/plan/createImportPlan');
  const scheduler = createTaskScheduler(app.services.clock, signal);
  const sources = files.map(({ uri, name }) => ({
    name,
    readBytes: () => readBoundedBytes(app.services.files, uri),
  }));

  const fileContent = await readImportFiles(sources, scheduler);
  const plan = await createImportPlan(fileContent, app.database.getSnapshot(), scheduler);
  assertCapacity(app, plan.themes);
  return plan;
}

/** Resolves with the ids of those of `plannedPlaces` that it added. */
function storePlaces(app, plannedPlaces) {
  return app.database.transact(async (transaction, scheduler) => {
    const addedPlaceIds = [];
    await scheduler.forEach(plannedPlaces, (place) => {
      if (writeImportedPlace(transaction, place)) addedPlaceIds.push(place.id);
    });
    assertPlaceCapacity(app, addedPlaceIds.length);
    return addedPlaceIds;
  });
}

/**
 * Stores `plannedThemes`, a selection of a plan's `themes`. Repeating it after a failure stores
 * the rest. `onProgress(addedPlaceIds, storedFraction)` follows each stored chunk, so the caller
 * knows what to undo even if this rejects, which it does with 'task/cancelled' for `signal`.
 */
export async function storeImport(app, plannedThemes, { signal, onProgress } = {}) {
  const { database, services } = app;
  const scheduler = createTaskScheduler(services.clock, signal);
  await database.transact((transaction) => writeImportedThemes(transaction, plannedThemes));

  const places = plannedThemes.flatMap((theme) => theme.places);
  const chunks = chunkByShard(places, ({ id }) => id, PLACES_PER_CHUNK);
  for (const [index, chunk] of chunks.entries()) {
    await scheduler.yieldIfDue();
    const addedPlaceIds = await storePlaces(app, chunk);
    onProgress?.(addedPlaceIds, (index + 1) / chunks.length);
  }
  // Throws if `signal` was aborted during the last chunk.
  await scheduler.yieldIfDue();
}

/** Deletes the planned themes and fields, except those that other places have come to use. */
function deleteUnusedThemesAndFields(transaction, collection, plannedThemes) {
  for (const { id: themeId, isNew, newFields } of plannedThemes) {
    const places = selectThemePlaces(collection, themeId);
    if (isNew && places.length === 0 && isLive(transaction.getRecord('theme', { id: themeId }))) {
      transaction.editRecord('theme', { id: themeId, deleted: true });
      continue;
    }
    for (const { id } of newFields) {
      const isUsed = places.some(({ fieldValues }) => findStoredValue(fieldValues, id) !== null);
      if (!isUsed && isLive(transaction.getRecord('fieldDef', { id, themeId }))) {
        transaction.editRecord('fieldDef', { id, themeId, deleted: true });
      }
    }
  }
}

/** Removes what `storeImport` added. The same files can then be imported again. */
export async function undoImport(app, plannedThemes, addedPlaceIds) {
  await deletePlaces(app, addedPlaceIds, 'importUndo');
  await app.database.transact((transaction) =>
    deleteUnusedThemesAndFields(transaction, app.collectionStore.getState(), plannedThemes),
  );
}
