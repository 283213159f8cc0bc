import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Glasses from 'lucide-react-native/icons/glasses';
import Handbag from 'lucide-react-native/icons/handbag';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createStylesHook,
  Icon,
  RADIUS,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import {
  type Category,
  useSearchItemsQuery,
} from '../../../shared/api/generatedApi';
import { CATEGORY_LABELS } from '../../../shared/utils/itemLabels';
import { PhotoView } from '../../elements/PhotoView';

const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  clothing: Shirt,
  shoes: Footprints,
  bags: Handbag,
  accessories: Glasses,
};

interface CategoryTileProps {
  category: Category;
  onPress(): void;
}

/** Shows the category's newest item, or its icon until there is one. */
export function CategoryTile({
  category,
  onPress,
}: CategoryTileProps): ReactElement {
  const styles = useStyles();
  const { data } = useSearchItemsQuery(
    { category: [category], limit: 1 },
    { refetchOnMountOrArgChange: false },
  );
  const photo = data?.items[0]?.photos[0];

  return (
    <Touchable onPress={() => onPress()} style={styles.tile}>
      <View style={styles.picture}>
        <Icon icon={CATEGORY_ICONS[category]} size={32} color="link" />
        {photo && (
          <PhotoView
            photo={photo}
            size="card"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Text variant="label" maxFontSizeMultiplier={1.4} style={styles.label}>
        {CATEGORY_LABELS[category]}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  picture: {
    aspectRatio: 6 / 5,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  label: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
