import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Column,
  Notice,
  Row,
  SPACING,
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

/** A longer username does not fit beside the avatar in the title style. */
const MAX_TITLE_LENGTH = 12;

interface ProfileSummaryProps {
  user: User;
  isBlocked: boolean;
  /** Whether the user has at least two listings. */
  canBundle: boolean;
}

function ProfileAction({
  user,
  isBlocked,
  canBundle,
}: ProfileSummaryProps): ReactElement {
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
    <Row gap="sm" isWrapping>
      <Column style={styles.action}>
        <FollowButton user={user} />
      </Column>
      {canBundle && (
        <Button
          label="Shop a bundle"
          variant="secondary"
          style={styles.action}
          onPress={() => navigation.navigate('Bundle', { sellerId: user.id })}
        />
      )}
    </Row>
  );
}

export function ProfileSummary({
  user,
  isBlocked,
  canBundle,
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
          <Username
            user={user}
            role="heading"
            variant={
              user.username.length > MAX_TITLE_LENGTH ? 'heading' : 'title'
            }
          />
          <Row isWrapping style={styles.statistics}>
            <RatingSummary user={user} />
            <Text variant="detail" color="textSecondary">
              {formatCount(user.followerCount, 'follower')}
            </Text>
          </Row>
        </Column>
      </Row>
      {user.bio !== '' && <Text color="textSecondary">{user.bio}</Text>}
      <BadgeChips badges={user.badges} />
      <ProfileAction user={user} isBlocked={isBlocked} canBundle={canBundle} />
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '45%' },
  statistics: { columnGap: SPACING.md },
});
