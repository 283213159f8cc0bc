import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  IconButton,
  type MenuAction,
  MenuSheet,
  MIN_TARGET_SIZE,
  SPACING,
  Touchable,
  useSheet,
} from '../../../design-system';
import type { User } from '../../../shared/api/generatedApi';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { Username } from '../../elements/Username';

interface ChatHeaderProps {
  user: User;
  blockAction: MenuAction;
  onReport(): void;
  onMakeOffer?(): void;
}

export function ChatHeader({
  user,
  blockAction,
  onReport,
  onMakeOffer,
}: ChatHeaderProps): ReactElement {
  const navigation = useNavigation();
  const menuSheet = useSheet();
  const isDeleted = user.deletedAt !== null;

  function showProfile(): void {
    navigation.navigate('Profile', { userId: user.id });
  }

  const actions: MenuAction[] = [
    ...(onMakeOffer
      ? [{ title: 'Make an offer', icon: Tag, onPress: onMakeOffer }]
      : []),
    { title: 'View profile', icon: UserRound, onPress: showProfile },
    {
      title: `Report ${user.username}`,
      icon: Flag,
      isDestructive: true,
      onPress: onReport,
    },
    blockAction,
  ];

  return (
    <>
      <ScreenHeader
        title={
          <Touchable
            aria-label={`${user.username}'s profile`}
            disabled={isDeleted}
            onPress={showProfile}
            style={styles.user}
          >
            <Avatar name={user.username} imageUrl={user.avatarUrl} size={36} />
            <Username user={user} variant="heading" />
          </Touchable>
        }
        actions={
          !isDeleted && (
            <IconButton
              icon={Ellipsis}
              accessibilityLabel="Chat options"
              onPress={menuSheet.open}
            />
          )
        }
      />
      <MenuSheet {...menuSheet} title="Chat options" actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  user: {
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
