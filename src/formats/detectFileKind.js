import { BACKUP_HEAD_LENGTH, isBackupHead } from './backup/backupFormat';
import { MAX_SPOT_BYTES, listJsonPaths } from './spot/readSpot';
import { isZip, openZip } from './zip/openZip';

async function readHead(files, uri) {
  const reader = await files.openReader(uri);
  try {
    const head = await reader.read(0, Math.min(BACKUP_HEAD_LENGTH, reader.size));
    return { size: reader.size, head };
  } finally {
    await reader.close();
  }
}

async function containsSpotJson(bytes) {
  const { paths } = await openZip(bytes, { maxInflatedBytes: 0 });
  return listJsonPaths(paths).length > 0;
}

/**
 * Returns 'spot', 'backup' or 'other'. The content decides, because Android often hands over a
 * file without its name.
 */
export async function detectFileKind(files, { uri, name }) {
  try {
    const { size, head } = await readHead(files, uri);
    // A backup can be gigabytes, so only the name of its first entry is read.
    if (isBackupHead(head)) return 'backup';
    if (/\.spot$/i.test(name)) return 'spot';
    if (!isZip(head) || size > MAX_SPOT_BYTES) return 'other';
    return (await containsSpotJson(await files.readBytes(uri))) ? 'spot' : 'other';
  } catch {
    // Both import screens repeat the read and show its error. The extension selects the screen.
    return /\.(?:zip|kmz)$/i.test(name) ? 'other' : 'spot';
  }
}
