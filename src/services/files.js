import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { rethrowAs } from './rethrowAs';

const runRead = (uri, operation) =>
  rethrowAs('device/file-unreadable', `Cannot read ${uri}`, operation);
const runWrite = (uri, operation) =>
  rethrowAs('device/file-unwritable', `Cannot write ${uri}`, operation);

// Paths.join leaves characters such as "[" and "|" unescaped, and Android rejects those URIs.
function joinUri(directory, relativePath) {
  return directory.uri + relativePath.split('/').map(encodeURIComponent).join('/');
}

/** Returns the File or Directory at `uri`, or null. Each class sees only its own kind. */
function findEntry(uri) {
  const directory = new Directory(uri);
  if (directory.exists) return directory;
  if (uri.endsWith('/')) return null;
  const file = new File(uri);
  return file.exists ? file : null;
}

function createEmptyFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function prepareDestination(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function getSize(uri) {
  const file = new File(uri);
  if (!file.exists) throw new Error('The file does not exist');
  return file.size;
}

function listNames(directoryUri) {
  const directory = new Directory(directoryUri);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

function openReader(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    size: handle.size,
    read: (offset, length) =>
      runRead(uri, () => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    close: () => runRead(uri, () => handle.close()),
  };
}

function openWriter(uri) {
  const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
  return {
    write: (bytes) => runWrite(uri, () => handle.writeBytes(bytes)),
    close: () => runWrite(uri, () => handle.close()),
  };
}

/** Writes create parent directories and overwrite. Failures are AppErrors. */
export const files = {
  getDocumentUri: (relativePath) => joinUri(Paths.document, relativePath),
  getCacheUri: (relativePath) => joinUri(Paths.cache, relativePath),

  exists: (uri) => runRead(uri, () => findEntry(uri) !== null),
  getSize: (uri) => runRead(uri, () => getSize(uri)),
  listNames: (directoryUri) => runRead(directoryUri, () => listNames(directoryUri)),
  readBytes: (uri) => runRead(uri, () => new File(uri).bytes()),
  readBase64: (uri) => runRead(uri, () => new File(uri).base64()),
  openReader: (uri) => runRead(uri, () => openReader(uri)),

  writeBytes: (uri, bytes) => runWrite(uri, () => createEmptyFile(uri).write(bytes)),
  openWriter: (uri) => runWrite(uri, () => openWriter(uri)),
  copy: (fromUri, toUri) =>
    runWrite(toUri, () => new File(fromUri).copy(prepareDestination(toUri), { overwrite: true })),
  move: (fromUri, toUri) =>
    runWrite(toUri, () => new File(fromUri).move(prepareDestination(toUri), { overwrite: true })),
  remove: (uri) => runWrite(uri, () => findEntry(uri)?.delete()),
};
