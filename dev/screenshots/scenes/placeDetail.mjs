import { clickButton } from '../../scripts/support/clickButton.mjs';
import { holdServiceCalls } from '../holdServiceCalls.mjs';

async function openPlace(page, themeName, placeName) {
  await page.getByRole('button', { name: new RegExp(`^${themeName}`) }).click();
  await page.getByRole('button', { name: new RegExp(`^${placeName}`) }).click();
  await page.getByRole('button', { name: 'Export PDF' }).waitFor();
}

function scrollTo(page, role, name, block = 'center') {
  return page
    .getByRole(role, { name, exact: true })
    .evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}

/** Stores what otherwise takes a second device. */
function editStoredPlace(page, name, { changes = {}, keptChanges = null, hasDraft = false }) {
  return page.evaluate(
    (options) => {
      const { collectionStore, database } = window.preview.app;
      const { id } = collectionStore.getState().places.find((place) => place.name === options.name);
      return database.transact((transaction) => {
        const place = transaction.editRecord('place', { id, ...options.changes });
        if (options.keptChanges)
          transaction.addKeptVersion(id, { ...place, ...options.keptChanges });
        if (options.hasDraft) {
          transaction.editRecord('draft', { id, isNewPlace: false, photoId: null, formJson: '{}' });
        }
      });
    },
    { name, changes, keptChanges, hasDraft },
  );
}

export const scenes = [
  {
    name: 'place-detail',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await openPlace(page, 'Cafés', 'A Brasileira');
      await capture('top');
      await clickButton(page, 'View photo');
      await capture('photo-viewer');
      await clickButton(page, 'Close photo');
      await scrollTo(page, 'heading', 'Details');
      await capture('notes');
      await scrollTo(page, 'button', 'Delete place');
      await capture('location');
      await clickButton(page, 'More actions');
      await capture('menu');
      await clickButton(page, 'Delete place');
      await capture('delete');
      await clickButton(page, 'Delete');
      await page.getByRole('button', { name: 'Undo' }).waitFor();
    },
  },
  {
    name: 'place-detail-export-failure',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await openPlace(page, 'Hikes', 'Old Man of Storr');
      await page.evaluate(() => {
        const error = Object.assign(new Error('Simulated failure'), {
          code: 'device/print-failed',
        });
        window.renderPdf = () => Promise.reject(error);
      });
      const releasePrinter = await holdServiceCalls(page, 'printer', 'printToPdf');
      await clickButton(page, 'Export PDF');
      await capture('busy');
      await releasePrinter();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'place-detail-edits',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await openPlace(page, 'Hikes', 'Tre Cime di Lavaredo');
      await editStoredPlace(page, 'Tre Cime di Lavaredo', {
        hasDraft: true,
        keptChanges: { rating: 4, notesMarkdown: 'The toll road opens at 7:00. Bring cash.' },
      });
      await capture('banners');
      await clickButton(page, 'View your version');
    },
  },
  {
    name: 'place-detail-absent',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      const name = 'Livraria Bertrand';
      await openPlace(page, 'Bookshops', name);
      await editStoredPlace(page, name, {
        changes: { photoId: crypto.randomUUID(), importedFrom: true },
      });
      await capture('photo');
      await editStoredPlace(page, name, { changes: { deleted: true, deletionCause: 'user' } });
    },
  },
  {
    name: 'place-detail-minimal',
    conditions: { signedOut: true },
    collection: 'hard',
    async run({ page }) {
      await openPlace(page, 'Places to show', 'Null Island');
      await editStoredPlace(page, 'Null Island 🏝️', {
        changes: { rating: 0, latitude: null, longitude: null },
      });
    },
  },
  {
    name: 'place-detail-hard',
    collection: 'hard',
    conditions: { signedOut: true, noMapTiles: true },
    async run({ page, capture }) {
      await openPlace(page, 'Places to show', 'The Old Harbour');
      await capture('top');
      await scrollTo(page, 'heading', 'Details', 'end');
      await capture('notes');
      await page.mouse.wheel(0, 600);
      await capture('details');
      await scrollTo(page, 'button', 'Delete place');
      await capture('location');
      await clickButton(page, 'Back');
      await clickButton(page, 'Back');
      await openPlace(page, 'مقاهي', 'مقهى الفيشاوي');
    },
  },
];
