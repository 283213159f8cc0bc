import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  Icon,
  ListGroup,
  ListRow,
  Row,
  SPACING,
  Text,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useFitProfile } from '../../../hooks/useFitProfile';
import type { Item } from '../../../shared/api/generatedApi';
import { useAppSelector } from '../../../shared/redux/hooks';
import {
  formatLength,
  MEASUREMENT_LABELS,
  MEASUREMENT_NAMES,
} from '../../../shared/utils/measurements';
import {
  type Comparison,
  compareMeasurement,
  getGarment,
} from './compareMeasurement';

interface MeasurementRowProps {
  label: string;
  value: string;
  comparison: Comparison | undefined;
}

function MeasurementRow({
  label,
  value,
  comparison,
}: MeasurementRowProps): ReactElement {
  const color = comparison?.isWithinTolerance ? 'success' : 'textSecondary';

  return (
    <Row gap="md" style={styles.row}>
      <Column isFlexible>
        <Text weight="medium">{label}</Text>
        {comparison && (
          <Row gap="xs">
            {comparison.isWithinTolerance && (
              <Icon icon={Check} size={14} color={color} />
            )}
            <Text variant="caption" color={color}>
              {comparison.text}
            </Text>
          </Row>
        )}
      </Column>
      <Text weight="semibold">{value}</Text>
    </Row>
  );
}

/** Renders nothing for an item without measurements. */
export function FitComparison({
  item: { measurements, sellerId },
}: {
  item: Pick<Item, 'measurements' | 'sellerId'>;
}): ReactElement | null {
  const navigation = useNavigation();
  const unit = useAppSelector(state => state.search.lengthUnit);
  const profile = useFitProfile();
  const isOwnItem = sellerId === useAccount().id;
  const references = isOwnItem ? undefined : profile?.referenceMeasurements;

  if (!measurements || Object.keys(measurements).length === 0) {
    return null;
  }

  const garment = getGarment(measurements);

  return (
    <ListGroup title="Measured flat">
      {MEASUREMENT_NAMES.map(name => {
        const valueMm = measurements[name];

        return (
          valueMm !== undefined && (
            <MeasurementRow
              key={name}
              label={MEASUREMENT_LABELS[name]}
              value={formatLength(valueMm, unit)}
              comparison={
                references &&
                compareMeasurement(name, measurements, references, unit)
              }
            />
          )
        );
      })}
      {references && !references[garment] && (
        <ListRow
          icon={Ruler}
          title="Will it fit?"
          subtitle={`Compare it with your favourite ${garment}`}
          onPress={() =>
            navigation.navigate('SizePreferences', {
              section: 'referenceMeasurements',
            })
          }
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
