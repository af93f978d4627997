import { clickButton } from '../../scripts/support/clickButton.mjs';

const SYNC_TIMEOUT_MS = 30000;

async function editNotes(page, notes) {
  await clickButton(page, /^Cafés, /);
  await clickButton(page, /^A Brasileira/);
  await clickButton(page, 'Edit');
  await page.getByLabel('Notes', { exact: true }).last().fill(notes);
}

export const scenes = [
  {
    name: 'place-editor-conflict',
    async run({ page, openSecondDevice }) {
      const tablet = await openSecondDevice();
      await editNotes(tablet.page, 'Go before nine.');
      await editNotes(page, 'Ask for a table outside.');
      await clickButton(tablet.page, 'Save place');
      await page.getByText(/^Another device changed/).waitFor({ timeout: SYNC_TIMEOUT_MS });
    },
  },
];
