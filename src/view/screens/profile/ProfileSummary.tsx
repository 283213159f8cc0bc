import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import {
  Avatar,
  Button,
  Column,
  Notice,
  Row,
  Text,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type { User } from '../../../shared/api/generatedApi';
import { formatCount } from '../../../shared/utils/text';
import { BadgeChips } from '../../elements/BadgeChips';
import { FollowButton } from '../../elements/FollowButton';
import { RatingSummary } from '../../elements/RatingSummary';
import { Username } from '../../elements/Username';

export const AVATAR_SIZE = 76;

interface ProfileSummaryProps {
  user: User;
  isBlocked: boolean;
}

function ProfileAction({ user, isBlocked }: ProfileSummaryProps): ReactElement {
  const navigation = useNavigation();

  if (user.id === useAccount().id) {
    return (
      <Button
        label="Edit profile"
        variant="secondary"
        onPress={() => navigation.navigate('EditProfile')}
      />
    );
  }

  return isBlocked ? (
    <Notice
      icon={Ban}
      message="You've blocked this member. You can unblock them from the menu."
    />
  ) : (
    <FollowButton user={user} />
  );
}

export function ProfileSummary({
  user,
  isBlocked,
}: ProfileSummaryProps): ReactElement {
  return (
    <Column gap="md">
      <Row gap="lg">
        <Avatar
          name={user.username}
          imageUrl={user.avatarUrl}
          size={AVATAR_SIZE}
        />
        <Column isFlexible>
          <Username user={user} role="heading" variant="title" />
          <Row isWrapping gap="xs">
            <RatingSummary user={user} />
            <Text variant="detail" color="textSecondary">
              · {formatCount(user.followerCount, 'follower')}
            </Text>
          </Row>
        </Column>
      </Row>
      {user.bio !== '' && <Text color="textSecondary">{user.bio}</Text>}
      <BadgeChips badges={user.badges} />
      <ProfileAction user={user} isBlocked={isBlocked} />
    </Column>
  );
}
