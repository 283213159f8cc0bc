import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Column,
  createStylesHook,
  HeroCard,
  RADIUS,
  Row,
  SPACING,
  Text,
} from '../../../design-system';
import {
  useGetSellerBundleDiscountsQuery,
  useGetUserQuery,
} from '../../../shared/api/generatedApi';

interface BundleOfferProps {
  sellerId: string;
  itemCount: number;
}

export function BundleOffer({
  sellerId,
  itemCount,
}: BundleOfferProps): ReactElement {
  const styles = useStyles();
  const { data: seller } = useGetUserQuery({ id: sellerId });
  const { data } = useGetSellerBundleDiscountsQuery({ id: sellerId });
  const discounts = data?.discounts ?? [];
  const earnedPercent = Math.max(
    ...discounts
      .filter(discount => discount.minItemCount <= itemCount)
      .map(discount => discount.percent),
  );

  return (
    <View style={styles.container}>
      <HeroCard>
        <Column gap="md">
          <Column gap="xs">
            <Text variant="heading" color="onHero">
              One parcel, one postage
            </Text>
            <Text variant="detail" color="onHeroSecondary">
              Pick items from {seller?.username ?? 'this seller'} and pay once.
            </Text>
          </Column>
          {discounts.length > 0 && (
            <Row gap="sm" isWrapping>
              {discounts.map(({ minItemCount, percent }) => {
                const isEarned =
                  minItemCount <= itemCount && percent === earnedPercent;

                return (
                  <View
                    key={minItemCount}
                    style={[styles.tier, isEarned && styles.earnedTier]}
                  >
                    <Text
                      variant="label"
                      weight="bold"
                      color={isEarned ? 'onAccent' : 'onHero'}
                    >
                      {percent}% off
                    </Text>
                    <Text
                      variant="footnote"
                      color={isEarned ? 'onAccent' : 'onHeroSecondary'}
                    >
                      {minItemCount}+ items
                    </Text>
                  </View>
                );
              })}
            </Row>
          )}
        </Column>
      </HeroCard>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { paddingBottom: SPACING.md },
  tier: {
    flexGrow: 1,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.heroFill,
  },
  earnedTier: { backgroundColor: colors.accent },
}));
