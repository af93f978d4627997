import { movePlaces, undoMoves } from '../../src/store/moveActions';
import {
  addPlace,
  addTheme,
  createTestApp,
  getCollection,
  getPlace,
  getValueByLabel,
} from '../support/factories';

let app;
let cafes;
let trips;

beforeEach(async () => {
  app = await createTestApp();
  cafes = await addTheme(app, { fields: { 'Terrace?': 'toggle', Price: 'number' } });
  trips = await addTheme(app, { name: 'Trips', fields: { price: 'number' } });
});

test('values go to the field with the same label, and the rest to the notes', async () => {
  const { id } = await addPlace(app, cafes, { values: { Price: 0, 'Terrace?': true } });
  await movePlaces(app, [id], trips.id);
  expect(getValueByLabel(app, id)).toEqual({ price: 0 });
  expect(getPlace(app, id).notesMarkdown).toBe('Terrace?: Yes');
});

test('nothing moves when the notes of one place would overflow', async () => {
  const values = { 'Terrace?': true };
  const short = await addPlace(app, cafes, { values });
  const long = await addPlace(app, cafes, { values, notesMarkdown: 'x'.repeat(20000) });
  await expect(movePlaces(app, [short.id, long.id], trips.id)).rejects.toMatchObject({
    code: 'collection/notes-overflow',
  });
  expect(getCollection(app).places).toEqual([short, long]);
});

test('undoing a move brings back the theme, the notes and the hidden values', async () => {
  const { id } = await addPlace(app, cafes, { values: { 'Terrace?': true } });
  await undoMoves(app, await movePlaces(app, [id], trips.id));
  expect(getPlace(app, id)).toMatchObject({ themeId: cafes.id, notesMarkdown: '' });
  expect(getValueByLabel(app, id)).toMatchObject({ 'Terrace?': true });
});
