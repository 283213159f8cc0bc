import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Circle from 'lucide-react-native/icons/circle';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Card,
  Column,
  createStylesHook,
  Icon,
  IconButton,
  MIN_TARGET_SIZE,
  Row,
  SPACING,
  Tag,
  Text,
  Touchable,
} from '../../../design-system';
import type { Item } from '../../../shared/api/generatedApi';
import {
  formatItemDetails,
  ITEM_STATUS_LABELS,
} from '../../../shared/utils/itemLabels';
import { formatShortPrice } from '../../../shared/utils/price';
import { formatCount } from '../../../shared/utils/text';
import { Thumbnail } from '../../elements/PhotoView';

function ItemOverview({ item }: { item: Item }): ReactElement {
  return (
    <Row gap="md" isFlexible>
      <Thumbnail photo={item.photos[0]} size={72} />
      <Column isFlexible gap="xs">
        <Column>
          <Text variant="label" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatItemDetails(item)}
          </Text>
        </Column>
        <Row gap="sm" isWrapping>
          <Text weight="bold">{formatShortPrice(item.priceMinor)}</Text>
          <Row
            gap="xs"
            role="img"
            aria-label={formatCount(item.favouriteCount, 'favourite')}
          >
            <Icon icon={Heart} size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {item.favouriteCount}
            </Text>
          </Row>
          {item.displayStatus === 'paused' && (
            <Tag label={ITEM_STATUS_LABELS.paused} tone="warning" />
          )}
        </Row>
      </Column>
    </Row>
  );
}

interface InventoryRowProps {
  item: Item;
  onOpenMenu(): void;
}

export function InventoryRow({
  item,
  onOpenMenu,
}: InventoryRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <Touchable
        role="link"
        onPress={() =>
          navigation.navigate('ItemDetail', { itemId: item.id, preview: item })
        }
        style={styles.link}
      >
        <ItemOverview item={item} />
      </Touchable>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={`Options for ${item.title}`}
        variant="plain"
        onPress={onOpenMenu}
      />
    </Card>
  );
}

interface SelectableInventoryRowProps {
  item: Item;
  isSelected: boolean;
  onToggle(): void;
}

export function SelectableInventoryRow({
  item,
  isSelected,
  onToggle,
}: SelectableInventoryRowProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <Card style={[styles.card, isSelected && styles.selected]}>
        <ItemOverview item={item} />
        <View style={styles.indicator}>
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={24}
            color={isSelected ? 'primary' : 'textTertiary'}
          />
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  link: { flex: 1, flexDirection: 'row' },
  indicator: { width: MIN_TARGET_SIZE, alignItems: 'center' },
}));
