import { createZip } from '../../support/createZip';
import { getCollection } from '../../support/factories';
import {
  createGeoJson,
  createGpx,
  createKml,
  createPlacemark,
  getRefusalMessage,
  importFiles,
} from '../../support/importing';

const LINE = '<LineString><coordinates>1,1 2,2</coordinates></LineString>';
const importKml = (body) => importFiles({ 'map.kml': createKml(body) });
const importGpx = (body) => importFiles({ 'favorites.gpx': createGpx(body) });
const createNetworkLink = (href) => `<NetworkLink><Link><href>${href}</href></Link></NetworkLink>`;

describe('KML', () => {
  test("makes themes of folders, and of the map's name for an untitled layer", async () => {
    const { places } = await importKml(
      `<name>Trip</name><Folder><name>Food</name>${createPlacemark('A')}</Folder>` +
        `<Folder><name>Untitled layer</name>${createPlacemark('B')}</Folder>`,
    );

    expect(places).toMatchObject([
      { themeName: 'Food', latitude: 48.5, longitude: 2.5 },
      { themeName: 'Trip' },
    ]);
  });

  test('gives a place with an address and no location', async () => {
    const { places } = await importKml(createPlacemark('X', '<address>Tunis</address>'));

    expect(places).toMatchObject([{ name: 'X', address: 'Tunis', latitude: null }]);
  });

  test('makes fields of ExtendedData, whatever their names', async () => {
    const data =
      '<Data name="name"><value>Owner</value></Data><Data name="icon"><value>7</value></Data>';
    const { place } = await importKml(createPlacemark('A', `<ExtendedData>${data}</ExtendedData>`));

    expect(place).toMatchObject({ name: 'A', values: { name: 'Owner', icon: 7 } });
  });

  test('turns an HTML description into Markdown, and its pictures into links', async () => {
    const html =
      '<img src="https://example.com/a.jpg"><br><b>Fish</b> &amp; chips<script>run()</script>';
    const { place } = await importKml(
      createPlacemark('A', `<description><![CDATA[${html}]]></description>`),
    );

    expect(place.notesMarkdown).toBe('[Photo](https://example.com/a.jpg)\n**Fish** & chips');
  });

  test('leaves a plain description as it is', async () => {
    const { place } = await importKml(
      createPlacemark('A', '<description>I &lt;3 it\n2*3</description>'),
    );

    expect(place.notesMarkdown).toBe('I <3 it\n2*3');
  });

  test('skips and names lines', async () => {
    const { plan } = await importKml(createPlacemark('Walk', LINE) + createPlacemark('A'));

    expect(plan.skipped).toEqual([{ code: 'import/shape', itemName: 'Walk' }]);
  });

  test('does not pin coordinates that have decimal commas', async () => {
    const { place } = await importKml(
      createPlacemark('A', '<Point><coordinates>2,35,48,85</coordinates></Point>'),
    );

    expect(place).toMatchObject({ latitude: null, notesMarkdown: 'Coordinates: 2,35,48,85' });
  });

  test('is read despite leading spaces and a bare ampersand', async () => {
    const { place } = await importFiles({
      'a.kml': `  \n${createKml(createPlacemark('Fish & Chips'))}`,
    });

    expect(place.name).toBe('Fish & Chips');
  });

  test('is read from every entry of a KMZ whose doc.kml only links to them', async () => {
    const bytes = await createZip({
      'doc.kml': createKml(createNetworkLink('files/a.kml') + createNetworkLink('files/b.kml')),
      'files/a.kml': createKml(createPlacemark('A')),
      'files/b.kml': createKml(createPlacemark('B')),
    });
    const { places, plan } = await importFiles({ 'all.kmz': bytes });

    expect(places).toMatchObject([{ name: 'A' }, { name: 'B' }]);
    expect(plan.skipped).toEqual([]);
  });

  test('is refused when a KMZ holds only a remote link', async () => {
    const bytes = await createZip({
      'doc.kml': createKml(createNetworkLink('https://example.com/kml')),
    });

    expect(await getRefusalMessage({ 'map.kmz': bytes })).toContain(
      'Export it again with the data',
    );
  });
});

