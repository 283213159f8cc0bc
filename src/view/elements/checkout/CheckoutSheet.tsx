import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import {
  Column,
  EmptyState,
  Sheet,
  type SheetState,
} from '../../../design-system';
import { CheckoutSummary } from './CheckoutSummary';
import { PaymentActions } from './PaymentActions';
import { useCheckout } from './useCheckout';

/** The checkout over a live show. A new `key` starts a new checkout. */
export function CheckoutSheet({
  itemIds,
  ...sheet
}: SheetState & { itemIds: string[] }): ReactElement {
  const checkout = useCheckout(itemIds);
  const quote = checkout.quoteQuery.currentData;

  const footer = quote && !checkout.refusal && !checkout.paidOrderId && (
    <Column gap="sm">
      <PaymentActions checkout={checkout} totalMinor={quote.totalMinor} />
    </Column>
  );

  return (
    <Sheet {...sheet} title="Checkout" isTall footer={footer}>
      {checkout.paidOrderId ? (
        <EmptyState
          icon={PackageCheck}
          title="It's yours!"
          message="Your payment went through. Follow the parcel in your orders."
          action={{ label: 'Keep watching', onPress: sheet.onClose }}
        />
      ) : (
        <CheckoutSummary checkout={checkout} onLeave={sheet.onClose} />
      )}
    </Sheet>
  );
}
