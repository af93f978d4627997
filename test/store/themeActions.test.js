import { readFieldValues } from '../../src/domain/fieldValues';
import { deletePlaces } from '../../src/store/placeActions';
import { restorePlaces, restoreTheme, undoPlaceDeletion } from '../../src/store/restoreActions';
import { selectListedThemes } from '../../src/store/selectors';
import { deleteTheme, getValueLoss, saveTheme } from '../../src/store/themeActions';
import { addPlace, addTheme, createTestApp, getCollection, getPlace } from '../support/factories';

let app;
let theme;

beforeEach(async () => {
  app = await createTestApp();
  theme = await addTheme(app, { fields: { Price: 'text' } });
});

function getTheme() {
  return getCollection(app).themeById.get(theme.id);
}

function listValues(place) {
  const fields = readFieldValues(getPlace(app, place.id).fieldValues, getTheme().fields);
  return fields.map(({ value }) => value);
}

function changePriceType(type) {
  return { ...theme, fields: [{ ...theme.fields[0], type }] };
}

function listThemeNames() {
  return selectListedThemes(getCollection(app)).map(({ name }) => name);
}

describe('saveTheme', () => {
  test('themes are listed in the order of their creation', async () => {
    await addTheme(app, { name: 'Bars' });
    await addTheme(app, { name: 'Attics' });
    expect(listThemeNames()).toEqual(['Cafés', 'Bars', 'Attics']);
  });

  test('fields keep the order in which they were saved', async () => {
    theme = await addTheme(app, { fields: { First: 'text', Second: 'date' } });
    await saveTheme(app, { ...theme, fields: [...theme.fields].reverse() }, theme);
    expect(getTheme().fields.map(({ label }) => label)).toEqual(['Second', 'First']);
  });

  test('labels that differ only in case are refused', async () => {
    await expect(addTheme(app, { fields: { Price: 'text', price: 'text' } })).rejects.toMatchObject(
      {
        details: { reason: 'Each field needs its own label' },
      },
    );
  });

  test('an edit made since the editor opened stays', async () => {
    await saveTheme(app, { ...theme, name: 'Coffee' }, theme);
    await saveTheme(app, { ...theme, icon: 'star' }, theme);
    expect(getTheme()).toMatchObject({ name: 'Coffee', icon: 'star' });
  });

  test('deleting a field hides its values and keeps them stored', async () => {
    const place = await addPlace(app, theme, { values: { Price: 'cheap' } });
    await saveTheme(app, { ...theme, fields: [] }, theme);
    expect(listValues(place)).toEqual([]);
    expect(getPlace(app, place.id).fieldValues).toEqual(place.fieldValues);
  });

  test('only values that do not fit the new type count as cleared', async () => {
    await addPlace(app, theme, { values: { Price: 'cheap' } });
    await addPlace(app, theme, { values: { Price: '12' } });
    await addPlace(app, theme);
    expect(getValueLoss(app, changePriceType('number'), theme).clearedCount).toBe(1);
  });

  test('a type change also converts the value of a place that is restored later', async () => {
    const place = await addPlace(app, theme, { values: { Price: '12' } });
    await deletePlaces(app, [place.id]);
    await saveTheme(app, changePriceType('number'), theme);
    await restorePlaces(app, [place.id]);
    expect(listValues(place)).toEqual([12]);
  });

  test('a type change converts the values that fit', async () => {
    const place = await addPlace(app, theme, { values: { Price: '12' } });
    await saveTheme(app, changePriceType('number'), theme);
    expect(listValues(place)).toEqual([12]);
  });

  test('a cleared value stays cleared when the type is changed back', async () => {
    const place = await addPlace(app, theme, { values: { Price: 'cheap' } });
    await saveTheme(app, changePriceType('number'), theme);
    await saveTheme(app, changePriceType('text'), getTheme());
    expect(listValues(place)).toEqual([null]);
  });
});

describe('deleteTheme', () => {
  test('without a target, the places are deleted too', async () => {
    await addPlace(app, theme);
    await deleteTheme(app, theme.id);
    expect(getCollection(app)).toMatchObject({ themes: [], places: [] });
  });

  test('restoring the theme restores only the places deleted with it', async () => {
    const deletedEarlier = await addPlace(app, theme);
    const deletedWithTheme = await addPlace(app, theme);
    await deletePlaces(app, [deletedEarlier.id]);
    await deleteTheme(app, theme.id);
    await restoreTheme(app, theme.id);
    expect(getCollection(app).places).toMatchObject([{ id: deletedWithTheme.id }]);
  });

  test('restoring one of its places restores the theme', async () => {
    const place = await addPlace(app, theme);
    await deleteTheme(app, theme.id);
    await restorePlaces(app, [place.id]);
    expect(listThemeNames()).toEqual(['Cafés']);
  });

  test('a place saved into a deleted theme is listed under Unsorted', async () => {
    await deleteTheme(app, theme.id);
    await addPlace(app, theme);
    expect(listThemeNames()).toEqual(['Unsorted']);
  });
});

test('undoing the deletion of an unsorted place does not bring back its theme', async () => {
  await deleteTheme(app, theme.id);
  const place = await addPlace(app, theme);
  await deletePlaces(app, [place.id]);
  await undoPlaceDeletion(app, [place.id]);
  expect(listThemeNames()).toEqual(['Unsorted']);
});
