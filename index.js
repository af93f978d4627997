import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createPlatformServices } from './src/services/createPlatformServices';

const services = createPlatformServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
