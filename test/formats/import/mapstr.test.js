import { deletePlaces, savePlace } from '../../../src/store/placeActions';
import { createZip } from '../../support/createZip';
import { getCollection } from '../../support/factories';
import { createGeoJson, importFiles, joinLines } from '../../support/importing';

const TAGS = [
  { name: 'Bar / pub', color: '#30dbad' },
  { name: 'To try', color: '#ff0000' },
];
const GEOJSON = createGeoJson([
  [2.5, 48.5],
  { name: 'Anchor', address: '1 Quay', icon: 'bar', tags: TAGS },
]);
const CSV = joinLines(
  '\uFEFFdate,name,address,icon,userComment,rating,tags,photos',
  '6/7/23 18:36,Anchor,1 Quay,bar,,4,Bar / pub#To try,https://example.com/a.jpg',
);

describe('Mapstr', () => {
  test('has its first tag as the theme, and the others in the notes', async () => {
    const { place } = await importFiles({ 'mapstr.geojson': GEOJSON });

    expect(place).toMatchObject({ themeName: 'Bar / pub', notesMarkdown: 'Tags: To try' });
  });

  test("gives the theme its tag's colour", async () => {
    const { app } = await importFiles({ 'mapstr.geojson': GEOJSON });

    expect(getCollection(app).themes[0].color).toBe('#30dbad');
  });

  test("has its GeoJSON's positions joined to its CSV's details", async () => {
    const bytes = await createZip({ 'mapstr/mapstr.geojson': GEOJSON, 'mapstr/mapstr.csv': CSV });
    const { places } = await importFiles({ 'mapstr.zip': bytes });

    expect(places).toMatchObject([
      {
        latitude: 48.5,
        rating: 4,
        createdAt: new Date(2023, 5, 7, 18, 36).toISOString(),
        notesMarkdown: 'Tags: To try\nPhotos: [Photo 1](https://example.com/a.jpg)',
      },
    ]);
  });

  test('has its CSV alone reported as lacking locations', async () => {
    const { noticeCodes } = await importFiles({ 'mapstr.csv': CSV });

    expect(noticeCodes).toEqual(['import/mapstr-csv-only']);
  });
});

describe("Mapstr's GeoJSON imported after its CSV", () => {
  let app;
  let place;

  beforeEach(async () => {
    ({ app, place } = await importFiles({ 'mapstr.csv': CSV }));
  });

  const importGeoJson = async (content = GEOJSON) =>
    (await importFiles({ 'mapstr.geojson': content }, app)).places;

  test('gives the places their positions', async () => {
    expect(await importGeoJson()).toMatchObject([{ id: place.id, latitude: 48.5, rating: 4 }]);
  });

  test('leaves a place alone that the user has renamed and pinned nearby', async () => {
    const changes = { name: 'The Anchor', latitude: 48.501, longitude: 2.5 };
    await savePlace(app, { id: place.id, changes });

    expect(await importGeoJson()).toMatchObject([changes]);
  });

  test('does not bring back a deleted place', async () => {
    await deletePlaces(app, [place.id]);

    expect(await importGeoJson()).toEqual([]);
  });

  test('adds a second branch at the same address', async () => {
    const properties = { name: 'Anchor', address: '1 Quay', tags: TAGS };
    const content = createGeoJson([[2.5, 48.5], properties], [[2.501, 48.5], properties]);

    expect(await importGeoJson(content)).toHaveLength(2);
  });
});

test("Mapstr's CSV imported after its GeoJSON adds nothing", async () => {
  const { app } = await importFiles({ 'mapstr.geojson': GEOJSON });

  expect((await importFiles({ 'mapstr.csv': CSV }, app)).addedCount).toBe(0);
});
