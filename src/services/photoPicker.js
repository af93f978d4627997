import * as Device from 'expo-device';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { AppError } from '../domain/AppError';
import { rethrowAs } from './rethrowAs';

// Quality 1 skips the picker's own compression: every photo is re-encoded afterwards.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

const ERROR_CODES_BY_ANDROID_CODE = {
  // Before Android 10, launching the camera also asks for the storage permission.
  ERR_USER_REJECTED_PERMISSIONS: 'device/camera-denied',
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: 'device/camera-unavailable',
};

const getPhotoUri = (result) => result?.assets?.[0].uri ?? null;

// iOS ends the app when the picker finds no camera, and no installed module can ask for one. A Mac
// or a simulator may have none. Android reports a missing camera as an error.
function canTakePhoto() {
  if (Platform.OS !== 'ios') return true;
  return Device.isDevice && Device.deviceType !== Device.DeviceType.DESKTOP;
}

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('device/camera-denied', 'The camera permission is denied');

  try {
    return getPhotoUri(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (cause) {
    const code = ERROR_CODES_BY_ANDROID_CODE[cause.code] ?? 'device/image-unreadable';
    throw new AppError(code, 'launchCameraAsync failed', { cause });
  }
}

// The system's picker runs outside the app and needs no permission.
function choosePhoto() {
  return rethrowAs('device/image-unreadable', 'launchImageLibraryAsync failed', async () =>
    getPhotoUri(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
  );
}

/** Returns the photo that was picked while Android had destroyed the activity, once. */
function getPendingPhoto() {
  return rethrowAs('device/image-unreadable', 'getPendingResultAsync failed', async () =>
    getPhotoUri(await ImagePicker.getPendingResultAsync()),
  );
}

export const photoPicker = { canTakePhoto, takePhoto, choosePhoto, getPendingPhoto };
