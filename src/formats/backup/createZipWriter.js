import { Zip, ZipPassThrough } from 'fflate';

// The checksum of one chunk takes a few milliseconds on Hermes.
export const CHUNK_BYTES = 128 * 1024;

/**
 * Streams a zip archive into `fileWriter`. Entries are stored, not deflated: JPEGs don't shrink,
 * and deflating in JavaScript would take longer than everything else.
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

  async function addEntry(name, bytes) {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    let offset = 0;
    do {
      const endOffset = offset + CHUNK_BYTES;
      entry.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
      await flushChunks();
      offset = endOffset;
    } while (offset < bytes.length);
  }

  function finishArchive() {
    zip.end();
    return flushChunks();
  }

  return { addEntry, finishArchive };
}
