import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { clock } from './clock';
import { createFonts } from './createFonts';
import { createIdentity } from './createIdentity';
import { createIncomingFiles } from './createIncomingFiles';
import { createLocation } from './createLocation';
import { createNetwork } from './createNetwork';
import { createSplashScreen } from './createSplashScreen';
import { crypto } from './crypto';
import { documents } from './documents';
import { files } from './files';
import { haptics } from './haptics';
import { images } from './images';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { getLocale } from './locale';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { sharing } from './sharing';
import { createViews } from './views/createViews';

/** Everything that the app needs from the device. Call it once, before the first render. */
export function createDeviceServices() {
  const { name, version, extra } = Constants.expoConfig;

  return {
    appInfo: { name, version },
    clock,
    crypto,
    documents,
    files,
    fonts: createFonts(files),
    haptics,
    identity: createIdentity({ googleWebClientId: extra.googleWebClientId }),
    images,
    incomingFiles: createIncomingFiles(),
    keyValueStore: AsyncStorage,
    lifecycle,
    links,
    locale: getLocale(),
    location: createLocation(),
    network: createNetwork(),
    photoPicker,
    printer,
    sharing,
    splashScreen: createSplashScreen(),
    views: createViews({ hasGoogleMapsApiKey: extra.hasGoogleMapsApiKey }),
  };
}
