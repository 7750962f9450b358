import { Notice } from '@/components/ui/Notice';
import { getErrorMessage } from '@/lib/api/ApiError';
import { isRetryable } from '@/lib/curator/uploads/isRetryable';

export function UploadErrorNotice({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const action = isRetryable(error) ? { label: 'Try again', onPress: onRetry } : undefined;
  return <Notice tone="error" message={getErrorMessage(error)} action={action} />;
}
