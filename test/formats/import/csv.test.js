import { getRefusalMessage, importCsv, importFiles } from '../../support/importing';

const CAFE = { name: 'Café Krähe', latitude: 48.5, longitude: -2.25 };

describe('a spreadsheet', () => {
  test('fills each property from its column', async () => {
    const { place } = await importCsv(
      'name,latitude,longitude,address,notes,rating,theme,created',
      'Café Krähe,48.5,-2.25,"1 High St, Leeds","Two\n**lines**",4,Cafés,2024-03-02T10:15:00Z',
    );

    expect(place).toMatchObject({
      ...CAFE,
      address: '1 High St, Leeds',
      notesMarkdown: 'Two\n**lines**',
      rating: 4,
      themeName: 'Cafés',
      createdAt: '2024-03-02T10:15:00.000Z',
      importedFrom: true,
    });
  });

  test('names the theme after the file when there is no theme column', async () => {
    const { place } = await importFiles({ 'Road trip (1).csv': 'Name\nDiner' });

    expect(place.themeName).toBe('Road trip');
  });

  test.each([
    ['semicolons and decimal commas', 'name;lat;lon\nCafé Krähe;48,5;-2,25'],
    ['quoted decimal commas', 'name,lat,lon\nCafé Krähe,"48,5","-2,25"'],
    ['tabs', 'name\tlat\tlon\nCafé Krähe\t48.5\t-2.25'],
    ['a sep= line', 'sep=~\nname~lat~lon\nCafé Krähe~48.5~-2.25'],
    ['a byte order mark', '\uFEFFname,lat,lon\nCafé Krähe,48.5,-2.25'],
    ['mixed line ends', 'name,lat,lon\r\n\rCafé Krähe,48.5,-2.25\r\n'],
    ['title rows', 'My places, 2024, all\n\nname;lat;lon\nCafé Krähe;48,5;-2,25'],
    ['empty rows and columns', ',,,\n,name,lat,lon\n,,,\n,Café Krähe,48.5,-2.25\n,,,'],
    ['a repeated header', 'name,lat,lon\nCafé Krähe,48.5,-2.25\nname,lat,lon'],
    ['a trailing separator', 'name,lat,lon\nCafé Krähe,48.5,-2.25,'],
    ['spaces after separators', 'lat, lon, name\n48.5, -2.25, "Café Krähe"'],
    ['decorated labels', 'PLACE NAME,Latitude (°),GPS_Longitude\nCafé Krähe,48.5,-2.25'],
    ['German labels', 'Bezeichnung;Breitengrad;Längengrad\nCafé Krähe;48,5;-2,25'],
    ['X and Y columns', 'X,Y,name\n-2.25,48.5,Café Krähe'],
    ['degrees and minutes', `name,lat,lon\nCafé Krähe,48°30'N,2°15'W`],
    ['a negative number in brackets', 'name,lat,lon\nCafé Krähe,48.5,(2.25)'],
    ['exponents', 'name,lat,lon\nCafé Krähe,4.85E+01,-2.25E+00'],
    ['one coordinates column', 'name,coordinates\nCafé Krähe,"48.5, -2.25"'],
    ['a longitude-first column', 'name,"Coordinates (lon, lat)"\nCafé Krähe,"-2.25,48.5"'],
    ['coordinates under Location', 'name,location\nCafé Krähe,"48.5, -2.25"'],
    ['a WKT column', 'WKT,name\nPOINT (-2.25 48.5),Café Krähe'],
    ['a map link', 'name,link\nCafé Krähe,"https://maps.apple.com/?ll=48.5,-2.25"'],
    ['a name column of another label', 'Restaurant,lat,lon\nCafé Krähe,48.5,-2.25'],
    ['a Markdown table', '| name | lat | lon |\n|---|---|---|\n| Café Krähe | 48.5 | -2.25 |'],
    ['a Markdown code fence', '```csv\nname,lat,lon\nCafé Krähe,48.5,-2.25\n```\n'],
  ])('is read with %s', async (_, text) => {
    expect((await importCsv(text)).places).toMatchObject([CAFE]);
  });

  test('keeps the commas of a single column', async () => {
    expect((await importCsv('Name', 'Louvre, Paris')).place.name).toBe('Louvre, Paris');
  });

  test('names a row after its address when it has no name', async () => {
    const { place } = await importCsv('address,terrace', '1 High St,yes');

    expect(place).toMatchObject({ name: '1 High St', values: { terrace: true } });
  });

  test('skips a row that identifies no place', async () => {
    const { plan } = await importCsv('name,notes', 'Diner,', ',Remember the tickets');

    expect(plan.skipped).toEqual([{ code: 'import/no-name', itemName: 'Row 3 of Places.csv' }]);
  });

  test('skips a row whose unquoted decimal commas shift its cells', async () => {
    const { plan } = await importCsv('name,lat,lon,address,notes', 'A,1.5,2.5,,', 'B,48,85,2,29,,');

    expect(plan.skipped).toEqual([{ code: 'import/extra-cells', itemName: 'Row 3: B' }]);
  });

  test('skips such a row even when it omits its blank cells', async () => {
    const { places } = await importCsv(
      'name,lat,lon,address,notes,rating',
      'A,1,2',
      'B,48,85,2,29',
    );

    expect(places).toMatchObject([{ name: 'A' }]);
  });

  test('skips a row of totals', async () => {
    const { places } = await importCsv('name,price', 'A,2', 'B,3', 'Total,5');

    expect(places.map(({ name }) => name)).toEqual(['A', 'B']);
  });

  test('keeps a place that is called Total', async () => {
    expect((await importCsv('name,price', 'A,2', 'B,3', 'Total,4')).places).toHaveLength(3);
  });

  test('is not taken for a Takeout list because of a URL column', async () => {
    const { place } = await importCsv('Title,Address,URL', 'Diner,1 High St,https://example.com');

    expect(place).toMatchObject({ address: '1 High St', values: { URL: 'https://example.com' } });
  });

  test('is refused with the row of an unclosed quote', async () => {
    const text = 'name,notes\nA,fine\nB,"never closed\nC,lost';

    expect(await getRefusalMessage({ 'a.csv': text })).toContain('quotation mark in row 3');
  });

  test('is refused without a header', async () => {
    expect(await getRefusalMessage({ 'a.csv': 'Diner,48.5,2.5' })).toContain('No column names');
  });
});

