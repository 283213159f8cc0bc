import type { ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
  SPACING,
} from '../../design-system';
import type { Item } from '../../shared/api/generatedApi';
import { CARD_PHOTO_ASPECT_RATIO, ItemCard } from './ItemCard';
import { PagedList, type PagedListProps } from './PagedList';

interface ItemGridProps extends Omit<PagedListProps<Item>, 'renderItem'> {
  renderCard?(item: Item): ReactElement;
}

function renderItemCard(item: Item): ReactElement {
  return <ItemCard item={item} />;
}

export function ItemGridSkeleton(): ReactElement {
  const card = (
    <Column isFlexible gap="sm">
      <SkeletonBlock aspectRatio={CARD_PHOTO_ASPECT_RATIO} radius="card" />
      <SkeletonBlock width="80%" height={16} />
      <SkeletonBlock width="55%" height={14} />
      <SkeletonBlock width="70%" height={18} />
    </Column>
  );
  const row = (
    <Row gap="md" style={styles.skeletonRow}>
      {card}
      {card}
    </Row>
  );

  return (
    <Skeleton>
      {row}
      {row}
      {row}
    </Skeleton>
  );
}

export function ItemGrid({
  renderCard = renderItemCard,
  ...listProps
}: ItemGridProps): ReactElement {
  const renderCell = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => (
      <View
        style={[
          styles.cell,
          index % 2 === 0 ? styles.leftCell : styles.rightCell,
        ]}
      >
        {renderCard(item)}
      </View>
    ),
    [renderCard],
  );

  return (
    <PagedList
      numColumns={2}
      renderItem={renderCell}
      skeleton={<ItemGridSkeleton />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingBottom: SPACING.md },
  leftCell: { paddingRight: SPACING.md / 2 },
  rightCell: { paddingLeft: SPACING.md / 2 },
  skeletonRow: { paddingBottom: SPACING.sm },
});
