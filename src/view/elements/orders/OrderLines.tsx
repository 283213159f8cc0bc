import type { ReactElement } from 'react';
import {
  Card,
  Column,
  createStylesHook,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import type { OrderLine } from '../../../shared/api/generatedApi';
import { formatSize } from '../../../shared/utils/itemLabels';
import { formatPrice } from '../../../shared/utils/price';
import { joinDetails } from '../../../shared/utils/text';
import { PhotoView } from '../PhotoView';
import { SplitRow } from '../SplitRow';

/** A line of a quote or of an order. */
type Line = Omit<OrderLine, 'description' | 'condition'> & {
  listedPriceMinor?: number;
};

interface LineRowProps {
  line: Line;
  /** Such as "from maya_k". */
  partyText: string;
}

function LineRow({ line, partyText }: LineRowProps): ReactElement {
  const styles = useStyles();
  const { priceMinor, listedPriceMinor = priceMinor } = line;

  const price = (
    <Column align="flex-end">
      <Text variant="label" weight="bold">
        {formatPrice(priceMinor)}
      </Text>
      {priceMinor < listedPriceMinor && (
        <Text variant="footnote" color="success">
          Agreed price
        </Text>
      )}
    </Column>
  );

  return (
    <Row gap="md">
      <PhotoView photo={line.photos[0]} size="card" style={styles.photo} />
      <SplitRow trailing={price}>
        <Text weight="bold" numberOfLines={3}>
          {line.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([line.brand, formatSize(line.size), partyText])}
        </Text>
      </SplitRow>
    </Row>
  );
}

interface OrderLinesProps extends Pick<LineRowProps, 'partyText'> {
  lines: Line[];
  onPressLine?(itemId: string): void;
}

export function OrderLines({
  lines,
  partyText,
  onPressLine,
}: OrderLinesProps): ReactElement {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {lines.map(line => {
        const { itemId } = line;
        const row = <LineRow key={itemId} line={line} partyText={partyText} />;

        return onPressLine ? (
          <Touchable key={itemId} onPress={() => onPressLine(itemId)}>
            {row}
          </Touchable>
        ) : (
          row
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { padding: SPACING.md, paddingRight: SPACING.lg },
  photo: {
    width: 56,
    height: 70,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.skeleton,
  },
}));
