import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { AppError } from '../../src/domain/AppError';
import { getErrorMessage } from '../../src/domain/errorMessages';
import { clock } from '../../src/services/clock';
import { createCollectionStore } from '../../src/store/collectionStore';
import { planImport } from '../../src/store/importActions';

/** The parts of an app that planning reads: an empty collection, and files from the disk. */
function createEmptyApp() {
  const snapshot = { themeEntries: new Map(), placeEntries: new Map() };
  const database = { getSnapshot: () => snapshot, subscribe: () => {} };
  const files = { getSize: async (uri) => (await stat(uri)).size, readBytes: readFile };
  return { services: { clock, files }, database, collectionStore: createCollectionStore(database) };
}

function describeItem(item) {
  return { reason: `${item.itemName}: ${getErrorMessage(item)}` };
}

function describePlace({ content, savedAt, valueByFieldId }, theme, isVerbose) {
  const { name, latitude, longitude, address, notesMarkdown, rating } = content;
  const place = {
    name,
    latitude,
    longitude,
    address,
    notesMarkdown,
    rating,
    themeName: theme.name,
  };
  if (!isVerbose) return place;
  const values = theme.newFields
    .filter(({ id }) => id in valueByFieldId)
    .map(({ id, label, type }) => ({ label, type, value: valueByFieldId[id] }));
  return { ...place, savedAt, values };
}

/** `verbose` adds saved dates, custom values and the preview's notices. */
export async function inspectFiles(paths, { verbose }) {
  const files = paths.map((uri) => ({ uri, name: path.basename(uri) }));
  const { themes, skipped, duplicates, notices } = await planImport(createEmptyApp(), files);
  return {
    places: themes.flatMap((theme) =>
      theme.places.map((place) => describePlace(place, theme, verbose)),
    ),
    skipped: [...skipped, ...duplicates].map(describeItem),
    ...(verbose && { notices: notices.map(describeItem) }),
  };
}

/** The user's message for a refused file. Any other failure is for the developer to read. */
export function describeFailure(error) {
  return error instanceof AppError ? getErrorMessage(error) : error;
}
