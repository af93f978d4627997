import { inflateSync } from 'fflate';
import { BYTES_PER_MEGABYTE } from '../../domain/limits';
import { computeChecksum } from './computeChecksum';
import { readDataOffset, readRange, readZipDirectory } from './zipDirectory';

const DEFLATE_METHOD = 8;
// Several times the largest photo and the largest list entry.
const MAX_ENTRY_BYTES = 16 * BYTES_PER_MEGABYTE;

/**
 * Reads a zip archive one entry at a time, through its central directory. fflate's streaming
 * `Unzip` is unsuitable: it ends an entry at the first bytes that look like a zip signature, which a
 * JPEG can contain, and it verifies no checksum.
 */
export async function openZipReader(fileReader, scheduler) {
  const entryByName = await readZipDirectory(fileReader, scheduler);

  async function readEntry(name) {
    const entry = entryByName.get(name);
    if (!entry) throw new Error(`There is no entry named ${name}`);
    const { method, size, storedSize, checksum } = entry;
    if (Math.max(size, storedSize) > MAX_ENTRY_BYTES) {
      throw new RangeError(`${name} exceeds ${MAX_ENTRY_BYTES} bytes`);
    }

    const dataOffset = await readDataOffset(fileReader, entry);
    let bytes = await readRange(fileReader, dataOffset, storedSize);
    // An archive that went through a zip tool can be deflated. `out` bounds the result.
    if (method === DEFLATE_METHOD) bytes = inflateSync(bytes, { out: new Uint8Array(size) });
    if ((await computeChecksum(bytes, scheduler)) !== checksum) {
      throw new Error(`The checksum of ${name} does not match`);
    }
    return bytes;
  }

  return { readEntry };
}
