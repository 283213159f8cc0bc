import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, Logo } from '../../../design-system';
import { useSellerItemsInfiniteQuery } from '../../../shared/api/itemsApi';
import { useAccount } from '../../../hooks/useAccount';
import { ItemGrid } from '../../elements/ItemGrid';
import { NotificationsButton } from '../../elements/NotificationsButton';
import { Screen } from '../../elements/Screen';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useSellerItemsInfiniteQuery(useAccount().id);

  return (
    <Screen variant="tab" title={<Logo />} actions={<NotificationsButton />}>
      <ItemGrid
        query={query}
        emptyState={
          <EmptyState
            title="Nothing on the rail yet"
            message="Take a photo, set a price and you're selling. It's free."
            action={{
              label: 'List your first item',
              onPress: () => navigation.navigate('Sell'),
            }}
          />
        }
      />
    </Screen>
  );
}
