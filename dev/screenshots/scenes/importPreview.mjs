import { readFileSync } from 'node:fs';

import JSZip from 'jszip';

import { holdServiceCalls } from '../holdServiceCalls.mjs';

const PHOTO_URL = new URL('../../samples/photos/cafe-sperl.jpg', import.meta.url);

const THEME = {
  name: 'Cafés',
  icon: 'cafe',
  color: '#D9A777',
  fields: [
    { label: 'Terrace?', type: 'toggle' },
    { label: 'Closed on', type: 'text' },
  ],
};

const PLACE = {
  name: 'Café Jelinek',
  rating: 5,
  latitude: 48.19425,
  longitude: 16.34832,
  address: 'Otto-Bauer-Gasse 5, Vienna, Austria',
  notesMarkdown: 'Take the table by the **iron stove** and stay all afternoon.',
  values: [
    { label: 'Terrace?', value: true },
    { label: 'Closed on', value: 'Holidays' },
  ],
};

async function createSpotFile({ theme, place, photo = readFileSync(PHOTO_URL) } = {}) {
  const content = { version: 1, theme: { ...THEME, ...theme }, place: { ...PLACE, ...place } };
  const archive = new JSZip().file('place.json', JSON.stringify(content)).file('photo.jpg', photo);
  return { name: 'Place.spot', content: await archive.generateAsync({ type: 'uint8array' }) };
}

const getImportButton = (page) => page.getByRole('button', { name: 'Import', exact: true });

export const scenes = [
  {
    name: 'import-preview-new-theme',
    collection: 'empty',
    conditions: { offline: true },
    async run({ page, receiveFile, capture }) {
      await receiveFile(await createSpotFile());
      await getImportButton(page).waitFor();
      await capture('summary');
      await getImportButton(page).click();
      await page.getByText('Imported', { exact: true }).waitFor();
    },
  },
  {
    name: 'import-preview-matching-theme',
    conditions: { signedOut: true },
    async run({ page, receiveFile, capture }) {
      await receiveFile(await createSpotFile());
      await getImportButton(page).waitFor();
      await capture('summary');
      await page.getByRole('radio', { name: 'Choose another theme' }).click();
      await capture('picker');
      await page.getByRole('radio', { name: 'Hikes' }).click();
    },
  },
  {
    name: 'import-preview-damaged-photo',
    conditions: { signedOut: true },
    collection: 'hard',
    async run({ page, receiveFile }) {
      const values = Array.from({ length: 12 }, (_, index) => ({
        label: `Step-free entrance on side ${index + 1}`,
        value: 'Ring twice and ask for the room above the courtyard',
      }));
      const place = {
        name: 'The Old Harbour Master’s House and Museum of Maritime Instruments',
        values,
      };
      await receiveFile(await createSpotFile({ place, photo: 'not an image' }));
      await getImportButton(page).waitFor();
    },
  },
  {
    name: 'import-preview-unreadable',
    conditions: { signedOut: true },
    collection: 'empty',
    async run({ page, receiveFile, capture }) {
      const releaseReads = await holdServiceCalls(page, 'files', 'readBytes');
      await receiveFile({ name: 'Place.spot', content: 'not an archive' });
      await capture('reading');
      await releaseReads();
      await page.getByText('It may be damaged').waitFor();
    },
  },
];
