import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import {
  ConfirmSheet,
  EmptyState,
  IconButton,
  MenuSheet,
  useSheet,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useBlockUser } from '../../../hooks/useBlockUser';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetUserQuery } from '../../../shared/api/generatedApi';
import { QueryView } from '../../elements/QueryView';
import { Screen } from '../../elements/Screen';
import { useReportSheet } from '../../elements/useReportSheet';
import { ProfileContent } from './ProfileContent';
import { ProfileSkeleton } from './ProfileSkeleton';

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactElement {
  const { userId } = route.params;
  const query = useGetUserQuery({ id: userId });
  const isOwnProfile = userId === useAccount().id;
  const otherMember =
    isOwnProfile || query.currentData?.deletedAt
      ? undefined
      : query.currentData;
  const menu = useSheet();
  const block = useBlockUser(otherMember);
  const report = useReportSheet();

  return (
    <Screen
      actions={
        otherMember && (
          <IconButton
            icon={Ellipsis}
            accessibilityLabel="More options"
            onPress={menu.open}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {user =>
          user.deletedAt ? (
            <EmptyState icon={UserX} title="This member has left Rehang" />
          ) : (
            <ProfileContent
              user={user}
              isBlocked={block.isBlocked}
              onReportReview={({ id }) => report.open({ type: 'review', id })}
            />
          )
        }
      </QueryView>
      {otherMember && (
        <MenuSheet
          {...menu}
          title={otherMember.username}
          actions={[
            {
              title: `Report ${otherMember.username}`,
              icon: Flag,
              onPress: () => report.open({ type: 'user', id: userId }),
            },
            block.menuAction,
          ]}
        />
      )}
      <ConfirmSheet {...block.confirmSheet} />
      {report.sheet}
    </Screen>
  );
}
