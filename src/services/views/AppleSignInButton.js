import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet, useColorScheme } from 'react-native';

import { Button } from '../../components/primitives/Button';

// The native button has no size of its own. This is the height of a medium Button.
const HEIGHT = 50;

/** The system's own button, as App Review requires. It has no loading state, so a Button shows that. */
export function AppleSignInButton({ isLoading, onPress }) {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  const buttonStyle = useColorScheme() === 'dark' ? WHITE : BLACK;

  if (isLoading) return <Button label="Signing in" variant="secondary" isLoading />;

  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={buttonStyle}
      cornerRadius={HEIGHT / 2}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { height: HEIGHT },
});
