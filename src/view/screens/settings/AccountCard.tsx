import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  Avatar,
  Button,
  Column,
  HeroCard,
  Row,
  SPACING,
  Text,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { Username } from '../../elements/Username';

export function AccountCard(): ReactElement {
  const { navigate } = useNavigation();
  const account = useAccount();

  return (
    <HeroCard style={{ gap: SPACING.lg }}>
      <Row gap="md">
        <Avatar
          name={account.username}
          imageUrl={account.avatarUrl}
          size={56}
        />
        <Column isFlexible>
          <Username user={account} variant="heading" color="onHero" />
          <Text variant="detail" color="onHeroSecondary" numberOfLines={1}>
            {account.email}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" align="stretch">
        <Button
          label="Edit profile"
          variant="hero"
          size="small"
          isFlexible
          onPress={() => navigate('EditProfile')}
        />
        {!account.emailVerified && (
          <Button
            label="Verify email"
            variant="accent"
            size="small"
            isFlexible
            onPress={() => navigate('VerifyEmail')}
          />
        )}
      </Row>
    </HeroCard>
  );
}
