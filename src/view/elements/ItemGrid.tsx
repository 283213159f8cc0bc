import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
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

function renderCard({ item, index }: ListRenderItemInfo<Item>): ReactElement {
  return (
    <View
      style={[
        styles.cell,
        index % 2 === 0 ? styles.leftCell : styles.rightCell,
      ]}
    >
      <ItemCard item={item} />
    </View>
  );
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
    </Skeleton>
  );
}

export function ItemGrid(
  props: Omit<PagedListProps<Item>, 'renderItem'>,
): ReactElement {
  return (
    <PagedList
      numColumns={2}
      renderItem={renderCard}
      skeleton={<ItemGridSkeleton />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingBottom: SPACING.md },
  leftCell: { paddingRight: SPACING.md / 2 },
  rightCell: { paddingLeft: SPACING.md / 2 },
  skeletonRow: { paddingBottom: SPACING.sm },
});
