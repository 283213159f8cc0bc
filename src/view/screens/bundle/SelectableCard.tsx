import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createStylesHook,
  Icon,
  RADIUS,
  SPACING,
} from '../../../design-system';
import type { Item } from '../../../shared/api/generatedApi';
import { ItemCardFrame } from '../../elements/ItemCard';

interface SelectableCardProps {
  item: Item;
  isSelected: boolean;
  onToggle(): void;
}

export function SelectableCard({
  item,
  isSelected,
  onToggle,
}: SelectableCardProps): ReactElement {
  const styles = useStyles();

  return (
    <ItemCardFrame
      item={item}
      role="checkbox"
      aria-checked={isSelected}
      onPress={onToggle}
    >
      {isSelected && <View style={styles.outline} />}
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon
          icon={isSelected ? Check : Plus}
          size={18}
          color={isSelected ? 'onPrimary' : 'onPhotoControl'}
        />
      </View>
    </ItemCardFrame>
  );
}

const useStyles = createStylesHook(colors => ({
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.card - 1,
    borderWidth: 2.5,
    borderColor: colors.primary,
  },
  indicator: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    padding: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.photoControl,
  },
  selectedIndicator: { backgroundColor: colors.primary },
}));
