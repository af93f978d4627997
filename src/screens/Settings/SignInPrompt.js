import { Divider } from '../../components/primitives/Divider';
import { Text } from '../../components/primitives/Text';
import { getErrorMessage } from '../../domain/errorMessages';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useApp } from '../../store/AppContext';
import { turnOnSync } from '../../store/syncActions';

export function SignInPrompt() {
  const app = useApp();
  const { cloud, identity, views } = app.services;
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
        <views.SignInButton
          providerName={identity.providerName}
          isLoading={runningTaskName !== null}
          onPress={() => runTask('signIn', () => turnOnSync(app))}
        />
      ) : null}
    </>
  );
}
