import { Button } from '../../components/primitives/Button';
import { Divider } from '../../components/primitives/Divider';
import { Text } from '../../components/primitives/Text';
import { getErrorMessage } from '../../domain/errorMessages';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useApp } from '../../store/AppContext';
import { turnOnSync } from '../../store/syncActions';

const PROVIDER_ICONS = { Apple: 'logo-apple', Google: 'logo-google' };

export function SignInPrompt() {
  const app = useApp();
  const { cloud, identity } = app.services;
  const { runningTaskName, runTask } = useExclusiveTask();

  return (
    <>
      <Divider />
      <Text color="textSecondary">
        {cloud.isConfigured
          ? `Turn on sync to have your places on every device that uses your ${identity.providerName} account.`
          : getErrorMessage({ code: 'cloud/not-configured' })}
      </Text>
      {cloud.isConfigured ? (
        <Button
          label={`Sign in with ${identity.providerName}`}
          accessibilityHint="Turns on sync"
          icon={PROVIDER_ICONS[identity.providerName]}
          variant="secondary"
          isLoading={runningTaskName !== null}
          onPress={() => runTask('signIn', () => turnOnSync(app))}
        />
      ) : null}
    </>
  );
}
