import { holdServiceCalls } from '../holdServiceCalls.mjs';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

const openSettings = (page) => page.getByRole('tab', { name: 'Settings' }).click();

/** Shows a sync state that needs a second account, a refusing server or exact timing. */
function overrideSyncState(page, state) {
  return page.evaluate((changes) => window.preview.app.syncStore.setState(changes), state);
}

/** Deletes places of the first theme at the given ages, and the second theme with its places. */
function deleteSamples(page, agesInDays) {
  return page.evaluate((ages) => {
    const { collectionStore, database } = window.preview.app;
    const { themes, placesByThemeId } = collectionStore.getState();
    return database.transact((transaction) => {
      placesByThemeId
        .get(themes[0].id)
        .slice(0, ages.length)
        .forEach(({ id }, index) => {
          const place = transaction.editRecord('place', {
            id,
            deleted: true,
            deletionCause: 'user',
          });
          const updatedAt = new Date(Date.now() - ages[index] * 24 * 60 * 60 * 1000).toISOString();
          transaction.putRecord('place', { ...place, updatedAt });
        });
      for (const { id } of placesByThemeId.get(themes[1].id) ?? []) {
        transaction.editRecord('place', { id, deleted: true, deletionCause: 'theme' });
      }
      transaction.editRecord('theme', { id: themes[1].id, deleted: true });
    });
  }, agesInDays);
}

function removePhotoFiles(page, count) {
  return page.evaluate(async (photoCount) => {
    const { collectionStore, services } = window.preview.app;
    const places = collectionStore.getState().places.filter(({ photo }) => photo);
    for (const { photo } of places.slice(0, photoCount)) {
      await services.files.remove(services.files.getDocumentUri(photo.localUri));
    }
  }, count);
}

async function backUpWithMissingPhotos(page) {
  await removePhotoFiles(page, 5);
  await openSettings(page);
  await getButton(page, 'Back up').click();
  await getButton(page, 'Save backup').waitFor();
}

function corruptFirstPhoto({ name, content }) {
  const corruptedContent = Buffer.from(content);
  corruptedContent[content.indexOf('photos/') + 1000] ^= 0xff;
  return { name, content: corruptedContent };
}

export const scenes = [
  {
    name: 'settings',
    async run({ page, capture, setConditions }) {
      await openSettings(page);
      await capture('synced');
      await overrideSyncState(page, { status: 'syncing', pendingCount: 3 });
      await capture('syncing');
      await overrideSyncState(page, {
        rejectedRecords: [{ name: 'A Brasileira' }, { name: 'Hikes' }],
      });
      await capture('rejected');
      await overrideSyncState(page, { rejectedRecords: [] });
      await setConditions({ offline: true });
      await page.getByText('Offline', { exact: true }).waitFor();
      await capture('offline');

      await getButton(page, 'Back up').scrollIntoViewIfNeeded();
      await capture('collection');
      await page.getByText(/^Version /).scrollIntoViewIfNeeded();
      await capture('account');
      await getButton(page, 'Sign out').click();
      await capture('sign-out');
      await getButton(page, 'Cancel').click();
      await getButton(page, 'Delete cloud data').click();
      await capture('delete-cloud-data');
      await getButton(page, 'Cancel').click();

      await overrideSyncState(page, { status: 'unavailable', needsAccountChoice: true });
      await page.getByText('This is a different account').waitFor();
    },
  },
  {
    name: 'settings-signed-out',
    collection: 'empty',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await openSettings(page);
      await capture('status');
      await getButton(page, 'Recently deleted').click();
      await capture('nothing-deleted');
      await getButton(page, 'Back').click();
      await getButton(page, 'About Pinfolio').click();
      await capture('about');
      await page.getByRole('link', { name: 'OpenStreetMap copyright' }).scrollIntoViewIfNeeded();
      await capture('about-credits');
      await getButton(page, 'Back').click();
      await getButton(page, 'Moving from another app?').click();
    },
  },
  ...['sample', 'hard'].map((collection) => ({
    name: `recently-deleted-${collection}`,
    collection,
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await deleteSamples(page, [2, 11, 28.5]);
      await openSettings(page);
      await getButton(page, 'Recently deleted').click();
      await capture('list');
      await page.getByRole('button', { name: /, Theme with / }).click();
    },
  })),
  {
    name: 'backup',
    conditions: { signedOut: true },
    async run({ page, capture, pickFiles, shareFile }) {
      await openSettings(page);
      const releaseReads = await holdServiceCalls(page, 'files', 'readBytes', 24);
      await getButton(page, 'Back up').click();
      await capture('progress');
      await releaseReads();
      await getButton(page, 'Save backup').waitFor();
      await capture('ready');
      const backup = await shareFile(getButton(page, 'Save backup'));

      await pickFiles(getButton(page, 'Restore a backup'), backup);
      await getButton(page, 'Done').waitFor();
      await capture('nothing-to-restore');
      await getButton(page, 'Done').click();

      await pickFiles(getButton(page, 'Restore a backup'), {
        ...backup,
        content: backup.content.subarray(0, 5000),
      });
      await page.getByText(/damaged or incomplete/).waitFor();
      await capture('truncated');
      await getButton(page, 'Close').last().click();

      await deleteSamples(page, [0, 0]);
      await pickFiles(getButton(page, 'Restore a backup'), backup);
      await getButton(page, 'Restore').waitFor();
      await capture('restore-preview');
      await getButton(page, 'Restore').click();
      await getButton(page, 'Done').waitFor();
    },
  },
  {
    name: 'backup-incomplete',
    conditions: { signedOut: true },
    async run({ page }) {
      await backUpWithMissingPhotos(page);
    },
  },
  {
    name: 'backup-faults',
    collection: 'empty',
    conditions: { signedOut: true },
    async run({ page, capture, pickFiles, setConditions, openSecondDevice }) {
      const source = await openSecondDevice({
        collection: 'sample',
        conditions: { signedOut: true },
      });
      await backUpWithMissingPhotos(source.page);
      const backup = await source.shareFile(getButton(source.page, 'Save backup'));

      await openSettings(page);
      await pickFiles(getButton(page, 'Restore a backup'), corruptFirstPhoto(backup));
      await getButton(page, 'Restore').waitFor();
      await capture('preview');

      await setConditions({ failStorageWrites: true });
      await getButton(page, 'Restore').click();
      await getButton(page, 'Try again').waitFor();
      await capture('write-failure');

      await setConditions({ failStorageWrites: false });
      const releaseMoves = await holdServiceCalls(page, 'files', 'move', 20);
      await getButton(page, 'Try again').click();
      await capture('progress');
      await releaseMoves();
      await getButton(page, 'Done').waitFor();
    },
  },
];
