import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Text, useIsLargeText } from '../../../design-system';
import {
  type ListingOptions,
  useGetPriceGuidanceQuery,
} from '../../../shared/api/generatedApi';
import { formatShortPrice, parsePrice } from '../../../shared/utils/price';
import { FormTextField } from '../../elements/form/FormTextField';
import type { ListingForm } from './listingForm';

/** The word joiner stops a line from breaking inside the range. */
const RANGE_DASH = '–\u2060';

function formatRange({
  lowMinor,
  highMinor,
}: {
  lowMinor: number;
  highMinor: number;
}): string {
  return [...new Set([lowMinor, highMinor])]
    .map(formatShortPrice)
    .join(RANGE_DASH);
}

interface PriceFieldProps {
  form: ListingForm;
  limits: ListingOptions['limits'];
}

export function PriceField({
  form: { control },
  limits,
}: PriceFieldProps): ReactElement {
  const [itemType, brand] = useWatch({ control, name: ['itemType', 'brand'] });
  const range = useGetPriceGuidanceQuery(
    itemType ? { itemType, brand: brand ?? undefined } : skipToken,
  ).currentData?.range;

  const guidance = range
    ? `Similar items sold for ${formatRange(range)}`
    : undefined;
  const isLargeText = useIsLargeText();

  return (
    <FormTextField
      control={control}
      name="priceText"
      rules={{ validate: text => parsePrice(String(text), limits).error }}
      label="Price"
      placeholder="0.00"
      inputMode="decimal"
      leading={<Text weight="bold">£</Text>}
      hint={isLargeText ? guidance : undefined}
      trailing={
        guidance !== undefined &&
        !isLargeText && (
          <Text
            variant="caption"
            color="textSecondary"
            align="right"
            style={styles.guidance}
          >
            {guidance}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ guidance: { maxWidth: '62%' } });
