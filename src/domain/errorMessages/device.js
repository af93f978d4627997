export const DEVICE_ERROR_MESSAGES = {
  'device/camera-denied': 'Pinfolio has no access to the camera. You can allow it in Settings.',
  'device/camera-unavailable':
    'The camera isn’t available on this device. Choose a photo from your library instead.',
  'device/image-unreadable': 'This photo can’t be read. Try another one.',
  'device/location-unavailable':
    'Couldn’t find your location. Check that location services are on, then try again.',
  'device/file-unreadable': "This file can't be read",
  'device/file-unwritable':
    'Couldn’t save the file. Check that your device has free space, then try again.',
  'device/link-unsupported': 'Only links starting with http:// or https:// can be opened.',
  'device/link-failed': 'Couldn’t open this link. Check that a web browser is installed.',
  'device/maps-app-missing': 'Couldn’t open a maps app on this device.',
  'device/print-failed': 'Couldn’t create the PDF. Please try again.',
  'device/share-failed': 'Couldn’t open the share sheet. Please try again.',
  'device/sign-in-failed':
    'Couldn’t sign in. Check your connection and the account on this device, then try again.',
  'device/sign-in-unconfigured': 'Sign-in isn’t set up in this version of Pinfolio.',
};
