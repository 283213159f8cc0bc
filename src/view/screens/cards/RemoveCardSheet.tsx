import type { ReactElement } from 'react';
import {
  ConfirmSheet,
  type SheetState,
  showToast,
} from '../../../design-system';
import { getErrorMessage } from '../../../shared/api/apiError';
import {
  type Card,
  useRemoveCardMutation,
} from '../../../shared/api/generatedApi';
import { formatCardName } from '../../../shared/utils/cardLabels';

export function RemoveCardSheet({
  card,
  isOpen,
  onClose,
}: SheetState & { card: Card }): ReactElement {
  const [removeCard, { isLoading, error, reset }] = useRemoveCardMutation();

  function closeSheet(): void {
    reset();
    onClose();
  }

  async function confirmRemoval(): Promise<void> {
    const result = await removeCard({ id: card.id });

    if (!result.error) {
      closeSheet();
      showToast('Card removed');
    }
  }

  return (
    <ConfirmSheet
      title={`Remove ${formatCardName(card)}?`}
      message="You'll need to enter it again to pay with it. Refunds for earlier orders still go back to this card."
      confirmLabel="Remove card"
      cancelLabel="Keep card"
      isDestructive
      isOpen={isOpen}
      isLoading={isLoading}
      error={getErrorMessage(error)}
      onConfirm={confirmRemoval}
      onClose={closeSheet}
    />
  );
}
