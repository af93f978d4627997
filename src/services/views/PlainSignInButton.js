import { Button } from '../../components/primitives/Button';

/** A sign-in button in the app's own style, with the logo of `providerName`. */
export function PlainSignInButton({ providerName, isLoading, onPress }) {
  return (
    <Button
      label={`Sign in with ${providerName}`}
      accessibilityHint="Turns on sync"
      icon={`logo-${providerName.toLowerCase()}`}
      variant="secondary"
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
