import type { UseFormReturn } from 'react-hook-form';
import type { ListingBody } from '../../../shared/api/generatedApi';
import {
  type AttributeName,
  type ListingValues,
  pickAttributes,
} from '../../../shared/utils/listingValues';
import { parsePrice } from '../../../shared/utils/price';

export type ListingForm = UseFormReturn<ListingValues>;

/** Sets a value that no text input holds, and clears its error once it is valid. */
export function setListingValue(
  form: ListingForm,
  name: keyof ListingValues,
  value: ListingValues[keyof ListingValues],
): void {
  form.setValue(name, value, {
    shouldDirty: true,
    shouldValidate: form.formState.isSubmitted,
  });
}

export function chooseAttribute(
  form: ListingForm,
  name: AttributeName,
  value: ListingValues[AttributeName],
): void {
  const { category, chosenAttributes } = form.getValues();

  if (name === 'category' && value !== category) {
    setListingValue(form, 'itemType', null);
  }

  setListingValue(form, 'chosenAttributes', [
    ...new Set([...chosenAttributes, name]),
  ]);
  setListingValue(form, name, value);
}

/** For values that passed the form's rules. */
export function toListingBody(
  values: ListingValues,
  photoUrls: string[],
): ListingBody {
  const { title, description, category, parcelSize } = values;
  const { amountMinor: priceMinor } = parsePrice(values.priceText);

  if (!category || !parcelSize || !priceMinor) {
    throw new Error(
      `listing is incomplete: category ${category}, parcelSize ${parcelSize}, priceMinor ${priceMinor}`,
    );
  }

  return {
    ...pickAttributes(values),
    title,
    description,
    category,
    parcelSize,
    priceMinor,
    measurements: category === 'clothing' ? values.measurements : null,
    photoUrls,
  };
}
