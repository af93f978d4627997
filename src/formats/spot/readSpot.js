import { AppError } from '../../domain/AppError';
import { BYTES_PER_MEGABYTE } from '../../domain/limits';
import { openZip } from '../zip/openZip';
import { JSON_ENTRY_NAME, PHOTO_ENTRY_NAME, spotSchema } from './spotSchema';

export const MAX_SPOT_BYTES = 25 * BYTES_PER_MEGABYTE;
const MAX_INFLATED_BYTES = 50 * BYTES_PER_MEGABYTE;
const MAX_JSON_BYTES = 5 * BYTES_PER_MEGABYTE;

/** Lets a caller refuse a file before reading it into memory. */
export function assertSpotSize(byteCount) {
  if (byteCount > MAX_SPOT_BYTES) {
    throw new AppError('spot/too-large', `byteCount ${byteCount} exceeds ${MAX_SPOT_BYTES}`);
  }
}

/** Finder and Explorer put the files of a compressed directory under that directory's name. */
export function listJsonPaths(paths) {
  if (paths.includes(JSON_ENTRY_NAME)) return [JSON_ENTRY_NAME];
  return paths.filter((path) => path.replaceAll('\\', '/').endsWith(`/${JSON_ENTRY_NAME}`));
}

function findJsonPath(paths) {
  const jsonPaths = listJsonPaths(paths);
  if (jsonPaths.length === 1) return jsonPaths[0];
  throw new Error(`Expected one ${JSON_ENTRY_NAME}, found ${jsonPaths.length}`);
}

async function readPhoto(archive, path) {
  if (!archive.paths.includes(path)) return { photoBytes: null, isPhotoDamaged: false };
  try {
    return { photoBytes: await archive.readEntry(path), isPhotoDamaged: false };
  } catch (error) {
    if (error.code !== 'zip/unreadable') throw error;
    return { photoBytes: null, isPhotoDamaged: true };
  }
}

async function readArchive(bytes) {
  const archive = await openZip(bytes, { maxInflatedBytes: MAX_INFLATED_BYTES });
  const jsonPath = findJsonPath(archive.paths);
  const jsonBytes = await archive.readEntry(jsonPath, { maxBytes: MAX_JSON_BYTES });
  // TextDecoder drops a byte order mark.
  const json = new TextDecoder('utf-8', { fatal: true }).decode(jsonBytes);
  const { theme, place } = spotSchema.parse(JSON.parse(json));

  const photoPath = jsonPath.slice(0, -JSON_ENTRY_NAME.length) + PHOTO_ENTRY_NAME;
  return { theme, place, ...(await readPhoto(archive, photoPath)) };
}

/**
 * Reads a `.spot` file as `{theme, place, photoBytes, isPhotoDamaged}`. `photoBytes` has not been
 * decoded yet. Throws 'spot/unreadable' or 'spot/too-large'.
 */
export async function readSpot(bytes) {
  try {
    return await readArchive(bytes);
  } catch (cause) {
    const code = cause.code === 'zip/too-large' ? 'spot/too-large' : 'spot/unreadable';
    throw new AppError(code, `Invalid .spot file: ${cause.message}`, { cause });
  }
}
