import type { ReactElement } from 'react';
import { useSheet } from '../../../design-system';
import { type Card, useListCardsQuery } from '../../../shared/api/generatedApi';
import { cardSelected } from '../../../shared/redux/checkoutSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { CardPickerSheet } from '../CardPickerSheet';

export interface CardPicker {
  /** The card last chosen, or else the newest. */
  card: Card | undefined;
  isLoading: boolean;
  open(): void;
  sheet: ReactElement;
}

/** `onChange` is called when the user chooses a card other than the current one. */
export function useCardPicker(onChange: () => void): CardPicker {
  const dispatch = useAppDispatch();
  const { data, isLoading } = useListCardsQuery();
  const sheetState = useSheet();
  const selectedId = useAppSelector(state => state.checkout.cardId);
  const card =
    data?.items.find(({ id }) => id === selectedId) ?? data?.items[0];

  function selectCard({ id }: Card): void {
    dispatch(cardSelected(id));

    if (id !== card?.id) {
      onChange();
    }
  }

  const sheet = (
    <CardPickerSheet
      {...sheetState}
      selectedCardId={card?.id}
      onSelect={selectCard}
    />
  );

  return { card, isLoading, open: sheetState.open, sheet };
}
