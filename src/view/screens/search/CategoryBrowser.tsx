import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Glasses from 'lucide-react-native/icons/glasses';
import Handbag from 'lucide-react-native/icons/handbag';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import {
  Chip,
  ChipRow,
  Column,
  createStylesHook,
  IconTile,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import type { Category, SearchFilters } from '../../../shared/api/generatedApi';
import { CATEGORY_LABELS, toOptions } from '../../../shared/utils/itemLabels';

const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  clothing: Shirt,
  shoes: Footprints,
  bags: Handbag,
  accessories: Glasses,
};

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
  const styles = useStyles();

  return (
    <Column gap="md">
      <Text role="heading" variant="heading">
        Shop by category
      </Text>
      <Row isWrapping gap="md" align="stretch">
        {toOptions(CATEGORY_LABELS).map(({ value, label }) => (
          <Touchable
            key={value}
            onPress={() => onSelect({ category: [value] })}
            style={styles.tile}
          >
            <IconTile icon={CATEGORY_ICONS[value]} />
            <Text weight="semibold">{label}</Text>
          </Touchable>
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

const useStyles = createStylesHook(colors => ({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: SPACING.sm,
    padding: SPACING.lg - 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
