import * as Device from 'expo-device';
import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from '../../src/services/photoPicker';
import { describePlatform } from '../support/describePlatform';

jest.mock('expo-device', () => ({
  __esModule: true,
  DeviceType: jest.requireActual('expo-device').DeviceType,
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PHOTO_URI = 'file:///cache/ImagePicker/a.jpg';

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe.each([
  ['takePhoto', ImagePicker.launchCameraAsync],
  ['choosePhoto', ImagePicker.launchImageLibraryAsync],
  ['getPendingPhoto', ImagePicker.getPendingResultAsync],
])('%s', (method, nativeMethod) => {
  test("returns the photo's URI", async () => {
    nativeMethod.mockResolvedValue({ canceled: false, assets: [{ uri: PHOTO_URI }] });

    expect(await photoPicker[method]()).toBe(PHOTO_URI);
  });

  test('returns null when the user cancels', async () => {
    nativeMethod.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker[method]()).toBeNull();
  });

  test('rejects when the photo cannot be loaded', async () => {
    nativeMethod.mockRejectedValue({ code: 'ERR_FAILED_TO_READ_IMAGE' });

    await expect(photoPicker[method]()).rejects.toMatchObject({ code: 'device/image-unreadable' });
  });
});

test('does not open the camera without permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(photoPicker.takePhoto()).rejects.toMatchObject({ code: 'device/camera-denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'device/camera-denied'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'device/camera-unavailable'],
])("reports Android's %s as %s", async (nativeCode, expectedCode) => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: nativeCode });

  await expect(photoPicker.takePhoto()).rejects.toMatchObject({ code: expectedCode });
});

test('has no pending photo after an ordinary launch', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await photoPicker.getPendingPhoto()).toBeNull();
});

describePlatform('ios', () => {
  test.each([
    ['an iPhone', true, { isDevice: true, deviceType: Device.DeviceType.PHONE }],
    ['an iPad', true, { isDevice: true, deviceType: Device.DeviceType.TABLET }],
    ['a Mac', false, { isDevice: true, deviceType: Device.DeviceType.DESKTOP }],
    ['a simulator', false, { isDevice: false, deviceType: Device.DeviceType.PHONE }],
  ])('on %s, canTakePhoto is %s', (_, expected, device) => {
    Object.assign(jest.requireMock('expo-device'), device);

    expect(photoPicker.canTakePhoto()).toBe(expected);
  });
});
