import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Column,
  MIN_TARGET_SIZE,
  Row,
  SPACING,
  Touchable,
  useIsLargeText,
} from '../../../../design-system';
import type { User } from '../../../../shared/api/generatedApi';
import { FollowButton } from '../../../elements/FollowButton';
import { RatingSummary } from '../../../elements/RatingSummary';
import { Username } from '../../../elements/Username';

export function HostIdentity({
  host,
  surface,
}: {
  host: User;
  surface: 'canvas' | 'media';
}): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <Row
      isFlexible
      gap="sm"
      justify={surface === 'canvas' ? 'space-between' : undefined}
    >
      <Touchable
        onPress={() => navigation.navigate('Profile', { userId: host.id })}
        style={styles.profileLink}
      >
        {!isLargeText && (
          <Avatar name={host.username} imageUrl={host.avatarUrl} size={40} />
        )}
        <Column style={styles.texts}>
          <Username user={host} variant="label" />
          {!isLargeText && <RatingSummary user={host} />}
        </Column>
      </Touchable>
      <FollowButton user={host} size="small" surface={surface} />
    </Row>
  );
}

const styles = StyleSheet.create({
  profileLink: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
  },
  texts: { flexShrink: 1 },
});
