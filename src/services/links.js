import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { AppError } from '../domain/AppError';
import { rethrowAs } from './rethrowAs';

const WEB_URL_PATTERN = /^https?:\/\//i;

async function openUrl(url) {
  if (!WEB_URL_PATTERN.test(url)) {
    throw new AppError('device/link-unsupported', 'url must start with http:// or https://');
  }
  await rethrowAs('device/link-failed', 'openURL failed', () => Linking.openURL(url));
}

function createMapsUrl({ latitude, longitude, name }) {
  // toFixed avoids the exponent notation that numbers near zero would get.
  const coordinates = `${latitude.toFixed(6)},${longitude.toFixed(6)}`;
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?ll=${coordinates}&q=${encodeURIComponent(name)}`;
  }
  // Parentheses delimit the label of a geo URI, even when they are percent-encoded.
  const label = encodeURIComponent(name.replaceAll('(', '[').replaceAll(')', ']'));
  return `geo:${coordinates}?q=${coordinates}(${label})`;
}

async function openInMapsApp(place) {
  await rethrowAs('device/maps-app-missing', 'No app opened the maps URL', () =>
    Linking.openURL(createMapsUrl(place)),
  );
}

export const links = { openUrl, openInMapsApp, openSystemSettings: () => Linking.openSettings() };
