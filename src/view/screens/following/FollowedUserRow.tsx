import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Column,
  Row,
  SPACING,
  Touchable,
} from '../../../design-system';
import type { User } from '../../../shared/api/generatedApi';
import { FollowButton } from '../../elements/FollowButton';
import { RatingSummary } from '../../elements/RatingSummary';
import { Username } from '../../elements/Username';

interface FollowedUserRowProps {
  user: User;
  onPress(): void;
}

export function FollowedUserRow({
  user,
  onPress,
}: FollowedUserRowProps): ReactElement {
  return (
    <Row gap="md" isWrapping style={styles.row}>
      <Touchable role="link" onPress={onPress} style={styles.link}>
        <Avatar name={user.username} imageUrl={user.avatarUrl} size={48} />
        <Column isFlexible>
          <Username user={user} />
          <RatingSummary user={user} />
        </Column>
      </Touchable>
      <FollowButton user={user} size="small" />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  // With large text, the minimum width wraps the button onto the next line.
  link: {
    flex: 1,
    minWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
