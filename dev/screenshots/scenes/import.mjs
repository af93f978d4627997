import { clickButton } from '../../scripts/support/clickButton.mjs';

const createLink = (name, cid) =>
  `https://www.google.com/maps/place/${encodeURIComponent(name)}/data=!4m2!3m1!1s0x1:0x${cid}`;

const TAKEOUT_LIST = {
  name: 'Want to go.csv',
  content: [
    'Title,Note,URL',
    `Porto,Take the early train,${createLink('Porto', 'a1')}`,
    `Sintra,,${createLink('Sintra', 'a2')}`,
    'Ten custard tarts ranked,,https://example.com/tarts',
  ].join('\n'),
};

const SPREADSHEET = {
  name: 'Portugal 2026.csv',
  content: [
    'Name;Latitude;Longitude;Address;Rating;Theme;Terrace;Price',
    'Café Andorinha;38,7139;-9,1334;;★★★★;Cafés;yes;2,40',
    'Café Andorinha;38,7139;-9,1334;;★★★★;Cafés;yes;2,40',
    'Torra Lenta;38,7223;-9,1449;;4,5;Cafés;no;3,10',
    'Taberna do Farol;38,6916;-9,2160;;5/5;Restaurants;yes;24',
    'A Sardinha Azul;387110;-91300;Setúbal;3;Restaurants;no;18',
    ';;;;;Restaurants;;12',
  ].join('\n'),
};

const LARGE_SPREADSHEET = {
  name: 'Everywhere.csv',
  content: ['Name', ...Array.from({ length: 20000 }, (_, index) => `Place ${index + 1}`)].join(
    '\n',
  ),
};

async function openImport({ page, pickFiles }, ...files) {
  await pickFiles(page.getByRole('button', { name: 'Import from another app' }), ...files);
}

/** Slows one method of a service, so that a passing state lasts long enough to capture. */
function delayService(page, serviceName, methodName, delayMs) {
  return page.evaluate(
    ([service, method, durationMs]) => {
      const target = window.preview.app.services[service];
      const original = target[method];
      target[method] = async (...parameters) => {
        await new Promise((resolve) => setTimeout(resolve, durationMs));
        return original(...parameters);
      };
    },
    [serviceName, methodName, delayMs],
  );
}

export const scenes = [
  {
    name: 'import',
    collection: 'empty',
    conditions: { signedOut: true },
    async run(device) {
      const { page, capture, receiveFile, setConditions } = device;
      await openImport(device, SPREADSHEET, TAKEOUT_LIST);
      await page.getByText('6 new places').waitFor();
      await capture('preview');
      await page.getByText('Ten custard tarts ranked').scrollIntoViewIfNeeded();
      await capture('preview-report');

      await setConditions({ failStorageWrites: true });
      await clickButton(page, 'Import 6 places');
      await capture('stopped');
      await setConditions({ failStorageWrites: false });
      await clickButton(page, 'Try again');
      await capture('result');
      await clickButton(page, 'Undo import');
      await capture('undo');
      await clickButton(page, 'Keep them');
      await clickButton(page, 'Done');

      await receiveFile(SPREADSHEET);
      await capture('nothing-new');
      await clickButton(page, 'Done');
      await receiveFile({ name: 'Cafés.csv', content: Buffer.from('Name\nCafé', 'latin1') });
      await capture('refused');
      await clickButton(page, 'Close import');
    },
  },
  {
    name: 'import-long',
    collection: 'empty',
    conditions: { signedOut: true },
    async run(device) {
      const { page, capture } = device;
      await delayService(page, 'files', 'readBytes', 5000);
      await openImport(device, LARGE_SPREADSHEET);
      await capture('reading');
      await delayService(page, 'keyValueStore', 'multiSet', 100);
      await clickButton(page, 'Import 20,000 places');
      await page.getByText(/^[4-9],\d{3} of 20,000/).waitFor();
      await capture('progress');
      await clickButton(page, 'Cancel');
      await capture('undoing');
      await page
        .getByText(/^Import undone/)
        .first()
        .waitFor();
    },
  },
  {
    name: 'needs-location',
    collection: 'empty',
    conditions: { signedOut: true },
    async run(device) {
      const { page, capture, setConditions } = device;
      const pickSuggestion = (name) => page.getByRole('button', { name }).first().click();
      await openImport(device, SPREADSHEET, TAKEOUT_LIST);
      await clickButton(page, 'Import 6 places');
      await clickButton(page, 'Add locations');
      await page.getByText('© OpenStreetMap contributors').waitFor();
      await capture('address');
      await pickSuggestion(/^Setúbal, /);
      await page
        .getByRole('button', { name: /^Porto, / })
        .first()
        .waitFor();
      await capture('suggestions');

      await setConditions({ offline: true });
      await capture('offline');
      await setConditions({ offline: false });
      await page.getByRole('searchbox', { name: 'Search for this place' }).fill('Zzyzzx');
      await page.getByText('No matches').first().waitFor();
      await capture('no-matches');
      await clickButton(page, 'Skip');
      await pickSuggestion(/^Sintra, /);
      await capture('skipped');
      await clickButton(page, 'Go through them again');
      await pickSuggestion(/^Porto, /);
    },
  },
  {
    name: 'export-sheet',
    conditions: { signedOut: true },
    async run({ page }) {
      await page.getByRole('button', { name: /^Cafés, / }).click();
      await clickButton(page, 'More actions');
      await clickButton(page, 'Export theme');
    },
  },
];
