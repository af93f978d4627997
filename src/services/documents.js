import { getDocumentAsync } from 'expo-document-picker';

import { rethrowAs } from './rethrowAs';

export const documents = {
  /**
   * Returns copies in the cache directory. Every type can be picked, because storage providers
   * label `.spot`, KML and GPX files inconsistently.
   */
  async pickFiles({ multiple = false } = {}) {
    const { canceled, assets } = await rethrowAs(
      'device/file-unreadable',
      'getDocumentAsync failed',
      () => getDocumentAsync({ type: '*/*', multiple, copyToCacheDirectory: true }),
    );
    return canceled ? [] : assets.map(({ uri, name }) => ({ uri, name }));
  },
};
