import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { EmptyState } from '../../design-system';
import { toApiError } from '../../shared/api/apiError';

interface ErrorStateProps {
  error: unknown;
  onRetry(): unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { status, message } = toApiError(error);

  if (status === 404) {
    return (
      <EmptyState icon={SearchX} title="No longer here" message={message} />
    );
  }

  return (
    <EmptyState
      icon={status === 0 ? WifiOff : CloudAlert}
      title="That didn't load"
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
