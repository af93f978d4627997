import { getFileName, readBlob } from './createFiles';

function printHtml(html) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.addEventListener('load', () => {
    frame.contentWindow.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow.print();
  });
  document.body.append(frame);
}

/**
 * A page cannot produce a PDF file, so the printer stores the HTML, and sharing that file opens the
 * print dialog, which offers "Save as PDF". Under automation, `window.renderPdf` makes a real PDF.
 */
export function createPrinter(files) {
  return {
    async printToPdf(html, { paperSize }) {
      const content = window.renderPdf
        ? new Uint8Array(await window.renderPdf(html, paperSize))
        : new Blob([html], { type: 'text/html' });
      const uri = files.getCacheUri(`${crypto.randomUUID()}.pdf`);
      await files.writeBytes(uri, content);
      return uri;
    },
  };
}

export const sharing = {
  async shareFile(uri) {
    const blob = await readBlob(uri);
    if (blob.type === 'text/html') {
      printHtml(await blob.text());
      return;
    }
    const attributes = { href: URL.createObjectURL(blob), download: getFileName(uri) };
    Object.assign(document.createElement('a'), attributes).click();
  },
};
