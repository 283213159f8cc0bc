import { type ComponentProps, type ReactElement, useState } from 'react';
import { ConfirmSheet } from '../../design-system';
import { getErrorMessage } from '../../shared/api/apiError';

interface ConfirmRequestSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'isLoading' | 'error'
> {
  /** The sheet closes when this resolves, and shows the reason when it rejects. */
  sendRequest(): Promise<unknown>;
}

export function ConfirmRequestSheet({
  sendRequest,
  onClose,
  ...props
}: ConfirmRequestSheetProps): ReactElement {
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
      error={getErrorMessage(error)}
      onConfirm={handleConfirm}
    />
  );
}
