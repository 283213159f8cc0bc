import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  Row,
  Tag,
  Text,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../../design-system';
import type { Item } from '../../../shared/api/generatedApi';
import {
  formatSize,
  ITEM_STATUS_LABELS,
} from '../../../shared/utils/itemLabels';
import { joinDetails } from '../../../shared/utils/text';
import { Thumbnail } from '../../elements/PhotoView';
import { PriceLine } from '../../elements/PriceLine';

interface ShowItemRowProps {
  item: Item;
  caption?: string;
  /** Shown while the item is on sale. Its status replaces it afterwards. */
  action?: ReactNode;
  titleLineCount?: number;
}

export function ShowItemRow({
  item,
  caption,
  action,
  titleLineCount = 2,
}: ShowItemRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const thumbnailSize = useIsNarrowScreen() ? 48 : 64;
  const details = joinDetails([caption, formatSize(item.size)]);

  return (
    <Row gap="md">
      {!isLargeText && (
        <Thumbnail photo={item.photos[0]} size={thumbnailSize} />
      )}
      <Column isFlexible>
        {details !== '' && (
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {details}
          </Text>
        )}
        <Text weight="bold" numberOfLines={titleLineCount}>
          {item.title}
        </Text>
        <PriceLine item={item} />
      </Column>
      {item.displayStatus === 'active' ? (
        action
      ) : (
        <Tag
          label={ITEM_STATUS_LABELS[item.displayStatus]}
          tone="neutral"
          style={styles.status}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ status: { alignSelf: 'center' } });
