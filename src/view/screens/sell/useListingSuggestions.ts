import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import {
  type ListingSuggestion,
  useSuggestListingDetailsMutation,
} from '../../../shared/api/generatedApi';
import { type ListingForm, setListingValue } from './listingForm';

const DEBOUNCE_DELAY_MS = 300;

export const SUGGESTED_ATTRIBUTES = [
  'category',
  'itemType',
  'brand',
  'size',
  'colour',
  'material',
  'department',
  'parcelSize',
] as const;

function applySuggestion(
  form: ListingForm,
  suggestion: ListingSuggestion,
): void {
  const { category, chosenAttributes } = form.getValues();
  const isOtherCategory =
    chosenAttributes.includes('category') && category !== suggestion.category;
  const values = isOtherCategory
    ? { ...suggestion, itemType: undefined }
    : suggestion;

  for (const name of SUGGESTED_ATTRIBUTES) {
    const value = values[name] ?? null;

    if (!chosenAttributes.includes(name) && form.getValues(name) !== value) {
      setListingValue(form, name, value);
    }
  }
}

/** Fills in, from the title, the attributes that the seller has not chosen. */
export function useListingSuggestions(form: ListingForm): void {
  const title = useDebouncedValue(
    useWatch({ control: form.control, name: 'title' }),
    DEBOUNCE_DELAY_MS,
  );
  // `data` is the latest request's. A failure leaves the form for the seller to fill in.
  const [suggestDetails, { data }] = useSuggestListingDetailsMutation();
  const requestSuggestion = useEffectEvent(() => {
    if (title || data) {
      void suggestDetails({ body: { title } });
    }
  });

  useEffect(() => requestSuggestion(), [title]);

  useEffect(() => {
    if (data) {
      applySuggestion(form, data);
    }
  }, [form, data]);
}
