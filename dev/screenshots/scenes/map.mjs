import { clickButton } from '../../scripts/support/clickButton.mjs';

const openMap = (page) => page.getByRole('tab', { name: 'Map' }).click();

async function showMyLocation(page) {
  await clickButton(page, 'Show my location');
  await page.getByRole('button', { name: 'Show my location', disabled: false }).waitFor();
}

/** Moves the places whose names match `namePattern` to one position. */
function stackPlaces(page, namePattern) {
  return page.evaluate((pattern) => {
    const { collectionStore, database } = window.preview.app;
    const places = collectionStore.getState().places.filter(({ name }) => pattern.test(name));
    return database.transact((transaction) => {
      for (const { id } of places) {
        transaction.editRecord('place', { id, latitude: 52.52, longitude: 13.4 });
      }
    });
  }, namePattern);
}

export const scenes = [
  {
    name: 'map',
    conditions: { signedOut: true },
    async run({ page, capture, setConditions }) {
      await openMap(page);
      await capture('all');
      await clickButton(page, /^Hikes, \d+ pinned/);
      await capture('theme');
      await clickButton(page, 'Old Man of Storr, Hikes');
      await capture('callout');
      await clickButton(page, /^All, /);
      await showMyLocation(page);
      await capture('located');
      await stackPlaces(page, /^Caf|^Majestic/);
      await clickButton(page, 'Fit all pins');
      await clickButton(page, 'Group of 4 places');
      await capture('shared-position');
      await setConditions({ offline: true });
      await page.getByText('Offline. The map may not load.').waitFor();
    },
  },
  {
    name: 'map-empty',
    collection: 'empty',
    conditions: { signedOut: true, location: 'denied' },
    async run({ page, capture }) {
      await openMap(page);
      await capture('world');
      await clickButton(page, 'Show my location');
      await page.getByText('Open settings').waitFor();
    },
  },
  {
    name: 'map-hard',
    collection: 'hard',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await openMap(page);
      await capture('all');
      await clickButton(page, /^Places to show.* pinned/);
      await clickButton(page, /^The Old Harbour/);
      await capture('callout');
      await clickButton(page, /^Empty, 0 pinned/);
    },
  },
  {
    name: 'map-large',
    collection: 'large',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await openMap(page);
      await capture('world');
      await showMyLocation(page);
      await capture('street');
      await page.getByTestId('map').hover();
      await page.mouse.wheel(0, 900);
    },
  },
  {
    name: 'map-without-tiles',
    conditions: { signedOut: true, noMapTiles: true },
    run: ({ page }) => openMap(page),
  },
];
