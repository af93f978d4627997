import { createZip } from '../../support/createZip';
import {
  createGeoJson,
  getRefusalMessage,
  importCsv,
  importFiles,
  joinLines,
} from '../../support/importing';

const HEADER = 'Title,Note,URL,Tags,Comment';
// The second hexadecimal number is 18446744073709551615.
const LINK = 'https://www.google.com/maps/place/Bakery/data=!4m2!3m1!1s0x47e6:0xffffffffffffffff';
const CID_LINK = 'http://maps.google.com/?cid=18446744073709551615';
const UNKNOWN_COMMENT = 'No location information is available for this saved place';

function importStarred(coordinates, properties) {
  return importFiles({ 'Saved Places.json': createGeoJson([coordinates, properties]) });
}

describe('Saved Places.json', () => {
  const BAKERY = {
    name: 'Bakery',
    address: '1 High St',
    latitude: 48.5,
    longitude: 2.5,
    createdAt: '2018-10-27T14:14:02.000Z',
    notesMarkdown: `Source: [Google Maps](${CID_LINK})`,
    themeName: 'Saved Places',
  };

  test('is read in the old shape', async () => {
    const { place } = await importStarred([2.5, 48.5], {
      'Google Maps URL': CID_LINK,
      Title: 'Bakery',
      Published: '2018-10-27T14:14:02Z',
      Location: { Address: '1 High St', 'Business Name': 'Bakery' },
    });

    expect(place).toMatchObject(BAKERY);
  });

  test('is read in the new shape', async () => {
    const { place } = await importStarred([2.5, 48.5], {
      date: '2018-10-27T14:14:02Z',
      google_maps_url: CID_LINK,
      location: { name: 'Bakery', address: '1 High St' },
    });

    expect(place).toMatchObject(BAKERY);
  });

  test('pins a feature at [0, 0] where its link points', async () => {
    const { place } = await importStarred([0, 0], {
      google_maps_url: 'http://maps.google.com/?q=48.8584,2.2945',
    });

    expect(place).toMatchObject({ latitude: 48.8584, longitude: 2.2945 });
  });

  test('gives no location to a feature at [0, 0] whose link has none', async () => {
    const { place } = await importStarred([0, 0], {
      google_maps_url: 'http://maps.google.com/?cid=1',
    });

    expect(place).toMatchObject({ latitude: null, longitude: null });
  });

  test('names a feature after the text in its link', async () => {
    const { place } = await importStarred([0, 0], {
      google_maps_url: 'http://maps.google.com/?q=Café du Port&ftid=0x1:0x2',
    });

    expect(place.name).toBe('Café du Port');
  });

  test("does not take Google's comment for a note", async () => {
    const { place } = await importStarred([0, 0], {
      google_maps_url: CID_LINK,
      Comment: UNKNOWN_COMMENT,
    });

    expect(place.notesMarkdown).not.toContain(UNKNOWN_COMMENT);
  });
});

describe('a Takeout list', () => {
  test('gives a place without a location, with its link kept', async () => {
    const { place } = await importCsv(
      HEADER,
      ',,,,',
      `Bakery,Try the rye,${LINK},Bread,Closed Monday`,
    );

    expect(place).toMatchObject({
      name: 'Bakery',
      latitude: null,
      notesMarkdown: `Try the rye\n\nClosed Monday\n\nTags: Bread\nSource: [Google Maps](${LINK})`,
    });
  });

  test('pins a dropped pin', async () => {
    const { place } = await importCsv(HEADER, ',,"https://www.google.com/maps/search/35.5,139.5"');

    expect(place).toMatchObject({ latitude: 35.5, longitude: 139.5 });
  });

  test('is read under a description and a translated header', async () => {
    const { places } = await importCsv('"Paris, 2024"', '', 'Tytuł,Notatka,URL', `Bakery,,${LINK}`);

    expect(places).toMatchObject([{ name: 'Bakery' }]);
  });

  test('skips saved web pages', async () => {
    const { plan } = await importCsv(HEADER, `Bakery,,${LINK}`, 'Recipe,,https://example.com/rye');

    expect(plan.skipped).toEqual([{ code: 'import/web-page', itemName: 'Recipe' }]);
  });

  test('keeps two branches with one name and different links', async () => {
    const { places } = await importCsv(HEADER, `Bakery,,${LINK}`, `Bakery,,${LINK.slice(0, -1)}e`);

    expect(places).toHaveLength(2);
  });

  test("makes one place of a link in two lists, with the other list's name in its notes", async () => {
    const text = joinLines(HEADER, `Bakery,,${LINK}`);
    const { places } = await importFiles({ 'Paris.csv': text, 'Breakfast.csv': text });

    expect(places).toMatchObject([
      { themeName: 'Paris', notesMarkdown: expect.stringContaining('Also in: Breakfast') },
    ]);
  });
});

describe('a Takeout archive', () => {
  const LABELED_PLACES = createGeoJson([[1.5, 1.5], { name: 'Home', address: '9 Private Rd' }]);

  async function importArchive() {
    const bytes = await createZip({
      'Takeout/archive_browser.html': '<html></html>',
      'Takeout/Maps (your places)/Saved Places.json': createGeoJson([
        [2.5, 48.5],
        { google_maps_url: CID_LINK, location: { name: 'Bakery' } },
      ]),
      'Takeout/Maps/Orte mit Label.json': LABELED_PLACES,
      'Takeout/Saved/Paris.csv': joinLines(HEADER, `Bakery,,${LINK}`),
      'Takeout/Saved/Empty.csv': HEADER,
    });
    return importFiles({ 'takeout.zip': bytes });
  }

  test('locates a list entry that is also starred', async () => {
    const { places } = await importArchive();

    expect(places).toMatchObject([{ name: 'Bakery', themeName: 'Paris', latitude: 48.5 }]);
  });

  test('says that it leaves out Home and Work', async () => {
    const { plan } = await importArchive();

    expect(plan.skipped).toMatchObject([{ code: 'import/labeled-places' }]);
  });

  test('is not needed for Home and Work to be refused', async () => {
    expect(await getRefusalMessage({ 'Labeled places.json': LABELED_PLACES })).toContain(
      'home and work',
    );
  });
});
