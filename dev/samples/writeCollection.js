import { assertPlaceCapacity, writePlace } from '../../src/store/placeActions';
import { assertThemeCapacity, writeTheme } from '../../src/store/themeActions';

const CREATION_PERIOD_MS = 180 * 24 * 60 * 60 * 1000;

/**
 * Adds a collection in one transaction. `themes` are `{name, icon, color, fields: [{label, type}]}`.
 * `places`, newest first, have a place's fields, `theme` (a name) and `values` (by label).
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

    places.map(addId).forEach(({ id, theme: themeName, values = {}, ...changes }, index) => {
      const theme = themeByName.get(themeName);
      const createdAt = new Date(clock.now() - (CREATION_PERIOD_MS * index) / places.length);
      const filledFields = theme.fields.filter(({ label }) => label in values);
      writePlace(transaction, {
        id,
        changes: { ...changes, themeId: theme.id, createdAt: createdAt.toISOString() },
        valueByFieldId: Object.fromEntries(
          filledFields.map((field) => [field.id, values[field.label]]),
        ),
      });
    });
  });
}
