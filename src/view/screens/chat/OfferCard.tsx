import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Button,
  Card,
  Column,
  Row,
  SPACING,
  Tag,
  Text,
  type Tone,
} from '../../../design-system';
import type { Offer, OfferStatus } from '../../../shared/api/generatedApi';
import { formatPrice } from '../../../shared/utils/price';
import { formatCount, joinDetails } from '../../../shared/utils/text';
import { isOfferOpen } from './isOfferOpen';
import { OfferAnswerButtons } from './OfferAnswerButtons';

const CARD_WIDTH = 260;

const STATUS_TAGS: Record<OfferStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  used: { label: 'Paid', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  replaced: { label: 'Replaced', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
  unavailable: { label: 'Unavailable', tone: 'neutral' },
};

interface OfferCardProps {
  offer: Offer;
  isOwn: boolean;
  onCounter(): void;
}

function formatTimeLeft(expiresAt: string): string {
  const minuteCount = Math.max(1, differenceInMinutes(expiresAt, new Date()));

  return minuteCount < 60
    ? `${formatCount(minuteCount, 'minute')} left`
    : `${formatCount(Math.floor(minuteCount / 60), 'hour')} left`;
}

export function OfferCard({
  offer,
  isOwn,
  onCounter,
}: OfferCardProps): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const amount = formatPrice(offer.amountMinor);
  const listPrice = formatPrice(offer.listPriceMinor);
  const isOpen = isOfferOpen(offer);

  return (
    <Card
      role="group"
      aria-label={`Offer of ${amount}`}
      style={[styles.card, { width: CARD_WIDTH * fontScale }]}
    >
      <Column>
        <Row justify="space-between" gap="sm">
          <Text variant="caption" color="textSecondary">
            {isOwn ? 'Your offer' : 'Their offer'}
          </Text>
          <Tag {...STATUS_TAGS[offer.status]} />
        </Row>
        <Row align="baseline" isWrapping style={styles.prices}>
          <Text
            variant="title"
            color={isOpen || offer.status === 'used' ? 'text' : 'textTertiary'}
          >
            {amount}
          </Text>
          <Text
            aria-label={`Listed at ${listPrice}`}
            variant="detail"
            color="textTertiary"
            style={styles.listPrice}
          >
            {listPrice}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            `${formatPrice(offer.totalMinor)} delivered`,
            isOpen && formatTimeLeft(offer.expiresAt),
          ])}
        </Text>
      </Column>
      {offer.availableActions.includes('accept') && (
        <OfferAnswerButtons offer={offer} onCounter={onCounter} />
      )}
      {offer.availableActions.includes('buy') && (
        <Button
          label={`Buy for ${amount}`}
          onPress={() =>
            navigation.navigate('Checkout', { itemIds: [offer.itemId] })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: '90%', padding: 14 },
  prices: { columnGap: SPACING.sm },
  listPrice: { textDecorationLine: 'line-through' },
});
