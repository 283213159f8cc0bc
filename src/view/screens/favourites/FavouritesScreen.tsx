import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { useFavouriteItemsInfiniteQuery } from '../../../shared/api/discoveryApi';
import { ItemGrid } from '../../elements/ItemGrid';
import { Screen } from '../../elements/Screen';

export function FavouritesScreen({
  navigation,
}: ScreenProps<'Favourites'>): ReactElement {
  const query = useFavouriteItemsInfiniteQuery(undefined);

  return (
    <Screen title="Favourites">
      <ItemGrid
        query={query}
        emptyState={
          <EmptyState
            icon={Heart}
            title="No favourites yet"
            message="Tap the heart on anything you love to keep it here."
            action={{
              label: 'Browse items',
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        }
      />
    </Screen>
  );
}
