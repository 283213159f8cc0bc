import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  Column,
  createStylesHook,
  Field,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../design-system';
import type {
  ListingOptions,
  ParcelSize,
} from '../../../shared/api/generatedApi';
import { formatPrice } from '../../../shared/utils/price';
import { chooseAttribute, type ListingForm } from './listingForm';

const PARCEL_TEXTS: Record<ParcelSize, { label: string; examples: string }> = {
  small: { label: 'Small', examples: 'T-shirt, dress' },
  medium: { label: 'Medium', examples: 'Jeans, trainers' },
  large: { label: 'Large', examples: 'Coat, boots' },
};

interface ParcelSizeFieldProps {
  form: ListingForm;
  parcelSizes: ListingOptions['parcelSizes'];
}

export function ParcelSizeField({
  form,
  parcelSizes,
}: ParcelSizeFieldProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const Stack = isLargeText ? Column : Row;
  const { field, fieldState } = useController({
    control: form.control,
    name: 'parcelSize',
    rules: { required: 'Choose a parcel size.' },
  });

  return (
    <Field
      label="Parcel size"
      note="The buyer pays the postage"
      error={fieldState.error?.message}
    >
      <Stack
        role="radiogroup"
        aria-label="Parcel size"
        align="stretch"
        gap="sm"
      >
        {parcelSizes.map(({ value, shippingMinor }) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === field.value}
            onPress={() => chooseAttribute(form, 'parcelSize', value)}
            style={[
              styles.option,
              !isLargeText && styles.flexible,
              value === field.value && styles.selected,
            ]}
          >
            <Text variant="label" weight="bold">
              {PARCEL_TEXTS[value].label}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {PARCEL_TEXTS[value].examples}
            </Text>
            <Text
              variant="footnote"
              color="textSecondary"
              style={styles.postage}
            >
              {formatPrice(shippingMinor)} postage
            </Text>
          </Touchable>
        ))}
      </Stack>
    </Field>
  );
}

const useStyles = createStylesHook(colors => ({
  flexible: { flex: 1 },
  option: {
    gap: 2,
    padding: SPACING.md - 2,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  postage: { marginTop: 'auto' },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
}));
