import { fromByteArray } from 'base64-js';

const ROOT_URI = `${window.location.origin}/stored-files`;

async function startFileWorker() {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/fileWorker.js');
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  // A first visit and a hard reload both leave the page without a controller.
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active.postMessage('claim');
  });
}

function createUri(directoryName, relativePath) {
  const encodedPath = relativePath.split('/').map(encodeURIComponent).join('/');
  return `${ROOT_URI}/${directoryName}/${encodedPath}`;
}

export function getFileName(uri) {
  return decodeURIComponent(uri.split('/').at(-1));
}

/** Reads a stored file, or the object URL of a file that the user picked. */
export async function readBlob(uri) {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`No file exists at uri=${uri}`);
  return response.blob();
}

async function toBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

/** The `files` service on the Cache API. Directories exist only as URI prefixes. */
export async function createFiles() {
  await startFileWorker();
  const cache = await caches.open('stored-files');

  const writeBytes = (uri, content) => cache.put(uri, new Response(content));
  const readBytes = async (uri) => toBytes(await readBlob(uri));

  async function listDescendants(directoryUri) {
    const prefix = directoryUri.replace(/\/?$/, '/');
    return (await cache.keys())
      .filter(({ url }) => url.startsWith(prefix))
      .map(({ url }) => ({
        url,
        name: decodeURIComponent(url.slice(prefix.length).split('/')[0]),
      }));
  }

  return {
    getDocumentUri: (relativePath) => createUri('document', relativePath),
    getCacheUri: (relativePath) => createUri('cache', relativePath),
    exists: async (uri) => (await cache.match(uri)) !== undefined,
    getSize: async (uri) => (await readBlob(uri)).size,
    readBytes,
    readBase64: async (uri) => fromByteArray(await readBytes(uri)),
    writeBytes,
    async move(fromUri, toUri) {
      await writeBytes(toUri, await readBlob(fromUri));
      await cache.delete(fromUri);
    },
    async remove(uri) {
      if (await cache.delete(uri)) return;
      await Promise.all((await listDescendants(uri)).map(({ url }) => cache.delete(url)));
    },
    async listNames(directoryUri) {
      return [...new Set((await listDescendants(directoryUri)).map(({ name }) => name))];
    },
    async openReader(uri) {
      const blob = await readBlob(uri);
      return {
        size: blob.size,
        read: (offset, length) => toBytes(blob.slice(offset, offset + length)),
        close: async () => {},
      };
    },
    async openWriter(uri) {
      const parts = [];
      return {
        write: async (bytes) => void parts.push(new Blob([bytes])),
        close: () => writeBytes(uri, new Blob(parts)),
      };
    },
  };
}
