import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useSearchResultsInfiniteQuery } from '../../../shared/api/discoveryApi';
import type { User } from '../../../shared/api/generatedApi';
import { ItemGrid } from '../../elements/ItemGrid';

interface ProfileListingsProps {
  user: User;
  header: ReactElement;
}

export function ProfileListings({
  user,
  header,
}: ProfileListingsProps): ReactElement {
  const navigation = useNavigation();
  const query = useSearchResultsInfiniteQuery({ sellerId: user.id });
  const isOwnProfile = user.id === useAccount().id;

  return (
    <ItemGrid
      query={query}
      ListHeaderComponent={header}
      hasTallHeader
      emptyState={
        isOwnProfile ? (
          <EmptyState
            title="Nothing for sale"
            message="Listing is free and takes a minute."
            action={{
              label: 'List an item',
              onPress: () => navigation.navigate('Sell'),
            }}
          />
        ) : (
          <EmptyState
            title="Nothing for sale"
            message={`${user.username} has no items on the rail right now.`}
          />
        )
      }
    />
  );
}
