import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

const PRINT_SCRIPT_PATH = require.resolve('./printHtml.mjs');

function runCommand(command, commandArguments, input) {
  return execFileSync(command, commandArguments, { input, maxBuffer: Infinity });
}

/** A `printer` service that makes real PDFs. Chromium is driven from outside Jest's sandbox. */
export function createChromiumPrinter(files) {
  return {
    async printToPdf(html, { paperSize }) {
      const uri = files.getCacheUri(`Print/${randomUUID()}.pdf`);
      await files.writeBytes(
        uri,
        runCommand(process.execPath, [PRINT_SCRIPT_PATH, paperSize], html),
      );
      return uri;
    },
  };
}

/** Reads a PDF with poppler. `imageSizes` are in pixels, such as '640x480'. */
export function inspectPdf(bytes) {
  const info = runCommand('pdfinfo', ['-'], bytes).toString();
  const imageRows = runCommand('pdfimages', ['-list', '-'], bytes).toString();
  const text = runCommand('pdftotext', ['-raw', '-', '-'], bytes).toString();

  return {
    text: text.replace(/\s+/g, ' '),
    pageCount: Number(/^Pages:\s+(\d+)/m.exec(info)[1]),
    paperSize: /^Page size:.*\((\w+)\)/m.exec(info)[1],
    imageSizes: [...imageRows.matchAll(/ image +(\d+) +(\d+)/g)].map(
      ([, width, height]) => `${width}x${height}`,
    ),
  };
}
