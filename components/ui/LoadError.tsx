import { getErrorMessage } from '@/lib/api/ApiError';
import { useIsOnline } from '@/lib/network/connectivity';
import { EmptyState } from './EmptyState';

interface LoadErrorProps {
  /** Names what failed, as in "Couldn’t load reviews". */
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** The state of content that needs the server and did not load. */
export function LoadError({ title, error, onRetry }: LoadErrorProps) {
  const action = { label: 'Try again', onPress: () => onRetry() };
  return useIsOnline() ? (
    <EmptyState icon="alert-circle-outline" title={title} message={getErrorMessage(error)} action={action} />
  ) : (
    <EmptyState
      icon="cloud-offline-outline"
      title="Needs a connection."
      message="This loads by itself when you’re back online."
      action={action}
    />
  );
}
