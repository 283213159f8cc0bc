import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  HeroCard,
  Icon,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import { useGetWalletQuery } from '../../../shared/api/generatedApi';
import { formatPrice } from '../../../shared/utils/price';

export function WalletLink(): ReactElement {
  const navigation = useNavigation();
  const { data: wallet, isError } = useGetWalletQuery();

  const placeholder = isError ? 'See your balance' : '£–.––';

  return (
    <Touchable
      aria-label="Wallet"
      onPress={() => navigation.navigate('Wallet')}
    >
      <HeroCard>
        <Row gap="md">
          <Row
            isFlexible
            isWrapping
            justify="space-between"
            style={styles.balances}
          >
            <Column>
              <Text variant="detail" color="onHeroSecondary">
                Wallet
              </Text>
              <Text variant="title" color="onHero">
                {wallet ? formatPrice(wallet.availableMinor) : placeholder}
              </Text>
            </Column>
            {wallet && wallet.pendingMinor > 0 && (
              <Text variant="detail" color="onHeroSecondary">
                {formatPrice(wallet.pendingMinor)} pending
              </Text>
            )}
          </Row>
          <Icon icon={ChevronRight} color="onHero" />
        </Row>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({ balances: { columnGap: SPACING.md } });
