import { AppError } from '../../../src/domain/AppError';

const toDirectoryPrefix = (uri) => (uri.endsWith('/') ? uri : `${uri}/`);
const encodePath = (relativePath) => relativePath.split('/').map(encodeURIComponent).join('/');

/**
 * A file system in memory. `contents` maps each file's URI to its bytes.
 * It uses no Jest globals, so the benchmarks can use it too.
 */
export function createFakeFiles() {
  const contents = new Map();
  let shouldFailWrites = false;

  function getBytes(uri) {
    if (!contents.has(uri)) throw new AppError('device/file-unreadable', `No file at ${uri}`);
    return contents.get(uri);
  }

  function assertWritable(uri) {
    if (shouldFailWrites) throw new AppError('device/file-unwritable', `Cannot write ${uri}`);
  }

  function listDescendants(directoryUri) {
    return [...contents.keys()].filter((uri) => uri.startsWith(toDirectoryPrefix(directoryUri)));
  }

  async function writeBytes(uri, bytes) {
    assertWritable(uri);
    contents.set(uri, new Uint8Array(bytes));
  }

  return {
    contents,
    setWriteFailure(shouldFail) {
      shouldFailWrites = shouldFail;
    },

    getDocumentUri: (relativePath) => `file:///documents/${encodePath(relativePath)}`,
    getCacheUri: (relativePath) => `file:///cache/${encodePath(relativePath)}`,
    exists: async (uri) => contents.has(uri) || listDescendants(uri).length > 0,
    getSize: async (uri) => getBytes(uri).length,
    readBytes: async (uri) => getBytes(uri).slice(),
    readBase64: async (uri) => Buffer.from(getBytes(uri)).toString('base64'),
    writeBytes,

    async move(fromUri, toUri) {
      const bytes = getBytes(fromUri);
      assertWritable(toUri);
      contents.delete(fromUri);
      contents.set(toUri, bytes);
    },
    async remove(uri) {
      for (const fileUri of [uri, ...listDescendants(uri)]) contents.delete(fileUri);
    },
    async listNames(directoryUri) {
      const prefixLength = toDirectoryPrefix(directoryUri).length;
      const names = listDescendants(directoryUri).map((uri) =>
        decodeURIComponent(uri.slice(prefixLength).split('/')[0]),
      );
      return [...new Set(names)];
    },
    async openReader(uri) {
      const bytes = getBytes(uri);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },
    async openWriter(uri) {
      const chunks = [];
      await writeBytes(uri, []);
      return {
        async write(bytes) {
          assertWritable(uri);
          chunks.push(Buffer.from(bytes));
        },
        async close() {
          contents.set(uri, new Uint8Array(Buffer.concat(chunks)));
        },
      };
    },
  };
}
