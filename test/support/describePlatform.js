import { Platform } from 'react-native';

/** Declares a suite that exists only in the Jest project of `platform`, 'ios' or 'android'. */
export function describePlatform(platform, defineTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