describe('GPX', () => {
  const WAYPOINT = '<wpt lat="48.5" lon="2.5"><name>Hut</name></wpt>';

  test("is read with OsmAnd's group, colour and address", async () => {
    const { app, place } = await importGpx(
      '<wpt lat="48.5" lon="2.5"><time>2024-01-02T03:04:05Z</time><name>Hut</name><type>Hikes</type>' +
        '<extensions><osmand:address>1 Pass Rd</osmand:address></extensions></wpt>' +
        '<extensions><osmand:points_groups><group name="Hikes" color="#b410c0f0"/></osmand:points_groups></extensions>',
    );

    expect(place).toMatchObject({
      latitude: 48.5,
      address: '1 Pass Rd',
      createdAt: '2024-01-02T03:04:05.000Z',
    });
    expect(getCollection(app).themes).toMatchObject([{ name: 'Hikes', color: '#10c0f0' }]);
  });

  test('takes notes from both desc and cmt', async () => {
    const { place } = await importGpx(
      '<wpt lat="1" lon="1"><name>A</name><cmt>Two</cmt><desc>One</desc></wpt>',
    );

    expect(place.notesMarkdown).toBe('One\n\nTwo');
  });

  test('takes no track points for places', async () => {
    const track = '<trk><trkseg><trkpt lat="1" lon="1"/><trkpt lat="2" lon="2"/></trkseg></trk>';

    expect((await importGpx(track + WAYPOINT)).places).toMatchObject([{ name: 'Hut' }]);
  });

  test('keeps each waypoint with its own position when one is unreadable', async () => {
    const { places } = await importGpx(
      '<wpt lat="?x" lon=""><name>A</name></wpt><wpt lat="48,5" lon="2,5"><name>B</name></wpt>',
    );

    expect(places).toMatchObject([{ latitude: null }, { latitude: 48.5, longitude: 2.5 }]);
  });

  test('is read from a file named .kml', async () => {
    expect((await importFiles({ 'a.kml': createGpx(WAYPOINT) })).place.name).toBe('Hut');
  });
});

describe('GeoJSON', () => {
  test('makes typed fields of properties, but not of styles', async () => {
    const properties = {
      name: 'A',
      seats: 1.234,
      open: true,
      contact: { web: 'http://a.example' },
      'marker-color': '#f00',
    };
    const { place } = await importFiles({ 'a.geojson': createGeoJson([[2.5, 48.5], properties]) });

    expect(place).toMatchObject({ name: 'A', latitude: 48.5, longitude: 2.5 });
    expect(place.values).toEqual({ seats: 1.234, open: true, 'contact web': 'http://a.example' });
  });

  test.each([
    ['Mapstr', { name: 'A', icon: 'bar', tags: ['late'], seats: 4 }],
    ['Takeout', { title: 'A', google_maps_url: 'http://maps.google.com/?cid=1', seats: 4 }],
  ])('keeps the properties of a file that only resembles %s', async (_, properties) => {
    const { place } = await importFiles({ 'a.json': createGeoJson([[2.5, 48.5], properties]) });

    expect(place).toMatchObject({ name: 'A', values: { seats: 4 } });
  });

  test('does not pin projected coordinates', async () => {
    const { place } = await importFiles({
      'a.json': createGeoJson([[255422, 6250868], { name: 'A' }]),
    });

    expect(place.latitude).toBeNull();
  });

  test('skips malformed features and keeps the others', async () => {
    const features = [
      null,
      7,
      { geometry: { type: 'MultiPoint', coordinates: [null] } },
      { properties: { name: 'A' } },
    ];
    const { places, plan } = await importFiles({ 'a.json': JSON.stringify({ features }) });

    expect(places).toMatchObject([{ name: 'A' }]);
    expect(plan.skipped).toHaveLength(3);
  });
});

describe('a My Maps layer that came from a spreadsheet', () => {
  const body =
    '<address>1 Quay</address><ExtendedData><Data name="Address"><value>1 Quay</value></Data></ExtendedData>';
  const files = {
    'a.kml': createKml(`<Folder><name>Bars.csv</name>${createPlacemark('A', body)}</Folder>`),
  };

  test('is named without the file extension', async () => {
    expect((await importFiles(files)).place.themeName).toBe('Bars');
  });

  test('gets no field that repeats the address', async () => {
    expect((await importFiles(files)).place.values).toEqual({});
  });
});

test('a plain link in an HTML description keeps its underscores', async () => {
  const body = '<description><![CDATA[See<br>https://a.example/Eiffel_Tower]]></description>';
  const { place } = await importFiles({ 'a.kml': createKml(createPlacemark('A', body)) });

  expect(place.notesMarkdown).toBe('See\nhttps://a.example/Eiffel_Tower');
});

test('the url of a GPX 1.0 waypoint is kept', async () => {
  const waypoint = '<wpt lat="1" lon="2"><name>Hut</name><url>https://a.example</url></wpt>';
  const { place } = await importFiles({ 'a.gpx': createGpx(waypoint) });

  expect(place.values).toEqual({ Link: 'https://a.example' });
});
