import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../../design-system';
import { useSavedSearchesInfiniteQuery } from '../../../shared/api/discoveryApi';
import { formatCount } from '../../../shared/utils/text';

export function SavedSearchesLink(): ReactElement {
  const navigation = useNavigation();
  const { data } = useSavedSearchesInfiniteQuery(undefined);
  const newItemCount = (data?.pages ?? [])
    .flatMap(page => page.items)
    .reduce((sum, search) => sum + search.newItemCount, 0);

  return (
    <ListGroup>
      <ListRow
        icon={Bookmark}
        title="Saved searches"
        subtitle={
          newItemCount > 0
            ? formatCount(newItemCount, 'new match', 'new matches')
            : 'Hear first about new matches'
        }
        onPress={() => navigation.navigate('SavedSearches')}
      />
    </ListGroup>
  );
}
