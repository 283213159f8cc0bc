import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Divider, SkeletonRows } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { useFollowedUsersInfiniteQuery } from '../../../shared/api/discoveryApi';
import { BrowseEmptyState } from '../../elements/BrowseEmptyState';
import { PagedList } from '../../elements/PagedList';
import { Screen } from '../../elements/Screen';
import { FollowedUserRow } from './FollowedUserRow';

export function FollowingScreen({
  navigation,
}: ScreenProps<'Following'>): ReactElement {
  const query = useFollowedUsersInfiniteQuery(undefined);

  return (
    <Screen title="Following">
      <PagedList
        query={query}
        renderItem={({ item: user }) => (
          <FollowedUserRow
            user={user}
            onPress={() => navigation.push('Profile', { userId: user.id })}
          />
        )}
        ItemSeparatorComponent={Divider}
        skeleton={<SkeletonRows imageRadius="pill" />}
        emptyState={
          <BrowseEmptyState
            icon={Users}
            title="You're not following anyone"
            message="Follow a seller to see their new items and hear when they go live."
          />
        }
      />
    </Screen>
  );
}
