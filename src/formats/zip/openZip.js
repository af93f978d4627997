import JSZip from 'jszip';

import { AppError } from '../../domain/AppError';

// Finder adds a resource fork for each file, under the same extension.
const MACOS_METADATA_PATH = /(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$)/;

function createUnreadableError(cause) {
  return new AppError('zip/unreadable', `The archive is invalid: ${cause.message}`, { cause });
}

function concatenateChunks(chunks) {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Whether `bytes` start with a zip signature: a local file header or an empty archive's. */
export function isZip(bytes) {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 0x03 || bytes[2] === 0x05);
}

/**
 * Opens an archive without inflating it. An archive's declared sizes are no bound, so bytes are
 * counted as they are inflated: all reads together may yield `maxInflatedBytes`, and one read
 * its own `maxBytes`. Throws 'zip/unreadable' and 'zip/too-large'.
 *
 * @returns {Promise<{paths: string[], readEntry: (path: string, options?: {maxBytes?: number}) => Promise<Uint8Array>}>}
 *   `paths` lists the files, without directories and macOS metadata.
 */
export async function openZip(bytes, { maxInflatedBytes }) {
  const archive = await JSZip.loadAsync(bytes).catch((error) => {
    throw createUnreadableError(error);
  });
  const paths = Object.values(archive.files)
    .filter((entry) => !entry.dir && !MACOS_METADATA_PATH.test(entry.name))
    .map((entry) => entry.name);
  let totalByteCount = 0;

  function readEntry(path, { maxBytes = maxInflatedBytes } = {}) {
    return new Promise((resolve, reject) => {
      if (!paths.includes(path)) throw createUnreadableError(new Error(`no entry at ${path}`));
      const chunks = [];
      let byteCount = 0;
      const stream = archive.file(path).internalStream('uint8array');
      stream
        .on('data', (chunk) => {
          byteCount += chunk.length;
          totalByteCount += chunk.length;
          if (byteCount <= maxBytes && totalByteCount <= maxInflatedBytes) {
            chunks.push(chunk);
            return;
          }
          stream.pause();
          const limits = `maxBytes=${maxBytes} or maxInflatedBytes=${maxInflatedBytes}`;
          reject(new AppError('zip/too-large', `Inflating ${path} exceeds ${limits}`));
        })
        .on('error', (error) => reject(createUnreadableError(error)))
        .on('end', () => resolve(concatenateChunks(chunks)))
        .resume();
    });
  }

  return { paths, readEntry };
}
