import { shareAsync } from 'expo-sharing';

import { rethrowAs } from './rethrowAs';

export const sharing = {
  /** Resolves when the sheet closes. Android's receiver may read the file later, so keep it. */
  shareFile: (uri, { mimeType, uti, dialogTitle }) =>
    rethrowAs('device/share-failed', `Cannot share ${uri}`, () =>
      shareAsync(uri, { mimeType, UTI: uti, dialogTitle }),
    ),
};
