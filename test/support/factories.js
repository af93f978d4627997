import { randomUUID } from 'node:crypto';
import { readFieldValues } from '../../src/domain/fieldValues';
import { loadCollection } from '../../src/store/collectionStore';
import { createApp } from '../../src/store/createApp';
import { savePlace } from '../../src/store/placeActions';
import { selectFields } from '../../src/store/selectors';
import { saveTheme } from '../../src/store/themeActions';
import { createFakeServices } from './createFakeServices';

/**
 * Returns an app with its collection loaded and nothing rendered or started. To render what a
 * test has arranged in it, or to restart it, pass `app.services` on.
 */
export async function createTestApp(serviceOverrides) {
  const app = createApp(createFakeServices(serviceOverrides));
  await loadCollection(app);
  return app;
}

export function getCollection(app) {
  return app.collectionStore.getState();
}

export function getPlace(app, placeId) {
  return getCollection(app).placeById.get(placeId);
}

/** Saves a theme and returns its view. `fields` maps labels to types: `{ 'Terrace?': 'toggle' }`. */
export async function addTheme(app, { fields = {}, ...properties } = {}) {
  const id = randomUUID();
  await saveTheme(app, {
    id,
    name: 'Cafés',
    icon: 'cafe',
    color: '#E8743A',
    ...properties,
    fields: Object.entries(fields).map(([label, type]) => ({ id: randomUUID(), label, type })),
  });
  return getCollection(app).themeById.get(id);
}

/** Saves a place and returns its view. `values` maps field labels to values. */
export async function addPlace(app, theme, { id = randomUUID(), values = {}, ...changes } = {}) {
  const fields = theme.fields.filter(({ label }) => label in values);
  await savePlace(app, {
    id,
    changes: { themeId: theme.id, name: 'Fábrica', ...changes },
    valueByFieldId: Object.fromEntries(fields.map((field) => [field.id, values[field.label]])),
  });
  return getPlace(app, id);
}

/** Maps each field label of the place's theme to the place's value, which is null if blank. */
export function getValueByLabel(app, placeId) {
  const { fieldValues, themeId } = getPlace(app, placeId);
  const fields = readFieldValues(fieldValues, selectFields(getCollection(app), themeId));
  return Object.fromEntries(fields.map(({ label, value }) => [label, value]));
}

/** Deletes `theme` and leaves its places, as a device that has not seen them does. */
export function deleteThemeElsewhere({ database }, theme) {
  return database.transact((transaction) =>
    transaction.editRecord('theme', { id: theme.id, deleted: true }),
  );
}
