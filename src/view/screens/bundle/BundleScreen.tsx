import type { ReactElement } from 'react';
import { EmptyState } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { useSearchResultsInfiniteQuery } from '../../../shared/api/discoveryApi';
import { ItemGrid } from '../../elements/ItemGrid';
import { Screen } from '../../elements/Screen';
import { BundleBar } from './BundleBar';
import { BundleOffer } from './BundleOffer';
import { SelectableCard } from './SelectableCard';
import { useBundle } from './useBundle';

export function BundleScreen({
  navigation,
  route,
}: ScreenProps<'Bundle'>): ReactElement {
  const { sellerId, itemId } = route.params;
  const query = useSearchResultsInfiniteQuery({ sellerId });
  const bundle = useBundle(itemId);
  const { itemIds } = bundle;
  const hasListings = Boolean(query.currentData?.pages[0]?.items.length);

  return (
    <Screen title="Shop a bundle">
      <ItemGrid
        query={query}
        ListHeaderComponent={
          <BundleOffer sellerId={sellerId} itemCount={itemIds.length} />
        }
        renderCard={item => (
          <SelectableCard
            item={item}
            isSelected={itemIds.includes(item.id)}
            onToggle={() => bundle.toggleItem(item.id)}
          />
        )}
        emptyState={
          <EmptyState
            title="Nothing for sale"
            message="This seller's rail is empty right now."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        }
      />
      {(hasListings || itemIds.length > 0) && (
        <BundleBar
          bundle={bundle}
          onCheckout={() => navigation.navigate('Checkout', { itemIds })}
        />
      )}
    </Screen>
  );
}
