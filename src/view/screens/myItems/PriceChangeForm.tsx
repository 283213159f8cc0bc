import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Chip, ChipRow, showToast, Text } from '../../../design-system';
import { useListingOptions } from '../../../hooks/useListingOptions';
import { useSubmit } from '../../../hooks/useSubmit';
import { useChangeItemPricesMutation } from '../../../shared/api/generatedApi';
import { parsePrice } from '../../../shared/utils/price';
import { FormTextField } from '../../elements/form/FormTextField';
import { SubmitButton } from '../../elements/form/SubmitButton';

const DISCOUNT_PERCENTS = [10, 20, 30, 50];

interface PriceChangeFormProps {
  itemIds: string[];
  onSuccess(): void;
}

export function PriceChangeForm({
  itemIds,
  onSuccess,
}: PriceChangeFormProps): ReactElement {
  const limits = useListingOptions().currentData?.limits;
  const [changeItemPrices] = useChangeItemPricesMutation();
  // Null while the seller types a price instead.
  const [discountPercent, setDiscountPercent] = useState<number | null>(10);
  const form = useForm({ defaultValues: { priceText: '' } });

  const submission = useSubmit(form, async ({ priceText }) => {
    const change = discountPercent
      ? { discountPercent }
      : { priceMinor: parsePrice(priceText).amountMinor };

    await changeItemPrices({ priceChange: { itemIds, ...change } }).unwrap();
    showToast(itemIds.length === 1 ? 'Price changed' : 'Prices changed');
    onSuccess();
  });

  return (
    <>
      <ChipRow isWrapping>
        {DISCOUNT_PERCENTS.map(percent => (
          <Chip
            key={percent}
            label={`${percent}% off`}
            isSelected={percent === discountPercent}
            onPress={() => setDiscountPercent(percent)}
          />
        ))}
        <Chip
          label="Set a price"
          isSelected={discountPercent === null}
          onPress={() => setDiscountPercent(null)}
        />
      </ChipRow>
      {discountPercent === null && (
        <FormTextField
          control={form.control}
          name="priceText"
          rules={{ validate: text => parsePrice(text, limits).error }}
          label="New price"
          placeholder="0.00"
          inputMode="decimal"
          autoFocus
          leading={<Text weight="bold">£</Text>}
        />
      )}
      <Text variant="caption" color="textSecondary">
        We tell everyone who favourited an item when its price drops.
      </Text>
      <SubmitButton
        label={discountPercent ? `Take ${discountPercent}% off` : 'Save price'}
        submission={submission}
      />
    </>
  );
}
