import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { AppError } from '../domain/AppError';
import { rethrowAs } from './rethrowAs';

async function requestAppleIdToken(nonce) {
  try {
    const { identityToken } = await signInAsync({ nonce, requestedScopes: [] });
    return { provider: 'apple', idToken: identityToken };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function requestGoogleIdToken(nonce, webClientId) {
  // Importing this module creates its native object, which is linked on Android only.
  const { GoogleOneTapSignIn } = await import('react-native-nitro-google-signin');
  GoogleOneTapSignIn.configure({ webClientId, nonce });
  await GoogleOneTapSignIn.checkPlayServices();

  // Unlike signIn, the explicit flow lists every account and offers to add one.
  const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (type === 'cancelled') return null;
  if (type !== 'success') throw new Error(`Credential Manager answered ${type}`);
  return { provider: 'google', idToken: data.idToken };
}

/** The system's account. `requestIdToken` resolves to null when the user cancels. */
export function createIdentity({ googleWebClientId }) {
  const isApple = Platform.OS === 'ios';

  return {
    providerName: isApple ? 'Apple' : 'Google',
    async requestIdToken({ hashedNonce }) {
      if (!isApple && !googleWebClientId) {
        throw new AppError('device/sign-in-unconfigured', 'GOOGLE_WEB_CLIENT_ID is not set');
      }
      return rethrowAs('device/sign-in-failed', 'The identity provider issued no token', () =>
        isApple
          ? requestAppleIdToken(hashedNonce)
          : requestGoogleIdToken(hashedNonce, googleWebClientId),
      );
    },
  };
}
