import { AppError } from '../../src/domain/AppError';

/**
 * A `MediaStore` in the device's own file system, so its photos never reach another device.
 * `shouldFail` makes every call reject, and `delayMs` makes every call wait first.
 */
export function createFileMediaStore({ files, clock, shouldFail = false, delayMs = 0 }) {
  const settings = { shouldFail, delayMs };
  const getStoredUri = (ref) => files.getDocumentUri(`fileMediaStore/${ref}`);

  async function simulateRequest() {
    if (settings.delayMs > 0) {
      await new Promise((resolve) => clock.setTimeout(resolve, settings.delayMs));
    }
    if (settings.shouldFail) throw new AppError('cloud/offline', 'shouldFail is set');
  }

  return {
    /** Changes `shouldFail`, `delayMs` or both for the calls that follow. */
    configure: (changes) => Object.assign(settings, changes),

    async put(id, bytes) {
      await simulateRequest();
      await files.writeBytes(getStoredUri(id), bytes);
      return id;
    },

    async get(ref) {
      await simulateRequest();
      if (!(await files.exists(getStoredUri(ref)))) {
        throw new AppError('media/not-found', `No file is stored for ref ${ref}`);
      }
      const uri = files.getCacheUri(`media/${ref}`);
      await files.writeBytes(uri, await files.readBytes(getStoredUri(ref)));
      return uri;
    },

    async remove(ref) {
      await simulateRequest();
      await files.remove(getStoredUri(ref));
    },
  };
}
