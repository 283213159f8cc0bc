import type { TypedUseQueryHookResult } from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent, useState } from 'react';
import { toApiError } from '../../../shared/api/apiError';
import type { sendApiRequest } from '../../../shared/api/baseQuery';
import type { CheckoutQuote } from '../../../shared/api/generatedApi';
import { useCheckoutQuoteQuery } from '../../../shared/api/ordersApi';
import { paymentRequestSettled } from '../../../shared/redux/checkoutSlice';
import { useAppDispatch } from '../../../shared/redux/hooks';
import {
  type AddressPicker,
  useAddressPicker,
} from '../addresses/useAddressPicker';
import { getPurchaseRefusal, type PurchaseRefusal } from './purchaseRefusal';
import { type CardPicker, useCardPicker } from './useCardPicker';
import { type Payment, usePayment } from './usePayment';

export interface CheckoutModel {
  quoteQuery: TypedUseQueryHookResult<
    CheckoutQuote,
    string[],
    typeof sendApiRequest
  >;
  addressPicker: AddressPicker;
  cardPicker: CardPicker;
  payment: Payment;
  paidOrderId: string | undefined;
  refusal: PurchaseRefusal | undefined;
  /** The items of a bundle that are still for sale after "Just sold". */
  remainingItemIds: string[];
  continueWithRemainingItems(): void;
  /** Resumes an open checkout, asks for a missing address or card, or pays `totalMinor`. */
  pay(totalMinor: number): void;
}

export function useCheckout(
  initialItemIds: string[],
  onSuccess?: (orderId: string) => void,
): CheckoutModel {
  const dispatch = useAppDispatch();
  const [itemIds, setItemIds] = useState(initialItemIds);
  const quoteQuery = useCheckoutQuoteQuery(itemIds);
  const addressPicker = useAddressPicker('delivery');
  const payment = usePayment(quoteQuery.currentData?.openCheckout ?? undefined);
  const cardPicker = useCardPicker(payment.clearFailure);

  const refusal = getPurchaseRefusal(
    quoteQuery.error && toApiError(quoteQuery.error),
    payment.error,
  );
  // After a lost response, the refreshed quote is the first to know of the order.
  const paidOrderId =
    payment.orderId ?? (payment.isStarted ? refusal?.orderId : undefined);
  const unavailableItemIds = refusal?.itemIds ?? itemIds;
  const remainingItemIds = itemIds.filter(
    id => !unavailableItemIds.includes(id),
  );

  const handleSuccess = useEffectEvent((orderId: string) => {
    dispatch(paymentRequestSettled());
    onSuccess?.(orderId);
  });

  useEffect(() => {
    if (paidOrderId) {
      handleSuccess(paidOrderId);
    }
  }, [paidOrderId]);

  function pay(totalMinor: number): void {
    const { address } = addressPicker;
    const { card } = cardPicker;

    if (payment.openCheckout) {
      void payment.resume();
    } else if (!address) {
      addressPicker.open();
    } else if (!card) {
      cardPicker.open();
    } else {
      void payment.start({
        itemIds,
        addressId: address.id,
        cardId: card.id,
        expectedTotalMinor: totalMinor,
      });
    }
  }

  return {
    quoteQuery,
    addressPicker,
    cardPicker,
    payment,
    paidOrderId,
    refusal: paidOrderId ? undefined : refusal,
    remainingItemIds,
    continueWithRemainingItems() {
      payment.reset();
      setItemIds(remainingItemIds);
    },
    pay,
  };
}
