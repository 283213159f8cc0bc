import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, Section } from '../../../design-system';
import type { ListingOptions } from '../../../shared/api/generatedApi';
import type { SIZE_GROUPS } from '../../../shared/utils/searchFilters';

interface SizeChipsProps {
  group: (typeof SIZE_GROUPS)[number];
  /** The sizes of every category. Only those of `group` are shown. */
  sizes: ListingOptions['sizes'];
  selectedLabels: string[];
  onToggle(label: string): void;
}

export function SizeChips({
  group,
  sizes,
  selectedLabels,
  onToggle,
}: SizeChipsProps): ReactElement {
  return (
    <Section title={group.title}>
      <ChipRow isWrapping>
        {sizes
          .filter(size => size.category === group.category)
          .map(({ label }) => (
            <View key={label} style={styles.cell}>
              <Chip
                label={label}
                accessibilityLabel={`${label}, ${group.category}`}
                isSelected={selectedLabels.includes(label)}
                onPress={() => onToggle(label)}
              />
            </View>
          ))}
      </ChipRow>
    </Section>
  );
}

// Wide enough for a three-character size, so that the chips form columns.
const styles = StyleSheet.create({ cell: { minWidth: 64 } });
