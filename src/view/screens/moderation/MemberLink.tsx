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
import type { User } from '../../../shared/api/generatedApi';
import { Username } from '../../elements/Username';

interface MemberLinkProps {
  user: User;
  subtitle: string;
}

/** Opens the member's profile, unless the account is deleted. */
export function MemberLink({ user, subtitle }: MemberLinkProps): ReactElement {
  const navigation = useNavigation();
  const isDeleted = user.deletedAt !== null;

  return (
    <Touchable
      disabled={isDeleted}
      onPress={() => navigation.navigate('Profile', { userId: user.id })}
    >
      <Row gap="md">
        <Avatar name={user.username} imageUrl={user.avatarUrl} />
        <Column isFlexible>
          <Username user={user} />
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        {!isDeleted && (
          <Icon icon={ChevronRight} size={18} color="textTertiary" />
        )}
      </Row>
    </Touchable>
  );
}
