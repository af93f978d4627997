import { AppError } from '../../domain/AppError';
import { IMPORT_LIMITS } from '../../domain/importRules';
import { isZip, openZip } from '../zip/openZip';
import { listDataPaths } from './archives';
import { decodeText } from './decodeText';
import { parseCsv } from './parsers/csv';
import { parseGeoJson } from './parsers/geoJson';
import { joinMapstrFiles } from './parsers/mapstr';
import { parseXml } from './parsers/xml';

// A Takeout archive holds the KMZ files of My Maps.
const MAX_ARCHIVE_DEPTH = 2;
const CODE_BY_ZIP_CODE = {
  'zip/unreadable': 'import/unreadable-archive',
  'zip/too-large': 'import/archive-too-large',
};
// These end the whole import. Any other AppError only skips its file.
const FATAL_CODES = ['task/cancelled', 'import/archive-too-large'];

function getBaseName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** "Saved/Want to go(1).csv" holds the list "Want to go". A KMZ's "doc.kml" has its archive's name. */
function deriveListName(path, archivePath) {
  const fileName = getBaseName(archivePath && getBaseName(path) === 'doc.kml' ? archivePath : path);
  return fileName.replace(/ ?(?:\(\d\))?(?:\.[a-z]{2,7})?$/i, '').trim() || 'Imported';
}

/** Creates what a parser reports through. */
function createContext(session, { path, archivePath }) {
  const fallbackListName = deriveListName(path, archivePath);
  const skipItem = (code, itemName) => session.skipped.push({ code, itemName });
  return {
    path,
    fileName: getBaseName(path),
    isArchiveEntry: Boolean(archivePath),
    scheduler: session.scheduler,
    skipItem,
    addNotice: (code, itemName) => session.notices.push({ code, itemName }),
    addCandidate(candidate, itemName) {
      candidate.fallbackListName ||= fallbackListName;
      const { name, address, position, sourceLink } = candidate;
      if (name || address || position || sourceLink) session.candidates.push(candidate);
      else skipItem('import/no-name', `${itemName} of ${getBaseName(path)}`);
    },
  };
}

/** Text that was copied from a chat or a wiki comes wrapped in a Markdown code fence. */
function removeCodeFence(text) {
  return text.startsWith('```') ? text.replace(/^```.*\n|```\s*$/g, '') : text;
}

async function readTextFile(bytes, context) {
  const text = removeCodeFence(await decodeText(bytes, context));
  const trimmedText = text.trimStart();
  if (trimmedText === '') throw new AppError('import/empty-file', `${context.path} is empty`);
  if (/^<[?!a-z]/i.test(trimmedText)) return parseXml(trimmedText, context);
  if (/^(?:\{|\[\s*[{\]])/.test(trimmedText)) return parseGeoJson(trimmedText, context);
  return parseCsv(text, context);
}

async function readArchive(session, bytes, file) {
  if (file.depth >= MAX_ARCHIVE_DEPTH) {
    throw new AppError('import/unknown-format', `${file.path} is nested too deeply`);
  }
  const zip = await openZip(bytes, { maxInflatedBytes: IMPORT_LIMITS.inflatedBytes });
  for (const path of listDataPaths(zip.paths)) {
    async function readBytes() {
      const maxBytes = IMPORT_LIMITS.inflatedBytes - session.inflatedByteCount;
      const entryBytes = await zip.readEntry(path, { maxBytes });
      session.inflatedByteCount += entryBytes.length;
      return entryBytes;
    }
    await readFile(session, { path, archivePath: file.path, depth: file.depth + 1, readBytes });
  }
}

async function readFile(session, file) {
  try {
    const bytes = await file.readBytes();
    if (isZip(bytes)) await readArchive(session, bytes, file);
    else await readTextFile(bytes, createContext(session, file));
  } catch (cause) {
    if (!(cause instanceof AppError)) throw cause;
    const { message, details } = cause;
    const error = new AppError(CODE_BY_ZIP_CODE[cause.code] ?? cause.code, message, {
      details,
      cause,
    });
    if (FATAL_CODES.includes(error.code)) throw error;
    session.fileErrors.push(error);
    session.skipped.push({ code: error.code, details, itemName: getBaseName(file.path) });
  }
}

function createNoPlacesError({ fileErrors, skipped }) {
  // The unrelated files of an archive say least about what went wrong.
  const isGenericError = ({ code }) =>
    code === 'import/unknown-format' || code === 'import/no-header';
  const fileError = fileErrors.find((error) => !isGenericError(error)) ?? fileErrors[0];
  const details = { skippedCode: skipped[0]?.code };
  return fileError ?? new AppError('import/no-places', 'The files yield no candidate', { details });
}

/**
 * Reads each file by its content. A file that cannot be read is listed in `skipped`, unless no
 * file yields a place: then the cause is thrown. Nothing in a file is fetched.
 *
 * @param {{name: string, readBytes: () => Promise<Uint8Array>}[]} files
 * @returns {Promise<{candidates: object[], skipped: object[], notices: object[]}>} Skipped items
 *   and notices are `{code, details?, itemName}`, and `getErrorMessage` explains their code.
 */
export async function readImportFiles(files, scheduler) {
  const session = {
    scheduler,
    candidates: [],
    skipped: [],
    notices: [],
    fileErrors: [],
    inflatedByteCount: 0,
  };
  for (const { name, readBytes } of files) {
    await readFile(session, { path: name, depth: 0, readBytes });
  }

  const { candidates, skipped, notices } = session;
  if (candidates.length === 0) throw createNoPlacesError(session);
  return { candidates: joinMapstrFiles(candidates), skipped, notices };
}
