// One pass through the main flow in the browser preview, on two devices of one account.
import assert from 'node:assert/strict';
import { parseArgs } from 'node:util';

import { clickButton } from './support/clickButton.mjs';
import { EMULATOR_PORTS } from './support/emulators.mjs';
import { openDevice } from './support/openDevice.mjs';
import { withPreview } from './support/withPreview.mjs';

const SYNC_TIMEOUT_MS = 30000;

function fillInput(page, label, text) {
  return page.getByLabel(label, { exact: true }).last().fill(text);
}

async function createTheme({ page }) {
  await clickButton(page, 'Create your first theme');
  await fillInput(page, 'Name', 'Cafés');
  await clickButton(page, 'Add field');
  await fillInput(page, 'Label', 'Terrace?');
  await clickButton(page, 'Done');
  await clickButton(page, 'Create theme');
}

async function collectPlace({ page, pickFiles }) {
  await clickButton(page, 'Cafés, 0 places');
  await clickButton(page, 'Add place');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await clickButton(page, 'Search or drop a pin');
  await page.getByRole('searchbox').fill('Brasileira');
  await clickButton(page, /^A Brasileira/);
  await clickButton(page, 'Confirm location');
  await pickFiles(
    page.getByRole('button', { name: 'Choose photo' }),
    'dev/samples/photos/lello.jpg',
  );
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await fillInput(page, 'Notes', 'A **great** bica ![remote](https://example.invalid/a.png)');
  await page.getByRole('switch', { name: 'Terrace?' }).click();
  await clickButton(page, 'Save place');
  await page.frameLocator('iframe').locator('strong', { hasText: 'great' }).waitFor();
}

async function sharePlace({ page, shareFile }) {
  const pdf = await shareFile(page.getByRole('button', { name: 'Export PDF' }));
  assert.equal(pdf.name, 'A Brasileira.pdf');
  const spot = await shareFile(page.getByRole('button', { name: 'Send place' }));
  assert.equal(spot.name, 'A Brasileira.spot');
}

async function openPlace({ page }) {
  await page.getByRole('button', { name: 'Cafés, 1 place' }).click({ timeout: SYNC_TIMEOUT_MS });
  await clickButton(page, /^A Brasileira, 4 of 5 stars/);
  await page.waitForFunction(
    () => [...document.images].some((image) => image.naturalWidth > 300),
    null,
    { timeout: SYNC_TIMEOUT_MS },
  );
}

async function renamePlace({ page }, name) {
  await clickButton(page, 'Edit');
  await fillInput(page, 'Name', name);
  await clickButton(page, 'Save place');
}

function recordRequestUrls({ page }, urls) {
  page.context().on('request', (request) => urls.push(new URL(request.url())));
}

function assertOnlyFirebaseWasContacted(urls, previewUrl) {
  const isOwnFile = ({ origin, protocol }) => origin === previewUrl || protocol === 'data:';
  const isEmulator = ({ hostname, port }) =>
    ['localhost', '127.0.0.1'].includes(hostname) &&
    Object.values(EMULATOR_PORTS).includes(Number(port));

  assert.ok(urls.some(isEmulator), 'No request to the emulators was recorded');
  assert.deepEqual(urls.filter((url) => !isOwnFile(url) && !isEmulator(url)).map(String), []);
}

const { values } = parseArgs({ options: { url: { type: 'string' } } });

await withPreview(values.url, async (preview) => {
  const requestUrls = [];
  const phone = await openDevice(preview);
  recordRequestUrls(phone, requestUrls);
  await createTheme(phone);
  await collectPlace(phone);
  await sharePlace(phone);

  await phone.relaunch();
  await openPlace(phone);

  const { identitySubject, errors } = phone;
  const tablet = await openDevice(preview, { identitySubject, errors });
  recordRequestUrls(tablet, requestUrls);
  await openPlace(tablet);
  await renamePlace(tablet, 'Renamed on the tablet');
  await phone.page
    .getByRole('heading', { name: 'Renamed on the tablet' })
    .waitFor({ timeout: SYNC_TIMEOUT_MS });

  assertOnlyFirebaseWasContacted(requestUrls, preview.url);
  assert.deepEqual(errors, []);
});
console.log('The main flow passed on two devices, and contacted only Firebase.');
