// Usage: node printHtml.mjs PAPER_SIZE < page.html > page.pdf
import { text } from 'node:stream/consumers';

import { launchBrowser, renderPdf } from '../../dev/scripts/support/browser.mjs';

const browser = await launchBrowser();
try {
  process.stdout.write(await renderPdf(browser, await text(process.stdin), process.argv[2]));
} finally {
  await browser.close();
}
