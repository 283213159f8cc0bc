import { type ComponentProps, type ReactElement, useState } from 'react';
import { ConfirmSheet } from '../../design-system';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../shared/api/apiError';

interface ConfirmRequestSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'isLoading' | 'isOffline' | 'error'
> {
  /** The sheet closes when this resolves, and shows the reason when it rejects. */
  sendRequest(): Promise<unknown>;
  /** For a `sendRequest` that also has an effect on the device. */
  isEnabledOffline?: boolean;
}

export function ConfirmRequestSheet({
  sendRequest,
  isEnabledOffline = false,
  onClose,
  ...props
}: ConfirmRequestSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState<unknown>();

  function closeSheet(): void {
    setError(undefined);
    onClose();
  }

  async function handleConfirm(): Promise<void> {
    setIsLoading(true);
    await sendRequest().then(closeSheet, setError);
    setIsLoading(false);
  }

  return (
    <ConfirmSheet
      {...props}
      onClose={closeSheet}
      isLoading={isLoading}
      isOffline={!isOnline && !isEnabledOffline}
      error={getErrorMessage(error)}
      onConfirm={handleConfirm}
    />
  );
}
