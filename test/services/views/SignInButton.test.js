import { fireEvent, screen } from '@testing-library/react-native';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
} from 'expo-apple-authentication';

import { createViews } from '../../../src/services/views/createViews';
import { describePlatform } from '../../support/describePlatform';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));

const { SignInButton } = createViews({ hasGoogleMapsApiKey: false });

describePlatform('ios', () => {
  const getAppleButton = () => screen.UNSAFE_getByType(AppleAuthenticationButton);

  test("reports a press of Apple's own button", async () => {
    const onPress = jest.fn();
    await renderWithProviders(<SignInButton providerName="Apple" onPress={onPress} />);

    getAppleButton().props.onPress();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('is black on the light background', async () => {
    await renderWithProviders(<SignInButton providerName="Apple" />);

    expect(getAppleButton().props.buttonStyle).toBe(AppleAuthenticationButtonStyle.BLACK);
  });

  test('shows progress while the sign-in runs', async () => {
    await renderWithProviders(<SignInButton providerName="Apple" isLoading />);

    expect(screen.getByRole('button', { name: 'Signing in' })).toBeBusy();
  });
});

describePlatform('android', () => {
  test('reports a press of the button that names Google', async () => {
    const onPress = jest.fn();
    await renderWithProviders(<SignInButton providerName="Google" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Sign in with Google' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
