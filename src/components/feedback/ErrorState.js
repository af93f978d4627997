import { getErrorMessage } from '../../domain/errorMessages';
import { EmptyState } from './EmptyState';

/** Explains `error` in the user's words. Other props go to EmptyState. */
export function ErrorState({ error, title = 'That didn’t work', onRetry, ...emptyStateProps }) {
  return (
    <EmptyState
      tone="error"
      icon="alert-circle-outline"
      title={title}
      message={getErrorMessage(error)}
      action={onRetry ? { label: 'Try again', onPress: () => onRetry() } : null}
      {...emptyStateProps}
    />
  );
}
