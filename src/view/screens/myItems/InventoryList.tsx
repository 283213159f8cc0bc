import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, SkeletonCards } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type { Item } from '../../../shared/api/generatedApi';
import {
  type InventoryStatus,
  useInventoryInfiniteQuery,
} from '../../../shared/api/itemsApi';
import { toggleValue } from '../../../shared/utils/toggleValue';
import { PagedList } from '../../elements/PagedList';
import { InventoryHeader } from './InventoryHeader';
import { InventoryRow, SelectableInventoryRow } from './InventoryRow';
import { SelectionBar } from './SelectionBar';
import { useItemMenu } from './useItemMenu';

const EMPTY_TEXTS: Record<InventoryStatus, { title: string; message: string }> =
  {
    active: {
      title: 'Nothing on sale',
      message: "Take a photo, set a price and you're selling.",
    },
    reserved: {
      title: 'Nothing reserved',
      message: 'Mark an item reserved to hold it for a buyer.',
    },
    sold: {
      title: 'Nothing sold yet',
      message: 'Bright photos and a fair price sell fastest.',
    },
  };

interface InventoryListProps {
  status: InventoryStatus;
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  onSelectionChange(selectedIds: string[] | null): void;
}

export function InventoryList({
  status,
  selectedIds,
  onSelectionChange,
}: InventoryListProps): ReactElement {
  const navigation = useNavigation();
  const query = useInventoryInfiniteQuery({
    sellerId: useAccount().id,
    status,
  });
  const menu = useItemMenu();
  const items = query.currentData?.pages.flatMap(page => page.items) ?? [];

  function renderRow({ item }: { item: Item }): ReactElement {
    if (!selectedIds) {
      return <InventoryRow item={item} onOpenMenu={() => menu.open(item)} />;
    }

    return (
      <SelectableInventoryRow
        item={item}
        isSelected={selectedIds.includes(item.id)}
        onToggle={() => onSelectionChange(toggleValue(selectedIds, item.id))}
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        extraData={selectedIds}
        renderItem={renderRow}
        ListHeaderComponent={<InventoryHeader />}
        skeleton={<SkeletonCards heights={[98, 98, 98, 98, 98]} />}
        emptyState={
          <EmptyState
            {...EMPTY_TEXTS[status]}
            action={{
              label: 'List an item',
              onPress: () => navigation.navigate('Sell'),
            }}
          />
        }
      />
      {selectedIds && (
        <SelectionBar
          // An item that sells while it is selected leaves the list, and so the selection.
          itemIds={items
            .map(item => item.id)
            .filter(id => selectedIds.includes(id))}
          onFinish={() => onSelectionChange(null)}
        />
      )}
      {menu.sheets}
    </>
  );
}
