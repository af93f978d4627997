import Constants from 'expo-constants';

import { createCloudServices } from './cloud/createCloudServices';
import { createDeviceServices } from './createDeviceServices';

/** The `services` of a release build. Without a Firebase configuration the app stays local. */
export function createPlatformServices() {
  const deviceServices = createDeviceServices();
  const { files, locale } = deviceServices;
  const firebaseConfig = Constants.expoConfig.extra.firebaseConfig ?? null;

  return {
    ...deviceServices,
    ...createCloudServices({ firebaseConfig, files, languageTag: locale.languageTag }),
  };
}
