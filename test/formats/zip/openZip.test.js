import { isZip, openZip } from '../../../src/formats/zip/openZip';
import { createZip } from '../../support/createZip';

const LIMITS = { maxInflatedBytes: 1000 };

describe('openZip', () => {
  test('lists files without directories and macOS metadata', async () => {
    const bytes = await createZip({ 'a/b.csv': 'x', '__MACOSX/a/._b.csv': 'y', '.DS_Store': 'z' });

    expect((await openZip(bytes, LIMITS)).paths).toEqual(['a/b.csv']);
  });

  test('inflates an entry', async () => {
    const zip = await openZip(await createZip({ 'a.txt': 'Café' }), LIMITS);

    expect(new TextDecoder().decode(await zip.readEntry('a.txt'))).toBe('Café');
  });

  test('counts inflated bytes across entries', async () => {
    const bytes = await createZip({ a: 'a'.repeat(600), b: 'b'.repeat(600) });
    const zip = await openZip(bytes, LIMITS);
    await zip.readEntry('a');

    await expect(zip.readEntry('b')).rejects.toMatchObject({ code: 'zip/too-large' });
  });

  test('applies the limit of one read', async () => {
    const zip = await openZip(await createZip({ a: 'a'.repeat(11) }), LIMITS);

    await expect(zip.readEntry('a', { maxBytes: 10 })).rejects.toMatchObject({
      code: 'zip/too-large',
    });
  });

  test('ignores the size that the archive declares', async () => {
    const bytes = await createZip({ a: 'a'.repeat(100000) });
    const centralHeaderOffset = Buffer.from(bytes).indexOf('PK\x01\x02');
    new DataView(bytes.buffer).setUint32(centralHeaderOffset + 24, 10, true);
    const zip = await openZip(bytes, LIMITS);

    await expect(zip.readEntry('a')).rejects.toMatchObject({ code: 'zip/too-large' });
  });

  test('rejects a truncated archive', async () => {
    const bytes = await createZip({ a: 'text' });

    await expect(openZip(bytes.slice(0, 40), LIMITS)).rejects.toMatchObject({
      code: 'zip/unreadable',
    });
  });

  test('rejects a path that the archive lacks', async () => {
    const zip = await openZip(await createZip({ a: 'text' }), LIMITS);

    await expect(zip.readEntry('b')).rejects.toMatchObject({ code: 'zip/unreadable' });
  });
});

describe('isZip', () => {
  test('accepts an archive', async () => {
    expect(isZip(await createZip({ a: 'text' }))).toBe(true);
  });

  test('rejects text that starts with "PK"', () => {
    expect(isZip(new TextEncoder().encode('PK,name'))).toBe(false);
  });
});
