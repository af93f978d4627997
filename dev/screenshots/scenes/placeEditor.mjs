import { clickButton } from '../../scripts/support/clickButton.mjs';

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
    name: 'place-editor-denied',
    conditions: { signedOut: true, location: 'denied', cameraDenied: true },
    async run({ page }) {
      await openNewPlaceForm(page);
      await clickButton(page, 'Take photo');
      await page.getByRole('tab', { name: 'Preview' }).click();
    },
  },
];
