import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, SCREEN_MARGIN, SPACING } from '../../../../design-system';
import type { Item, LiveShow } from '../../../../shared/api/generatedApi';
import { ShowItemRow } from '../ShowItemRow';

interface PinnedItemsProps {
  show: LiveShow;
  renderAction?(item: Item): ReactNode;
}

export function PinnedItems({
  show,
  renderAction,
}: PinnedItemsProps): ReactElement | null {
  const { width } = useWindowDimensions();
  const items = show.pinnedItemIds.flatMap(
    itemId => show.items.find(item => item.id === itemId) ?? [],
  );

  if (items.length === 0) {
    return null;
  }

  return (
    <FlatList
      // The list returns to its start when the host puts another item first.
      key={items[0]?.id}
      role="group"
      aria-label="Pinned items"
      tabIndex={0}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      data={items}
      renderItem={({ item, index }) => (
        <View style={[styles.page, { width }]}>
          <Card style={styles.card}>
            <ShowItemRow
              item={item}
              caption={`Pinned · ${index + 1} of ${items.length}`}
              action={renderAction?.(item)}
              titleLineCount={1}
            />
          </Card>
        </View>
      )}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  page: { paddingHorizontal: SCREEN_MARGIN },
  // The list is as tall as its tallest page, so every card fills it.
  card: { flexGrow: 1, justifyContent: 'center', padding: SPACING.sm + 2 },
});
