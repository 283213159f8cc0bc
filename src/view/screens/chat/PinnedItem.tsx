import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  MIN_TARGET_SIZE,
  SCREEN_MARGIN,
  SPACING,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../design-system';
import type { ThreadDetail } from '../../../shared/api/generatedApi';
import { formatPrice, formatShortPrice } from '../../../shared/utils/price';
import { Thumbnail } from '../../elements/PhotoView';
import { ReservationButton } from './ReservationButton';

const STATUS_LABELS = {
  active: undefined,
  paused: 'Seller away',
  reserved: 'Reserved',
  sold: 'Sold',
  removed: 'Removed',
};

function getStatusLabel({
  item,
  isReservedForBuyer,
  buyerId,
  otherUser,
  availableActions,
}: ThreadDetail): string | undefined {
  if (availableActions.includes('resume_checkout')) {
    return 'Held for you';
  }

  return isReservedForBuyer
    ? `Reserved for ${otherUser.id === buyerId ? otherUser.username : 'you'}`
    : STATUS_LABELS[item.displayStatus];
}

function ItemAction({ thread }: { thread: ThreadDetail }): ReactElement | null {
  const navigation = useNavigation();
  const { availableActions, itemId, orderId } = thread;

  if (orderId) {
    return (
      <Button
        label="View order"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('OrderDetail', { orderId })}
      />
    );
  }

  const canResumeCheckout = availableActions.includes('resume_checkout');

  if (canResumeCheckout || availableActions.includes('buy')) {
    return (
      <Button
        label={canResumeCheckout ? 'Finish paying' : 'Buy'}
        size="small"
        onPress={() => navigation.navigate('Checkout', { itemIds: [itemId] })}
      />
    );
  }

  return availableActions.includes('reserve') ||
    availableActions.includes('unreserve') ? (
    <ReservationButton thread={thread} />
  ) : null;
}

export function PinnedItem({ thread }: { thread: ThreadDetail }): ReactElement {
  const navigation = useNavigation();
  const { item } = thread;
  const statusLabel = getStatusLabel(thread);
  // The card does not scroll, so with large text it must leave room for the messages.
  const isCompact = useIsLargeText();
  const isOnSale =
    item.displayStatus !== 'sold' && item.displayStatus !== 'removed';

  return (
    <Card style={styles.card}>
      <Touchable
        disabled={item.status === 'removed'}
        onPress={() =>
          navigation.navigate('ItemDetail', { itemId: item.id, preview: item })
        }
        style={styles.item}
      >
        {!isCompact && <Thumbnail photo={item.photos[0]} size={52} />}
        <Column isFlexible>
          <Text variant="label" weight="bold" numberOfLines={1}>
            {item.title}
          </Text>
          {isOnSale && (
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
            >
              {formatShortPrice(item.priceMinor)} ·{' '}
              {formatPrice(item.totalMinor)} delivered
            </Text>
          )}
          {statusLabel !== undefined && (
            <Text
              variant="caption"
              weight="semibold"
              color="link"
              numberOfLines={2}
            >
              {statusLabel}
            </Text>
          )}
        </Column>
      </Touchable>
      <ItemAction thread={thread} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
  },
  item: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
