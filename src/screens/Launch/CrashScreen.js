import { ErrorState } from '../../components/feedback/ErrorState';
import { Screen } from '../../components/primitives/Screen';

export function CrashScreen({ error, resetErrorBoundary }) {
  return (
    <Screen>
      <ErrorState
        error={error}
        title="Something went wrong"
        message="Your saved places are safe."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
