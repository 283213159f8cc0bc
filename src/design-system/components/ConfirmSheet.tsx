import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { SheetState } from './useSheet';

interface ConfirmSheetProps extends SheetState {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Disables the confirm button, whose label then gives the reason. */
  isOffline?: boolean;
  error?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  onConfirm,
  isDestructive,
  isLoading,
  isOffline,
  error,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <Text color="textSecondary">{message}</Text>
      {children}
      {error !== undefined && <Notice tone="danger" message={error} />}
      <Button
        label={isOffline ? 'Reconnect to continue' : confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        isDisabled={isOffline}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={sheet.onClose} />
    </Sheet>
  );
}
