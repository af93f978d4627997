import { clickButton } from '../../scripts/support/clickButton.mjs';

const enterQuery = (page, query) => page.getByRole('searchbox').fill(query);

async function openPicker(page) {
  await clickButton(page, /^Cafés, /);
  await clickButton(page, 'Add place');
  await clickButton(page, 'Search or drop a pin');
}

/** Keeps the geocoder's replies pending until the returned function is called. */
async function deferGeocoder(page) {
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  await page.route(/\/(searchAddress|reverseGeocode)$/, (route) =>
    released.then(() => route.continue()),
  );
  return release;
}

export const scenes = [
  {
    name: 'location-picker',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await openPicker(page);
      await capture('no-pin');
      const releaseGeocoder = await deferGeocoder(page);
      await enterQuery(page, 'Por');
      await capture('searching');
      releaseGeocoder();
      await enterQuery(page, 'Porto');
      await page.getByText('OpenStreetMap contributors').waitFor();
      await capture('suggestions');
      await enterQuery(page, 'Qxzzy');
      await page.getByText('No matches').waitFor();
      await capture('no-matches');
      await enterQuery(page, 'Livraria Lello https://maps.app.goo.gl/a1B2c3');
      await capture('short-link');
      await clickButton(page, 'Search for “Livraria Lello”');
      await clickButton(page, /^Livraria Lello, /);
    },
  },
  {
    name: 'location-picker-pin',
    conditions: { signedOut: true },
    async run({ page, capture, longPress }) {
      await openPicker(page);
      const releaseGeocoder = await deferGeocoder(page);
      await longPress(page.getByTestId('map').last(), { x: 120, y: 240 });
      await capture('lookup');
      releaseGeocoder();
      await page.route(/\/searchAddress$/, (route) => route.abort());
      await enterQuery(page, 'Porto');
      await page.getByText('Try again').waitFor();
      await capture('refused');
      await enterQuery(page, '36.5, -20.25');
      await capture('coordinates');
      await clickButton(page, /^Drop a pin here/);
      await page.getByText('No address found').waitFor();
    },
  },
  {
    name: 'location-picker-offline',
    conditions: { signedOut: true, offline: true, location: 'denied' },
    async run({ page, capture, longPress }) {
      await openPicker(page);
      await enterQuery(page, 'Porto');
      await capture('search');
      await longPress(page.getByTestId('map').last(), { x: 120, y: 260 });
    },
  },
  {
    name: 'location-picker-without-tiles',
    conditions: { signedOut: true, noMapTiles: true },
    async run({ page, capture }) {
      await openPicker(page);
      await capture('no-pin');
      await clickButton(page, 'Pin my location');
      await page.getByText('Pinned location').waitFor();
    },
  },
];
