import { clickButton } from '../../scripts/support/clickButton.mjs';

export const scenes = [
  { name: 'themes-empty', collection: 'empty', conditions: { signedOut: true }, run() {} },
  { name: 'themes-offline', conditions: { offline: true }, run() {} },
  {
    name: 'themes-read-error',
    collection: 'empty',
    conditions: { signedOut: true, failStorageReads: true },
    run() {},
  },
  {
    name: 'themes',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await capture('list');
      await clickButton(page, 'More actions for Cafés');
      await capture('menu');
      await clickButton(page, 'Delete theme');
      await capture('delete');
      await clickButton(page, /^Move .* and delete theme$/);
      await page.getByRole('button', { name: 'Undo' }).waitFor();
    },
  },
  {
    name: 'theme-editor-new',
    collection: 'empty',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await clickButton(page, 'Create your first theme');
      await clickButton(page, 'Create theme');
      await capture('invalid');
      await page.getByLabel('Name', { exact: true }).fill('Bakeries');
      await clickButton(page, 'Add field');
      await page.getByLabel('Label', { exact: true }).fill('Sourdough?');
      await capture('field');
      await clickButton(page, 'Done');
      await clickButton(page, 'Create theme');
      await clickButton(page, /^Bakeries, /);
      await page.getByText('No places yet').waitFor();
    },
  },
  {
    name: 'theme-editor',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await clickButton(page, 'More actions for Cafés');
      await clickButton(page, 'Edit theme');
      await capture('top');
      await page.getByRole('button', { name: 'Delete theme' }).last().scrollIntoViewIfNeeded();
      await capture('fields');
      await clickButton(page, /, Link$/);
      await page.getByRole('radio', { name: 'Date' }).click();
      await clickButton(page, 'Done');
      await clickButton(page, 'Save changes');
      await capture('type-change');
      await clickButton(page, 'Keep editing');
      await clickButton(page, 'Close');
    },
  },
  {
    name: 'theme-places',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await clickButton(page, /^Cafés, /);
      await capture('list');
      await clickButton(page, 'Filter');
      await page.getByRole('radio', { name: '4 stars' }).click();
      await page.getByRole('tab', { name: 'Yes' }).first().click();
      await capture('filter');
      await clickButton(page, /^Show /);
      await clickButton(page, 'Sort by distance');
      await capture('filtered');
      await clickButton(page, /^Filter: /);
      await page.getByRole('switch', { name: 'Has no location' }).click();
      await clickButton(page, /^Show /);
      await capture('no-match');
      await clickButton(page, 'Clear filter');
      await clickButton(page, 'More actions');
      await capture('menu');
      await clickButton(page, /^Select places/);
      await page.getByRole('checkbox').first().click();
      await page.mouse.wheel(0, 500);
    },
  },
  {
    name: 'theme-places-location-denied',
    conditions: { signedOut: true, location: 'denied' },
    async run({ page }) {
      await clickButton(page, /^Hikes, /);
      await clickButton(page, 'Sort by distance');
    },
  },
  {
    name: 'themes-hard',
    collection: 'hard',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await capture('list');
      await page
        .getByRole('button', { name: /, \d+ places?$/ })
        .first()
        .click();
      await capture('places');
      await clickButton(page, 'Filter');
      await capture('filter');
      await clickButton(page, /^Show /);
      await clickButton(page, 'Add place');
      await capture('place-editor');
      await clickButton(page, 'Close');
      await clickButton(page, 'Edit theme');
      await page.getByRole('button', { name: 'Delete theme' }).scrollIntoViewIfNeeded();
    },
  },
];
