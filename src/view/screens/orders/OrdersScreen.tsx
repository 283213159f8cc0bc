import { useNavigation } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  SCREEN_MARGIN,
  SPACING,
  TabSwitcher,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import {
  type OrderCounts,
  type OrderRole,
  useGetOrderCountsQuery,
} from '../../../shared/api/generatedApi';
import {
  type OrderFilter,
  useOrdersInfiniteQuery,
} from '../../../shared/api/ordersApi';
import { BrowseEmptyState } from '../../elements/BrowseEmptyState';
import { ItemCardsSkeleton } from '../../elements/orders/ItemCardsSkeleton';
import { PagedList } from '../../elements/PagedList';
import { Screen } from '../../elements/Screen';
import { OrderRow } from './OrderRow';

export type OrdersTab = OrderRole | 'to_send';

const FILTERS: Record<OrdersTab, OrderFilter> = {
  buyer: { role: 'buyer' },
  seller: { role: 'seller' },
  to_send: { role: 'seller', filter: 'to_send' },
};

/** Returns the first tab with an order that needs action, which the badge on Profile counts. */
function getDefaultTab(counts: OrderCounts | undefined): OrdersTab {
  if (!counts?.sellerActionNeededCount || counts.buyerActionNeededCount > 0) {
    return 'buyer';
  }

  return counts.toSendCount > 0 ? 'to_send' : 'seller';
}

function EmptyOrders({ tab }: { tab: OrdersTab }): ReactElement {
  const navigation = useNavigation();

  if (tab === 'buyer') {
    return (
      <BrowseEmptyState
        icon={ShoppingBag}
        title="Nothing bought yet"
        message="When you buy something, you can track it here."
      />
    );
  }

  const action = {
    label: 'List an item',
    onPress: () => navigation.navigate('Sell'),
  };

  return tab === 'seller' ? (
    <EmptyState
      title="Nothing sold yet"
      message="Listing is free, and your buyer pays the postage."
      action={action}
    />
  ) : (
    <EmptyState
      icon={PackageCheck}
      title="Nothing to send"
      message="Parcels to post appear here, the most urgent first."
      action={action}
    />
  );
}

export function OrdersScreen({ route }: ScreenProps<'Orders'>): ReactElement {
  const counts = useGetOrderCountsQuery().data;
  const [tab, setTab] = useState(route.params?.tab ?? getDefaultTab(counts));
  const query = useOrdersInfiniteQuery(FILTERS[tab]);
  const toSendCount = counts?.toSendCount;

  return (
    <Screen title="Orders">
      <View style={styles.tabs}>
        <TabSwitcher<OrdersTab>
          tabs={[
            { value: 'buyer', label: 'Bought' },
            { value: 'seller', label: 'Sold' },
            {
              value: 'to_send',
              label: toSendCount ? `To send (${toSendCount})` : 'To send',
            },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      <PagedList
        key={tab}
        query={query}
        renderItem={({ item }) => <OrderRow order={item} />}
        skeleton={<ItemCardsSkeleton cardCount={6} />}
        emptyState={<EmptyOrders tab={tab} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
