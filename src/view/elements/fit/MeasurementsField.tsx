import Ruler from 'lucide-react-native/icons/ruler';
import { Fragment, type ReactElement } from 'react';
import {
  Button,
  Chip,
  ChipRow,
  Divider,
  ListRow,
  Sheet,
  Text,
  useSheet,
} from '../../../design-system';
import type { Measurements } from '../../../shared/api/generatedApi';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { lengthUnitSelected } from '../../../shared/redux/searchSlice';
import {
  formatMeasurements,
  type Garment,
} from '../../../shared/utils/measurements';
import { GarmentFields } from './GarmentFields';
import { useMeasurementsForm } from './useMeasurementsForm';

const UNIT_OPTIONS = [
  { value: 'cm', label: 'Centimetres' },
  { value: 'in', label: 'Inches' },
] as const;

interface MeasurementsFieldProps {
  value: Measurements | null;
  onChange(value: Measurements | null): void;
  title?: string;
  garments?: Garment[];
}

/** A row for a `ListGroup`, which opens a sheet of flat measurements. */
export function MeasurementsField({
  value,
  onChange,
  title = 'Measurements',
  garments = ['top', 'trousers'],
}: MeasurementsFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const unit = useAppSelector(state => state.search.lengthUnit);
  const sheet = useSheet();
  const form = useMeasurementsForm(value, unit, onChange);
  const summary = formatMeasurements(value, unit);

  /** Swiping the sheet away keeps valid input, and leaves invalid text to be corrected. */
  function handleDismiss(): void {
    form.submit();
    sheet.onClose();
  }

  function handleDone(): void {
    if (form.submit()) {
      sheet.onClose();
    }
  }

  return (
    <>
      <ListRow
        icon={Ruler}
        title={title}
        subtitle={summary || undefined}
        value={summary ? undefined : 'Add'}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={handleDismiss} title={title}>
        <Text variant="detail" color="textSecondary">
          Lay it flat and measure without stretching. Skip any that don't apply.
        </Text>
        <ChipRow isWrapping>
          {UNIT_OPTIONS.map(option => (
            <Chip
              key={option.value}
              label={option.label}
              isSelected={option.value === unit}
              onPress={() => dispatch(lengthUnitSelected(option.value))}
            />
          ))}
        </ChipRow>
        {garments.map((garment, index) => (
          <Fragment key={garment}>
            {index > 0 && <Divider />}
            <GarmentFields garment={garment} form={form} unit={unit} />
          </Fragment>
        ))}
        <Button label="Done" onPress={handleDone} />
      </Sheet>
    </>
  );
}
