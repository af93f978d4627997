import { isZip, openZip } from './zip/openZip';

const HEAD_LENGTH = 64;
const BACKUP_MANIFEST_NAME = 'pinfolio-backup.json';
const MAX_SPOT_BYTES = 25 * 1024 * 1024;

async function readHead(files, uri) {
  const reader = await files.openReader(uri);
  try {
    return { size: reader.size, head: await reader.read(0, Math.min(HEAD_LENGTH, reader.size)) };
  } finally {
    await reader.close();
  }
}

async function holdsPlaceFile(bytes) {
  const { paths } = await openZip(bytes, { maxInflatedBytes: 0 });
  return paths.some((path) => path.split('/').at(-1) === 'place.json');
}

/**
 * Returns 'spot', 'backup' or 'other'. The content decides, because Android often hands over a
 * file without its name.
 */
export async function detectFileKind(files, { uri, name }) {
  try {
    const { size, head } = await readHead(files, uri);
    // A backup can be gigabytes, so only the name of its first entry is read.
    if (isZip(head) && String.fromCharCode(...head).includes(BACKUP_MANIFEST_NAME)) return 'backup';
    if (/\.spot$/i.test(name)) return 'spot';
    if (!isZip(head) || size > MAX_SPOT_BYTES) return 'other';
    return (await holdsPlaceFile(await files.readBytes(uri))) ? 'spot' : 'other';
  } catch {
    // Import preview meets the same failure and says that the file can't be read.
    return 'spot';
  }
}
