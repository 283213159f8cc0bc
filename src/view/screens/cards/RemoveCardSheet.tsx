import type { ReactElement } from 'react';
import { type SheetState, showToast } from '../../../design-system';
import {
  type Card,
  useRemoveCardMutation,
} from '../../../shared/api/generatedApi';
import { formatCardName } from '../../../shared/utils/cardLabels';
import { ConfirmRequestSheet } from '../../elements/ConfirmRequestSheet';

export function RemoveCardSheet({
  card,
  isOpen,
  onClose,
}: SheetState & { card: Card }): ReactElement {
  const [removeCard] = useRemoveCardMutation();

  async function sendRemoval(): Promise<void> {
    await removeCard({ id: card.id }).unwrap();
    showToast('Card removed');
  }

  return (
    <ConfirmRequestSheet
      title={`Remove ${formatCardName(card)}?`}
      message="You'll need to enter it again to pay with it. Refunds for earlier orders still go back to this card."
      confirmLabel="Remove card"
      cancelLabel="Keep card"
      isDestructive
      isOpen={isOpen}
      sendRequest={sendRemoval}
      onClose={onClose}
    />
  );
}
