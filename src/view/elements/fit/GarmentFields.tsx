import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  Row,
  Text,
  TextField,
  useIsLargeText,
} from '../../../design-system';
import {
  type Garment,
  GARMENT_MEASUREMENTS,
  type LengthUnit,
  MEASUREMENT_LABELS,
  type MeasurementName,
} from '../../../shared/utils/measurements';
import { GarmentDiagram, GUIDE_LETTERS } from './GarmentDiagram';
import type { MeasurementsForm } from './useMeasurementsForm';

const HINTS: Record<MeasurementName, string> = {
  pitToPitMm: 'Across, under the arms',
  lengthMm: 'Shoulder to hem',
  waistMm: 'Across, not all round',
  insideLegMm: 'Crotch seam to hem',
};

interface GarmentFieldsProps {
  garment: Garment;
  form: MeasurementsForm;
  unit: LengthUnit;
}

export function GarmentFields({
  garment,
  form,
  unit,
}: GarmentFieldsProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Row gap="lg" justify="center" isWrapping>
      <GarmentDiagram garment={garment} />
      <Column isFlexible gap="sm" style={isLargeText && styles.fullWidth}>
        {GARMENT_MEASUREMENTS[garment].map(name => {
          const text = form.getText(name);
          const hasTypedUnit = /[^\d\s.,/¼½¾]/.test(text);

          return (
            <TextField
              key={name}
              label={`${GUIDE_LETTERS[name]} · ${MEASUREMENT_LABELS[name]}`}
              aria-label={MEASUREMENT_LABELS[name]}
              hint={HINTS[name]}
              error={form.getError(name)}
              value={text}
              onChangeText={nextText => form.setText(name, nextText)}
              keyboardType="numbers-and-punctuation"
              autoCapitalize="none"
              autoCorrect={false}
              maxLength={20}
              trailing={
                !hasTypedUnit && <Text color="textTertiary">{unit}</Text>
              }
            />
          );
        })}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ fullWidth: { minWidth: '100%' } });
