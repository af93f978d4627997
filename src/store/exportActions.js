import { AppError } from '../domain/AppError';
import { readNonBlankValues } from '../domain/fieldValues';
import { hasLocation } from '../domain/geo';
import { createTaskScheduler } from '../domain/taskScheduler';
import { EXPORT_FORMATS } from '../formats/export/exportFormats';
import { createFileName } from '../formats/fileNames';
import { selectFields, selectListedThemes, selectTheme, selectThemePlaces } from './selectors';

const COLLECTION_TITLE = 'Pinfolio places';

async function collectGroups(collection, themes, { requiresLocation }, scheduler) {
  const groups = [];
  for (const { id, name } of themes) {
    const places = [];
    await scheduler.forEach(selectThemePlaces(collection, id), (place) => {
      if (requiresLocation && !hasLocation(place)) return;
      const values = readNonBlankValues(place.fieldValues, selectFields(collection, place.themeId));
      places.push({ ...place, values });
    });
    places.sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1));
    if (places.length > 0) groups.push({ name, places });
  }
  return groups;
}

/**
 * Writes the places of `themeId`, or all places if it is null, to a temporary file. `formatName`
 * is a key of `EXPORT_FORMATS`. Resolves with the file's `uri` and its options for `shareFile`.
 */
export async function writeExportFile({ services, collectionStore }, { themeId, formatName }) {
  const format = EXPORT_FORMATS[formatName];
  const serialize = await format.loadSerializer();
  const scheduler = createTaskScheduler(services.clock);
  const collection = collectionStore.getState();
  const theme = themeId ? selectTheme(collection, themeId) : null;
  const themes = themeId ? [theme].filter(Boolean) : selectListedThemes(collection);
  const groups = await collectGroups(collection, themes, format, scheduler);
  if (groups.length === 0) throw new AppError('export/no-places', `themeId ${themeId} has none`);

  const title = theme?.name ?? COLLECTION_TITLE;
  const pieces = [];
  await scheduler.forEach(serialize({ title, groups }), (piece) => pieces.push(piece));

  const { files } = services;
  const uri = files.getCacheUri(`exports/${createFileName(title, formatName)}`);
  await files.writeBytes(uri, new TextEncoder().encode(pieces.join('')));
  const { mimeType, uti } = format;
  return { uri, shareOptions: { mimeType, uti, dialogTitle: `Export ${title}` } };
}
