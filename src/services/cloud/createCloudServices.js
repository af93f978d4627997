import { AppError } from '../../domain/AppError';
import { toCloudError } from './cloudErrors';

const CLOUD_METHODS = ['restoreSession', 'signIn', 'signOut', 'deleteCloudData', 'openConnection'];
const MEDIA_STORE_METHODS = ['put', 'get', 'remove'];
const GEOCODER_METHODS = ['searchAddress', 'reverseGeocode'];

function toGeocoderError(cause) {
  return new AppError('geocoder/unavailable', `Geocoder call failed: ${cause.message}`, { cause });
}

/**
 * The cloud half of the `services` object. Firebase is loaded by the first call of any method.
 *
 * @param options.firebaseConfig Null in a build without a project, where every call rejects.
 * @param options.configureClients Receives `{app, auth, firestore, liteFirestore, functions}`
 *   before their first use.
 * @param options.authPersistence Where Firebase Auth keeps its session. AsyncStorage by default.
 * @param options.appName Distinguishes several Firebase apps in one process.
 */
export function createCloudServices(options) {
  let servicesPromise;

  async function loadServices() {
    if (!options.firebaseConfig) {
      throw new AppError('cloud/not-configured', 'firebaseConfig is null');
    }
    const { createFirebaseServices } = await import('./createFirebaseServices');
    return createFirebaseServices(options);
  }

  function createLazyService(serviceName, methodNames, toAppError) {
    async function callMethod(methodName, ...parameters) {
      try {
        servicesPromise ??= loadServices();
        return await (await servicesPromise)[serviceName][methodName](...parameters);
      } catch (error) {
        throw toAppError(error);
      }
    }
    return Object.fromEntries(methodNames.map((name) => [name, callMethod.bind(null, name)]));
  }

  return {
    cloud: {
      isConfigured: Boolean(options.firebaseConfig),
      ...createLazyService('cloud', CLOUD_METHODS, toCloudError),
    },
    mediaStore: createLazyService('mediaStore', MEDIA_STORE_METHODS, toCloudError),
    geocoder: createLazyService('geocoder', GEOCODER_METHODS, toGeocoderError),
  };
}
