import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useFavouriteItemsInfiniteQuery } from '../../../shared/api/discoveryApi';
import { BrowseEmptyState } from '../../elements/BrowseEmptyState';
import { ItemGrid } from '../../elements/ItemGrid';
import { Screen } from '../../elements/Screen';

export function FavouritesScreen(): ReactElement {
  const query = useFavouriteItemsInfiniteQuery(undefined);

  return (
    <Screen title="Favourites">
      <ItemGrid
        query={query}
        emptyState={
          <BrowseEmptyState
            icon={Heart}
            title="No favourites yet"
            message="Tap the heart on anything you love to keep it here."
          />
        }
      />
    </Screen>
  );
}
