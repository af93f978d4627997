import { useEffect } from 'react';

import { useApp } from '../../src/store/AppContext';
import { devSettingsStore } from '../devSettingsStore';
import { COLLECTION_LOADERS } from '../samples/collectionLoaders';

/** Gives the scripts that drive the preview access to the running app, as `window.preview`. */
export function AutomationBridge() {
  const app = useApp();

  useEffect(() => {
    window.preview = {
      app,
      hasLoaded: () => app.collectionStore.getState().status !== 'loading',
      isSynced: () => app.syncStore.getState().status === 'synced',
      loadCollection: (name) => COLLECTION_LOADERS[name](app),
      selectMediaStore: (mediaStoreName) => devSettingsStore.setState({ mediaStoreName }),
    };
  }, [app]);

  return null;
}
