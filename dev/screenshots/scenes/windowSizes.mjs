import assert from 'node:assert/strict';

import { clickButton } from '../../scripts/support/clickButton.mjs';

const HEIGHT = 820;
const COLUMN_COUNT_BY_WIDTH = new Map([
  [699, 1],
  [700, 2],
  [1050, 3],
  [1049, 2],
  [500, 1],
]);

async function countCardColumns(page) {
  const leftEdges = await page
    .getByRole('button', { name: /, \d+ places$/ })
    .evaluateAll((cards) => cards.map((card) => Math.round(card.getBoundingClientRect().left)));
  return new Set(leftEdges).size;
}

export const scenes = [
  {
    name: 'window-resize',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      const resizeWindow = (width) => page.setViewportSize({ width, height: HEIGHT });

      for (const [width, expectedColumnCount] of COLUMN_COUNT_BY_WIDTH) {
        await resizeWindow(width);
        await capture(`themes-${width}`);
        assert.equal(await countCardColumns(page), expectedColumnCount, `Columns at ${width}`);
      }

      await clickButton(page, 'More actions for Cafés');
      await clickButton(page, 'Edit theme');
      await clickButton(page, 'Add field');
      const labelInput = page.getByLabel('Label', { exact: true });
      await labelInput.fill('Sourdough?');
      await capture('sheet');
      await resizeWindow(900);
      await capture('dialog');
      assert.equal(await labelInput.inputValue(), 'Sourdough?');
      await clickButton(page, 'Done');
    },
  },
];
