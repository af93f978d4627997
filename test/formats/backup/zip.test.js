import JSZip from 'jszip';
import { createZipWriter } from '../../../src/formats/backup/createZipWriter';
import { openZipReader } from '../../../src/formats/backup/openZipReader';
import { createTaskScheduler } from '../../../src/domain/taskScheduler';
import { corruptBytesAt } from '../../support/backups';
import { createManualClock } from '../../support/fakes/createManualClock';

const scheduler = createTaskScheduler(createManualClock());
const encodeText = (text) => new TextEncoder().encode(text);

async function writeZip(entries) {
  const chunks = [];
  const zip = createZipWriter({ write: async (chunk) => chunks.push(chunk) }, scheduler);
  for (const [name, bytes] of entries) await zip.addEntry(name, bytes);
  await zip.finishArchive();
  return new Uint8Array(Buffer.concat(chunks));
}

function openBytes(bytes) {
  const read = async (offset, length) => bytes.slice(offset, offset + length);
  return openZipReader({ size: bytes.length, read }, scheduler);
}

/** An archive whose only entry, `far.txt`, starts 5 GB into the file. Nothing precedes it. */
async function openDistantEntry(content) {
  const gapLength = 5 * 2 ** 30;
  const archive = Buffer.from(await writeZip([['far.txt', content]]));
  const directoryOffset = archive.indexOf('PK\x01\x02');
  const header = Buffer.from(archive.subarray(directoryOffset, -22));
  header.writeUInt16LE(12, 30);
  header.writeUInt32LE(0xffffffff, 42);
  const extraField = Buffer.from([1, 0, 8, 0, ...Buffer.alloc(8)]);
  extraField.writeBigUInt64LE(BigInt(gapLength), 4);

  const directoryLength = header.length + extraField.length;
  const footer = Buffer.alloc(98);
  footer.write('PK\x06\x06', 0);
  footer.writeBigUInt64LE(BigInt(directoryLength), 40);
  footer.writeBigUInt64LE(BigInt(gapLength + directoryOffset), 48);
  footer.write('PK\x06\x07', 56);
  footer.writeBigUInt64LE(BigInt(gapLength + directoryOffset + directoryLength), 64);
  footer.write('PK\x05\x06', 76);
  footer.fill(0xff, 84, 96);

  const tail = Buffer.concat([archive.subarray(0, directoryOffset), header, extraField, footer]);
  const read = async (offset, length) => tail.subarray(offset - gapLength).subarray(0, length);
  return openZipReader({ size: gapLength + tail.length, read }, scheduler);
}

test.each([0, 1, 128 * 1024, 128 * 1024 + 1, 600000])(
  'reads back an entry of %i bytes',
  async (length) => {
    const bytes = Uint8Array.from({ length }, (_, index) => index % 251);
    const zip = await openBytes(await writeZip([['photo.jpg', bytes]]));

    expect(Buffer.compare(await zip.readEntry('photo.jpg'), bytes)).toBe(0);
  },
);

test('reads back an entry that contains every zip signature', async () => {
  const innerZip = await writeZip([['next.txt', encodeText('inner')]]);
  const bytes = Uint8Array.from([
    0xff,
    0xd8,
    ...encodeText('PK\x07\x08PK\x06\x06PK\x06\x07'),
    ...innerZip,
  ]);
  const zip = await openBytes(
    await writeZip([
      ['photo.jpg', bytes],
      ['next.txt', encodeText('outer')],
    ]),
  );

  expect(await zip.readEntry('photo.jpg')).toEqual(bytes);
  expect(Buffer.from(await zip.readEntry('next.txt')).toString()).toBe('outer');
});

test('writes an archive that another zip library verifies', async () => {
  const archive = await JSZip.loadAsync(await writeZip([['a.txt', encodeText('café')]]), {
    checkCRC32: true,
  });

  expect(await archive.file('a.txt').async('string')).toBe('café');
});

test('reads the last of more than 65,535 entries', async () => {
  const entries = Array.from({ length: 65537 }, (_, index) => [
    `${index}`,
    Uint8Array.of(index % 251),
  ]);
  const zip = await openBytes(await writeZip(entries));

  expect(await zip.readEntry('65536')).toEqual(Uint8Array.of(65536 % 251));
});

test('reads an entry that starts past 4 GB', async () => {
  const zip = await openDistantEntry(encodeText('far'));

  expect(Buffer.from(await zip.readEntry('far.txt')).toString()).toBe('far');
});

test('refuses an entry with a changed byte', async () => {
  const zip = await openBytes(
    corruptBytesAt(await writeZip([['a.txt', encodeText('content')]]), 'content'),
  );

  await expect(zip.readEntry('a.txt')).rejects.toThrow('checksum');
});

test('refuses an entry that would not fit in memory', async () => {
  const archive = new JSZip().file('large.json', new Uint8Array(17 * 1024 * 1024));
  const zip = await openBytes(await archive.generateAsync({ type: 'uint8array' }));

  await expect(zip.readEntry('large.json')).rejects.toThrow('exceeds');
});
