import { AppError } from '../domain/AppError';
import { LIMITS } from '../domain/limits';
import { getNameKey } from '../domain/names';
import { JPEG_QUALITY, PHOTO_EDGE_BY_QUALITY } from '../domain/photos';
import { isLive } from '../domain/recordStates';
import { transferValues } from '../domain/valueTransfer';
import { addPhoto } from './photoActions';
import { assertPlaceCapacity, writePlace } from './placeActions';
import { assertThemeCapacity, writeTheme } from './themeActions';

const PREVIEW_IMAGE_OPTIONS = { maxEdge: PHOTO_EDGE_BY_QUALITY.small, quality: JPEG_QUALITY };

/** Keeps the fields that a theme can hold. The values of the others go to the notes. */
function createNewTheme(fileTheme, createUuid) {
  const labelKeys = fileTheme.fields.map(({ label }) => getNameKey(label));
  const fields = fileTheme.fields
    .filter((_, index) => labelKeys.indexOf(labelKeys[index]) === index)
    .slice(0, LIMITS.fieldsPerTheme)
    .map((field) => ({ ...field, id: createUuid() }));
  return { ...fileTheme, id: createUuid(), fields };
}

/** Writes the photo and a preview of it to the cache. Returns null if it cannot be decoded. */
async function stagePhoto({ files, images }, placeId, photoBytes) {
  const uri = files.getCacheUri(`received/${placeId}.jpg`);
  await files.writeBytes(uri, photoBytes);
  try {
    const preview = await images.resizeImage(uri, PREVIEW_IMAGE_OPTIONS);
    return { uri, previewUri: preview.uri };
  } catch (error) {
    await files.remove(uri);
    if (error.code !== 'device/image-unreadable') throw error;
    return null;
  }
}

/**
 * Reads the `.spot` file at `uri` without changing the collection. The new ids are allocated here,
 * so importing the result twice makes one place. Pass it to `releaseReceivedPlace` afterwards.
 */
export async function readReceivedPlace({ services }, uri) {
  const { crypto, files } = services;
  const { assertSpotSize, readSpot } = await import('../formats/spot/readSpot');
  const { extractPlainText } = await import('../formats/markdown/renderMarkdown');

  assertSpotSize(await files.getSize(uri));
  const spot = await readSpot(await files.readBytes(uri));
  const { values, ...place } = spot.place;
  const placeId = crypto.createUuid();
  const photo = spot.photoBytes && (await stagePhoto(services, placeId, spot.photoBytes));

  return {
    placeId,
    place,
    values,
    notesText: extractPlainText(place.notesMarkdown),
    newTheme: createNewTheme(spot.theme, crypto.createUuid),
    photo,
    isPhotoDamaged: spot.isPhotoDamaged || (spot.photoBytes !== null && photo === null),
  };
}

export async function releaseReceivedPlace({ services: { files } }, { photo }) {
  if (photo) await Promise.all([files.remove(photo.uri), files.remove(photo.previewUri)]);
}

/** Returns the result of `transferValues` for importing `receivedPlace` into `theme`. */
export function transferReceivedValues({ place, values }, theme) {
  return transferValues(values, theme.fields, place.notesMarkdown);
}

/** Returns the user's theme with the file's theme name, the one that takes most of the values. */
export function findMatchingTheme(themes, receivedPlace) {
  const nameKey = getNameKey(receivedPlace.newTheme.name);
  const countUnmatched = (theme) =>
    transferReceivedValues(receivedPlace, theme).unmatchedValues.length;
  return themes
    .filter(({ name }) => getNameKey(name) === nameKey)
    .sort((first, second) => countUnmatched(first) - countUnmatched(second))[0];
}

/** Checks the import against the current collection and returns what it writes. */
function planReceivedPlace(app, receivedPlace, themeId) {
  const { newTheme } = receivedPlace;
  const existingTheme = app.collectionStore.getState().themeById.get(themeId);
  if (!existingTheme && themeId !== newTheme.id) {
    throw new AppError('collection/theme-missing', `themeId ${themeId} is not live`);
  }
  assertThemeCapacity(app, existingTheme ? 0 : 1);
  assertPlaceCapacity(app, 1);

  const transfer = transferReceivedValues(receivedPlace, existingTheme ?? newTheme);
  if (transfer.exceedsNotesLimit) {
    throw new AppError('spot/notes-overflow', `notesMarkdown would overflow in theme ${themeId}`);
  }
  return { ...transfer, isNewTheme: !existingTheme };
}

/** Saves the result of `readReceivedPlace` in `themeId`: a live theme, or its `newTheme.id`. */
export async function importReceivedPlace(app, receivedPlace, themeId) {
  const { placeId: id, place, newTheme, photo } = receivedPlace;

  // A refused import must not leave a photo behind, so it is checked before and after storing it.
  planReceivedPlace(app, receivedPlace, themeId);
  const photoId = photo && (await addPhoto(app, id, photo.uri)).id;

  await app.database.transact((transaction) => {
    if (isLive(transaction.getRecord('place', { id }))) return;
    const { isNewTheme, notesMarkdown, valueByFieldId } = planReceivedPlace(
      app,
      receivedPlace,
      themeId,
    );
    if (isNewTheme) writeTheme(transaction, newTheme);
    const changes = { ...place, themeId, notesMarkdown, photoId, importedFrom: true };
    writePlace(transaction, { id, changes, valueByFieldId });
  });
}
