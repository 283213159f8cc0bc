import type { ReactElement } from 'react';
import { Card, ListGroup, Row, Text } from '../../../design-system';
import type { FitProfile } from '../../../shared/api/generatedApi';
import { GarmentDiagram } from '../../elements/fit/GarmentDiagram';
import { MeasurementsField } from '../../elements/fit/MeasurementsField';

type ReferenceMeasurements = FitProfile['referenceMeasurements'];

interface ReferenceGarmentsProps {
  value: ReferenceMeasurements;
  onChange(value: ReferenceMeasurements): void;
}

export function ReferenceGarments({
  value,
  onChange,
}: ReferenceGarmentsProps): ReactElement {
  return (
    <>
      <Text variant="detail" color="textSecondary">
        Labels vary, but a tape measure doesn't. Measure clothes that fit you
        well, and we'll show how each measured item compares.
      </Text>
      <ListGroup>
        <MeasurementsField
          title="A top that fits"
          garments={['top']}
          value={value.top}
          onChange={top => onChange({ ...value, top })}
        />
        <MeasurementsField
          title="Trousers that fit"
          garments={['trousers']}
          value={value.trousers}
          onChange={trousers => onChange({ ...value, trousers })}
        />
      </ListGroup>
      <Card>
        <Row justify="space-evenly">
          <GarmentDiagram garment="top" />
          <GarmentDiagram garment="trousers" />
        </Row>
        <Text variant="caption" color="textSecondary" align="center">
          In Search, Fits like mine finds tops within 2&nbsp;cm of A, and
          trousers within 2&nbsp;cm of C and D.
        </Text>
      </Card>
    </>
  );
}
