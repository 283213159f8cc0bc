import type { ReactElement } from 'react';
import { Chip, ChipRow, Column, Row, Text } from '../../../design-system';
import type { SearchFilters } from '../../../shared/api/generatedApi';
import { CATEGORY_LABELS, toOptions } from '../../../shared/utils/itemLabels';
import { CategoryTile } from './CategoryTile';

const SHORTCUTS: { label: string; filters: SearchFilters }[] = [
  { label: 'Dresses', filters: { itemType: ['dress'] } },
  { label: 'Coats and jackets', filters: { itemType: ['coat', 'jacket'] } },
  { label: 'Jeans', filters: { itemType: ['jeans'] } },
  { label: 'Knitwear', filters: { itemType: ['jumper', 'cardigan'] } },
  { label: 'Trainers', filters: { itemType: ['trainers'] } },
  { label: 'Boots', filters: { itemType: ['boots'] } },
  { label: 'New with tags', filters: { condition: ['new_with_tags'] } },
  { label: '£10 or less', filters: { maxPriceMinor: 1000 } },
];

export function CategoryBrowser({
  onSelect,
}: {
  onSelect(filters: SearchFilters): void;
}): ReactElement {
  return (
    <Column gap="md">
      <Text role="heading" variant="heading">
        Shop by category
      </Text>
      <Row isWrapping gap="md" align="stretch">
        {toOptions(CATEGORY_LABELS).map(({ value }) => (
          <CategoryTile
            key={value}
            category={value}
            onPress={() => onSelect({ category: [value] })}
          />
        ))}
      </Row>
      <ChipRow isWrapping>
        {SHORTCUTS.map(({ label, filters }) => (
          <Chip
            key={label}
            label={label}
            variant="tinted"
            onPress={() => onSelect(filters)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
