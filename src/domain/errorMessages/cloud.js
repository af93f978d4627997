export const CLOUD_ERROR_MESSAGES = {
  'cloud/not-configured': 'Sync isn’t available in this version of Pinfolio.',
  'cloud/offline': 'Can’t reach the cloud. Check your connection, then try again.',
  'cloud/unavailable': 'The cloud isn’t available right now. Your places are safe on this device.',
  'cloud/denied': 'The cloud didn’t accept this device. Sign out, then turn sync on again.',
  'cloud/signed-out': 'You’ve been signed out. Turn sync on to sign in again.',
  'cloud/data-deleted':
    'Your cloud data was deleted. Turn sync on to upload the places on this device.',
  'cloud/sign-in-refused': 'Couldn’t sign you in. Please try again.',
  'geocoder/unavailable': 'Search needs a connection',
};
