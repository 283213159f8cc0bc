import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import {
  Avatar,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { RatingSummary } from '../../elements/RatingSummary';
import { Username } from '../../elements/Username';

export function PublicProfileLink(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();

  return (
    <Touchable
      aria-label="View my profile"
      onPress={() => navigation.navigate('Profile', { userId: account.id })}
    >
      <Row gap="lg">
        <Avatar
          name={account.username}
          imageUrl={account.avatarUrl}
          size={72}
        />
        <Column isFlexible align="flex-start">
          <Username user={account} variant="heading" />
          <RatingSummary user={account} />
          <Text variant="label" color="link">
            View my profile
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="textTertiary" />
      </Row>
    </Touchable>
  );
}
