import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Column, SCREEN_MARGIN, SPACING, Text } from '../../../design-system';
import type { Item } from '../../../shared/api/generatedApi';
import { ItemCard } from '../../elements/ItemCard';

interface ItemCarouselProps {
  title: string;
  items: Item[];
  /** Shown between the title and the cards. */
  children?: ReactNode;
}

/** A titled row of cards that scrolls sideways. Renders nothing without `items`. */
export function ItemCarousel({
  title,
  items,
  children,
}: ItemCarouselProps): ReactElement | null {
  if (items.length === 0) {
    return null;
  }

  return (
    <Column gap="md" style={styles.section}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {items.map(item => (
          <View key={item.id} style={styles.card}>
            <ItemCard item={item} />
          </View>
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
  carousel: { marginHorizontal: -SCREEN_MARGIN },
  cards: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  card: { width: 168 },
});
