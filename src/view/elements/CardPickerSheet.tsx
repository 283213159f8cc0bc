import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import {
  Button,
  ChoiceRow,
  Column,
  Notice,
  Sheet,
  type SheetState,
  SkeletonRows,
  Text,
} from '../../design-system';
import { useAddCard } from '../../hooks/useAddCard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { type Card, useListCardsQuery } from '../../shared/api/generatedApi';
import {
  formatCardExpiry,
  formatCardName,
} from '../../shared/utils/cardLabels';
import { QueryView } from './QueryView';

interface CardPickerSheetProps extends SheetState {
  selectedCardId: string | undefined;
  /** Also called with a card that the user has just added. The sheet then closes. */
  onSelect(card: Card): void;
}

export function CardPickerSheet({
  selectedCardId,
  onSelect,
  isOpen,
  onClose,
}: CardPickerSheetProps): ReactElement {
  const cardsQuery = useListCardsQuery();
  const { addCard, isAdding, error } = useAddCard();
  const isOnline = useIsOnline();

  function selectCard(card: Card | null): void {
    if (card) {
      onSelect(card);
      onClose();
    }
  }

  return (
    <Sheet title="Pay with" isOpen={isOpen} onClose={onClose}>
      <QueryView query={cardsQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {({ items: cards }) => (
          <Column role="radiogroup">
            {cards.map(card => (
              <ChoiceRow
                key={card.id}
                role="radio"
                label={formatCardName(card)}
                description={formatCardExpiry(card)}
                isChecked={card.id === selectedCardId}
                onPress={() => selectCard(card)}
              />
            ))}
          </Column>
        )}
      </QueryView>
      {error !== undefined && <Notice tone="danger" message={error} />}
      <Button
        label="Add a card"
        variant="secondary"
        icon={Plus}
        isLoading={isAdding}
        isDisabled={!isOnline}
        onPress={async () => selectCard(await addCard())}
      />
      <Text variant="caption" color="textSecondary" align="center">
        Your card number goes to our payment provider, never to Rehang or the
        seller.
      </Text>
    </Sheet>
  );
}
