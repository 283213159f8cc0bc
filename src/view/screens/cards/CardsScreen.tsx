import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  SkeletonCards,
  useSheet,
} from '../../../design-system';
import { useAddCard } from '../../../hooks/useAddCard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { type Card, useListCardsQuery } from '../../../shared/api/generatedApi';
import {
  formatCardExpiry,
  formatCardName,
} from '../../../shared/utils/cardLabels';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { RemoveCardSheet } from './RemoveCardSheet';

interface CardListProps {
  cards: Card[];
  onRemove(card: Card): void;
}

function CardList({ cards, onRemove }: CardListProps): ReactElement {
  if (cards.length === 0) {
    return (
      <EmptyState
        icon={CreditCard}
        title="No saved cards"
        message="Add one to check out in a single tap."
      />
    );
  }

  return (
    <>
      <ListGroup>
        {cards.map(card => (
          <ListRow
            key={card.id}
            icon={CreditCard}
            title={formatCardName(card)}
            subtitle={formatCardExpiry(card)}
            trailing={
              <IconButton
                icon={Trash}
                variant="plain"
                accessibilityLabel={`Remove ${formatCardName(card)}`}
                onPress={() => onRemove(card)}
              />
            }
          />
        ))}
      </ListGroup>
      <Notice
        icon={Lock}
        message="Our payment provider keeps your card details. Rehang sees only the last four digits and the expiry date."
      />
    </>
  );
}

export function CardsScreen(): ReactElement {
  const cardsQuery = useListCardsQuery();
  const { addCard, isAdding, error } = useAddCard();
  const isOnline = useIsOnline();
  const removalSheet = useSheet();
  const [cardToRemove, setCardToRemove] = useState<Card>();

  function openRemovalSheet(card: Card): void {
    setCardToRemove(card);
    removalSheet.open();
  }

  return (
    <ScrollScreen
      title="Cards"
      onRefresh={cardsQuery.refetch}
      footer={
        <>
          {error !== undefined && <Notice tone="danger" message={error} />}
          <Button
            label={isOnline ? 'Add a card' : 'Reconnect to add a card'}
            icon={Plus}
            isLoading={isAdding}
            isDisabled={!isOnline}
            onPress={addCard}
          />
        </>
      }
    >
      <QueryView
        query={cardsQuery}
        skeleton={<SkeletonCards heights={[66, 92]} />}
      >
        {({ items }) => <CardList cards={items} onRemove={openRemovalSheet} />}
      </QueryView>
      {cardToRemove && (
        <RemoveCardSheet card={cardToRemove} {...removalSheet} />
      )}
    </ScrollScreen>
  );
}
