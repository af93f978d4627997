import { strFromU8 } from 'fflate';

import { BYTES_PER_MEGABYTE } from '../../domain/limits';

// Record layouts are those of PKWARE's APPNOTE.TXT, section 4.3.
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };

const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
// More than twice the directory of 50,000 places with photos.
const MAX_DIRECTORY_BYTES = 32 * BYTES_PER_MEGABYTE;

function createView(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const getUint32 = (offset) => view.getUint32(offset, true);
  return {
    getUint16: (offset) => view.getUint16(offset, true),
    getUint32,
    getUint64: (offset) => getUint32(offset) + getUint32(offset + 4) * 2 ** 32,
  };
}

/** Reads exactly `length` bytes, or throws. */
export function readRange(fileReader, offset, length) {
  if (offset < 0 || offset + length > fileReader.size) {
    throw new RangeError(`offset ${offset}, length ${length} is outside ${fileReader.size} bytes`);
  }
  return fileReader.read(offset, length);
}

async function readRecord(fileReader, offset, { signature, length }) {
  const view = createView(await readRange(fileReader, offset, length));
  if (view.getUint32(0) !== signature) {
    throw new Error(`Expected signature 0x${signature.toString(16)} at offset ${offset}`);
  }
  return view;
}

async function locateDirectory(fileReader) {
  const endOffset = fileReader.size - END_RECORD.length;
  const end = await readRecord(fileReader, endOffset, END_RECORD);
  const location = { length: end.getUint32(12), offset: end.getUint32(16) };
  if (location.offset + location.length === endOffset) return location;

  const locator = await readRecord(fileReader, endOffset - ZIP64_LOCATOR.length, ZIP64_LOCATOR);
  const zip64End = await readRecord(fileReader, locator.getUint64(8), ZIP64_END_RECORD);
  return { length: zip64End.getUint64(40), offset: zip64End.getUint64(48) };
}

/** Replaces the placeholders in `entry` with the values of its zip64 extra field, if it has one. */
function applyZip64Values(entry, view, startOffset, endOffset) {
  for (let offset = startOffset; offset < endOffset; offset += 4 + view.getUint16(offset + 2)) {
    if (view.getUint16(offset) !== ZIP64_EXTRA_FIELD_ID) continue;
    ['size', 'storedSize', 'headerOffset']
      .filter((key) => entry[key] === ZIP64_PLACEHOLDER)
      .forEach((key, index) => {
        entry[key] = view.getUint64(offset + 4 + index * 8);
      });
  }
}

function* parseEntries(bytes) {
  const view = createView(bytes);
  let offset = 0;
  while (offset < bytes.length) {
    if (view.getUint32(offset) !== DIRECTORY_HEADER.signature) {
      throw new Error(`Expected a directory header at offset ${offset}`);
    }
    const nameOffset = offset + DIRECTORY_HEADER.length;
    const extraOffset = nameOffset + view.getUint16(offset + 28);
    const commentOffset = extraOffset + view.getUint16(offset + 30);
    const entry = {
      name: strFromU8(bytes.subarray(nameOffset, extraOffset), true),
      method: view.getUint16(offset + 10),
      checksum: view.getUint32(offset + 16),
      storedSize: view.getUint32(offset + 20),
      size: view.getUint32(offset + 24),
      headerOffset: view.getUint32(offset + 42),
    };
    applyZip64Values(entry, view, extraOffset, commentOffset);
    yield entry;
    offset = commentOffset + view.getUint16(offset + 32);
  }
}

/** Maps each name in the central directory to its entry. The archive must have no comment. */
export async function readZipDirectory(fileReader, scheduler) {
  const { offset, length } = await locateDirectory(fileReader);
  if (length > MAX_DIRECTORY_BYTES) {
    throw new RangeError(`The directory's length ${length} exceeds ${MAX_DIRECTORY_BYTES}`);
  }
  const bytes = await readRange(fileReader, offset, length);
  const entryByName = new Map();
  await scheduler.forEach(parseEntries(bytes), (entry) => entryByName.set(entry.name, entry));
  return entryByName;
}

export async function readDataOffset(fileReader, { headerOffset }) {
  const header = await readRecord(fileReader, headerOffset, LOCAL_HEADER);
  return headerOffset + LOCAL_HEADER.length + header.getUint16(26) + header.getUint16(28);
}
