import {
  getMapLinkName,
  hasMapLink,
  hasShortMapLink,
  parseLocationText,
} from '../../src/domain/locationText';

function expectPosition(text, latitude, longitude) {
  expect(parseLocationText(text)).toEqual({
    latitude: expect.closeTo(latitude, 5),
    longitude: expect.closeTo(longitude, 5),
  });
}

describe('parseLocationText', () => {
  test.each([
    ['50.27096, 87.70346', 50.27096, 87.70346],
    ['(50.27096, 87.70346)', 50.27096, 87.70346],
    [' -33.86 151.2\n', -33.86, 151.2],
    ['−33.86,−70.5', -33.86, -70.5],
    ['48, 2', 48, 2],
    ['41,9019, 12,4537', 41.9019, 12.4537],
    ['41,9019;12,4537', 41.9019, 12.4537],
    ['-41,9019 12,4537', -41.9019, 12.4537],
    ['33.95060° S, 151.14453° E', -33.9506, 151.14453],
    ['33,9506° S, 151,14453° E', -33.9506, 151.14453],
    ['151.14453 e 33.9506 s', -33.9506, 151.14453],
    [`50°15'54.9"N 87°42'12.3"E`, 50.26525, 87.703417],
    ['50°15’54.9”N 87°42’12.3”W', 50.26525, -87.703417],
    ['N50°15.915 E87°42.205', 50.26525, 87.703417],
    ['50 15 54.9 N 87 42 12.3 E', 50.26525, 87.703417],
    [`-0°30', 87°42'12.3"`, -0.5, 87.703417],
    ['Lat: 48.85, Lng: 2.29', 48.85, 2.29],
  ])('reads the coordinates %j', expectPosition);

  test.each([
    ['geo:52.05538,-2.71518?z=9', 52.05538, -2.71518],
    ['geo:52.05538,-2.71518;u=35', 52.05538, -2.71518],
    ['geo:0,0?q=40.71274,-74.0059965(Name)', 40.71274, -74.0059965],
    ['geo:1,1?q=40.71274, -74.0059965(Two words)', 40.71274, -74.0059965],
    ['/@63.411629,-19.1265883,14z/data=!3d63.4046799!4d-19.1185521', 63.4046799, -19.1185521],
    ['https://www.google.com/maps/place/B/data=!3d1.5!4d2.5!3m5!3d3.5!4d4.5', 3.5, 4.5],
    ['https://www.google.co.uk/maps/place/52.04,-2.35/@52.1,-2.4,12z', 52.04, -2.35],
    ['https://www.google.de/maps/search/48.8584,+2.2945?entry=tts', 48.8584, 2.2945],
    ['http://maps.google.com/?q=48.8584,%202.2945', 48.8584, 2.2945],
    ['https://www.google.com/maps/search/?api=1&query=48.8584%2C-2.2945', 48.8584, -2.2945],
    ['https://www.google.com/maps/place/47.7677N+12.3741E', 47.7677, 12.3741],
    ["https://google.com/maps/place/50%C2%B015'54.9%22N+87%C2%B042'12.3%22E/", 50.26525, 87.703417],
    ['https://maps.apple.com/?ll=50.894967,4.341626&q=Atomium', 50.894967, 4.341626],
    ['https://maps.apple.com/place?coordinate=50.89,4.34&name=A&address=B', 50.89, 4.34],
    ['https://maps.apple.com/?q=50.89,4.34&sll=1,1', 50.89, 4.34],
    ['https://maps.apple.com/?daddr=50.89,4.34', 50.89, 4.34],
    ['https://maps.apple.com/directions?destination=50.89%2C4.34', 50.89, 4.34],
    ['https://www.openstreetmap.org/?mlat=51.5&mlon=-0.1#map=16/51.49/-0.13', 51.5, -0.1],
    ['https://osm.org/?lat=51.5&lon=-0.1', 51.5, -0.1],
    ['https://www.openstreetmap.org/directions?from=&to=51.5%2C-0.1', 51.5, -0.1],
    ['https://osmand.net/map?pin=52.51628,13.37771#12.5/52.4/13.2', 52.51628, 13.37771],
    ['Meet here (https://maps.google.com/?q=48.8584,2.2945). See you!', 48.8584, 2.2945],
    ['maps.google.com/?q=48.8584,2.2945', 48.8584, 2.2945],
  ])('reads the pin of %j', expectPosition);

  test.each([
    ['https://www.google.com/maps/@48.85,2.29,15z', 48.85, 2.29],
    ['https://www.openstreetmap.org/#map=16/51.49/-0.13', 51.49, -0.13],
    ['https://osmand.net/map#12.5/52.4/13.2', 52.4, 13.2],
    ['https://maps.apple.com/frame?center=50.89,4.34', 50.89, 4.34],
  ])('reads the centre of the bare map view %j', expectPosition);

  test.each([
    'https://www.google.com/maps/place/Louvre/@48.85,2.29,12z',
    'https://maps.apple.com/?q=Pizza&sll=50.89,4.34',
    'https://www.openstreetmap.org/node/1#map=16/51.49/-0.13',
  ])('does not take the view for the place in %j', (text) => {
    expect(parseLocationText(text)).toBeNull();
  });

  test.each([
    '',
    '12 Rue de Rivoli',
    '12 34',
    '41,9019',
    '50 N 100 W',
    '91.5, 10.5',
    '10.5, 181.5',
    `50°61'N 87°42'E`,
    '50.1 N 87.2 S',
    'geo:0,0?q=1600+Amphitheatre+Parkway',
    'geo:?q=Louvre',
    'http://maps.google.com/?cid=1737',
    'https://www.google.com/maps/place/100%/data=!4m2!3m1!1s0x47e6:0x5a2c',
    'https://maps.app.goo.gl/abc',
    'https://maps.apple.com/place?place-id=I123',
    'https://example.com/?q=48.8584,2.2945',
  ])('finds no position in %j', (text) => {
    expect(parseLocationText(text)).toBeNull();
  });
});

