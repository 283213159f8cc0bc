import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Chip,
  Column,
  Row,
  Sheet,
  type SheetState,
  Text,
} from '../../design-system';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSubmit } from '../../hooks/useSubmit';
import { toApiError } from '../../shared/api/apiError';
import {
  type Item,
  type Offer,
  useCounterOfferMutation,
  useGetOfferQuoteQuery,
  useMakeOfferMutation,
} from '../../shared/api/generatedApi';
import {
  formatPrice,
  formatPriceInput,
  formatShortPrice,
  parsePrice,
} from '../../shared/utils/price';
import { FormTextField } from './form/FormTextField';
import { SubmitButton } from './form/SubmitButton';
import { Thumbnail } from './PhotoView';
import { PriceLine } from './PriceLine';

const QUOTE_DEBOUNCE_MS = 300;
const SUGGESTED_DISCOUNTS = [5, 10, 20];

interface OfferFormProps {
  item: Item;
  /** The offer that the new one answers. */
  counteredOffer?: Offer;
  onSent(offer: Offer): void;
}

/** The server's delivered total for the typed amount, or its reason to refuse that amount. */
function useQuoteTexts(
  itemId: string,
  amountText: string,
): { hint: string; refusal?: string } {
  const debouncedText = useDebouncedValue(amountText, QUOTE_DEBOUNCE_MS);
  const { amountMinor } = parsePrice(debouncedText);
  const isQuotable = amountMinor !== undefined && debouncedText === amountText;
  const {
    currentData: quote,
    error,
    isError,
  } = useGetOfferQuoteQuery(
    isQuotable ? { id: itemId, amountMinor } : skipToken,
  );

  return {
    hint: quote
      ? `${formatPrice(quote.totalMinor)} delivered, with ${formatPrice(quote.shippingMinor)} shipping and ${formatPrice(quote.protectionMinor)} buyer protection.`
      : 'Shipping and buyer protection are added. Enter an amount to see the total.',
    refusal: isError ? toApiError(error).fieldErrors?.amountMinor : undefined,
  };
}

function OfferForm({
  item,
  counteredOffer,
  onSent,
}: OfferFormProps): ReactElement {
  const [makeOffer] = useMakeOfferMutation();
  const [counterOffer] = useCounterOfferMutation();
  // The field is named after the request's, so that the server's errors appear under it.
  const form = useForm({ defaultValues: { amountMinor: '' } });
  const amountText = useWatch({ control: form.control, name: 'amountMinor' });
  const { hint, refusal } = useQuoteTexts(item.id, amountText);

  const submission = useSubmit(form, async values => {
    const { amountMinor = 0 } = parsePrice(values.amountMinor);
    const request = counteredOffer
      ? counterOffer({ id: counteredOffer.id, body: { amountMinor } })
      : makeOffer({ body: { itemId: item.id, amountMinor } });

    onSent(await request.unwrap());
  });

  function renderSuggestion(percent: number): ReactElement {
    const amountMinor = Math.round((item.priceMinor * (100 - percent)) / 100);
    const suggestedText = formatPriceInput(amountMinor);

    return (
      <Chip
        key={percent}
        label={`${percent}% off`}
        accessibilityLabel={`${percent}% off, ${formatShortPrice(amountMinor)}`}
        isSelected={amountText === suggestedText}
        onPress={() =>
          form.setValue('amountMinor', suggestedText, { shouldValidate: true })
        }
      />
    );
  }

  return (
    <>
      <Row gap="md">
        <Thumbnail photo={item.photos[0]} />
        <Column isFlexible>
          <Text weight="semibold" numberOfLines={1}>
            {item.title}
          </Text>
          <PriceLine item={item} />
          {counteredOffer && (
            <Text variant="caption" color="textSecondary">
              They offered {formatShortPrice(counteredOffer.amountMinor)}
            </Text>
          )}
        </Column>
      </Row>
      <Row gap="sm" isWrapping>
        {SUGGESTED_DISCOUNTS.map(renderSuggestion)}
      </Row>
      <FormTextField
        control={form.control}
        name="amountMinor"
        rules={{ validate: text => parsePrice(text).error }}
        label="Your offer"
        leading={<Text weight="semibold">£</Text>}
        inputMode="decimal"
        hint={refusal ?? hint}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Send offer" submission={submission} />
      <Text variant="caption" color="textTertiary" align="center">
        Offers last 24 hours and don't reserve items.
      </Text>
    </>
  );
}

/** Sends an offer or a counter-offer, and then shows its chat. */
export function MakeOfferSheet({
  item,
  counteredOffer,
  isOpen,
  onClose,
}: SheetState & Omit<OfferFormProps, 'onSent'>): ReactElement {
  const navigation = useNavigation();

  function showChat({ threadId }: Offer): void {
    onClose();
    navigation.navigate('Chat', { threadId });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={counteredOffer ? 'Make a counter-offer' : 'Make an offer'}
    >
      <OfferForm
        item={item}
        counteredOffer={counteredOffer}
        onSent={showChat}
      />
    </Sheet>
  );
}
