import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Row, Text, useSheet } from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type {
  DisplayStatus,
  ItemDetail,
} from '../../../shared/api/generatedApi';
import { MakeOfferSheet } from '../../elements/MakeOfferSheet';

const UNAVAILABLE_LABELS: Partial<Record<DisplayStatus, string>> = {
  sold: 'Sold',
  paused: 'The seller is away',
};

export function BuyerActions({ item }: { item: ItemDetail }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const offerSheet = useSheet();
  const actions = item.availableActions;

  function openCheckout(): void {
    navigation.navigate('Checkout', { itemIds: [item.id] });
  }

  if (actions.includes('resume_checkout')) {
    return <Button label="Finish paying" onPress={openCheckout} />;
  }

  if (!actions.includes('buy')) {
    return (
      <Button
        label={
          UNAVAILABLE_LABELS[item.displayStatus] ?? 'Not for sale right now'
        }
        isDisabled
        onPress={openCheckout}
      />
    );
  }

  return (
    <>
      {item.displayStatus === 'reserved' && (
        <Text variant="label" color="success" align="center">
          Reserved for you
        </Text>
      )}
      <Row gap="sm">
        {actions.includes('offer') && (
          <Button
            label="Make an offer"
            variant="secondary"
            isFlexible
            isDisabled={!isOnline}
            onPress={offerSheet.open}
          />
        )}
        <Button
          label="Buy"
          isFlexible
          isDisabled={!isOnline}
          onPress={openCheckout}
        />
      </Row>
      <MakeOfferSheet {...offerSheet} item={item} />
    </>
  );
}
