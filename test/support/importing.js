import { getErrorMessage } from '../../src/domain/errorMessages';
import { readNonBlankValues } from '../../src/domain/fieldValues';
import { planImport, storeImport, undoImport } from '../../src/store/importActions';
import { addPins } from '../../src/store/pinActions';
import { createTestApp, getCollection } from './factories';
import { writePickedFile } from './writePickedFile';

export const joinLines = (...lines) => lines.join('\n');

export function createKml(body) {
  return `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
}

export function createPlacemark(
  name,
  body = '<Point><coordinates>2.5,48.5,0</coordinates></Point>',
) {
  return `<Placemark><name>${name}</name>${body}</Placemark>`;
}

export function createGpx(body) {
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1" xmlns:osmand="https://osmand.net">${body}</gpx>`;
}

/** Each feature is `[coordinates, properties]`, longitude first. */
export function createGeoJson(...features) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.map(([coordinates, properties]) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates },
      properties,
    })),
  });
}

/** Writes `{fileName: text or bytes}` to the app's files, and returns them as the picker would. */
export function writeFiles({ services: { files } }, contentByName) {
  return Promise.all(
    Object.entries(contentByName).map(([name, content]) =>
      writePickedFile(files, { name, content }),
    ),
  );
}

/** Lists the places by name, each with its `themeName` and its non-blank `values` by label. */
export function listPlaces(app) {
  const { places, themeById } = getCollection(app);
  return places
    .map((place) => {
      const { name: themeName, fields } = themeById.get(place.themeId);
      const values = readNonBlankValues(place.fieldValues, fields);
      const valueByLabel = Object.fromEntries(values.map(({ label, value }) => [label, value]));
      return { ...place, themeName, values: valueByLabel };
    })
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** Imports `{fileName: content}` into `existingApp` or a new one, and describes the outcome. */
export async function importFiles(contentByName, existingApp) {
  const app = existingApp ?? (await createTestApp());
  const plan = await planImport(app, await writeFiles(app, contentByName));
  const addedIds = [];
  await storeImport(app, plan.themes, { onProgress: (ids) => addedIds.push(...ids) });

  await addPins(app, plan.pins);

  const places = listPlaces(app);
  return {
    app,
    plan,
    places,
    place: places[0],
    addedCount: addedIds.length,
    noticeCodes: plan.notices.map(({ code }) => code),
    undo: () => undoImport(app, plan.themes, addedIds),
  };
}

export function importCsv(...lines) {
  return importFiles({ 'Places.csv': joinLines(...lines) });
}

/** Resolves with the message that the user sees for files that are refused. */
export function getRefusalMessage(contentByName) {
  return importFiles(contentByName).then(() => 'The files were imported', getErrorMessage);
}
