import { clickButton } from '../../scripts/support/clickButton.mjs';
import { holdServiceCalls } from '../holdServiceCalls.mjs';

async function openNewPlaceForm(page) {
  await clickButton(page, /^Cafés, /);
  await clickButton(page, 'Add place');
}

export const scenes = [
  {
    name: 'place-editor-new',
    conditions: { signedOut: true },
    async run({ page, capture, setConditions, relaunch }) {
      await openNewPlaceForm(page);
      await capture('blank');
      await page.getByLabel('Name', { exact: true }).fill('Copenhagen Coffee Lab');
      await page.getByPlaceholder('https://', { exact: true }).fill('example');
      await clickButton(page, 'Save place');
      await page.getByText(/^Enter a link/).scrollIntoViewIfNeeded();
      await capture('invalid-link');
      await page.getByPlaceholder('https://', { exact: true }).fill('');
      await page.waitForFunction(
        () => window.preview.app.collectionStore.getState().draftById.size,
      );
      await setConditions({ failStorageWrites: true });
      await clickButton(page, 'Save place');
      await capture('save-failed');
      await setConditions({ failStorageWrites: false });
      await relaunch();
      await page.getByRole('button', { name: 'Continue editing' }).waitFor();
    },
  },
  {
    name: 'place-editor',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await clickButton(page, /^Cafés, /);
      await clickButton(page, /^A Brasileira/);
      await clickButton(page, 'Edit');
      await capture('top');
      await page.getByRole('tab', { name: 'Preview' }).click();
      await page.getByText(/^Markdown works/).scrollIntoViewIfNeeded();
      await capture('notes');
      await clickButton(page, /^Theme, /);
      await capture('theme-picker');
      await page.getByRole('radio', { name: 'Hikes' }).click();
    },
  },
  {
    name: 'place-editor-photo',
    collection: 'hard',
    conditions: { offline: true, mediaStore: 'failingFiles' },
    async run({ page, capture, pickFiles, setConditions }) {
      await clickButton(page, /^Empty, /);
      await clickButton(page, 'Add place');
      await page.getByLabel('Name', { exact: true }).fill('Livraria Lello');
      const releaseResizing = await holdServiceCalls(page, 'images', 'resizeImage');
      const chooseButton = page.getByRole('button', { name: 'Choose photo' });
      await pickFiles(chooseButton, 'dev/samples/photos/lello.jpg');
      await page.getByLabel('Preparing the photo').scrollIntoViewIfNeeded();
      await capture('processing');
      await releaseResizing();
      await clickButton(page, 'Replace photo');
      await capture('replace');
      await page.keyboard.press('Escape');
      await capture('chosen');

      await clickButton(page, 'Save place');
      await page.getByText('Photo waiting to upload').waitFor();
      await capture('upload-waiting');
      await setConditions({ offline: false });
      await page.getByText('Upload failed, will retry').waitFor();
    },
  },
  {
    name: 'place-editor-denied',
    conditions: { signedOut: true, location: 'denied', cameraDenied: true },
    async run({ page }) {
      await openNewPlaceForm(page);
      await clickButton(page, 'Take photo');
      await page.getByRole('tab', { name: 'Preview' }).click();
    },
  },
];
