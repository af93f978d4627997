import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '../src/App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { AutoSignIn } from './AutoSignIn';
import { createDevServices } from './createDevServices';
import { DevMenu } from './menu/DevMenu';

// The emulators run on the computer that serves this bundle.
const [host] = Constants.expoConfig.hostUri.split(':');
const services = createDevServices(createDeviceServices(), { host });

function Root() {
  return (
    <App services={services}>
      <AutoSignIn />
      <DevMenu />
    </App>
  );
}

registerRootComponent(Root);
