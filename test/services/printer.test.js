import { printToFileAsync } from 'expo-print';

import { printer } from '../../src/services/printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const HTML = '<!DOCTYPE html><p>Bar</p>';

beforeEach(() => printToFileAsync.mockResolvedValue({ uri: 'file:///a.pdf', numberOfPages: 1 }));

test("returns the PDF's URI", async () => {
  expect(await printer.printToPdf(HTML, { paperSize: 'A4' })).toBe('file:///a.pdf');
});

test.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
])('prints %s as %i by %i points', async (paperSize, width, height) => {
  await printer.printToPdf(HTML, { paperSize });

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ html: HTML, width, height });
});

test('rejects when rendering fails', async () => {
  printToFileAsync.mockRejectedValue({ code: 'ERR_PDF_WRITE' });

  await expect(printer.printToPdf(HTML, { paperSize: 'A4' })).rejects.toMatchObject({
    code: 'device/print-failed',
  });
});
