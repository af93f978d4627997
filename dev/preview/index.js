import { registerRootComponent } from 'expo';
import { indexedDBLocalPersistence } from 'firebase/auth';

import { App } from '../../src/App';
import { AutoSignIn } from '../AutoSignIn';
import { createDevServices } from '../createDevServices';
import { devSettingsStore } from '../devSettingsStore';
import { DevMenu } from '../menu/DevMenu';
import { AutomationBridge } from './AutomationBridge';
import { createPreviewServices } from './createPreviewServices';
import { lockClippedViews } from './lockClippedViews';
import { simulateFontScale } from './simulateFontScale';

// Set by the script that drives the preview, or by hand in the browser's console.
const conditions = (window.previewConditions ??= {});

async function startPreview() {
  const services = createDevServices(await createPreviewServices(conditions), {
    host: '127.0.0.1',
    authPersistence: indexedDBLocalPersistence,
  });
  const { isAutomated, identitySubject, signedOut, fontScale = 1 } = conditions;
  if (identitySubject) devSettingsStore.setState({ identitySubject });
  if (fontScale !== 1) simulateFontScale(fontScale);
  lockClippedViews();

  function Root() {
    return (
      <App services={services}>
        {!signedOut && <AutoSignIn />}
        {isAutomated ? <AutomationBridge /> : <DevMenu />}
      </App>
    );
  }
  registerRootComponent(Root);
}

startPreview();
