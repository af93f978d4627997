import assert from 'node:assert/strict';

import { clickButton } from '../../scripts/support/clickButton.mjs';
import { holdServiceCalls } from '../holdServiceCalls.mjs';

function listFieldLabels(page) {
  return page
    .getByRole('button', { name: /^Remove / })
    .evaluateAll((buttons) =>
      buttons
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((button) => button.ariaLabel.replace('Remove ', '')),
    );
}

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
    name: 'themes-loading',
    collection: 'empty',
    conditions: { signedOut: true, failStorageReads: true },
    async run({ page }) {
      await holdServiceCalls(page, 'keyValueStore', 'getAllKeys');
      await clickButton(page, 'Try again');
      await page.getByText('Loading').waitFor();
    },
  },
  {
    name: 'themes-unsorted',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await clickButton(page, /^Cafés, /);
      // What a sync stores when another device deletes the theme before it has seen these places.
      await page.evaluate(() => {
        const { collectionStore, database } = window.preview.app;
        return database.transact((transaction) => {
          for (const { id } of collectionStore.getState().themes.slice(0, -1)) {
            transaction.editRecord('theme', { id, deleted: true });
          }
        });
      });
      await page.getByText('This theme was deleted on another device.').waitFor();
      await capture('list');
      await clickButton(page, 'More actions for Unsorted');
      await capture('menu');
      await clickButton(page, 'Sort these places');
      await capture('places');
      await clickButton(page, /^A Brasileira, /);
      await clickButton(page, 'Edit');
    },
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
      await clickButton(page, 'Remove Order this');
      await clickButton(page, 'Save changes');
      await capture('field-removal');
      await clickButton(page, 'Keep editing');
      await clickButton(page, 'Close');
    },
  },
  {
    name: 'theme-editor-drag',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await clickButton(page, 'More actions for Cafés');
      await clickButton(page, 'Edit theme');
      const [firstLabel, secondLabel, ...otherLabels] = await listFieldLabels(page);
      const firstRow = page.getByRole('button', { name: `${firstLabel}, ` });
      await firstRow.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await capture('before');

      // The drag handle is to the left of the row's button.
      const { x, y, height } = await firstRow.boundingBox();
      await page.mouse.move(x - 22, y + height / 2);
      await page.mouse.down();
      await page.waitForTimeout(500);
      await page.mouse.move(x - 22, y + height * 1.4, { steps: 10 });
      await capture('lifted');
      await page.mouse.up();
      await capture('dropped');

      await clickButton(page, 'Save changes');
      await clickButton(page, 'More actions for Cafés');
      await clickButton(page, 'Edit theme');
      assert.deepEqual(await listFieldLabels(page), [secondLabel, firstLabel, ...otherLabels]);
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
