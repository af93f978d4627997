import { buf as updateCrc32 } from 'crc-32';

// The checksum of one chunk takes a few milliseconds without a JIT.
const CHUNK_BYTES = 128 * 1024;

/** Resolves with the unsigned CRC-32. This is most of a backup's time, and fflate's is slower. */
export async function computeChecksum(bytes, scheduler) {
  let checksum = 0;
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    checksum = updateCrc32(bytes.subarray(offset, offset + CHUNK_BYTES), checksum);
    await scheduler.yieldIfDue();
  }
  return checksum >>> 0;
}
