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
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={sheet.onClose} />
    </Sheet>
  );
}
