import '../support/mockPlatformModules';

import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

import * as cloudModule from '../../src/services/cloud/createCloudServices';
import { createPlatformServices } from '../../src/services/createPlatformServices';
import { createFakeDeviceServices } from '../support/createFakeDeviceServices';

test('provides every service that the fakes provide, and the cloud services', () => {
  const expectedNames = [
    ...Object.keys(createFakeDeviceServices()),
    'cloud',
    'geocoder',
    'mediaStore',
  ];

  expect(Object.keys(createPlatformServices()).sort()).toEqual(expectedNames.sort());
});

test('keeps the splash screen visible until the app hides it', () => {
  createPlatformServices();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hideAsync).not.toHaveBeenCalled();
});

test('has map tiles without an API key only on iOS', () => {
  expect(createPlatformServices().views.hasMapTiles).toBe(Platform.OS === 'ios');
});

test("gives the cloud services the device's language", () => {
  const createCloudServices = jest.spyOn(cloudModule, 'createCloudServices');

  const { languageTag } = createPlatformServices().locale;

  expect(createCloudServices).toHaveBeenCalledWith(expect.objectContaining({ languageTag }));
});

test('has no address search without a Firebase configuration', async () => {
  const search = createPlatformServices().geocoder.searchAddress('Lisbon', { near: null });

  await expect(search).rejects.toMatchObject({ code: 'geocoder/unavailable' });
});
