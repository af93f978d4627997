import { Zip } from 'fflate';
import { computeChecksum } from './computeChecksum';

const STORE_METHOD = 0;

/**
 * Streams a zip archive into `fileWriter`. Entries are stored, not deflated: JPEGs don't shrink,
 * and deflating the rest in JavaScript would cost seconds to save a few megabytes.
 */
export function createZipWriter(fileWriter, scheduler) {
  const pendingChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) await fileWriter.write(chunk);
    await scheduler.yieldIfDue();
  }

  async function addEntry(filename, bytes) {
    const crc = await computeChecksum(bytes, scheduler);
    // A ZipInputFile: `add` gives it the `ondata` that takes its content.
    const entry = { filename, crc, size: bytes.length, compression: STORE_METHOD };
    zip.add(entry);
    entry.ondata(null, bytes, true);
    await flushChunks();
  }

  function finishArchive() {
    zip.end();
    return flushChunks();
  }

  return { addEntry, finishArchive };
}