describe('hasShortMapLink', () => {
  test.each([
    'Louvre https://maps.app.goo.gl/abc',
    'goo.gl/maps/abc',
    'https://share.google/abc',
    'https://maps.apple/p/abc',
  ])('recognizes %j', (text) => {
    expect(hasShortMapLink(text)).toBe(true);
  });

  test('does not report a full link', () => {
    expect(hasShortMapLink('https://maps.apple.com/?q=Louvre')).toBe(false);
  });
});

describe('hasMapLink', () => {
  test('recognizes a link without coordinates', () => {
    expect(hasMapLink('http://maps.google.com/?cid=1')).toBe(true);
  });

  test('does not report a web page', () => {
    expect(hasMapLink('https://example.com/maps')).toBe(false);
  });
});

describe('getMapLinkName', () => {
  test.each([
    ['https://www.google.com/maps/place/Caf%C3%A9+%26+Co/data=!4m2', 'Café & Co'],
    ['http://maps.google.com/?q=東京駅&ftid=0x1:0x2', '東京駅'],
    ['https://maps.apple.com/?address=1%20Main%20St', '1 Main St'],
    ['geo:0,0?q=Louvre+Paris', 'Louvre Paris'],
    ['Louvre Museum\nhttps://maps.app.goo.gl/abc', 'Louvre Museum'],
    ['https://maps.app.goo.gl/abc', null],
    ['http://maps.google.com/?q=48.8584,2.2945', null],
    ['12 Rue de Rivoli', null],
  ])('maps %j to %j', (text, expectedName) => {
    expect(getMapLinkName(text)).toBe(expectedName);
  });
});

describe('text copied from a message or a web page', () => {
  test.each([
    'Dropped pin\n48.8584, 2.2945',
    'GPS: 48.8584,2.2945.',
    '48.8584, 2.2945 (Eiffel Tower)',
    '\u202a48.8584, 2.2945\u202c',
    'Latitude: 48.8584\nLongitude: 2.2945',
    '48°51′30″N 2°17′40″E\ufeff / \ufeff48.8584°N 2.2945°E',
    'https://waze.com/ul?ll=48.8584,2.2945&navigate=yes',
    'https://www.waze.com/live-map/directions?to=ll.48.8584%2C2.2945',
  ])('gives the position in %j', (text) => {
    expect(parseLocationText(text)).toEqual({ latitude: 48.8584, longitude: 2.2945 });
  });

  test.each([
    'Routes of 12.5, 13.2 km',
    'From 48.8584, 2.2945 to 48.8606, 2.3376',
    'At 48.8584, 2.2945 W',
    'https://example.com/map?center=2.2945,48.8584',
  ])('gives no position for %j', (text) => {
    expect(parseLocationText(text)).toBeNull();
  });
});
