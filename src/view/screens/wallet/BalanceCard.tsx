import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  HeroCard,
  Icon,
  Row,
  SPACING,
  Text,
} from '../../../design-system';
import type { Wallet } from '../../../shared/api/generatedApi';
import { formatPrice } from '../../../shared/utils/price';

interface BalanceCardProps {
  wallet: Wallet;
  /** Without it the card has no button. */
  onWithdraw?(): void;
}

export function BalanceCard({
  wallet: { availableMinor, pendingMinor },
  onWithdraw,
}: BalanceCardProps): ReactElement {
  return (
    <HeroCard>
      <Column
        accessible
        aria-label={`${formatPrice(availableMinor)} available`}
        gap="xs"
      >
        <Text variant="detail" color="onHeroSecondary">
          Available
        </Text>
        <Text
          variant="display"
          color="onHero"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatPrice(availableMinor)}
        </Text>
      </Column>
      <Row gap="sm">
        <Icon icon={Clock} size={16} color="onHeroSecondary" />
        <Text variant="detail" color="onHeroSecondary">
          {pendingMinor > 0
            ? `${formatPrice(pendingMinor)} pending until your buyer confirms`
            : 'Nothing pending'}
        </Text>
      </Row>
      {onWithdraw && (
        <Button
          label="Withdraw"
          variant="accent"
          onPress={onWithdraw}
          style={styles.button}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.sm } });