describe('coordinates that are no position', () => {
  test.each([
    ['out of range', '151.2', '-33.8'],
    ['without a decimal separator', '48858400', '2294500'],
    ['incomplete', '48.5', ''],
    ['in the wrong columns', '2.5 E', '48.5 N'],
  ])('go to the notes when %s', async (_, latitude, longitude) => {
    const { place, noticeCodes } = await importCsv('name,lat,lon', `A,${latitude},${longitude}`);

    expect(place).toMatchObject({
      latitude: null,
      notesMarkdown: `Coordinates: ${latitude}, ${longitude}`,
    });
    expect(noticeCodes).toEqual(['import/invalid-position']);
  });

  test('mean "unknown" when they are 0, 0', async () => {
    expect((await importCsv('name,lat,lon', 'A,0,0')).place.latitude).toBeNull();
  });
});

describe('a rating', () => {
  test.each(['4', '4.0', '4/5', '4 of 5', '8/10', '4 stars', '★★★★', '★★★★☆', '⭐️⭐️⭐️⭐️', '****'])(
    'of %s is four stars',
    async (text) => {
      const { place } = await importCsv('name;rating', `A;${text}`);

      expect(place).toMatchObject({ rating: 4, notesMarkdown: '' });
    },
  );

  test('is rounded, and kept as written', async () => {
    const { place } = await importCsv('name;rating', 'A;4,6');

    expect(place).toMatchObject({ rating: 5, notesMarkdown: 'Rating: 4,6' });
  });

  test.each(['7', 'great'])('of %s goes to the notes', async (text) => {
    const { places } = await importCsv('name,rating', `A,${text}`, 'B,3');

    expect(places).toMatchObject([{ rating: 0, notesMarkdown: `Rating: ${text}` }, { rating: 3 }]);
  });

  test('becomes a field when its column scores out of ten', async () => {
    const { place } = await importCsv('name,rating', 'A,4', 'B,9', 'C,8');

    expect(place).toMatchObject({ rating: 0, values: { rating: 4 } });
  });
});

describe('an address in several columns', () => {
  test('is joined', async () => {
    const { place } = await importCsv(
      'Name,Street,City,Country',
      'Luce,Largo Isarco 2,Milano,Italy',
    );

    expect(place.address).toBe('Largo Isarco 2, Milano, Italy');
  });

  test('stays as it is when it names its town already', async () => {
    const { place } = await importCsv('Name,Address,City', 'Luce,Largo Isarco 2 Milano,milano');

    expect(place.address).toBe('Largo Isarco 2 Milano');
  });

  test('tells apart two branches in streets of one name', async () => {
    const { places } = await importCsv(
      'Name,Street,City',
      'Costa,High St,Bath',
      'Costa,High St,Ely',
    );

    expect(places).toHaveLength(2);
  });
});

test('an address that also holds coordinates gives the position and is kept', async () => {
  const { place } = await importCsv('Name;Address', 'Tower;Champ de Mars (48.8584, 2.2945)');

  expect(place).toMatchObject({ latitude: 48.8584, address: 'Champ de Mars (48.8584, 2.2945)' });
});

test('a French "Note" column of scores is the rating', async () => {
  const { place } = await importCsv('Nom;Note;Commentaire', 'Chez Jo;4;Très bon');

  expect(place).toMatchObject({ rating: 4, notesMarkdown: 'Très bon' });
});

test('coordinate columns whose values are mostly swapped are read the other way round', async () => {
  const { place, noticeCodes } = await importCsv(
    'name,lat,lon',
    'A,2.35,48.85',
    'B,151.2,-33.8',
    'C,-122.4,37.7',
  );

  expect(place).toMatchObject({ latitude: 48.85, longitude: 2.35 });
  expect(noticeCodes).toEqual(['import/swapped-coordinates']);
});
