import { signInAsync } from 'expo-apple-authentication';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import { createIdentity } from '../../src/services/createIdentity';
import { describePlatform } from '../support/describePlatform';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
  },
}));

const SIGN_IN_ERROR = { code: 'device/sign-in-failed' };

function requestIdToken({ hashedNonce = 'nonce', googleWebClientId = 'client' } = {}) {
  return createIdentity({ googleWebClientId }).requestIdToken({ hashedNonce });
}

describePlatform('ios', () => {
  test("returns Apple's identity token", async () => {
    signInAsync.mockResolvedValue({ identityToken: 'token', user: 'user' });

    expect(await requestIdToken()).toEqual({ provider: 'apple', idToken: 'token' });
  });

  test('sends the nonce and asks for neither name nor e-mail address', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'token' });

    await requestIdToken({ hashedNonce: 'abc' });

    expect(signInAsync).toHaveBeenLastCalledWith({ nonce: 'abc', requestedScopes: [] });
  });

  test('returns null when the user cancels', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    expect(await requestIdToken()).toBeNull();
  });

  test('rejects when the request fails', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_UNKNOWN' });

    await expect(requestIdToken()).rejects.toMatchObject(SIGN_IN_ERROR);
  });
});

describePlatform('android', () => {
  const { checkPlayServices, configure, presentExplicitSignIn } = GoogleOneTapSignIn;

  beforeEach(() => {
    presentExplicitSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
  });

  test("returns Google's ID token", async () => {
    expect(await requestIdToken()).toEqual({ provider: 'google', idToken: 'token' });
  });

  test('configures the nonce of each attempt', async () => {
    const identity = createIdentity({ googleWebClientId: 'client' });

    await identity.requestIdToken({ hashedNonce: 'first' });
    await identity.requestIdToken({ hashedNonce: 'second' });

    expect(configure).toHaveBeenLastCalledWith({ webClientId: 'client', nonce: 'second' });
  });

  test('returns null when the user cancels', async () => {
    presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await requestIdToken()).toBeNull();
  });

  test('rejects when the device has no account', async () => {
    presentExplicitSignIn.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });

    await expect(requestIdToken()).rejects.toMatchObject(SIGN_IN_ERROR);
  });

  test('rejects without Google Play services', async () => {
    checkPlayServices.mockRejectedValueOnce({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });

    await expect(requestIdToken()).rejects.toMatchObject(SIGN_IN_ERROR);
  });

  test('rejects in a build without a client id', async () => {
    await expect(requestIdToken({ googleWebClientId: '' })).rejects.toMatchObject({
      code: 'device/sign-in-unconfigured',
    });
  });
});
