import { createFakeDeviceServices } from './createFakeDeviceServices';
import { createFakeCloudServices } from './fakes/createFakeCloudServices';
import { createFakeGeocoder } from './fakes/createFakeGeocoder';

/** The whole `services` object, in memory and signed out. Each key of `overrides` replaces one. */
export function createFakeServices(overrides = {}) {
  const deviceServices = createFakeDeviceServices(overrides);
  return {
    geocoder: createFakeGeocoder(),
    ...createFakeCloudServices({ files: deviceServices.files }),
    ...deviceServices,
  };
}
