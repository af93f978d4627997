import { millisecondsInDay } from 'date-fns/constants';

import { assertPlaceCapacity, writePlace } from '../../src/store/placeActions';
import { assertThemeCapacity, writeTheme } from '../../src/store/themeActions';

const CREATION_PERIOD_MS = 180 * millisecondsInDay;
const NEW_PHOTO_STATE = { remoteAssetRef: null, uploadState: 'pending', unreferencedSince: null };

function writeThemePlace(transaction, theme, { id, values = {}, photoRecord, ...changes }) {
  const filledFields = theme.fields.filter(({ label }) => label in values);
  writePlace(transaction, {
    id,
    changes: { ...changes, themeId: theme.id, photoId: photoRecord?.id ?? null },
    valueByFieldId: Object.fromEntries(
      filledFields.map((field) => [field.id, values[field.label]]),
    ),
  });
  if (photoRecord)
    transaction.editRecord('photo', { ...NEW_PHOTO_STATE, ...photoRecord, placeId: id });
}

/**
 * Adds a collection in one transaction. `themes` are `{name, icon, color, fields: [{label, type}]}`.
 * `places`, newest first, have a place's fields, `theme` (a name), `values` (by label) and
 * optionally `photoRecord` (the id, size and paths of files that already exist).
 */
export function writeCollection(app, { themes, places }) {
  const { clock, crypto } = app.services;
  const addId = (item) => ({ id: crypto.createUuid(), ...item });
  const themeByName = new Map(
    themes.map((theme) => [theme.name, addId({ ...theme, fields: theme.fields.map(addId) })]),
  );

  return app.database.transact((transaction) => {
    assertThemeCapacity(app, themes.length);
    assertPlaceCapacity(app, places.length);
    themeByName.forEach((theme) => writeTheme(transaction, theme));

    places.forEach(({ theme: themeName, ...place }, index) => {
      const ageMs = (CREATION_PERIOD_MS * index) / places.length;
      const createdAt = new Date(clock.now() - ageMs).toISOString();
      writeThemePlace(transaction, themeByName.get(themeName), addId({ ...place, createdAt }));
    });
  });
}
